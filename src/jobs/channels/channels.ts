import type { ModbusClient } from '../../modbus/client/client';
import { type ClientOptions, createClient } from '../../modbus/client/createClient';
import type { Clock } from '../../modbus/link/clock';
import type { Dial } from '../../modbus/link/link';
import { LinkTransport } from '../../modbus/link/linkTransport';
import type { ModbusTransport, TransportListener } from '../../modbus/link/transport';
import type { Target } from '../../types/model';

/** The jobs' one way to a device. */
export class Channels {
  constructor(
    private readonly clock: Clock,
    private readonly dial: (target: Target) => Dial,
  ) {}

  client(target: Target, user: Pick<ClientOptions, 'traffic' | 'timing' | 'onAdapterLost'>): ModbusClient {
    const line = target.type === 'rtu' ? target : undefined;
    return createClient({ ...user, dial: this.dial(target), line, clock: this.clock });
  }

  /** For scans, which show no values: it connects once and sends no check reads. Close it when done. */
  probe(target: Target, listener: TransportListener): ModbusTransport {
    const line = target.type === 'rtu' ? target : undefined;
    return new LinkTransport({ dial: this.dial(target), line, clock: this.clock, probing: true, listener });
  }
}
