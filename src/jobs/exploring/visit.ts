import type { ModbusClient, ReadOutcome } from '../../modbus/client/client';
import { Traffic } from '../../modbus/client/traffic';
import { cancelled, type Failed } from '../../modbus/link/transport';
import type { AdapterFailure } from '../../modbus/messages/failure';
import type { ConnectionSettings, ReadRange } from '../../types/model';
import { type JobContext, prepareLink } from '../context';

const CANCELLED = cancelled('Cancelled', false);

/** Reads beside a poll, on its channel and outside its counters. It waits while the phone cannot send. */
export class Visit {
  readonly traffic: Traffic;
  private readonly client: ModbusClient;
  private readonly cleanUps: (() => void)[];
  private readonly prepared: Promise<void>;
  private readonly sleepers = new Set<() => void>();
  private ending: Failed | null = null;
  private interruptions = 0;

  constructor(
    private readonly context: JobContext,
    private readonly settings: ConnectionSettings,
  ) {
    const { channels, conditions, services } = context;
    const { target } = settings;
    this.traffic = new Traffic(services.clock);
    this.client = channels.client(target, {
      traffic: this.traffic,
      timing: () => settings,
      triesFirst: true,
      onAdapterLost: (failure) => this.end({ ok: false, failure, sent: false }),
    });
    this.cleanUps = [
      this.client.hold(),
      conditions.beginWork(),
      conditions.onChange(() => this.followConditions()),
    ];
    const ended = new Promise<void>((resolve) => this.sleepers.add(resolve));
    this.prepared = Promise.race([this.prepare(), ended]);
  }

  get timeoutMs(): number {
    return this.settings.timeoutMs;
  }

  get isOver(): boolean {
    return this.ending !== null;
  }

  /** If that is what ended the visit. */
  get adapterFailure(): AdapterFailure | null {
    return this.ending?.failure.kind === 'adapter' ? this.ending.failure : null;
  }

  async read(range: ReadRange): Promise<ReadOutcome> {
    const outcome = await this.ask((client) => client.read(range));
    if (!outcome.ok && outcome.failure.kind === 'adapter') this.end(outcome);
    return outcome;
  }

  /** Asks again if a pause cut the question short. */
  async ask<Answer>(question: (client: ModbusClient) => Promise<Answer>): Promise<Answer | Failed> {
    await this.prepared;
    while (!this.ending) {
      if (this.obstacle) {
        await this.wait();
        continue;
      }
      const { interruptions } = this;
      const answer = await question(this.client);
      if (interruptions === this.interruptions) return answer;
    }
    return this.ending;
  }

  /** Without a time, until the conditions change. The end of the visit cuts either short. */
  wait(ms?: number): Promise<void> {
    if (this.ending) return Promise.resolve();
    const { conditions, services } = this.context;
    return new Promise((resolve) => {
      const wake = (): void => {
        stopWaiting();
        this.sleepers.delete(wake);
        resolve();
      };
      const stopWaiting = ms === undefined ? conditions.onChange(wake) : services.clock.after(ms, wake);
      this.sleepers.add(wake);
    });
  }

  /** Every read from now on gets `ending`. */
  end(ending: Failed = CANCELLED): void {
    if (this.ending) return;
    this.ending = ending;
    this.interrupt('Cancelled');
    for (const finish of [...this.cleanUps, ...this.sleepers]) finish();
  }

  private get obstacle(): string | null {
    return this.context.conditions.obstacle(this.settings.target.type);
  }

  private async prepare(): Promise<void> {
    const { target } = this.settings;
    const failure = await prepareLink(this.context, target.type === 'rtu' ? target.adapterId : null);
    if (failure) this.end({ ok: false, failure, sent: false });
  }

  private followConditions(): void {
    const { obstacle } = this;
    if (obstacle) this.interrupt(obstacle);
  }

  private interrupt(reason: string): void {
    this.interruptions++;
    this.client.abort(reason);
  }
}

/** Runs `work` with a way to the device, which ends with it or when `signal` aborts. */
export async function visitDevice<Result>(
  context: JobContext,
  settings: ConnectionSettings,
  signal: AbortSignal,
  work: (visit: Visit) => Promise<Result>,
): Promise<Result> {
  const visit = new Visit(context, settings);
  const end = (): void => visit.end();
  if (signal.aborted) end();
  signal.addEventListener('abort', end);
  try {
    return await work(visit);
  } finally {
    signal.removeEventListener('abort', end);
    end();
  }
}
