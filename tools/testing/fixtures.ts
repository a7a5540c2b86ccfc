import { BLANK_REGISTER, rowsOf } from '../../src/values/registers/rows';
import { connectionTo } from '../simulator/workloads';

export const SEEDED = { seed: 502, numRuns: 400 };

export function blockOf(settings = {}, registers = {}) {
  return {
    id: 'block',
    unitId: 1,
    functionCode: 3,
    startAddress: 0,
    quantity: 4,
    displayMode: 'uint16',
    ...settings,
    registers: Object.fromEntries(
      Object.entries(registers).map(([address, register]) => [address, { ...BLANK_REGISTER, ...register }]),
    ),
  };
}

export const rowOf = (displayMode, formula = '') => rowsOf(blockOf({ displayMode }, { 0: { formula } }))[0];

export const tcpSettings = (port, changes = {}) => ({ ...connectionTo(port), ...changes });

export function range(startAddress, quantity, changes = {}) {
  return { unitId: 1, functionCode: 3, startAddress, quantity, displayMode: 'uint16', ...changes };
}
