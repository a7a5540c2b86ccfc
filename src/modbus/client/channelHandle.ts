import type { Pacing } from '../link/carrier';
import type { Route } from '../link/route';
import {
  cancelled,
  DEAF,
  type ModbusTransport,
  type Response,
  type TransportListener,
} from '../link/transport';
import { isWrite } from '../pdu/pdu';
import type { Channel, Member } from './channel';

export interface HandleOptions {
  route: Route;
  /** Asked each time that the handle opens, as an idle channel may be dropped. */
  channel(): Channel;
  listener: TransportListener;
  pacing(): Pacing;
  isProbing: boolean;
  triesFirst?: boolean;
}

export const ADAPTER_IN_USE: Response = {
  ok: false,
  failure: { kind: 'adapter', problem: 'in-use' },
  sent: false,
};

/** A block on unit 0 may be left from before a change of framing. */
const BROADCAST = cancelled('In an RTU frame, unit 0 would write to every slave', false);

/** One user's hold on a channel, from its first request until `close`. */
export class ChannelHandle implements ModbusTransport, Member {
  readonly route: Route;
  readonly isProbing: boolean;
  readonly triesFirst?: boolean;
  readonly pacing: () => Pacing;
  listener = DEAF;
  private channel: Channel | null = null;

  constructor(private readonly options: HandleOptions) {
    this.route = options.route;
    this.isProbing = options.isProbing;
    this.triesFirst = options.triesFirst;
    this.pacing = options.pacing;
  }

  request(
    unitId: number,
    pdu: Uint8Array,
    timeoutMs: number,
    onSent?: () => void,
    keepsLink?: boolean,
  ): Promise<Response> {
    return new Promise((resolve) => {
      if (unitId === 0 && this.route.framing === 'rtu' && isWrite(pdu[0])) return resolve(BROADCAST);
      const channel = this.channel ?? this.open();
      if (!channel) return resolve(ADAPTER_IN_USE);
      channel.submit({
        unitId,
        pdu,
        isCheck: false,
        user: this,
        timeoutMs,
        sent: false,
        onSent,
        keepsLink,
        resolve,
      });
    });
  }

  withdraw(reason: string): void {
    this.channel?.withdraw(this, reason);
  }

  close(reason: string): void {
    const { channel } = this;
    this.channel = null;
    this.listener = DEAF;
    channel?.leave(this, reason);
  }

  private open(): Channel | null {
    const channel = this.options.channel();
    if (!channel.join(this)) return null;
    this.listener = this.options.listener;
    return (this.channel = channel);
  }
}
