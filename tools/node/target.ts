import { statSync } from 'node:fs';

import { BAUD, type Bounds, RTU_UNIT, TCP_UNIT } from '../../src/constants/limits';
import type { Route } from '../../src/modbus/link/route';
import { parseEndpoint } from '../../src/values/input/typedHost';
import { integerArgument, required } from './commandLine';
import { dialNodeSocket, dialTerminal } from './links';

const MODBUS_PORT = 502;

export const TARGET_USAGE = `TARGET is HOST:PORT, or the path of a terminal that is already set up, for RTU.
With --framing rtu, HOST:PORT is a serial converter in transparent mode.`;

/** For `parseArgs`. */
export const TARGET_OPTIONS = {
  baud: { type: 'string', default: '9600' },
  framing: { type: 'string' },
} as const;

export function unitBoundsOn({ framing }: Route): Bounds {
  return framing === 'rtu' ? RTU_UNIT : TCP_UNIT;
}

export function parseTarget(positionals: string[], options: { baud: string; framing?: string }): Route {
  if (positionals.length !== 1) throw new Error('Give one TARGET');
  const [text] = positionals;
  const baud = integerArgument('--baud', options.baud, BAUD);
  const framing = options.framing?.trim().toLowerCase();
  if (framing !== undefined && framing !== 'rtu')
    throw new Error('--framing: rtu, or leave it out for Modbus TCP');
  if (/^\.{0,2}\//.test(text)) {
    if (!statSync(text).isCharacterDevice()) throw new Error(`${text} is not a terminal`);
    return {
      dial: dialTerminal(text),
      line: { baud, dataBits: 8, parity: 'N', stopBits: 1 },
      framing: 'rtu',
    };
  }
  const { host, port } = required('TARGET', parseEndpoint(text));
  return { dial: dialNodeSocket(host, port ?? MODBUS_PORT), framing: framing ?? 'mbap' };
}
