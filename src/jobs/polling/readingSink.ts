import type { Traffic } from '../../modbus/client/traffic';
import { Alarm } from '../../modbus/link/clock';
import { type Poll, pollUpdated } from '../../reducers/polls';
import type { Block } from '../../types/model';
import type { Sample } from '../../values/registers/sample';
import type { JobContext } from '../context';
import type { ConnectionLog } from '../logging/connectionLog';

/** How long a reading may wait for the rest of a slow cycle. */
const MAX_HOLD_MS = 100;

/** Takes one connection's readings to the store and to its log, a batch at a time. */
export class ReadingSink {
  private samples: [string, Sample][] = [];
  private readonly alarm: Alarm;

  constructor(
    private readonly context: JobContext,
    private readonly connectionId: string,
    private readonly traffic: Traffic,
    private readonly log: ConnectionLog,
  ) {
    this.alarm = new Alarm(context.services.clock, () => this.flush());
  }

  add(block: Block, sample: Sample): void {
    this.samples.push([block.id, sample]);
    this.flushSoon();
    this.log.record(block, sample);
  }

  flushSoon(): void {
    if (!this.alarm.isSet) this.alarm.set(this.context.services.clock.now() + MAX_HOLD_MS);
  }

  flush(changes: Partial<Omit<Poll, 'feeds'>> = {}): void {
    const { samples, log } = this;
    this.samples = [];
    this.alarm.cancel();
    log.flush();
    this.context.store.dispatch(
      pollUpdated({
        id: this.connectionId,
        samples,
        counters: this.traffic.counters(),
        log: log.progress,
        ...changes,
      }),
    );
  }
}
