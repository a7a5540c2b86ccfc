import { RegisterDevice } from './registerDevice';

/** Holding registers. The reference is in hertz × 10; the output, in hertz, is a float with its low word first. */
export const DRIVE = { control: 100, reference: 101, status: 102, state: 103, output: 104, direction: 106 };

export const DRIVE_NAMES = {
  control: '0=On;1=No coast stop;2=No quick stop;3=Enable;7=Reset fault;11=Remote',
  status: '0=Ready;2=Running;3=Fault;8=At reference;9=Remote',
  state: '0=Off;1=Ready;2=Ramping;3=Running;4=Fault',
  direction: '0=Forward;1=Reverse',
};

const CONTROL = { ready: 0x0007, run: 0x000f, reset: 0x0080, remote: 0x0800 };
const MAX_REFERENCE = 600;
/** Hertz × 10 for each read. */
const RAMP = 25;

/** A running motor drive. */
export class SimulatedDrive extends RegisterDevice {
  /** Stops the motor until the control word's reset bit is set. */
  isTripped = false;
  private speed = 425;

  constructor() {
    super(1000);
    this.identity = ['Simulated Drives', 'SD-7', '1.0'];
    this.holding[DRIVE.control] = CONTROL.run;
    this.holding[DRIVE.reference] = this.speed;
  }

  protected override beforeRead(): void {
    const { holding } = this;
    const asks = (bits: number): boolean => (holding[DRIVE.control] & bits) === bits;
    if (asks(CONTROL.reset)) this.isTripped = false;
    holding[DRIVE.reference] = Math.min(holding[DRIVE.reference], MAX_REFERENCE);

    const isReady = asks(CONTROL.ready) && !this.isTripped;
    const isRunning = isReady && asks(CONTROL.run);
    const goal = isRunning ? holding[DRIVE.reference] * (holding[DRIVE.direction] ? -1 : 1) : 0;
    this.speed += Math.max(-RAMP, Math.min(RAMP, goal - this.speed));
    const isSteady = this.speed === goal;

    const lamps = {
      0: isReady,
      2: isRunning,
      3: this.isTripped,
      8: isRunning && isSteady,
      9: asks(CONTROL.remote),
    };
    holding[DRIVE.status] = Object.entries(lamps).reduce(
      (word, [bit, on]) => word | (Number(on) << Number(bit)),
      0,
    );
    holding[DRIVE.state] = this.isTripped ? 4 : !isSteady ? 2 : isRunning ? 3 : Number(isReady);
    const output = new DataView(new ArrayBuffer(4));
    output.setFloat32(0, this.speed / 10);
    holding.set([output.getUint16(2), output.getUint16(0)], DRIVE.output);
  }
}
