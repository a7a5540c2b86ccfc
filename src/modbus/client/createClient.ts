import type { Timing } from '../../types/model';
import type { Clock } from '../link/clock';
import type { Route } from '../link/route';
import type { AdapterFailure } from '../messages/failure';
import { Channel } from './channel';
import { ChannelHandle } from './channelHandle';
import { ModbusClient } from './client';
import type { Traffic } from './traffic';

export interface ClientOptions extends Omit<Route, 'framing'> {
  /** MBAP unless given. */
  framing?: Route['framing'];
  /** The channel to share. Without one, the client has the link to itself. */
  channel?: Channel;
  clock: Clock;
  traffic: Traffic;
  timing(): Timing;
  triesFirst?: boolean;
  onAdapterLost?(failure: AdapterFailure): void;
}

/** Puts together the stack that the app, the headless poller and the benchmarks all run. */
export function createClient(options: ClientOptions): ModbusClient {
  const { dial, line, framing = 'mbap', clock, traffic, timing, onAdapterLost } = options;
  const route = { dial, line, framing };
  const channel = options.channel ?? new Channel(route, clock);
  const handle = new ChannelHandle({
    route,
    channel: () => channel,
    pacing: timing,
    isProbing: false,
    triesFirst: options.triesFirst,
    listener: {
      frame: traffic.frame.bind(traffic),
      opened: (again) => traffic.opened(again),
      lost: (failure) => onAdapterLost?.(failure),
      checked: (check, response) => traffic.ended(check, response),
      answeredLate: (request) => traffic.answeredLate(request),
    },
  });
  return new ModbusClient(handle, traffic, () => timing().timeoutMs);
}
