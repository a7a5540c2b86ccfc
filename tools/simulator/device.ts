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

function exception(code: number, reason: number): Uint8Array {
  return Uint8Array.of(code | 0x80, reason);
}

/** A small energy meter. It shares no code with the client, so that neither hides the other's slips. */
export class SimulatedDevice {
  readonly coils = new Uint8Array(SIMULATED_ADDRESSES);
  readonly discreteInputs = new Uint8Array(SIMULATED_ADDRESSES).fill(1, 0, 2);
  readonly holding = new Uint16Array(SIMULATED_ADDRESSES);
  readonly input = new Uint16Array(SIMULATED_ADDRESSES);
  private reads = 0;

  constructor() {
    this.holding[0] = 1234;
  }

  handle(pdu: Uint8Array): Uint8Array {
    const code = pdu[0];
    const max = { 1: 2000, 2: 2000, 3: 125, 4: 125, 5: 1, 6: 1, 15: 1968, 16: 123 }[code];
    if (max === undefined) return exception(code, 1);
    if (pdu.length < 5) return exception(code, 3);
    const start = (pdu[1] << 8) | pdu[2];
    const operand = (pdu[3] << 8) | pdu[4];
    const quantity = max === 1 ? 1 : operand;
    const dataBytes = code === 15 ? Math.ceil(quantity / 8) : quantity * 2;
    const malformed = code >= 15 && (pdu[5] !== dataBytes || pdu.length !== 6 + dataBytes);
    if (quantity < 1 || quantity > max || malformed) return exception(code, 3);
    if (code === 5 && operand !== 0 && operand !== 0xff00) return exception(code, 3);
    if (start + quantity > SIMULATED_ADDRESSES) return exception(code, 2);
    if (code <= 4) return this.read(code, start, quantity);

    for (let i = 0; i < quantity; i++) {
      if (code === 5) this.coils[start] = operand ? 1 : 0;
      else if (code === 15) this.coils[start + i] = (pdu[6 + (i >> 3)] >> (i % 8)) & 1;
      else this.holding[start + i] = code === 6 ? operand : (pdu[6 + 2 * i] << 8) | pdu[7 + 2 * i];
    }
    this.holding[CLAMPED.address] = Math.min(this.holding[CLAMPED.address], CLAMPED.limit);
    return pdu.slice(0, 5);
  }

  private read(code: number, start: number, quantity: number): Uint8Array {
    this.moveMeter();
    const reply = new Uint8Array(2 + (code <= 2 ? Math.ceil(quantity / 8) : quantity * 2));
    reply.set([code, reply.length - 2]);
    const table = [this.coils, this.discreteInputs, this.holding, this.input][code - 1];
    for (let i = 0, address = start; i < quantity; i++, address++) {
      if (code <= 2) {
        reply[2 + (i >> 3)] |= table[address] << (i % 8);
      } else {
        const busy = address >= BUSY_FROM;
        reply[2 + 2 * i] = busy ? busyTag(address) : table[address] >> 8;
        reply[3 + 2 * i] = busy ? this.reads + address * 37 : table[address];
      }
    }
    return reply;
  }

  /** Volts × 10, amperes × 100, hertz as a float, and a 32-bit counter. */
  private moveMeter(): void {
    const phase = ++this.reads / 9;
    const view = new DataView(new ArrayBuffer(12));
    view.setUint16(0, 2300 + 25 * Math.sin(phase));
    view.setUint16(2, 520 + 180 * Math.sin(phase / 3) + 20 * Math.cos(phase * 2));
    view.setFloat32(4, Math.round(5000 + 4 * Math.cos(phase)) / 100);
    view.setUint32(8, 120_000 + this.reads);
    for (let i = 0; i < 6; i++) this.input[i] = this.holding[METER_AT + i] = view.getUint16(2 * i);
  }
}
