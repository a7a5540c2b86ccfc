import type { ReadOutcome } from '../../modbus/client/client';
import { describeWrite, type WriteOutcome } from '../../modbus/client/writeOutcome';
import type { Failure } from '../../modbus/messages/failure';
import type { Connection, ReadRange } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { rangeOfRows, type WritePlan } from '../../values/writes/writePlan';
import type { WriteReport } from '../../values/writes/writeReport';
import type { Catalog } from '../connections/catalog';
import type { JobContext } from '../context';
import type { Session } from '../polling/session';

function cancelled(reason: string): Failure {
  return { kind: 'cancelled', reason };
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
  send(connection: Connection, plan: WritePlan): Promise<WriteReport> {
    const report = this.reports.get(plan) ?? this.sendOnce(connection, plan);
    this.reports.set(plan, report);
    return report;
  }

  private async sendOnce(connection: Connection, plan: WritePlan): Promise<WriteReport> {
    const session = this.catalog.session(connection.id);
    const { client } = session;
    const obstacle = session.connection.blocks.includes(plan.rows[0].block)
      ? this.obstacle(session, connection)
      : 'The block was edited';
    const release = client.hold();
    try {
      const outcome: WriteOutcome = obstacle
        ? { status: 'not-sent', failure: cancelled(obstacle) }
        : await client.write(plan.request);
      session.sink.flush();
      this.context.services.notify(outcome.status === 'done' ? 'success' : 'error', describeWrite(outcome));
      const mayBeApplied = outcome.status === 'done' || outcome.status === 'unconfirmed';
      return {
        outcome,
        readBack: mayBeApplied ? await this.read(session, connection, rangeOfRows(plan.rows)) : null,
      };
    } finally {
      release();
    }
  }

  private async read(session: Session, connection: Connection, range: ReadRange): Promise<ReadOutcome> {
    const obstacle = this.obstacle(session, connection);
    if (obstacle) return { ok: false, failure: cancelled(obstacle), sent: false };
    const outcome = await session.client.read(range);
    session.sink.flush();
    return outcome;
  }

  private obstacle(session: Session, { target }: Connection): string | null {
    if (!sameTarget(session.connection.target, target)) return 'The connection was edited';
    return this.context.conditions.obstacle(target.type);
  }
}
