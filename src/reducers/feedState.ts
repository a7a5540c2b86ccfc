import { describeFailure } from '../modbus/messages/failure';
import { durationText, timeText } from '../values/numbers/durations';
import type { Feed } from './feed';

export interface FeedState {
  /** The last good value is what the device holds now. */
  isCurrent: boolean;
  /** The block has been read, but not since the last stop or pause, or not for too long. */
  isStale: boolean;
  /** Why the last read failed, and how old that leaves the value. */
  problem: string | null;
}

export function feedState(feed: Feed | undefined): FeedState {
  const isStale = feed?.live === false;
  if (!feed?.failure) return { isCurrent: feed?.live ?? false, isStale, problem: null };
  const { lastGood, failure, live, ageMs } = feed;
  const age = lastGood && (live ? `value ${durationText(ageMs)} old` : `value from ${timeText(lastGood.at)}`);
  return { isCurrent: false, isStale, problem: describeFailure(failure) + (age ? ` · ${age}` : '') };
}
