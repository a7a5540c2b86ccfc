import { blockOf, tcpSettings } from '../../tools/testing/fixtures';
import { newConnection } from '../values/connections/connectionEdits';
import { addContents, onEachUnit } from './addContents';

test('a file names and switches off only the units that it brings', () => {
  const off = { name: 'Spare', isOff: true };
  const file = { blocks: onEachUnit([blockOf()], [1, 2]), units: { 1: off, 2: off }, pollMs: 5000 };
  const { blocks, units, pollMs } = addContents(file)(
    newConnection(tcpSettings(502), 0, { blocks: [blockOf()] }),
  );
  expect([blocks.map(({ unitId }) => unitId), units, pollMs]).toEqual([[1, 1, 2], { 2: off }, 1000]);
});
