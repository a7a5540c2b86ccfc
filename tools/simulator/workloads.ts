import type { Block, ConnectionSettings, ModeId, Timing } from '../../src/types/model';
import { BLANK_REGISTER } from '../../src/values/registers/rows';
import { BUSY_FROM } from './devices/device';

export const HOST = '127.0.0.1';
export const TIMING: Timing = { timeoutMs: 1000, settleMs: 0, gapMs: 0 };
export const INTERVAL_MS = 100;

export function connectionTo(port: number): ConnectionSettings {
  return { name: 'Meter', target: { type: 'tcp', host: HOST, port }, defaultUnit: 1, ...TIMING };
}

/** Blocks of holding registers from the range that the simulator changes with each request. */
export function busyBlocks(count: number, quantity: number): Block[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `block-${index}`,
    unitId: 1,
    functionCode: 3,
    // The simulator has 9,000 such registers, so the largest workload reads some twice.
    startAddress: BUSY_FROM + ((index * quantity) % 9000),
    quantity,
    displayMode: 'uint16',
    registers: {},
  }));
}

/** The same blocks with an alias, a unit and a formula on every value. */
export function withFormulas(blocks: Block[], displayMode: ModeId): Block[] {
  return blocks.map((block) => ({
    ...block,
    displayMode,
    registers: Object.fromEntries(
      Array.from({ length: block.quantity }, (_, offset) => [
        block.startAddress + offset,
        { ...BLANK_REGISTER, alias: `Sensor ${offset}`, unit: '°C', formula: 'x*0.1-273.15' },
      ]),
    ),
  }));
}
