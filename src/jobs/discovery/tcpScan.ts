import { MAX_SCAN_SOCKETS, PORT } from '../../constants/limits';
import { isSlaveId } from '../../modbus/framing/rtu';
import type { ScanHit } from '../../reducers/scans';
import type { TcpTarget } from '../../types/model';
import type { TcpScanPlan } from '../../values/input/scanForms';
import { hostAt } from '../../values/input/typedHost';
import type { JobContext } from '../context';
import { timeoutFor } from './findings';
import type { ScanRun } from './scanRun';
import { UnitSurvey } from './unitSurvey';

/** How soon after the first connect iOS shows its local-network prompt, if it does. */
const PROMPT_WITHIN_MS = 1500;

export function tcpScanSize({ subnet, ports, unitIds }: TcpScanPlan): number {
  return subnet.count * ports.length * unitIds.length;
}

function summarise(survey: UnitSurvey, plan: TcpScanPlan): Omit<ScanHit, 'rank' | 'target'> {
  const answers = survey.judged('answered');
  const flawed = answers.filter(({ flaw }) => flaw);
  const absent = survey.judged('absent');
  const silent = answers.length + absent.length > 0 ? [] : survey.judged('silent');
  return {
    unitIds: [...answers.filter(({ flaw }) => !flaw), ...flawed].map(({ unitId }) => unitId),
    absentUnitIds: absent.map(({ unitId }) => unitId),
    untriedUnitIds: survey.untried(),
    silentSlaveId: silent.map(({ unitId }) => unitId).find(isSlaveId),
    flaw: [...flawed, ...silent].find(({ flaw }) => flaw)?.flaw ?? null,
    timeoutMs: timeoutFor(answers, plan.timeoutMs),
  };
}

/** Resolves to true if the phone found no route, which is also how iOS refuses a connect. */
async function scanPort(run: ScanRun, plan: TcpScanPlan, hostIndex: number, port: number): Promise<boolean> {
  const target: TcpTarget = { type: 'tcp', host: hostAt(plan.subnet, hostIndex), port };
  let hadNoRoute = false;
  const survey = new UnitSurvey(run, target, plan, ({ verdict, flaw }) => {
    if (verdict === 'unsent') hadNoRoute = flaw?.kind === 'unreachable' && flaw.problem === 'no-route';
    else run.report.found({ rank: hostIndex * PORT.max + port, target, ...summarise(survey, plan) });
  });
  await survey.askAll();
  return hadNoRoute;
}

/** Resolves to true if some host had no route. */
async function sweep(run: ScanRun, plan: TcpScanPlan, isInVain: () => boolean): Promise<boolean> {
  const { subnet, ports } = plan;
  let next = 0;
  let hadNoRoute = false;
  // Port by port, so that no host is asked on many sockets at once.
  const work = async (): Promise<void> => {
    while (next < subnet.count * ports.length && !run.isOver && !isInVain()) {
      const pair = next++;
      const port = ports[Math.floor(pair / subnet.count)];
      if (await scanPort(run, plan, pair % subnet.count, port)) hadNoRoute = true;
    }
  };
  await Promise.all(Array.from({ length: MAX_SCAN_SOCKETS }, work));
  return hadNoRoute;
}

export async function scanTcp(
  { services: { clock, lifecycle }, conditions }: JobContext,
  run: ScanRun,
  plan: TcpScanPlan,
): Promise<void> {
  await run.until(() => !run.isPaused);
  run.report.begin();

  // On iOS the first connect raises a prompt, and all connects fail until it is answered. What covers
  // the app later, or after a port has opened, is something else.
  const promptBy = clock.now() + PROMPT_WITHIN_MS;
  const showsPrompt = (): boolean =>
    lifecycle.visibility() === 'covered' && clock.now() <= promptBy && !run.report.hasHits;
  let prompted = showsPrompt();
  const unsubscribe = conditions.onChange(() => (prompted ||= showsPrompt()));
  try {
    const hadNoRoute = await sweep(run, plan, () => prompted);
    // Refused connects fail so quickly that the sweep can end before the prompt shows.
    if (hadNoRoute && !prompted) await run.until(showsPrompt, Math.max(0, promptBy - clock.now()));
  } finally {
    unsubscribe();
  }
  if (!prompted) return;
  await run.until(() => lifecycle.visibility() === 'active');
  run.report.change({ probed: 0 });
  await sweep(run, plan, () => false);
}
