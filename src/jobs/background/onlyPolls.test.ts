import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { describeWrite } from '../../modbus/client/writeOutcome';
import { changeRegister } from '../../values/connections/connectionEdits';
import { checkTcpScan } from '../../values/input/scanForms';
import { BLANK_REGISTER, rowAt } from '../../values/registers/rows';
import { planBitFlip } from '../../values/writes/bitWrite';
import { visitDevice } from '../exploring/visit';

const POLL = '3@0';

let app;
let drive;
let tcp;
let requests;

beforeEach(async () => {
  app = await pausedApp({ hasBackgroundModule: true });
  drive = await app.connect(tcpSettings(1, { gapMs: 50 }), [range(0, 8)], 5000);
  await drive.edit(changeRegister(drive.connection().blocks[0].id, 1, { ...BLANK_REGISTER, showAs: 'bits' }));
  tcp = app.at(1).tcp;
  tcp.lateMs = 300;
  requests = [];
  tcp.onRequest = ({ pdu }) => requests.push(`${pdu[0]}@${pdu[2]}`);
  await drive.session.start();
  await app.clock.advance(500);
});

const send = (plan = drive.plan(5, '42'), by = drive) => app.jobs.writer.send(by.connection(), plan);
const flipBit = () =>
  send(planBitFlip(rowAt(drive.connection().blocks[0], 1), 3, tcp.device.holding.slice(1, 2), false));

function untilRequest() {
  const { length } = requests;
  return app.clock.advance(5000, () => requests.length > length);
}

/** Goes to the background for four cycles, which must be all that the device gets, on the socket that it has. */
async function expectOnlyThePoll(reads = 4) {
  const before = [tcp.connectionCount, drive.session.traffic.counters().err];
  requests = [];
  await app.change({ visibility: 'background' });
  await app.clock.advance(20_100);
  expect(requests).toEqual(Array(reads).fill(POLL));
  expect([tcp.connectionCount, drive.poll().counters.err]).toEqual(before);
}

describe('a write is not sent in the background, nor after it', () => {
  async function expectRefusal(sending) {
    await expectOnlyThePoll();
    await app.change({ visibility: 'active' });
    await app.clock.advance(5000);
    expect(new Set(requests)).toEqual(new Set([POLL]));
    expect(describeWrite((await sending).outcome)).toBe('Write not sent (The app went to the background)');
  }

  test('if it is asked for there', async () => {
    await app.change({ visibility: 'background' });
    await expectRefusal(send());
  });

  test.each(['its own', 'another'])('if it waits behind the read of %s connection', async (whose) => {
    const by = whose === 'another' ? await app.connect(tcpSettings(1), [range(5, 1)]) : drive;
    tcp.script.push('late');
    await untilRequest();
    await expectRefusal(send(by.plan(5, '42'), by));
  });

  test('if it waits behind a check read', async () => {
    tcp.script.push('drop', 'drop', 'drop');
    await app.clock.until(send());
    await app.clock.advance(1500);
    tcp.script.push('late');
    const sending = send();
    await untilRequest();
    expect(drive.session.traffic.frames().at(-1).kind).toBe('check');
    await expectRefusal(sending);
  });

  test('if it is of a bit whose word is being read again', async () => {
    tcp.script.push('late');
    const sending = flipBit();
    await untilRequest();
    await expectRefusal(sending);
  });

  test('if it is of a bit, and waits out the gap after that read', async () => {
    const sending = flipBit();
    await app.clock.advance(25);
    expect([requests.at(-1), drive.session.traffic.counters().rx]).toEqual(['3@1', 2]);
    await expectRefusal(sending);
  });
});

test('a write that has left gets its answer in the background, and is not read back', async () => {
  tcp.script.push('late');
  const sending = send();
  await untilRequest();
  // The poll reads a written block out of turn.
  await expectOnlyThePoll(5);
  expect(await sending).toMatchObject({ outcome: { status: 'done' }, readBack: { ok: false } });
});

test('the reads of a search or an import wait for the return', async () => {
  const reading = visitDevice(app.jobs, drive.connection(), new AbortController().signal, async (visit) => [
    await visit.read(range(20, 1)),
    await visit.read(range(21, 1)),
  ]);
  await app.clock.advance(25);
  await expectOnlyThePoll();
  await app.change({ visibility: 'active' });
  expect(await app.clock.until(reading)).toMatchObject([{ ok: true }, { ok: true }]);
});

test('a scan waits for the return', async () => {
  const form = { subnet: '127.0.0.2/32', ports: '502', unitIds: '1', timeoutMs: '500' };
  const scanned = app.at(502, '127.0.0.2').tcp;
  const scanning = app.jobs.scanner.scanTcp(checkTcpScan(form).value);
  await expectOnlyThePoll();
  expect(scanned.requestCount).toBe(0);
  await app.change({ visibility: 'active' });
  await app.clock.until(scanning);
  expect(app.jobs.store.getState().scans.tcp.hits).toHaveLength(1);
});
