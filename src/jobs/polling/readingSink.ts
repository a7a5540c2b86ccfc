import type { Traffic } from '../../modbus/client/traffic';
import { Alarm } from '../../modbus/link/clock';
import { nextAgeingAt } from '../../reducers/feed';
import { type BlockSample, type Poll, pollUpdated } from '../../reducers/polls';
import { selectPoll } from '../../reducers/store';
import type { Block } from '../../types/model';
import type { Sample } from '../../values/registers/sample';
import type { JobContext } from '../context';
import type { ConnectionLog } from '../logging/connectionLog';
import type { PollTimeline } from './pollTimeline';

/** How long a reading may wait for the rest of a slow cycle. */
const MAX_HOLD_MS = 100;

/** Takes one connection's readings to the store a batch at a time, in step with its log, and ages them there. */
export class ReadingSink {
  private samples: BlockSample[] = [];
  private readonly alarm: Alarm;
  private readonly ageing: Alarm;

  constructor(
    private readonly context: JobContext,
    private readonly connectionId: string,
    private readonly traffic: Traffic,
    private readonly log: ConnectionLog,
    private readonly timeline: PollTimeline,
  ) {
    this.alarm = new Alarm(context.services.clock, () => this.flush());
    this.ageing = new Alarm(context.services.clock, () => this.flush());
  }

  add(block: Block, sample: Sample): void {
    this.samples.push({ blockId: block.id, sample });
    this.flushSoon();
  }

  flushSoon(): void {
    if (!this.alarm.isSet) this.alarm.set(this.context.services.clock.now() + MAX_HOLD_MS);
  }

  flush(changes: Partial<Omit<Poll, 'feeds'>> = {}): void {
    const { samples, log } = this;
    const { store, services } = this.context;
    const freshness = this.timeline.freshness();
    this.samples = [];
    this.alarm.cancel();
    log.flush();
    store.dispatch(
      pollUpdated({
        id: this.connectionId,
        samples,
        freshness,
        counters: this.traffic.counters(),
        log: log.progress,
        ...changes,
      }),
    );
    const waitMs =
      nextAgeingAt(selectPoll(store.getState(), this.connectionId).feeds, freshness) - freshness.now;
    if (waitMs === Infinity) this.ageing.cancel();
    else this.ageing.set(services.clock.now() + waitMs);
  }
}
