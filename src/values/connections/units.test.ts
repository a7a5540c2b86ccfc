import { blockOf, tcpSettings } from '../../../tools/testing/fixtures';
import { changeSettings, changeUnit, newConnection } from './connectionEdits';

const PUMP = { name: 'Pump', isOff: true };
const FAN = { name: 'Fan', isOff: false };
const CONNECTION = newConnection(tcpSettings(502), 0, {
  blocks: [1, 2, 3].map((unitId) => blockOf({ unitId })),
  units: { 1: PUMP, 2: FAN },
});

test.each([
  ['a free unit carries the name and the switch', 9, { 2: FAN, 9: PUMP }],
  ['a named unit in use leaves its name', 2, { 2: FAN }],
  ['an unnamed unit in use does not switch it off', 3, { 2: FAN, 3: { name: 'Pump', isOff: false } }],
  ['the same unit changes nothing', 1, CONNECTION.units],
])('moving blocks to %s', (_, defaultUnit, units) => {
  const moved = changeSettings(tcpSettings(502, { defaultUnit }), true)(CONNECTION);
  expect(moved.blocks.map(({ unitId }) => unitId)).toEqual([defaultUnit, 2, 3]);
  expect(moved.units).toEqual(units);
});

test('the name stays where the blocks stay', () => {
  expect(changeSettings(tcpSettings(502, { defaultUnit: 9 }), false)(CONNECTION).units).toEqual(
    CONNECTION.units,
  );
});

test('a unit that is on and unnamed has no entry', () => {
  expect(changeUnit(2, { name: '' })(CONNECTION).units).toStrictEqual({ 1: PUMP });
});
