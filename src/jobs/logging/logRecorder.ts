import { MAX_LOG_ROWS } from '../../constants/limits';
import type { Services } from '../../services';
import { errorText } from '../../services/errorText';
import type { Block, LogRow } from '../../types/model';
import { newId } from '../../values/connections/newId';
import { CSV_HEAD, utf8Length } from '../../values/logs/csv';
import { appendLogRows } from '../../values/logs/logRows';
import type { Sample } from '../../values/registers/sample';

const LOG_FULL = 'Logging stopped: the log is full at 500,000 rows';

/** Bounds the text that goes to SQLite at once, however large a cycle is. */
const MAX_BATCH_ROWS = 5000;

/** One log session, from its start to its end. */
export class LogRecorder {
  readonly id = newId();
  rowCount = 0;

  private rows: LogRow[] = [];
  private byteCount = 0;
  private failed = false;

  /** `onEnd` asks the owner to end this log. */
  constructor(
    private readonly services: Services,
    connectionId: string,
    private readonly onEnd: (cause: string) => void,
  ) {
    const startedAt = services.clock.wall();
    const session = { id: this.id, connectionId, startedAt, endedAt: null, rowCount: 0 };
    this.store(services.logs.create({ ...session, byteCount: utf8Length(CSV_HEAD) }));
  }

  record(block: Block, sample: Sample): void {
    const before = this.rows.length;
    this.byteCount += appendLogRows(this.rows, block, sample, MAX_LOG_ROWS - this.rowCount);
    this.rowCount += this.rows.length - before;
    if (this.rowCount === MAX_LOG_ROWS) this.onEnd(LOG_FULL);
    else if (this.rows.length >= MAX_BATCH_ROWS) this.flush();
  }

  flush(): void {
    if (this.rows.length === 0 || this.failed) return;
    this.store(this.services.logs.append(this.id, this.rows, this.byteCount, this.services.clock.wall()));
    this.rows = [];
    this.byteCount = 0;
  }

  end(): void {
    this.flush();
    this.store(this.services.logs.end(this.id, this.services.clock.wall()));
  }

  private store(work: Promise<void>): void {
    work.catch((error: unknown) => {
      if (this.failed) return;
      this.failed = true;
      this.onEnd(`Logging stopped: the log cannot be saved (${errorText(error)})`);
    });
  }
}
