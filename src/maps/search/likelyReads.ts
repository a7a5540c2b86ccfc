import { isBitCode } from '../../modbus/pdu/pdu';
import type { ReadRange } from '../../types/model';
import { sameRange } from '../../values/registers/addressing';
import type { SearchPlan } from './searchPlan';

const PATIENCE_MS = 12_000;
const FEWEST_READS = 12;
const MOST_READS = 100;
/** Makers start their tables at round addresses, counted from 0 or from 1. */
const GRIDS = [1000, 100, 256, 50, 10, 2];

function* placesIn({ first, last }: SearchPlan): Generator<[address: number, quantity: number]> {
  yield [first, 2];
  yield [first, 1];
  yield [first + 1, 2];
  for (const grid of GRIDS) {
    for (const offset of [0, 1])
      for (let at = Math.ceil(first / grid) * grid + offset; at < last; at += grid) yield [at, 2];
  }
  for (let at = first; at <= last; at++) yield [at, 1];
}

/** Where to look for a first answer. A unit that gives none to these counts as absent. */
export function likelyReads(plan: SearchPlan, timeoutMs: number): ReadRange[] {
  const count = Math.min(Math.max(PATIENCE_MS / timeoutMs, FEWEST_READS), MOST_READS);
  const reads: ReadRange[] = [];
  for (const [startAddress, registers] of placesIn(plan)) {
    if (reads.length >= count) break;
    for (const functionCode of plan.tables) {
      const quantity = isBitCode(functionCode) ? 1 : registers;
      const read = { unitId: plan.unitId, functionCode, startAddress, quantity };
      const fits = startAddress + quantity - 1 <= plan.last;
      if (fits && !reads.some((other) => sameRange(other, read))) reads.push(read);
    }
  }
  return reads;
}
