import type { ModbusClient, ReadOutcome } from '../../modbus/client/client';
import { type CycleTiming, PollLoop } from '../../modbus/client/pollLoop';
import { Traffic } from '../../modbus/client/traffic';
import type { AdapterFailure } from '../../modbus/messages/failure';
import type { PollStatus } from '../../reducers/polls';
import { errorText } from '../../services/errorText';
import type { Block, Connection, LastStatus } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { sameRange } from '../../values/registers/addressing';
import { type JobContext, prepareLink } from '../context';
import { ConnectionLog } from '../logging/connectionLog';
import { LastStatusKeeper } from './lastStatus';
import { ReadingSink } from './readingSink';

const STOPPED = 'Polling was stopped';
const EDITED = 'The connection was edited';

/** One connection at run time: its client, its counters and its poll. */
export class Session {
  readonly traffic: Traffic;
  readonly sink: ReadingSink;
  readonly log: ConnectionLog;
  client: ModbusClient;

  private status: PollStatus = 'stopped';
  private starts = 0;
  private loop: PollLoop<Block> | null = null;
  private blocksById: Map<string, Block>;
  private endWork: (() => void) | null = null;
  private cycleStatus: LastStatus = 'never';
  private readonly lastStatus: LastStatusKeeper;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly context: JobContext,
    public connection: Connection,
  ) {
    this.traffic = new Traffic(context.services.clock);
    this.log = new ConnectionLog(context, connection, (changes) => this.sink.flush(changes));
    this.sink = new ReadingSink(context, connection.id, this.traffic, this.log);
    this.client = this.newClient();
    this.blocksById = byId(connection.blocks);
    this.lastStatus = new LastStatusKeeper(context, connection.id);
    this.unsubscribe = context.conditions.onChange(() => this.followConditions());
  }

  prepare(): Promise<AdapterFailure | null> {
    const { target } = this.connection;
    return prepareLink(this.context, target.type === 'rtu' ? target.adapterId : null);
  }

  async start(): Promise<void> {
    if (this.status !== 'stopped') return;
    const start = ++this.starts;
    this.endWork = this.context.conditions.beginWork();
    this.setStatus('starting');
    const failure = await this.prepare();
    if (start !== this.starts) return;
    if (failure) return this.stop(failure);
    if (this.context.conditions.obstacle(this.connection.target.type)) this.pause();
    else this.runLoop();
  }

  stop(stoppedBy: AdapterFailure | null = null): void {
    if (this.status === 'stopped') return;
    this.starts++;
    this.stopLoop();
    this.client.cancel(STOPPED);
    this.log.pollStopped();
    this.endWork?.();
    this.setStatus('stopped', stoppedBy);
    if (stoppedBy) this.lastStatus.show('error');
    this.lastStatus.save();
  }

  startLog(): void {
    if (this.status === 'polling') this.log.start();
  }

  resetCounters(): void {
    this.traffic.reset();
    this.sink.flush({ cycle: null });
  }

  /** Call before the store takes the edit, so that no older reading lands after it. */
  update(connection: Connection): void {
    const previous = this.connection;
    this.sink.flush();
    this.connection = connection;
    this.log.connectionChanged(connection);
    if (!sameTarget(connection.target, previous.target)) {
      this.changeTarget();
    } else if (connection.blocks !== previous.blocks || connection.target !== previous.target) {
      this.client.cancelWaitingWrites(EDITED);
    }
    if (connection.blocks !== previous.blocks) this.blocksById = byId(connection.blocks);
    this.loop?.reschedule();
  }

  dispose(): void {
    this.stop();
    this.client.abort(STOPPED);
    this.sink.flush();
    this.unsubscribe();
  }

  private changeTarget(): void {
    this.stopLoop();
    this.client.abort(EDITED);
    this.client = this.newClient();
    this.lastStatus.show('never');
    this.lastStatus.save();
    this.resetCounters();
    if (this.status === 'polling') this.runLoop();
  }

  private newClient(): ModbusClient {
    return this.context.channels.client(this.connection.target, {
      traffic: this.traffic,
      timing: () => this.connection,
      onAdapterLost: (failure) => this.stop(failure),
    });
  }

  private followConditions(): void {
    const obstacle = this.context.conditions.obstacle(this.connection.target.type);
    if (obstacle) {
      if (this.status === 'polling') this.pause();
      this.client.abort(obstacle);
    } else if (this.status === 'paused') {
      this.log.pollResumed();
      this.runLoop();
    }
  }

  private pause(): void {
    this.stopLoop();
    this.log.pollPaused();
    this.setStatus('paused');
    this.lastStatus.save();
  }

  private runLoop(): void {
    this.cycleStatus = 'never';
    this.loop = new PollLoop<Block>({
      client: this.client,
      clock: this.context.services.clock,
      blocks: () => this.connection.blocks,
      intervalMs: () => this.connection.pollMs,
      onReading: (block, outcome) => this.onReading(block, outcome),
      onCycle: (timing) => this.onCycle(timing),
    });
    this.setStatus('polling');
    this.loop.run().catch((error: unknown) => {
      this.stop();
      this.context.services.notify('error', `Polling stopped: ${errorText(error)}`);
    });
  }

  private stopLoop(): void {
    this.loop?.stop();
    this.loop = null;
  }

  private onReading(asked: Block, outcome: ReadOutcome): void {
    const failure = outcome.ok ? null : outcome.failure;
    if (failure?.kind === 'adapter') return this.stop(failure);
    const block = this.blocksById.get(asked.id);
    if (!block || !sameRange(block, asked)) return;
    this.sink.add(block, {
      at: this.context.services.clock.wall(),
      cells: outcome.ok ? outcome.cells : null,
      failure,
    });
    if (this.cycleStatus !== 'error') this.cycleStatus = failure ? 'error' : 'ok';
  }

  private onCycle(cycle: CycleTiming): void {
    this.sink.flush({ cycle });
    if (this.cycleStatus !== 'never') this.lastStatus.show(this.cycleStatus);
    this.cycleStatus = 'never';
  }

  private setStatus(status: PollStatus, stoppedBy: AdapterFailure | null = null): void {
    this.status = status;
    this.sink.flush({ status, stoppedBy });
  }
}

function byId(blocks: Block[]): Map<string, Block> {
  return new Map(blocks.map((block) => [block.id, block]));
}
