import { blocksFor } from '../blocksFor';
import { type MapValue, widthOf } from '../mapValue';
import type { Serves } from '../search/searchPlan';

/** The values of a model that the device serves, grouped as it has served them. A refused read is halved. */
export async function servedValues(values: MapValue[], unitId: number, serves: Serves): Promise<MapValue[]> {
  async function servedOf(run: MapValue[]): Promise<MapValue[]> {
    const [{ functionCode, address: startAddress }] = run;
    const quantity = run.reduce((sum, value) => sum + widthOf(value), 0);
    if (await serves({ unitId, functionCode, startAddress, quantity }))
      return run.map((value) => ({ ...value, readGroup: startAddress }));
    const half = run.length >> 1;
    return half === 0 ? [] : [...(await servedOf(run.slice(0, half))), ...(await servedOf(run.slice(half)))];
  }

  const served = new Map<number, MapValue>();
  for (const { registers } of blocksFor(values, { unitIds: [unitId] })) {
    const found = await servedOf(values.filter(({ address }) => registers[address]));
    // A wrong length may claim thousands of registers that are not there.
    if (found.length === 0) break;
    for (const value of found) served.set(value.address, value);
  }
  return [...served.values()].filter(({ address, settings }) =>
    served.has(settings.scaleRegister ?? address),
  );
}
