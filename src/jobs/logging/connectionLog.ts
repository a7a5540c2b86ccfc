import type { Poll } from '../../reducers/polls';
import type { Block, Connection } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { durationText } from '../../values/numbers/durations';
import type { Sample } from '../../values/registers/sample';
import type { JobContext } from '../context';
import { LogRecorder } from './logRecorder';

/** Starts and ends one connection's logs, as the user, the poll and edits call for. */
export class ConnectionLog {
  private recorder: LogRecorder | null = null;
  private pausedAt = 0;

  constructor(
    private readonly context: JobContext,
    private connection: Connection,
    private readonly publish: (changes: Pick<Poll, 'logEnd'>) => void,
  ) {}

  get progress(): Poll['log'] {
    return this.recorder && { id: this.recorder.id, rowCount: this.recorder.rowCount };
  }

  start(): void {
    if (this.recorder) return;
    const recorder: LogRecorder = new LogRecorder(this.context.services, this.connection.id, (cause) => {
      // A save can fail after its log has ended, which the user must hear of all the same.
      if (this.recorder === recorder) this.end(cause);
      else this.context.services.notify('error', cause);
    });
    this.recorder = recorder;
    this.publish({ logEnd: null });
  }

  /** With a cause if the user did not ask for it. */
  end(cause?: string): void {
    if (!this.recorder) return;
    const { clock, notify } = this.context.services;
    this.recorder.end();
    this.recorder = null;
    this.publish({ logEnd: cause ? { cause, at: clock.wall() } : null });
    if (cause) notify('error', cause);
  }

  record(block: Block, sample: Sample): void {
    this.recorder?.record(block, sample);
  }

  flush(): void {
    this.recorder?.flush();
  }

  connectionChanged(connection: Connection): void {
    // A log names units and addresses only, so it cannot tell two devices apart.
    if (!sameTarget(connection.target, this.connection.target))
      this.end('Logging stopped: the connection now points at another device');
    this.connection = connection;
  }

  pollStopped(): void {
    this.end();
  }

  pollPaused(): void {
    this.pausedAt = this.context.services.clock.wall();
  }

  pollResumed(): void {
    const { clock, notify } = this.context.services;
    if (this.recorder)
      notify('info', `Logging resumed after a gap of ${durationText(clock.wall() - this.pausedAt)}`);
  }
}
