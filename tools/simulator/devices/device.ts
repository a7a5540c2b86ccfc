import { RegisterDevice } from './registerDevice';

const SIMULATED_ADDRESSES = 10_000;
/** Like a drive's setpoint, this holding register takes any write and keeps at most the limit. */
const CLAMPED = { address: 9, limit: 1000 };
/** From here on, every register changes with each request. */
export const BUSY_FROM = 1000;
const METER_AT = 10;

/** The high byte of a busy register, by which a reader can tell that a value is from that address. */
export function busyTag(address: number): number {
  return address % 251;
}

/** A small energy meter. */
export class SimulatedDevice extends RegisterDevice {
  private reads = 0;

  constructor() {
    super(SIMULATED_ADDRESSES);
    this.discreteInputs.fill(1, 0, 2);
    this.holding[0] = 1234;
  }

  protected override afterWrite(): void {
    this.holding[CLAMPED.address] = Math.min(this.holding[CLAMPED.address], CLAMPED.limit);
  }

  protected override wordAt(table: Uint16Array, address: number): number {
    if (address < BUSY_FROM) return table[address];
    return (busyTag(address) << 8) | ((this.reads + address * 37) & 0xff);
  }

  /** Volts × 10, amperes × 100, hertz as a float, and a 32-bit counter. */
  protected override beforeRead(): void {
    const phase = ++this.reads / 9;
    const view = new DataView(new ArrayBuffer(12));
    view.setUint16(0, 2300 + 25 * Math.sin(phase));
    view.setUint16(2, 520 + 180 * Math.sin(phase / 3) + 20 * Math.cos(phase * 2));
    view.setFloat32(4, Math.round(5000 + 4 * Math.cos(phase)) / 100);
    view.setUint32(8, 120_000 + this.reads);
    for (let i = 0; i < 6; i++) this.input[i] = this.holding[METER_AT + i] = view.getUint16(2 * i);
  }
}
