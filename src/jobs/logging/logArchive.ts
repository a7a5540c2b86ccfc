import { selectConnection, selectPoll } from '../../reducers/store';
import type { LogRow, LogSession } from '../../types/model';
import { CSV_HEAD, csvLines, type FileForm } from '../../values/logs/csv';
import { exportName } from '../../values/logs/exportName';
import type { Separator } from '../../values/logs/sheet/cells';
import { sheetForm } from '../../values/logs/sheet/sheetForm';
import { SheetSurvey } from '../../values/logs/sheet/survey';
import type { Catalog } from '../connections/catalog';
import type { JobContext } from '../context';

const PAGE_ROWS = 2000;
/** About how much of a spreadsheet's time goes into finding its columns. */
const SURVEY_SHARE = 0.4;
const LOG_DELETED = 'The log has been deleted';

export interface ExportControl {
  onProgress(fraction: number): void;
  isCancelled(): boolean;
}

/** One reading of a log from start to end. */
interface Pass {
  log: LogSession;
  control: ExportControl;
  isSheet: boolean;
}

/** Apart from the log's CSV, which another app may still be reading when this export is cancelled. */
const sheetFolder = (logId: string): string => `${logId}-sheet`;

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
    for (const folder of [id, sheetFolder(id)]) services.files.remove(connectionId, folder);
    await services.logs.remove(id);
    await this.catalog.sweeper.run();
  }

  /** One line a register and cycle. */
  async share(listed: LogSession, control: ExportControl): Promise<void> {
    const log = await this.asItIsNow(listed);
    const form: FileForm = { head: CSV_HEAD, byteCount: log.byteCount, texts: (rows) => [csvLines(rows)] };
    await this.write({ log, control, isSheet: false }, form);
  }

  /** One line a cycle. The log is read twice, since the headings come first. */
  async shareSpreadsheet(listed: LogSession, separator: Separator, control: ExportControl): Promise<void> {
    const log = await this.asItIsNow(listed);
    const pass = (from: number, to: number): Pass => ({
      log,
      isSheet: true,
      control: { ...control, onProgress: (fraction) => control.onProgress(from + fraction * (to - from)) },
    });
    const survey = new SheetSurvey();
    if (await this.read(pass(0, SURVEY_SHARE), (rows) => survey.take(rows)))
      await this.write(pass(SURVEY_SHARE, 1), sheetForm(survey.finish(), separator, log.byteCount));
  }

  /** An open log gives its rows so far. */
  private async asItIsNow({ id, connectionId }: LogSession): Promise<LogSession> {
    const log = (await this.list(connectionId)).find((listed) => listed.id === id);
    if (!log) throw new Error(LOG_DELETED);
    return log;
  }

  /** A page at a time. False if it was cancelled. */
  private async read(
    { log: { id, rowCount }, control, isSheet }: Pass,
    take: (rows: LogRow[]) => Promise<void> | void,
  ): Promise<boolean> {
    const { logs } = this.context.services;
    for (let taken = 0, afterId = 0; taken < rowCount && !control.isCancelled();) {
      const { rows, lastId } = await logs.page(id, afterId, Math.min(PAGE_ROWS, rowCount - taken), isSheet);
      if (rows.length === 0) throw new Error(LOG_DELETED);
      await take(rows);
      taken += rows.length;
      afterId = lastId;
      control.onProgress(taken / rowCount);
    }
    return !control.isCancelled();
  }

  /** Then opens the share sheet. */
  private async write(pass: Pass, form: FileForm): Promise<void> {
    const { files } = this.context.services;
    const { id, connectionId, startedAt } = pass.log;
    const title = selectConnection(this.context.store.getState(), connectionId)?.name ?? '';
    const folder = [connectionId, pass.isSheet ? sheetFolder(id) : id];
    const name = exportName(pass.isSheet ? `${title} sheet` : title, startedAt);
    const file = files.begin({ folder, name, byteCount: form.byteCount });
    let complete = false;
    try {
      await file.append(form.head);
      const isWhole = await this.read(pass, async (rows) => {
        for (const text of form.texts(rows)) await file.append(text);
      });
      if (isWhole && form.tail) await file.append(form.tail());
      complete = isWhole;
    } finally {
      if (!complete) files.remove(...folder);
    }
    if (complete) await file.share();
  }
}
