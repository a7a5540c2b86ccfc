import { hex } from '../pdu/bytes';
import { codeLabel, EXCEPTION_FLAG } from '../pdu/pdu';

export type ConnectProblem = 'refused' | 'silent' | 'no-route' | 'unknown-host' | 'dropped' | 'other';
export type AdapterProblem = 'missing' | 'denied' | 'removed' | 'in-use' | 'ambiguous' | 'failed';

export interface Unreachable {
  kind: 'unreachable';
  problem: ConnectProblem;
  detail?: string;
}

export interface AdapterFailure {
  kind: 'adapter';
  problem: AdapterProblem;
  detail?: string;
}

/** Every way in which a request can end without values. */
export type Failure =
  | Unreachable
  | AdapterFailure
  | { kind: 'exception'; code: number }
  | { kind: 'timeout' }
  /** `stale`: the socket had been used before and gave no byte, so it may have been dead already. */
  | { kind: 'closed'; stale: boolean }
  | { kind: 'transaction' | 'unit' | 'function'; expected: number; got: number }
  | { kind: 'length'; field: 'byte count' | 'MBAP length'; expected: number; got: number }
  | { kind: 'crc' | 'swapped-crc' | 'garbled' | 'malformed' | 'cut-off' | 'other-master' | 'echo' }
  /** `flood`: the bytes did not stop, so the socket was dropped. */
  | { kind: 'not-modbus'; flood?: boolean }
  | { kind: 'cancelled'; reason: string };

export const TIMEOUT: Failure = { kind: 'timeout' };

const ACKNOWLEDGE = 0x05;
export const GATEWAY_NO_PATH = 0x0a;
const GATEWAY_EXCEPTIONS = [GATEWAY_NO_PATH, 0x0b];
/** Exceptions that are not the unit's last word on a request, and so settle nothing. */
export const INTERIM_EXCEPTIONS = [ACKNOWLEDGE, ...GATEWAY_EXCEPTIONS];

/** The gateway is there, and the unit behind it is not. */
export function isGatewayException(failure: Failure): boolean {
  return failure.kind === 'exception' && GATEWAY_EXCEPTIONS.includes(failure.code);
}

export function isFinalException(failure: Failure): boolean {
  return failure.kind === 'exception' && !INTERIM_EXCEPTIONS.includes(failure.code);
}

const EXCEPTION_NAMES: Partial<Record<number, string>> = {
  0x01: 'Illegal function',
  0x02: 'Illegal data address',
  0x03: 'Illegal data value',
  0x04: 'Server device failure',
  0x05: 'Acknowledge',
  0x06: 'Server device busy',
  0x07: 'Negative acknowledge',
  0x08: 'Memory parity error',
  0x0a: 'Gateway path unavailable',
  0x0b: 'Gateway target device failed to respond',
};

const CONNECT_PROBLEMS: Record<ConnectProblem, string> = {
  refused: 'connection refused',
  silent: 'host does not answer',
  'no-route': 'no route to host',
  'unknown-host': 'host name not found',
  dropped: 'connection closed at once',
  other: 'cannot connect',
};

const ADAPTER_PROBLEMS: Record<AdapterProblem, string> = {
  missing: 'No USB-serial adapter found',
  denied: 'USB permission denied',
  removed: 'Adapter removed',
  'in-use': 'Adapter in use',
  ambiguous: 'Two identical adapters are attached',
  failed: 'Adapter error',
};

export function describeException(code: number): string {
  return `Exception ${hex(code, 2)} ${EXCEPTION_NAMES[code] ?? 'Unknown exception'}`;
}

export function describeFailure(failure: Failure): string {
  switch (failure.kind) {
    case 'unreachable':
      return withDetail(`Timeout: ${CONNECT_PROBLEMS[failure.problem]}`, failure.detail);
    case 'adapter':
      return withDetail(ADAPTER_PROBLEMS[failure.problem], failure.detail);
    case 'exception':
      return describeException(failure.code);
    case 'timeout':
      return 'Timeout: no reply';
    case 'closed':
      return 'Connection closed';
    case 'transaction':
      return `Transaction id mismatch: sent ${failure.expected}, got ${failure.got}`;
    case 'unit':
      return `Wrong unit: asked unit ${failure.expected}, unit ${failure.got} answered`;
    case 'function':
      return `Wrong function code: sent ${codeLabel(failure.expected)}, got ${codeLabel(failure.got & ~EXCEPTION_FLAG)}`;
    case 'length':
      return `Length error: ${failure.field} ${failure.got}, expected ${failure.expected}`;
    case 'crc':
      return 'CRC error';
    case 'swapped-crc':
      return 'CRC error: its two bytes are swapped';
    case 'cut-off':
      return 'Timeout: the reply was cut off';
    case 'not-modbus':
      return 'Not Modbus';
    case 'other-master':
      return 'Another master is on the bus';
    case 'garbled':
      return 'Timeout: garbled reply';
    case 'malformed':
      return 'Malformed reply';
    case 'echo':
      return 'Wrong echo: the reply does not repeat the write';
    case 'cancelled':
      return failure.reason;
  }
}

/** The message without the numbers of one occurrence, to count errors by. */
export function causeOf(failure: Failure): string {
  const message = describeFailure(failure);
  return 'got' in failure ? message.slice(0, message.indexOf(':')) : message;
}

function withDetail(message: string, detail: string | undefined): string {
  return detail ? `${message} (${detail})` : message;
}
