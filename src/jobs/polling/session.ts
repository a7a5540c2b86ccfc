import type { ModbusClient, ReadOutcome } from '../../modbus/client/client';
import { type CycleTiming, PollLoop } from '../../modbus/client/pollLoop';
import { Traffic } from '../../modbus/client/traffic';
import { type AdapterFailure, describeFailure } from '../../modbus/messages/failure';
import type { PollStatus } from '../../reducers/polls';
import { errorText } from '../../services/errorText';
import type { Block, Connection } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { unitSettings } from '../../values/connections/units';
import { Pulse } from '../background/pulse';
import { type JobContext, prepareLink } from '../context';
import { ConnectionLog } from '../logging/connectionLog';
import { LastStatusKeeper } from './lastStatus';
import { PollTimeline } from './pollTimeline';
import { ReadingRouter } from './readings/readingRouter';
import { ReadingSink } from './readingSink';

const STOPPED = 'Polling was stopped';
const EDITED = 'The connection was edited';
const FROZEN = 'Android froze polling in the background: check the app’s battery settings';

/** One connection at run time: its client, its counters and its poll. */
export class Session {
  readonly traffic: Traffic;
  readonly sink: ReadingSink;
  readonly log: ConnectionLog;
  client: ModbusClient;

  private status: PollStatus = 'stopped';
  private starts = 0;
  private loop: PollLoop<Block> | null = null;
  private endWork: (() => void) | null = null;
  private readonly readings: ReadingRouter;
  private readonly timeline: PollTimeline;
  private readonly lastStatus: LastStatusKeeper;
  private readonly pulse: Pulse;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly context: JobContext,
    public connection: Connection,
  ) {
    this.traffic = new Traffic(context.services.clock, () => this.sink.flushSoon());
    this.timeline = new PollTimeline(
      context.services.clock,
      () => this.connection,
      () => this.readings.blocks.all,
    );
    this.log = new ConnectionLog(context, connection, (changes) => this.sink.flush(changes));
    this.sink = new ReadingSink(context, connection.id, this.traffic, this.log, this.timeline);
    this.client = this.newClient();
    this.readings = new ReadingRouter(connection, this.sink, this.log);
    this.lastStatus = new LastStatusKeeper(context, connection.id);
    this.pulse = new Pulse(context.services.clock, (frozenAt) => this.onThaw(frozenAt));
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
    if (this.context.conditions.pollObstacle(this.connection.target.type)) this.pause();
    else this.runLoop();
  }

  stop(stoppedBy: AdapterFailure | null = null): void {
    if (this.status === 'stopped') return;
    // A poll that was under way may end while any screen is open.
    if (stoppedBy && this.status !== 'starting')
      this.context.services.notify('error', `${this.connection.name}: ${describeFailure(stoppedBy)}`);
    this.starts++;
    this.stopLoop();
    this.client.cancel(STOPPED);
    this.log.pollStopped(stoppedBy);
    this.endWork?.();
    this.setStatus('stopped', stoppedBy);
    if (stoppedBy && stoppedBy.problem !== 'in-use') this.lastStatus.show('error');
    this.lastStatus.save();
  }

  startLog(): void {
    if (this.status !== 'stopped') this.log.start();
  }

  /** Has a running poll read this block and its scale registers next, however long its interval. */
  readNext(blockId: string): void {
    for (const block of this.readings.beginOutOfTurn(blockId)) this.loop?.readNext(block);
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
    this.readings.update(connection);
    this.timeline.noteEdit();
    this.log.connectionChanged(connection);
    if (!sameTarget(connection.target, previous.target)) {
      this.changeTarget();
    } else if (connection.blocks !== previous.blocks || connection.target !== previous.target) {
      this.client.cancelWaitingWrites(EDITED);
    }
    if (this.loop) this.noteIfAllOff();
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
    this.sink.flush({ stoppedBy: null });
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
    if (this.pulse.check()) return;
    const { conditions } = this.context;
    const { type } = this.connection.target;
    const mayPoll = !conditions.pollObstacle(type);
    if (!mayPoll && this.status === 'polling') this.pause();

    const obstacle = conditions.obstacle(type);
    if (obstacle && this.loop) this.client.cancelWaitingWrites(obstacle);
    else if (obstacle) this.client.abort(obstacle);

    if (mayPoll && this.status === 'paused') {
      this.log.pollResumed();
      this.runLoop();
    }
    this.watchPulse();
  }

  private watchPulse(): void {
    this.pulse.watch(this.status === 'polling' && this.context.conditions.isInBackground);
  }

  /** A freeze counts as a pause, which ends when the network has been looked at again. */
  private onThaw(frozenAt: number): void {
    this.context.services.notify('error', FROZEN);
    this.pause(frozenAt);
    this.client.abort(FROZEN);
    void this.context.conditions.checkNetwork();
  }

  private pause(at: number = this.context.services.clock.wall()): void {
    this.stopLoop();
    this.log.pollPaused(at);
    this.setStatus('paused');
    this.lastStatus.save();
  }

  private runLoop(): void {
    this.timeline.beginRun();
    this.loop = new PollLoop<Block>({
      client: this.client,
      clock: this.context.services.clock,
      blocks: () => this.beginCycle(),
      isSkipped: ({ unitId }) => unitSettings(this.connection, unitId).isOff,
      intervalMs: () => this.connection.pollMs,
      onReading: (...reading) => this.onReading(...reading),
      onCycle: (timing) => this.onCycle(timing),
    });
    this.setStatus('polling');
    this.loop.run().catch((error: unknown) => {
      this.stop();
      this.context.services.notify('error', `Polling stopped: ${errorText(error)}`);
    });
  }

  private stopLoop(): void {
    if (!this.loop) return;
    this.loop.stop();
    this.loop = null;
    this.readings.endCycle();
  }

  private beginCycle(): Block[] {
    this.timeline.beginCycle();
    this.lastStatus.beginCycle();
    this.noteIfAllOff();
    return this.readings.beginCycle();
  }

  private noteIfAllOff(): void {
    if (this.readings.blocks.all.length === 0) this.lastStatus.show('never');
  }

  private onReading(asked: Block, outcome: ReadOutcome, outOfTurn: boolean): void {
    // A reply that waited through a freeze would be logged under the wrong time.
    if (this.pulse.check()) return;
    const failure = outcome.ok ? null : outcome.failure;
    if (failure?.kind === 'adapter') return this.stop(failure);
    const sample = this.timeline.sample(asked.unitId, outcome.ok ? outcome.cells : null, failure);
    if (!this.readings.add(asked, sample, outOfTurn)) return;
    if (!outOfTurn) this.timeline.noteReading(asked.id, sample);
    this.lastStatus.noteReading(outcome.ok);
  }

  private onCycle(cycle: CycleTiming): void {
    this.readings.endCycle();
    this.sink.flush({ cycle });
    this.lastStatus.endCycle();
  }

  private setStatus(status: PollStatus, stoppedBy: AdapterFailure | null = null): void {
    this.status = status;
    this.watchPulse();
    this.sink.flush({ status, stoppedBy, ...(status === 'polling' && { cycle: null }) });
  }
}
