import type { Clock } from '../../src/modbus/link/clock';
import type { ModbusTransport, Response, TransportListener } from '../../src/modbus/link/transport';
import { TIMEOUT } from '../../src/modbus/messages/failure';
import { SimulatedDevice } from './devices/device';

export type FakeFault = { exception: number } | { delayMs: number } | 'drop';

/** A transport that answers from a register map in memory, for tests of what lies above it. */
export class FakeTransport implements ModbusTransport {
  readonly device = new SimulatedDevice();
  /** The faults of the next requests, in order. Null is a good reply. */
  readonly script: (FakeFault | null)[] = [];
  readonly requests: { at: number; pdu: Uint8Array }[] = [];
  delayMs = 1;
  isOpen = false;
  private end: ((response: Response) => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly listener: Pick<TransportListener, 'frame'>,
  ) {}

  request(_unit: number, pdu: Uint8Array, timeoutMs: number): Promise<Response> {
    if (this.end) throw new Error('A transport carries one request at a time');
    this.isOpen = true;
    this.requests.push({ at: this.clock.now(), pdu });
    this.listener.frame('sent', pdu, this.clock.now());
    const fault = this.script.shift() ?? { delayMs: this.delayMs };
    const delayMs = fault === 'drop' ? Infinity : 'delayMs' in fault ? fault.delayMs : this.delayMs;
    const reply =
      fault !== 'drop' && 'exception' in fault
        ? Uint8Array.of(0x80, fault.exception)
        : this.device.handle(pdu);
    const answer: Response =
      reply[0] & 0x80
        ? { ok: false, failure: { kind: 'exception', code: reply[1] }, sent: true }
        : { ok: true, pdu: reply };

    return new Promise((resolve) => {
      const cancel = this.clock.after(Math.min(delayMs, timeoutMs), () =>
        this.end?.(delayMs > timeoutMs ? { ok: false, failure: TIMEOUT, sent: true } : answer),
      );
      this.end = (response) => {
        cancel();
        this.end = null;
        resolve(response);
      };
    });
  }

  /** Requests go out at once, so there is never one to take back. */
  withdraw(): void {}

  close(reason: string): void {
    this.isOpen = false;
    this.end?.({ ok: false, failure: { kind: 'cancelled', reason }, sent: true });
  }
}
