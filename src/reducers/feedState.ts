import { describeFailure } from '../modbus/messages/failure';
import { durationText, timeText } from '../values/numbers/durations';
import type { Feed } from './polls';

export interface FeedState {
  /** The last good value is what the device holds now. */
  isCurrent: boolean;
  /** The block has been read, but not since the last stop or pause. */
  isStopped: boolean;
  /** Why the last read failed, and how old that leaves the value. */
  problem: string | null;
}

export function feedState(feed: Feed | undefined): FeedState {
  const latest = feed?.samples[feed.samples.length - 1];
  const isStopped = feed?.live === false;
  if (!feed || !latest?.failure) return { isCurrent: feed?.live ?? false, isStopped, problem: null };
  const { lastGood, live } = feed;
  const age =
    lastGood &&
    (live ? `value ${durationText(latest.at - lastGood.at)} old` : `value from ${timeText(lastGood.at)}`);
  return { isCurrent: false, isStopped, problem: describeFailure(latest.failure) + (age ? ` · ${age}` : '') };
}
