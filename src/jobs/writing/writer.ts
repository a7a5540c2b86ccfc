import type { ReadOutcome, WriteGuard } from '../../modbus/client/client';
import type { WriteOutcome } from '../../modbus/client/writeOutcome';
import type { Failure } from '../../modbus/messages/failure';
import { selectConnection } from '../../reducers/store';
import type { ToastKind } from '../../services/toast';
import type { Connection, ReadRange } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { planPlace, reportText } from '../../values/writes/describeWrite';
import { rangeOfRows, type WritePlan } from '../../values/writes/writePlan';
import { holdsWhatWasWritten, isVerified, type WriteReport } from '../../values/writes/writeReport';
import type { Catalog } from '../connections/catalog';
import type { JobContext } from '../context';
import type { Session } from '../polling/session';

/** PLCs and gateways may apply a write some time after answering it. */
const APPLY_WITHIN_MS = 2000;
const READ_BACK_EVERY_MS = 200;
/** A write that waited longer than this behind the USB prompt is no longer one just confirmed. */
const CONFIRMATION_LASTS_MS = 15_000;

export interface WriteWatcher {
  /** Aborted when the user leaves. That cancels a write that has not been sent. */
  signal?: AbortSignal;
  onSent?(): void;
}

function cancelled(reason: string): Failure {
  return { kind: 'cancelled', reason };
}

const CANCELLED = 'Cancelled';

/** A bit is written with its whole word, which must not undo what has happened to the other bits since. */
function guardOf({ flip, rows }: WritePlan, obstacle: () => Failure | null): WriteGuard | null {
  if (!flip) return null;
  return {
    range: rangeOfRows(rows),
    objection(read) {
      if (!read.ok) return read.failure;
      const isSame = flip.cells.every((word, index) => word === read.cells[index]);
      return isSame ? obstacle() : cancelled('The value changed on the device');
    },
  };
}

/** Sends confirmed writes, and makes the reads around them, which reach neither table nor log. */
export class Writer {
  private readonly reports = new WeakMap<WritePlan, Promise<WriteReport>>();

  constructor(
    private readonly context: JobContext,
    private readonly catalog: Catalog,
  ) {}

  async readPresent(connection: Connection, range: ReadRange): Promise<ReadOutcome> {
    const session = this.catalog.session(connection.id);
    const failure = await session.prepare();
    return failure ? { ok: false, failure, sent: false } : this.read(session, connection, range);
  }

  /** `connection` and `plan` are what the user saw when confirming. A plan is sent once, however often asked. */
  send(connection: Connection, plan: WritePlan, watcher: WriteWatcher = {}): Promise<WriteReport> {
    const report = this.reports.get(plan) ?? this.sendOnce(connection, plan, watcher);
    this.reports.set(plan, report);
    return report;
  }

  private async sendOnce(
    connection: Connection,
    plan: WritePlan,
    watcher: WriteWatcher,
  ): Promise<WriteReport> {
    const session = this.catalog.session(connection.id);
    const release = session.client.hold();
    try {
      const outcome = await this.write(session, connection, plan, watcher);
      session.sink.flush();
      const mayBeApplied = outcome.status === 'done' || outcome.status === 'unconfirmed';
      const readBack = mayBeApplied ? await this.readBack(session, connection, plan) : null;
      if (mayBeApplied) session.readNext(plan.rows[0].block.id);
      const report = { outcome, readBack };
      this.announce(plan, report, watcher);
      return report;
    } finally {
      release();
    }
  }

  private async write(
    session: Session,
    connection: Connection,
    plan: WritePlan,
    { signal, onSent }: WriteWatcher,
  ): Promise<WriteOutcome> {
    const obstacle = (): Failure | null => {
      if (signal?.aborted) return cancelled(CANCELLED);
      const edited = !session.connection.blocks.includes(plan.rows[0].block);
      return edited ? cancelled('The block was edited') : this.obstacle(connection);
    };
    let failure = obstacle();
    if (!failure && connection.target.type === 'rtu')
      failure = (await this.askForAdapter(session)) ?? obstacle();
    if (failure) return { status: 'not-sent', failure };

    const { client } = session;
    const cancel = (): void => client.cancelWaitingWrites(CANCELLED);
    signal?.addEventListener('abort', cancel);
    const guard = guardOf(plan, obstacle);
    const outcome = await (guard
      ? client.writeGuarded(plan.request, guard, onSent)
      : client.write(plan.request, onSent));
    signal?.removeEventListener('abort', cancel);
    return outcome;
  }

  /** A replug since the last read has ended the adapter's permission. */
  private async askForAdapter(session: Session): Promise<Failure | null> {
    const { clock } = this.context.services;
    const expiresAt = clock.now() + CONFIRMATION_LASTS_MS;
    const failure = await session.prepare();
    return failure ?? (clock.now() > expiresAt ? cancelled('The USB prompt was open too long') : null);
  }

  private async readBack(session: Session, connection: Connection, plan: WritePlan): Promise<ReadOutcome> {
    const { clock } = this.context.services;
    const range = rangeOfRows(plan.rows);
    const deadline = clock.now() + APPLY_WITHIN_MS;
    for (;;) {
      const isLast = clock.now() >= deadline;
      const read = await this.read(session, connection, range);
      if (isLast || !read.ok || holdsWhatWasWritten(plan, read.cells)) return read;
      await new Promise<void>((resolve) => clock.after(READ_BACK_EVERY_MS, resolve));
    }
  }

  private async read(session: Session, connection: Connection, range: ReadRange): Promise<ReadOutcome> {
    const failure = this.obstacle(connection);
    if (failure) return { ok: false, failure, sent: false };
    const outcome = await session.client.read(range);
    session.sink.flush();
    return outcome;
  }

  private obstacle({ id, target }: Connection): Failure | null {
    const saved = selectConnection(this.context.store.getState(), id);
    if (!saved) return cancelled('The connection was deleted');
    if (!sameTarget(saved.target, target)) return cancelled('The connection was edited');
    const reason = this.context.conditions.obstacle(target.type);
    return reason ? cancelled(reason) : null;
  }

  private announce(plan: WritePlan, report: WriteReport, { signal }: WriteWatcher): void {
    const doubt: ToastKind = report.outcome.status === 'done' ? 'info' : 'error';
    // The user may be at another write by now, whose result this must not pass for.
    const subject = signal?.aborted ? `${planPlace(plan)}: ` : '';
    this.context.services.notify(
      isVerified(plan, report) ? 'success' : doubt,
      subject + reportText(plan, report),
    );
  }
}
