import { format } from 'date-fns/format';

import type { CapturedFrame } from '../../modbus/client/trafficFrames';
import type { FramingName } from '../../modbus/link/route';
import { describeFrame, isOutgoing } from '../../modbus/messages/frameText';

/** A frame's time, direction and meaning. */
export function frameHeading(frame: CapturedFrame, framing: FramingName): string {
  return `${format(frame.at, 'HH:mm:ss.SSS')} ${isOutgoing(frame) ? '→' : '←'} ${describeFrame(frame, framing)}`;
}
