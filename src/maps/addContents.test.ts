import { blockOf, tcpSettings } from '../../tools/testing/fixtures';
import { newConnection } from '../values/connections/connectionEdits';
import { addContents, onEachUnit, repeatedBlocks } from './addContents';

test('a file names and switches off only the units that it brings', () => {
  const off = { name: 'Spare', isOff: true };
  const file = { blocks: onEachUnit([blockOf()], [1, 2]), units: { 1: off, 2: off }, pollMs: 5000 };
  const { blocks, units, pollMs } = addContents(file)(
    newConnection(tcpSettings(502), 0, { blocks: [blockOf()] }),
  );
  expect([blocks.map(({ unitId }) => unitId), units, pollMs]).toEqual([[1, 1, 2], { 2: off }, 1000]);
});

test('a saved block is wholly repeated only if the import reads each of its addresses', () => {
  const at = (startAddress, quantity, rest) => ({ ...blockOf(), startAddress, quantity, ...rest });
  const saved = [
    at(0, 8),
    at(6, 6),
    at(11, 2),
    at(8, 2),
    at(0, 4, { unitId: 2 }),
    at(0, 4, { functionCode: 4 }),
  ];
  expect(repeatedBlocks(saved, [at(4, 4), at(0, 4), at(10, 2)])).toEqual({
    wholly: [saved[0]],
    partly: [saved[1], saved[2]],
  });
});
