import { MAX_LOG_ROWS } from '../../constants/limits';
import type { Services } from '../../services';
import { errorText } from '../../services/errorText';
import type { Block, Connection, LogRow } from '../../types/model';
import { newId } from '../../values/connections/newId';
import { CSV_HEAD, utf8Length } from '../../values/logs/csv';
import { appendLogRows } from '../../values/logs/logRows';
import { Marker } from '../../values/logs/marker';
import type { Sample } from '../../values/registers/sample';

const LOG_FULL = 'the log is full at 500,000 rows';
const OVERRUN = 'storage cannot keep up with so many rows a second';

/** Hands a large cycle to storage in parts. */
const MAX_HELD_ROWS = 1000;

/** One log session, from its start to its end. */
export class LogRecorder {
  readonly id = newId();
  /** Every version of a block that has rows in this log. */
  readonly blocks = new Set<Block>();
  readonly marker = new Marker();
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

  record(block: Block, sample: Sample, connection: Connection): void {
    this.blocks.add(block);
    const before = this.rows.length;
    this.byteCount += appendLogRows(this.rows, block, sample, MAX_LOG_ROWS - this.rowCount);
    this.rows[before].push(this.marker.mark(block, connection));
    this.rowCount += this.rows.length - before;
    if (this.rowCount === MAX_LOG_ROWS) this.onEnd(LOG_FULL);
    else if (this.services.logs.isOverrun(this.id)) this.onEnd(OVERRUN);
    else if (this.rows.length >= MAX_HELD_ROWS) this.flush();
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
      this.onEnd(`the log cannot be saved (${errorText(error)})`);
    });
  }
}
