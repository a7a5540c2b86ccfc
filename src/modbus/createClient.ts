import type { Timing } from '../types/model';
import { ModbusClient } from './client';
import type { Clock } from './clock';
import type { AdapterFailure } from './failure';
import type { Dial } from './link';
import { LinkTransport } from './linkTransport';
import type { LineSettings } from './rtu';
import type { Traffic } from './traffic';

export interface ClientOptions {
  dial: Dial;
  line?: LineSettings;
  clock: Clock;
  traffic: Traffic;
  timing(): Timing;
  onAdapterLost?(failure: AdapterFailure): void;
}

/** Puts together the stack that the app, the headless poller and the benchmarks all run. */
export function createClient({
  dial,
  line,
  clock,
  traffic,
  timing,
  onAdapterLost,
}: ClientOptions): ModbusClient {
  const transport = new LinkTransport({
    dial,
    line,
    clock,
    pacing: timing,
    listener: {
      frame: (kind, bytes) => traffic.frame(kind, bytes),
      opened: (again) => traffic.opened(again),
      lost: (failure) => onAdapterLost?.(failure),
    },
  });
  return new ModbusClient(transport, traffic, () => timing().timeoutMs);
}
