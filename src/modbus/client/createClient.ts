import type { Timing } from '../../types/model';
import type { LineSettings } from '../framing/rtu';
import type { Clock } from '../link/clock';
import type { Dial } from '../link/link';
import { LinkTransport } from '../link/linkTransport';
import type { AdapterFailure } from '../messages/failure';
import { ModbusClient } from './client';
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
