import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { CycleTiming } from '../modbus/client/pollLoop';
import { type Counters, NO_COUNTS } from '../modbus/client/traffic';
import type { AdapterFailure } from '../modbus/messages/failure';
import type { Connection, LastStatus } from '../types/model';
import { sameTarget } from '../values/connections/describeTarget';
import { unitSettings } from '../values/connections/units';
import { sameRange } from '../values/registers/addressing';
import type { Sample } from '../values/registers/sample';
import { connectionRemoved, connectionSaved } from './connections';
import { ageFeed, extendFeed, type Feed, type Feeds, type Freshness, hasWorsened } from './feed';

export type PollStatus = 'stopped' | 'starting' | 'polling' | 'paused';

export interface Poll {
  status: PollStatus;
  /** What stopped it, if the user did not. */
  stoppedBy: AdapterFailure | null;
  lastStatus: LastStatus;
  counters: Counters;
  cycle: CycleTiming | null;
  feeds: Feeds;
  /** `cycleMs` is the recent mean from one cycle's start to the next. */
  log: { id: string; rowCount: number; cycleMs: number | null } | null;
  /** Why the last log ended by itself. It stays until the next one starts. */
  logEnd: { cause: string; at: number } | null;
  /** Counts the changes that a screen must show at once: a new failure, an overdue value, a stop, a reset. */
  urgentChanges: number;
}

export type Polls = Partial<Record<string, Poll>>;

export const IDLE_POLL: Poll = {
  status: 'stopped',
  stoppedBy: null,
  lastStatus: 'never',
  counters: NO_COUNTS,
  cycle: null,
  feeds: {},
  log: null,
  logEnd: null,
  urgentChanges: 0,
};

export interface BlockSample {
  blockId: string;
  sample: Sample;
}

interface PollUpdate extends Partial<Omit<Poll, 'feeds'>> {
  id: string;
  samples?: BlockSample[];
  freshness?: Freshness;
}

export const pollUpdated = createAction<PollUpdate>('polls/updated');

function update(poll: Poll, { id: _, samples = [], freshness, ...changes }: PollUpdate): Poll {
  const next = { ...poll, ...changes, feeds: { ...poll.feeds } };
  const { feeds, status, counters } = next;
  for (const { blockId, sample } of samples) feeds[blockId] = extendFeed(feeds[blockId], sample);
  const wasReset = counters.tx < poll.counters.tx || counters.err < poll.counters.err;
  let isUrgent = wasReset || status !== poll.status;
  for (const blockId of Object.keys(feeds)) {
    const feed = feeds[blockId];
    if (!feed?.live) continue;
    if (status !== 'polling') feeds[blockId] = { ...feed, live: false };
    else if (freshness) feeds[blockId] = ageFeed(feed, freshness);
    isUrgent ||= hasWorsened(poll.feeds[blockId], feeds[blockId] ?? feed);
  }
  if (isUrgent) next.urgentChanges++;
  return next;
}

/** History never outlives the target and range that it was read from. */
function keepValidFeeds(poll: Poll, connection: Connection, previous: Connection): Poll {
  if (!sameTarget(connection.target, previous.target)) return { ...poll, feeds: {} };
  if (connection.blocks === previous.blocks) return poll;
  const before = new Map(previous.blocks.map((block) => [block.id, block]));
  const unchanged = connection.blocks.filter((block) => sameRange(block, before.get(block.id) ?? block));
  return { ...poll, feeds: Object.fromEntries(unchanged.map(({ id }) => [id, poll.feeds[id]])) };
}

/** A unit that is switched off keeps its history, but has no live value and no failure. */
function restOffUnits(poll: Poll, connection: Connection): Poll {
  const rested = connection.blocks.flatMap(({ id, unitId }): [string, Feed][] => {
    const feed = poll.feeds[id];
    const isDue = feed && (feed.live || feed.failure) && unitSettings(connection, unitId).isOff;
    return isDue ? [[id, { ...feed, live: false, failure: null }]] : [];
  });
  if (rested.length === 0) return poll;
  return {
    ...poll,
    feeds: { ...poll.feeds, ...Object.fromEntries(rested) },
    urgentChanges: poll.urgentChanges + 1,
  };
}

/** A plain reducer: this runs every cycle, where Immer's proxies would cost a hundred times more. */
export function pollsReducer(state: Polls = {}, action: UnknownAction): Polls {
  if (pollUpdated.match(action)) {
    const { id } = action.payload;
    return { ...state, [id]: update(state[id] ?? IDLE_POLL, action.payload) };
  }
  if (connectionSaved.match(action)) {
    const { connection, previous } = action.payload;
    const poll = state[connection.id];
    return poll && previous
      ? { ...state, [connection.id]: restOffUnits(keepValidFeeds(poll, connection, previous), connection) }
      : state;
  }
  return connectionRemoved.match(action) ? { ...state, [action.payload]: undefined } : state;
}
