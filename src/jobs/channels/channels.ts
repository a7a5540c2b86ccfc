import { Channel } from '../../modbus/client/channel';
import { ChannelHandle } from '../../modbus/client/channelHandle';
import type { ModbusClient } from '../../modbus/client/client';
import { type ClientOptions, createClient } from '../../modbus/client/createClient';
import type { Clock } from '../../modbus/link/clock';
import type { Dial } from '../../modbus/link/link';
import { framingOf, type Route } from '../../modbus/link/route';
import type { ModbusTransport, TransportListener } from '../../modbus/link/transport';
import type { Target, Timing } from '../../types/model';

/** How many scanned ports are remembered as owing a reply. */
const MAX_SCANNED = 256;

function keyOf(target: Target): string {
  return target.type === 'tcp' ? `${target.host.toLowerCase()} ${target.port}` : target.adapterId;
}

/** The jobs' one way to a device: a channel for each host and port, or adapter. */
export class Channels {
  private readonly channels = new Map<string, Channel>();
  /** Links that a connection has used. Their channels stay, with all that they have learnt. */
  private readonly lasting = new Set<string>();
  /** Idle links that only a scan has used, oldest first. */
  private readonly scanned = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly dial: (target: Target) => Dial,
  ) {}

  client(
    target: Target,
    user: Pick<ClientOptions, 'traffic' | 'timing' | 'triesFirst' | 'onAdapterLost'>,
  ): ModbusClient {
    const route = this.routeTo(target);
    const key = keyOf(target);
    this.lasting.add(key);
    return createClient({ ...user, ...route, clock: this.clock, channel: this.channelAt(key, route) });
  }

  /** For scans, which show no values: it connects once and sends no check reads. Close it when done. */
  probe(
    target: Target,
    listener: TransportListener,
    { settleMs = 0, gapMs = 0 }: Partial<Timing> = {},
  ): ModbusTransport {
    const route = this.routeTo(target);
    const channel = (): Channel => this.channelAt(keyOf(target), route);
    return new ChannelHandle({
      route,
      channel,
      listener,
      pacing: () => ({ settleMs, gapMs }),
      isProbing: true,
    });
  }

  private routeTo(target: Target): Route {
    const line = target.type === 'rtu' ? target : undefined;
    return { dial: this.dial(target), line, framing: framingOf(target) };
  }

  private channelAt(key: string, route: Route): Channel {
    this.scanned.delete(key);
    const channel = this.channels.get(key) ?? new Channel(route, this.clock, () => this.onIdle(key));
    this.channels.set(key, channel);
    return channel;
  }

  private onIdle(key: string): void {
    if (this.lasting.has(key)) return;
    if (this.channels.get(key)?.hasUnanswered) this.scanned.add(key);
    else this.channels.delete(key);
    if (this.scanned.size <= MAX_SCANNED) return;
    const [oldest] = this.scanned;
    this.scanned.delete(oldest);
    this.channels.delete(oldest);
  }
}
