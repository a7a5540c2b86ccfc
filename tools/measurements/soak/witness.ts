import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import type { CDPSession, JSHandle } from 'playwright-core';

import type { Jobs } from '../../../src/jobs';
import type { Sample } from '../../../src/values/registers/sample';
import type { User } from '../../preview/user';
import { busyTag } from '../../simulator/devices/device';
import type { Tally } from './troubledDevice';

/** Hashes every sample that reaches the store, as the device hashes what it sends. */
export function hashSamples(jobs: JSHandle<Jobs>): Promise<JSHandle<Tally['hashes']>> {
  return jobs.evaluateHandle(({ store }) => {
    const hashes: Tally['hashes'] = {};
    const hashed = new WeakSet<Sample>();
    store.subscribe(() => {
      const { connections, polls } = store.getState();
      for (const { id, startAddress } of connections[0].blocks) {
        for (const sample of polls[connections[0].id]?.feeds[id]?.samples.slice(-5) ?? []) {
          if (hashed.has(sample)) continue;
          hashed.add(sample);
          for (const word of sample.cells ?? [])
            hashes[startAddress] = ((hashes[startAddress] ?? 0) * 31 + word) >>> 0;
        }
      }
    });
    return hashes;
  });
}

function isFromItsRegister(key: string, value: string): boolean {
  return Number(value) >> 8 === busyTag(Number(key.replace('U1.HR', '')));
}

/** Scrolls to `offset`, and checks each value there. */
export async function valuesOnScreen(user: User, offset: number): Promise<boolean[]> {
  await user.byId('registers').evaluate((list, top) => (list.scrollTop = top), offset);
  await user.page.waitForTimeout(300);
  const rows = await user.page
    .getByTestId('value')
    .evaluateAll((values) =>
      values.map((value) => [
        value.closest('[role="button"]')?.getAttribute('data-testid') ?? '',
        value.textContent,
      ]),
    );
  return rows.map(([key, value]) => isFromItsRegister(key, value));
}

/** Exports the newest log, and checks each row. */
export async function rowsInLog(user: User): Promise<boolean[]> {
  await user.tap('Export log');
  const [download] = await Promise.all([
    user.page.waitForEvent('download', { timeout: 300_000 }),
    user.page
      .getByText(/ rows · /)
      .first()
      .click(),
  ]);
  const records = parse<Record<string, string>>(readFileSync(await download.path()), {
    bom: true,
    columns: true,
  });
  return records.map(({ register, raw, value, error }) =>
    error ? raw + value === '' : Number(raw) === Number(value) && isFromItsRegister(register, value),
  );
}

export async function pageMegabytes(devTools: CDPSession): Promise<number> {
  await devTools.send('HeapProfiler.collectGarbage');
  const { usedSize, backingStorageSize, embedderHeapUsedSize } = await devTools.send('Runtime.getHeapUsage');
  return (usedSize + backingStorageSize + embedderHeapUsedSize) / 1e6;
}
