import fc from 'fast-check';

import { range, SEEDED, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';

const endService =
  (byUser) =>
  ({ android }) =>
    android.state === 'running' && android.end({ byUser });

const EVENTS = {
  start: (_, meter) => meter.session.start(),
  stop: (_, meter) => meter.session.stop(),
  log: (_, meter) => meter.session.startLog(),
  write: (app, meter) => void app.jobs.writer.send(meter.connection(), meter.plan(0, '42')),
  lateReply: (app) => app.at(1).tcp.script.push('late'),
  leave: (app) => app.change({ visibility: 'background' }),
  comeBack: (app) => app.change({ visibility: 'active' }),
  switchNetwork: (app) => app.change({ online: !app.phone.online }),
  switchRefusal: ({ android }) => (android.refuses = android.refuses ? null : 'the foreground'),
  stopInNotification: endService(true),
  killService: endService(false),
};

/** Where the app was as each write reached the device. */
function watchWrites(app) {
  const visibilities = [];
  app.at(1).tcp.onRequest = ({ pdu }) => pdu[0] === 6 && visibilities.push(app.phone.visibility);
  return visibilities;
}

async function play(steps) {
  const app = await pausedApp({ hasBackgroundModule: true });
  const connect = () => app.connect(tcpSettings(1, { gapMs: 20, settleMs: 30 }), [range(0, 1)], 500);
  const meters = [await connect(), await connect()];
  const writes = watchWrites(app);
  for (const [event, index, ms] of steps) {
    await EVENTS[event](app, meters[index]);
    await app.clock.advance(ms);
  }

  const sent = meters.map((meter) => meter.counts()[0]);
  await app.clock.advance(8000);
  const statuses = meters.map((meter) => meter.poll().status);
  statuses.forEach((status, index) => {
    if (status === 'polling') expect(meters[index].counts()[0]).toBeGreaterThan(sent[index] + 1);
  });
  if (statuses.every((status) => status === 'stopped'))
    expect([app.android.holdsWakeLock, app.android.timerCount]).toEqual([false, 0]);
  expect(app.android.overlaps).toBe(0);
  expect(writes).not.toContain('background');
  app.jobs.dispose();
}

test('in any order of events, no poll stalls, no wake lock outlives the polls, and no write leaves in the background', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(EVENTS)), fc.nat(1), fc.constantFrom(0, 5, 25, 600));
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), play), SEEDED);
}, 60_000);
