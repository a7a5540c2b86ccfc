import type { RtuTarget } from '../../types/model';

export type LineSettings = Pick<RtuTarget, 'baud' | 'dataBits' | 'parity' | 'stopBits'>;

const FIXED_SILENCE = { aboveBaud: 19200, ms: 1.75 };

export function characterMs({ baud, dataBits, parity, stopBits }: LineSettings): number {
  const bits = 1 + dataBits + (parity === 'N' ? 0 : 1) + stopBits;
  // The standard reckons with 11 bits a character, so a shorter one earns no shorter silence.
  return (Math.max(bits, 11) * 1000) / baud;
}

/** The quiet that the line needs before a request. */
export function silenceMs(line: LineSettings): number {
  return line.baud > FIXED_SILENCE.aboveBaud ? FIXED_SILENCE.ms : 3.5 * characterMs(line);
}
