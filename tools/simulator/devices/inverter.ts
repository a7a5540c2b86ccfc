import { type Access, type Refusal, RegisterDevice } from './registerDevice';

const BASE = 40000;
const [VENDOR, PRODUCT, VERSION] = ['Simulated', 'Inverter 5K', '1.2.0'];
const NO_UNSIGNED = 0xffff;
const NO_SIGNED = 0x8000;
const STATE = { sleeping: 2, tracking: 4 };

function text(value: string, registers: number): number[] {
  const byte = (index: number): number => value.charCodeAt(index) || 0;
  return Array.from({ length: registers }, (_, i) => (byte(2 * i) << 8) | byte(2 * i + 1));
}

const long = (value: number): number[] => [value >>> 16, value & 0xffff];
const model = (id: number, ...body: number[][]): number[] => [id, body.flat().length, ...body.flat()];

/**
 * A three-phase SunSpec solar inverter with two DC inputs. It has holding registers from 40000 and nothing else,
 * and shares no code with the client.
 */
export class SimulatedInverter extends RegisterDevice {
  /** Nearly every measurement then reads as not available. */
  isNight = false;
  override identity: string[] | null = [VENDOR, PRODUCT, VERSION];
  private readonly end = BASE + this.registers(0).length;
  private reads = 0;

  protected override refusalOf({ code, start, quantity }: Access): Refusal | null {
    if (code !== 3) return 1;
    return start < BASE || start + quantity > this.end ? 2 : null;
  }

  protected override beforeRead(): void {
    this.holding.set(this.registers(++this.reads), BASE);
  }

  private registers(tick: number): number[] {
    const unsigned = (...values: number[]): number[] =>
      values.map((value) => (this.isNight ? NO_UNSIGNED : Math.round(value)));
    const signed = (value: number): number => (this.isNight ? NO_SIGNED : Math.round(value));
    const state = this.isNight ? STATE.sleeping : STATE.tracking;
    const watts = 2500 + 60 * Math.sin(tick / 40);
    const dcWatts = watts / 0.97;
    const centiamps = watts / 3 / 2.3;
    const input = (id: number, name: string, volts: number, share: number): number[] => [
      id,
      ...text(name, 8),
      ...unsigned((100 * share * dcWatts) / volts, 10 * volts, share * dcWatts),
      ...long(share * 8_700_000),
      ...[NO_UNSIGNED, NO_UNSIGNED, NO_SIGNED], // no timestamp, no temperature
      state,
      ...long(0), // events
    ];
    return [
      ...text('SunS', 2),
      ...model(1, text(VENDOR, 16), text(PRODUCT, 16), text('', 8), text(VERSION, 8), text('SIM-0001', 16), [
        1,
        NO_SIGNED,
      ]),
      // Each line of measurements ends with their power of ten.
      ...model(
        103,
        [...unsigned(3 * centiamps, centiamps, centiamps, centiamps), -2],
        [NO_UNSIGNED, NO_UNSIGNED, NO_UNSIGNED, ...unsigned(2301, 2296, 2312), -1], // V
        [signed(10 * watts), -1],
        [...unsigned(4998), -2], // Hz
        [signed(Math.hypot(watts, 120)), 0], // VA
        [signed(-120), 0], // var
        [signed(999), -1], // power factor, %
        [...long(8_432_100 + (tick >> 2)), 0], // Wh
        [NO_UNSIGNED, NO_SIGNED, NO_UNSIGNED, NO_SIGNED], // DC current and voltage: see the inputs
        [signed(dcWatts), 0],
        [signed(412), signed(487), NO_SIGNED, NO_SIGNED, -1], // °C
        [state, NO_UNSIGNED],
        Array<number>(12).fill(0), // events
      ),
      ...model(
        160,
        [-2, -1, 0, 0, ...long(0), 2, NO_UNSIGNED],
        input(1, 'East roof', 385.2, 0.6),
        input(2, 'West roof', 342.7, 0.4),
      ),
      ...model(64001, [0, 0, 0, 0]), // a vendor's own
      ...model(0xffff),
    ];
  }
}
