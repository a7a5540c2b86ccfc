import type { JSHandle, Page } from 'playwright-core';

import type { Jobs } from '../../src/jobs';
import type { Block } from '../../src/types/model';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: { value?: Partial<Jobs> };
}

/** Finds the running app's jobs in React's tree, so that the app itself needs no hook for tools. */
export function jobsInPage(page: Page): Promise<JSHandle<Jobs>> {
  return page.evaluateHandle(() => {
    const entries = Object.entries(document.querySelector('[role="button"]') ?? {});
    let fiber = entries.find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null;
    while (fiber && !fiber.memoizedProps?.value?.catalog) fiber = fiber.return;
    if (!fiber) throw new Error('The app has not started');
    return fiber.memoizedProps?.value as Jobs;
  });
}

/** Gives the first connection more blocks and formulas than anyone would type. */
export async function replaceBlocks(jobs: JSHandle<Jobs>, blocks: Block[]): Promise<void> {
  await jobs.evaluate(
    ({ catalog, store }, blocks) =>
      catalog
        .edit(store.getState().connections[0].id, (connection) => ({ ...connection, blocks }))
        .then(() => undefined),
    blocks,
  );
}
