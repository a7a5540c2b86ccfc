import { selectConnection, selectPoll } from '../../reducers/store';
import type { LogSession } from '../../types/model';
import { CSV_HEAD, csvLines } from '../../values/logs/csv';
import { exportName } from '../../values/logs/exportName';
import type { Catalog } from '../connections/catalog';
import type { JobContext } from '../context';

const PAGE_ROWS = 2000;
const LOG_DELETED = 'The log has been deleted';

export interface ExportControl {
  onProgress(fraction: number): void;
  isCancelled(): boolean;
}

/** Lists, exports and deletes recorded logs. */
export class LogArchive {
  constructor(
    private readonly context: JobContext,
    private readonly catalog: Catalog,
  ) {}

  list(connectionId: string): Promise<LogSession[]> {
    return this.context.services.logs.list(connectionId);
  }

  /** The log leaves the list at once. Resolves when the sweep has ended. */
  async remove({ id, connectionId }: LogSession): Promise<void> {
    const { services, store } = this.context;
    if (selectPoll(store.getState(), connectionId).log?.id === id)
      this.catalog.session(connectionId).log.end('info', 'the log was deleted');
    // The export goes first, which makes room on a full disk.
    services.files.remove(connectionId, id);
    await services.logs.remove(id);
    await this.catalog.sweeper.run();
  }

  /** Writes the CSV a page at a time, then opens the share sheet. An open log gives its rows so far. */
  async share({ id, connectionId }: LogSession, control: ExportControl): Promise<void> {
    const { logs, files } = this.context.services;
    const log = (await logs.list(connectionId)).find((listed) => listed.id === id);
    if (!log) throw new Error(LOG_DELETED);
    const { rowCount } = log;
    const name = selectConnection(this.context.store.getState(), connectionId)?.name ?? '';
    const file = files.begin({
      folder: [connectionId, id],
      name: exportName(name, log.startedAt),
      byteCount: log.byteCount,
    });
    let complete = false;
    try {
      await file.append(CSV_HEAD);
      for (let written = 0, afterId = 0; written < rowCount && !control.isCancelled();) {
        const { rows, lastId } = await logs.page(id, afterId, Math.min(PAGE_ROWS, rowCount - written));
        if (rows.length === 0) throw new Error(LOG_DELETED);
        await file.append(csvLines(rows));
        written += rows.length;
        afterId = lastId;
        control.onProgress(written / rowCount);
      }
      complete = !control.isCancelled();
    } finally {
      if (!complete) files.remove(connectionId, id);
    }
    if (complete) await file.share();
  }
}
