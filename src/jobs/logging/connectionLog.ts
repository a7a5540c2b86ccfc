import { type AdapterFailure, describeFailure } from '../../modbus/messages/failure';
import type { Poll } from '../../reducers/polls';
import { type Preference, selectPreference } from '../../reducers/preferences';
import type { ToastKind } from '../../services/toast';
import type { Block, Connection } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { CycleMeter, EACH_CYCLE, LogGrid } from '../../values/logs/pace';
import { rescaledRegister } from '../../values/logs/rescaling';
import { countText } from '../../values/numbers/counts';
import { durationText } from '../../values/numbers/durations';
import type { Sample } from '../../values/registers/sample';
import type { JobContext } from '../context';
import { LogRecorder } from './logRecorder';

const stoppedText = (cause: string): string => `Logging stopped: ${cause}`;

export function logEveryPreference(connectionId: string): Preference<number> {
  return { name: `log-every-ms:${connectionId}`, initial: EACH_CYCLE };
}

/** Starts and ends one connection's logs, as the user, the poll and edits call for. */
export class ConnectionLog {
  private recorder: LogRecorder | null = null;
  private pausedAt = 0;
  private readAt = 0;
  private readonly grid = new LogGrid();
  private readonly meter = new CycleMeter();
  private isCycleLogged = false;
  private hasCycleReadings = false;

  constructor(
    private readonly context: JobContext,
    private connection: Connection,
    private readonly publish: (changes: Pick<Poll, 'logEnd'>) => void,
  ) {}

  get progress(): Poll['log'] {
    return (
      this.recorder && {
        id: this.recorder.id,
        rowCount: this.recorder.rowCount,
        cycleMs: this.meter.periodMs,
      }
    );
  }

  start(): void {
    if (this.recorder) return;
    // A log that starts during a pause has missed only the rest of it.
    this.pausedAt = this.context.services.clock.wall();
    this.grid.restart();
    this.meter.restart();
    // Half a cycle would open the spreadsheet with empty cells that no error explains.
    this.isCycleLogged = !this.hasCycleReadings && this.isDue();
    this.openLog();
  }

  /** For Stop logging. */
  stop(): void {
    if (!this.recorder) return;
    this.close('success', `Logging stopped after ${countText(this.recorder.rowCount, 'row')}`, null);
  }

  /** For every other end. Its cause stays in view until the next log starts. */
  end(kind: ToastKind, cause: string): void {
    const message = stoppedText(cause);
    this.close(kind, message, { cause: message, at: this.context.services.clock.wall() });
  }

  beginCycle(): void {
    this.hasCycleReadings = false;
    if (!this.recorder) return;
    this.isCycleLogged = this.isDue();
    this.meter.noteStart(this.context.services.clock.now());
    this.recorder.marker.beginCycle();
  }

  record(block: Block, sample: Sample): void {
    this.hasCycleReadings = true;
    this.readAt = sample.at;
    if (this.isCycleLogged) this.recorder?.record(block, sample, this.connection);
  }

  flush(): void {
    this.recorder?.flush();
  }

  connectionChanged(connection: Connection): void {
    const previous = this.connection;
    this.connection = connection;
    this.meter.restart();
    // A log names units and addresses only, so it cannot tell two devices apart.
    if (!sameTarget(connection.target, previous.target))
      this.end('error', 'the connection now points at another device');
    if (!this.recorder) return;
    const register = rescaledRegister(this.recorder.blocks, previous.blocks, connection.blocks);
    if (!register) return;
    this.recorder.end();
    this.openLog();
    this.context.services.notify('info', `New log started: the settings of ${register} changed`);
  }

  pollStopped(stoppedBy: AdapterFailure | null = null): void {
    if (stoppedBy) this.end('error', describeFailure(stoppedBy));
    else this.end('info', 'polling was stopped');
  }

  /** `at` may be a guess, for a pause that is noticed only after it. */
  pollPaused(at: number): void {
    this.pausedAt = Math.max(at, this.readAt);
  }

  pollResumed(): void {
    const { clock, notify } = this.context.services;
    if (!this.recorder) return;
    const gapMs = clock.wall() - this.pausedAt;
    this.recorder.marker.notePause(this.pausedAt, gapMs);
    this.grid.restart();
    this.meter.restart();
    notify('info', `Logging resumed after a gap of ${durationText(gapMs)}`);
  }

  private isDue(): boolean {
    const { store, services } = this.context;
    const everyMs = selectPreference(store.getState(), logEveryPreference(this.connection.id));
    return this.grid.takes(services.clock.now(), everyMs, this.connection.pollMs);
  }

  private openLog(): void {
    const recorder: LogRecorder = new LogRecorder(this.context.services, this.connection.id, (cause) => {
      // A save can fail after its log has ended, which the user must hear of all the same.
      if (this.recorder === recorder) this.end('error', cause);
      else this.context.services.notify('error', stoppedText(cause));
    });
    this.recorder = recorder;
    this.publish({ logEnd: null });
  }

  private close(kind: ToastKind, message: string, logEnd: Poll['logEnd']): void {
    if (!this.recorder) return;
    this.recorder.end();
    this.recorder = null;
    this.publish({ logEnd });
    this.context.services.notify(kind, message);
  }
}
