import { blockOf, tcpSettings } from '../../../tools/testing/fixtures';
import { newConnection } from './connectionEdits';
import { planCopies } from './unitCopies';

const at = (unitId, startAddress, registers) => blockOf({ unitId, startAddress }, registers);

/** Copies the first `count` blocks. */
function copy(blocks, count, unitIds) {
  const connection = newConnection(tcpSettings(502), 0, { blocks });
  const plan = planCopies(connection, connection.blocks.slice(0, count), unitIds);
  if (!plan.ok) return plan;
  return { ...plan.value, places: plan.value.blocks.map((block) => `${block.unitId}:${block.startAddress}`) };
}

test('copies come unit by unit with their aliases, and a unit keeps the block that it has', () => {
  const plan = copy([at(1, 0, { 0: { alias: 'Power' } }), at(1, 10), at(3, 0)], 2, [1, 2, 3]);
  expect(plan.places).toEqual(['2:0', '2:10', '3:10']);
  expect(plan.blocks[0].registers[0].alias).toBe('Power');
  expect(plan.summary).toBe(
    'Adds 3 blocks to units 2, 3.\nA block that is already there stays as it is, on units 1, 3.',
  );
});

test('an overlap is named, and a copy that adds nothing is refused', () => {
  expect(copy([at(1, 0), at(2, 3), at(3, 4)], 1, [2, 3]).summary).toMatch(/read twice on unit 2\.$/);
  expect(copy([at(1, 0), at(2, 0)], 1, [1, 2]).error).toMatch(/^Nothing to copy/);
});

test('a scaled value brings the blocks that its scale needs, unless the unit reads it already', () => {
  const blocks = [
    at(1, 0, { 0: { scaleRegister: 21 } }),
    blockOf({ functionCode: 4, startAddress: 20 }),
    at(1, 20, { 20: { scaleRegister: 30 } }),
    at(1, 30),
    at(3, 21),
  ];
  const plan = copy(blocks, 1, [2, 3]);
  expect(plan.places).toEqual(['2:0', '2:20', '2:30', '3:0']);
  expect(plan.summary).toContain('scale registers: Holding registers 20–23, Holding registers 30–33.');
});

test('the 500th block is taken, and the 501st refused', () => {
  const units = (count) => Array.from({ length: count }, (_, index) => index + 2);
  expect(copy([at(1, 0), at(1, 10)], 2, units(249)).blocks).toHaveLength(498);
  expect(copy([at(1, 0), at(1, 10), at(0, 0)], 2, units(249)).error).toMatch(
    /500 blocks: there is room for 497 more/,
  );
});
