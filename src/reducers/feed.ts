import { MAX_SAMPLES } from '../constants/limits';
import type { Failure } from '../modbus/messages/failure';
import type { Sample } from '../values/registers/sample';

const AGE_STEP_MS = 1000;

/** What has been read from one block. */
export interface Feed {
  /** Oldest first, and never empty. */
  samples: readonly Sample[];
  lastGood: Sample | null;
  /** Why the latest read failed. */
  failure: Failure | null;
  /** False after a stop or pause, and once its value is overdue, until the block has been read again. */
  live: boolean;
  /** Of `lastGood`, to the second. It ticks only while reads fail. */
  ageMs: number;
}

export type Feeds = Partial<Record<string, Feed>>;

export interface Freshness {
  /** On the timeline of `Sample.steadyAt`. */
  now: number;
  /** A value is overdue from this age on. */
  overdueMs: number;
}

export function extendFeed(feed: Feed | undefined, sample: Sample): Feed {
  const samples = feed ? feed.samples.slice(1 - MAX_SAMPLES) : [];
  samples.push(sample);
  const lastGood = sample.cells ? sample : (feed?.lastGood ?? null);
  return { samples, lastGood, failure: sample.failure, live: true, ageMs: 0 };
}

/** The same feed, unless time has changed what it shows. */
export function ageFeed(feed: Feed, { now, overdueMs }: Freshness): Feed {
  if (!feed.lastGood) return feed;
  const { steadyAt } = feed.lastGood;
  if (!feed.failure) return now < steadyAt + overdueMs ? feed : { ...feed, live: false };
  const ageMs = Math.round((now - steadyAt) / AGE_STEP_MS) * AGE_STEP_MS;
  return ageMs === feed.ageMs ? feed : { ...feed, ageMs };
}

/** When `ageFeed` is next needed, if no reading comes. Infinity for never. */
export function nextAgeingAt(feeds: Feeds, { now, overdueMs }: Freshness): number {
  // All ages tick together, so that any number of failing blocks cost one update a second.
  const tickAt = (Math.floor(now / AGE_STEP_MS) + 1) * AGE_STEP_MS;
  let soonest = Infinity;
  for (const feed of Object.values(feeds)) {
    if (!feed?.live || !feed.lastGood) continue;
    soonest = Math.min(soonest, feed.failure ? tickAt : feed.lastGood.steadyAt + overdueMs);
  }
  return soonest;
}

/** It has just begun to fail, or ceased to be live. */
export function hasWorsened(before: Feed | undefined, feed: Feed): boolean {
  return feed.live ? feed.failure !== null && !before?.failure : before?.live === true;
}
