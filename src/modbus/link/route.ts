import type { Target } from '../../types/model';
import { MbapFraming } from '../framing/mbap';
import { RtuFraming } from '../framing/rtu';
import type { Dial } from './link';
import type { LineSettings } from './serialLine';

export const FRAMINGS = { mbap: MbapFraming, rtu: RtuFraming };

export type FramingName = keyof typeof FRAMINGS;

export function framingOf(target: Target): FramingName {
  return target.type === 'tcp' ? (target.framing ?? 'mbap') : 'rtu';
}

/** The way to a device: a link and a framing, chosen apart. */
export interface Route {
  dial: Dial;
  /** Given for an adapter. Any other link is a socket. */
  line?: LineSettings;
  framing: FramingName;
}

const LINE_KEYS = ['baud', 'dataBits', 'parity', 'stopBits'] as const;

export function sameSettings(a: Route, b: Route): boolean {
  return a.framing === b.framing && LINE_KEYS.every((key) => a.line?.[key] === b.line?.[key]);
}
