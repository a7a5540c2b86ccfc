import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual, parseArgs } from 'node:util';

import type { JSHandle } from 'playwright-core';

import { MAX_LOG_ROWS } from '../../../src/constants/limits';
import type { Jobs } from '../../../src/jobs';
import { integerArgument, runCommand } from '../../node/commandLine';
import { launchBrowser } from '../../preview/browser';
import { jobsInPage, replaceBlocks } from '../../preview/jobsInPage';
import { buildPreview, servePreview } from '../../preview/server';
import { User } from '../../preview/user';
import { startSimulator } from '../../simulator/server';
import { busyBlocks, INTERVAL_MS } from '../../simulator/workloads';
import { median } from '../bench/figures';
import { BLOCK_SIZE, type Tally, TroubledDevice } from './troubledDevice';
import { hashSamples, pageMegabytes, rowsInLog, valuesOnScreen } from './witness';

const MINUTES_BETWEEN_LOGS = 10;
const MAX_GROWTH_MB = 2;

function check(what: string, isMet: boolean): void {
  console.log(`${isMet ? 'ok' : 'FAILED'}: ${what}`);
  if (!isMet) process.exitCode = 1;
}

function checkAll(what: string, results: boolean[]): void {
  const wrong = results.filter((isRight) => !isRight).length;
  check(`${wrong} wrong of ${results.length} ${what}`, results.length > 0 && wrong === 0);
}

/** The simulator restarts at the end of each minute. */
async function endure(user: User, device: TroubledDevice, minutes: number): Promise<void> {
  const devTools = await user.page.context().newCDPSession(user.page);
  const startedAt = Date.now();
  const megabytes: number[] = [];
  const values: boolean[] = [];
  for (let minute = 0; minute < minutes; minute++) {
    if (minute % MINUTES_BETWEEN_LOGS === 0) await user.tap('Start logging');
    while (Date.now() < startedAt + (minute + 1) * 60_000) {
      await sleep(2000);
      values.push(...(await valuesOnScreen(user, (values.length * 97) % 45_000)));
    }
    megabytes.push(await pageMegabytes(devTools));
    console.log(`Minute ${minute + 1}: ${device.tally.tx} requests, ${megabytes[minute].toFixed(1)} MB`);
    await device.restart();
  }
  // The first minute fills the history and the frame capture.
  const third = Math.floor(minutes / 3);
  const [early, late] = [megabytes.slice(1, 1 + third), megabytes.slice(-third)].map(median);
  check(`memory went from ${early.toFixed(1)} to ${late.toFixed(1)} MB`, late - early <= MAX_GROWTH_MB);
  checkAll('values on screen', values);
}

function stopAndCount(jobs: JSHandle<Jobs>): Promise<Omit<Tally, 'hashes'> & { failedConnects: number }> {
  return jobs.evaluate(({ catalog, store }) => {
    const session = catalog.session(store.getState().connections[0].id);
    session.stop();
    const { tx, rx, err, errByCause } = session.traffic.counters();
    const failedConnects = errByCause['Timeout: connection refused'] ?? 0;
    return { tx, rx, err: err - failedConnects, failedConnects };
  });
}

async function soak(user: User, port: number, device: TroubledDevice, minutes: number): Promise<void> {
  const jobs = await jobsInPage(user.page);
  await user.addTcp('Meter', port);
  await user.setInterval(INTERVAL_MS);
  await replaceBlocks(jobs, busyBlocks(8, BLOCK_SIZE));
  const seenHashes = await hashSamples(jobs);
  await user.toggle('Polling');
  await endure(user, device, minutes);

  await device.holdRequest();
  const { failedConnects, ...counted } = await stopAndCount(jobs);
  const { hashes, ...expected } = device.tally;
  console.log(
    `${device.faultsPlayed} faults, ${minutes} restarts, ${failedConnects} cycles without a connection`,
  );
  check(
    `the app counted ${JSON.stringify(counted)}, the device ${JSON.stringify(expected)}`,
    isDeepStrictEqual(counted, expected),
  );
  check(
    'every sample in the store is what the device sent, in order',
    isDeepStrictEqual(await seenHashes.jsonValue(), hashes),
  );
  const rows = await rowsInLog(user);
  checkAll('exported rows', rows);
  const logEnd = await jobs.evaluate(({ store }) => Object.values(store.getState().polls)[0]?.logEnd?.cause);
  check(`the log stopped at its cap (${logEnd})`, rows.length === MAX_LOG_ROWS);
  check(
    `${user.problems.length} page errors or outside requests ${user.problems.join()}`,
    user.problems.length === 0,
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { minutes: { type: 'string', default: '30' } } });
  const minutes = integerArgument('--minutes', values.minutes, { min: 3, max: 600 });
  const preview = await servePreview(await buildPreview('soak'), 0);
  const simulator = await startSimulator();
  const device = new TroubledDevice(simulator);
  const browser = await launchBrowser();
  try {
    await soak(await User.open(browser, preview.url), simulator.port, device, minutes);
  } finally {
    await Promise.all([browser.close(), device.stop(), preview.stop()]);
  }
}

runCommand(main, 'Usage: npm run soak -- [--minutes N]');
