import type { CapturedFrame } from '../client/trafficFrames';
import { MBAP_UNIT_AT } from '../framing/mbap';
import type { FramingName } from '../link/route';
import { hex, wordAt } from '../pdu/bytes';
import { codeLabel, DEVICE_ID, EXCEPTION_FLAG, isRead, SERVER_ID } from '../pdu/pdu';
import { describeException } from './failure';

export function isOutgoing({ kind }: CapturedFrame): boolean {
  return kind === 'sent' || kind === 'check';
}

export function frameHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => hex(byte, 2)).join(' ');
}

function describePdu(pdu: Uint8Array, isRequest: boolean): string {
  const code = pdu[0];
  if (code & EXCEPTION_FLAG) return describeException(pdu[1]);
  if (code === DEVICE_ID) return `FC43/14, ${isRequest ? `identity from object ${pdu[3]}` : 'identity'}`;
  if (code === SERVER_ID) return `${codeLabel(code)}, server ID`;
  if (isRead(code) && !isRequest) return `${codeLabel(code)}, ${pdu[1]} data bytes`;
  const operand = wordAt(pdu, 3);
  const detail = code === 5 || code === 6 ? `value 0x${hex(operand, 4)}` : `quantity ${operand}`;
  return `${codeLabel(code)}, address ${wordAt(pdu, 1)}, ${detail}`;
}

/** A captured frame in one line. */
export function describeFrame(frame: CapturedFrame, framing: FramingName): string {
  const { kind, bytes } = frame;
  if (kind === 'skipped') return 'Skipped: not a frame';
  if (kind === 'echo') return 'Copy of the request';
  if (kind === 'rejected') return 'Rejected: does not fit the request';
  const unitAt = framing === 'mbap' ? MBAP_UNIT_AT : 0;
  const id = framing === 'mbap' ? `#${wordAt(bytes, 0)} ` : '';
  const text = `${id}unit ${bytes[unitAt]}, ${describePdu(bytes.subarray(unitAt + 1), isOutgoing(frame))}`;
  if (kind === 'check') return `Check read: ${text}`;
  return kind === 'late' ? `Late: ${text}` : text;
}
