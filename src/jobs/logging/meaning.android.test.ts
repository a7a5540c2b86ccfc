import { blockOf, range, tcpSettings } from '../../../tools/testing/fixtures';
import {
  AWKWARD,
  connections,
  jobs,
  launch,
  NEVER_CANCELLED,
  sharedRecords,
  simulator,
  until,
} from '../../../tools/testing/storedApp';
import { selectPoll } from '../../reducers/store';

const REGISTERS = {
  1: { decimals: 0, scaleRegister: 0 },
  2: { showAs: 'names', names: `4=${AWKWARD.replace(/;/g, '')}` },
  3: { showAs: 'bits', names: '0=Ready;9=Remote' },
  4: { notAvailable: '0' },
  5: { showAs: 'text:3', notAvailable: 'empty' },
  20: { showAs: 'unsigned', displayMode: 'int64-abcdefgh', notAvailable: '0x0000000000000010' },
};

test('every meaning survives a restart, and reaches the exported log', async () => {
  await launch();
  const block = blockOf(range(0, 24), REGISTERS);
  const units = { 2: { name: AWKWARD, isOff: true } };
  await jobs.catalog.add(tcpSettings(simulator.port), {
    blocks: [block, { ...block, unitId: 2 }],
    units,
    pollMs: 100,
  });
  await launch();
  const [{ id, ...connection }] = connections();
  expect([connection.blocks[0].registers, connection.units]).toEqual([block.registers, units]);

  simulator.tcp.device.holding.set([-2, 2345, 4, 0x0201, 0, 0x3d22, 0x2cc2, 0xb000]);
  simulator.tcp.device.holding.fill(0xffff, 20, 24);
  const session = jobs.catalog.session(id);
  await session.start();
  session.startLog();
  await until(() => selectPoll(jobs.store.getState(), id).log.rowCount > 0);
  session.stop();
  await jobs.archive.share((await jobs.archive.list(id))[0], NEVER_CANCELLED);
  const records = sharedRecords();
  expect(Object.keys(REGISTERS).map((address) => records[address].value || records[address].error)).toEqual([
    '23.45',
    '4',
    '513',
    'Not available',
    `'=",°`,
    '18446744073709551615',
  ]);
});
