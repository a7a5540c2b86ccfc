import type { Traffic } from '../../modbus/client/traffic';
import { Alarm } from '../../modbus/link/clock';
import { type Poll, pollUpdated } from '../../reducers/polls';
import type { Block } from '../../types/model';
import type { Sample } from '../../values/registers/sample';
import type { JobContext } from '../context';
import { LogRecorder } from '../logging/logRecorder';

/** How long a reading may wait for the rest of a slow cycle. */
const MAX_HOLD_MS = 100;

/** Takes one connection's readings to the store and to its log, a batch at a time. */
export class ReadingSink {
  private samples: [string, Sample][] = [];
  private log: LogRecorder | null = null;
  private readonly alarm: Alarm;

  constructor(
    private readonly context: JobContext,
    private readonly connectionId: string,
    private readonly traffic: Traffic,
  ) {
    this.alarm = new Alarm(context.services.clock, () => this.flush());
  }

  get isLogging(): boolean {
    return this.log !== null;
  }

  add(block: Block, sample: Sample): void {
    this.samples.push([block.id, sample]);
    this.flushSoon();
    this.log?.record(block, sample);
  }

  flushSoon(): void {
    if (!this.alarm.isSet) this.alarm.set(this.context.services.clock.now() + MAX_HOLD_MS);
  }

  flush(changes: Partial<Omit<Poll, 'feeds'>> = {}): void {
    const { samples, log } = this;
    this.samples = [];
    this.alarm.cancel();
    log?.flush();
    this.context.store.dispatch(
      pollUpdated({
        id: this.connectionId,
        samples,
        counters: this.traffic.counters(),
        log: log && { id: log.id, rowCount: log.rowCount },
        ...changes,
      }),
    );
  }

  startLog(): void {
    if (this.log) return;
    const log: LogRecorder = new LogRecorder(this.context.services, this.connectionId, (cause) => {
      // A save can fail after its log has ended, which the user must hear of all the same.
      if (this.log === log) this.endLog(cause);
      else this.context.services.notify('error', cause);
    });
    this.log = log;
    this.flush({ logEnd: null });
  }

  /** With a cause if the user did not ask for it. */
  endLog(cause?: string): void {
    if (!this.log) return;
    const { clock, notify } = this.context.services;
    this.log.end();
    this.log = null;
    this.flush({ logEnd: cause ? { cause, at: clock.wall() } : null });
    if (cause) notify('error', cause);
  }
}
