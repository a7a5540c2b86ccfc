import { type Findings, RegisterSearch } from '../../maps/search/registerSearch';
import type { SearchPlan } from '../../maps/search/searchPlan';
import { partsOf, planFor } from '../../maps/search/splitBlock';
import type { Block } from '../../types/model';
import type { Visit } from './visit';

const REPORT_EVERY_MS = 200;

export interface SplitFindings extends Findings {
  /** Only once the whole block has been searched. */
  parts?: Block[];
}

export async function findRegisters(
  visit: Visit,
  plan: SearchPlan,
  report: (soFar: Findings) => void,
  afterwards?: Parameters<RegisterSearch['run']>[0],
): Promise<Findings> {
  let isDue = false;
  const reportSoon = async (): Promise<void> => {
    isDue = true;
    await visit.wait(REPORT_EVERY_MS);
    if (isDue) report(search.findings());
    isDue = false;
  };
  const search = new RegisterSearch(plan, {
    timeoutMs: visit.timeoutMs,
    traffic: visit.traffic,
    wait: (ms) => visit.wait(ms),
    read(range) {
      if (!isDue) void reportSoon();
      return visit.read(range);
    },
  });
  report(search.findings());
  return search.run(afterwards).finally(() => (isDue = false));
}

export async function findParts(
  visit: Visit,
  block: Block,
  report: (soFar: Findings) => void,
): Promise<SplitFindings> {
  let parts: Block[] | undefined;
  const findings = await findRegisters(visit, planFor(block), report, async (spans, serves) => {
    parts = await partsOf(block, spans, serves);
  });
  return { ...findings, parts };
}
