import { gatewayRig, TIMEOUT_MS } from '../../../../tools/testing/rigs';
import { wordAt } from '../../pdu/bytes';

const [ANSWERS, REFUSES, IGNORES] = [null, 'exception', 'drop'];
const MAX_QUIET_MS = 10_000;

/** A unit with blocks of `[function code, quantity, fault]`, and a fault for parts of them and for other tables. */
function unitWith(layout, parts, otherTables) {
  const rig = gatewayRig();
  const blocks = layout.map(([code, quantity, fault = ANSWERS], at) => ({
    start: 100 + 20 * at,
    code,
    quantity,
    fault,
  }));
  rig.peer.exceptionCode = 2;
  rig.peer.chooseFault = ({ pdu }) => {
    const block = blocks.find(({ code, start }) => code === pdu[0] && start === wordAt(pdu, 1));
    return !block ? otherTables : block.quantity === wordAt(pdu, 3) ? block.fault : parts;
  };
  /** Whether every block that the unit answers gave values. */
  rig.cycle = async () => {
    let isWhole = true;
    for (const { start, quantity, code, fault } of blocks)
      if (!Array.isArray(await rig.read(start, quantity, code)) && fault === ANSWERS) isWhole = false;
    return isWhole;
  };
  return rig;
}

/** How long after an outage of `lost` requests every value is back, if within a minute. */
async function recoveryMs(rig, lost) {
  await rig.cycle();
  rig.peer.script.push(...Array(lost).fill('drop'));
  while (rig.peer.script.length > 0) await rig.cycle();
  const backAt = rig.clock.now();
  while (!(await rig.cycle())) if (rig.clock.now() > backAt + 60_000) return Infinity;
  return rig.clock.now() - backAt;
}

const registers = (...quantities) => quantities.map((quantity) => [3, quantity]);
const coils = (...quantities) => quantities.map((quantity) => [1, quantity]);

test.each([
  ['two single registers', registers(1, 1)],
  ['two floats', registers(2, 2)],
  ['1, 2 and 3 registers', registers(1, 2, 3)],
  ['two bytes of coils', coils(8, 8)],
  ['1 and 16 coils', coils(1, 16)],
  ['a refused block after two others', [...registers(4, 4), [3, 4, REFUSES]]],
  ['a refused block before two others', [[3, 4, REFUSES], ...registers(4, 4)]],
  ['an ignored block before one of its size', [[3, 2, IGNORES], ...registers(2, 10)]],
])('the values of %s return after an outage, however the unit takes checks', async (_, layout) => {
  const slow = [];
  for (const parts of [ANSWERS, REFUSES, IGNORES]) {
    for (const otherTables of [ANSWERS, REFUSES, IGNORES]) {
      for (const lost of [1, 9, 10, 11, 120]) {
        const ms = await recoveryMs(unitWith(layout, parts, otherTables), lost);
        if (ms > MAX_QUIET_MS + 8 * TIMEOUT_MS) slow.push({ parts, otherTables, lost, ms });
      }
    }
  }
  expect(slow).toEqual([]);
});

test('a unit that ignores parts is checked with a whole block of another size, and not waited for', async () => {
  const rig = unitWith(registers(2, 10), IGNORES, IGNORES);
  for (const lost of [30, 31, 32]) expect(await recoveryMs(rig, lost)).toBeLessThan(5 * TIMEOUT_MS);
});
