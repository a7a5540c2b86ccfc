import type { Clock } from '../../src/modbus/link/clock';
import type { LineSettings } from '../../src/modbus/link/serialLine';
import type { UsbSerialEvents, UsbSerialModule } from '../../src/services/usbSerialModule';
import type { Parity, UsbAdapter } from '../../src/types/model';
import { Outbox } from '../simulator/outbox';
import { RtuBus } from '../simulator/rtuBus';
import { ModuleEvents } from './moduleEvents';

export const SIMULATED_ADAPTER: UsbAdapter = { id: '6790:29987:0', name: 'CH340 (simulated)' };

const TURNAROUND_MS = 2;

function codedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** The native half of modules/usb-serial: one adapter, on a simulated bus. */
export class SimulatedUsb extends ModuleEvents<UsbSerialEvents> implements UsbSerialModule {
  readonly bus = new RtuBus();
  attached = true;
  /** How the user answers the next prompts. After these, they allow it. */
  readonly answers: boolean[] = [];
  /** Resolves when the user has answered. */
  showPrompt = async (): Promise<void> => undefined;
  /** The settings of the open port. */
  line: LineSettings | null = null;

  private granted = false;
  private readonly outbox: Outbox;

  constructor(clock: Clock) {
    super();
    // A slave goes on talking whether or not the port is open.
    const deliver = (bytes: Uint8Array): void => {
      if (this.line) this.emit('onData', { id: SIMULATED_ADAPTER.id, bytes: bytes.slice() });
    };
    this.outbox = new Outbox(clock, deliver, () => this.bus.chunkSize);
  }

  unplug(): void {
    const wasOpen = this.line !== null;
    this.attached = this.granted = false;
    this.line = null;
    this.outbox.clear();
    if (wasOpen) this.emit('onLost', { id: SIMULATED_ADAPTER.id, detached: true, message: 'Detached' });
  }

  async listAdapters(): Promise<UsbAdapter[]> {
    return this.attached ? [SIMULATED_ADAPTER] : [];
  }

  async requestPermission(id: string): Promise<boolean> {
    this.find(id);
    if (!this.granted) await this.showPrompt();
    this.granted ||= this.answers.shift() ?? true;
    return this.granted;
  }

  async open(id: string, baud: number, dataBits: 7 | 8, parity: Parity, stopBits: 1 | 2): Promise<void> {
    this.find(id);
    if (!this.granted) throw codedError('ERR_USB_PERMISSION');
    if (this.line) throw codedError('ERR_USB_IN_USE');
    this.line = { baud, dataBits, parity, stopBits };
  }

  async write(_id: string, bytes: Uint8Array): Promise<void> {
    if (!this.line) throw codedError(this.attached ? 'ERR_USB_IO' : 'ERR_USB_DETACHED');
    const steps = this.bus.transmit(bytes, this.line);
    if (steps.length > 0) this.outbox.play([TURNAROUND_MS, ...steps]);
  }

  async close(): Promise<void> {
    this.line = null;
  }

  private find(id: string): void {
    if (!this.attached || id !== SIMULATED_ADAPTER.id) throw codedError('ERR_USB_NOT_FOUND');
  }
}
