import type { AdapterFailure, ConnectProblem, Unreachable } from '../messages/failure';

/** An open or opening socket or serial port. */
export interface ByteLink {
  write(bytes: Uint8Array): void;
  /** `abort` also discards what the system has not delivered yet. */
  close(abort: boolean): void;
}

export type LinkFault = Unreachable | AdapterFailure;

/** A link calls none of these from inside `dial` or `write`, and none after `closed` or `close`. */
export interface LinkEvents {
  opened(): void;
  /** A plain Uint8Array, valid only during the call. */
  data(bytes: Uint8Array): void;
  closed(fault: LinkFault): void;
}

export type Dial = (events: LinkEvents, timeoutMs: number) => ByteLink;

const SOCKET_HINTS: [RegExp, ConnectProblem][] = [
  [/refused/i, 'refused'],
  [/unreach|no route|host is down|EPERM|not permitted/i, 'no-route'],
  [/resolve|ENOTFOUND|EAI_|nodename|unknown ?host/i, 'unknown-host'],
  [/timed? ?out|after \d+ ?ms/i, 'silent'],
  [/reset|closed|EPIPE|broken pipe/i, 'dropped'],
];

/** Sockets report errors as free text, which differs by platform. No text means an orderly close. */
export function socketFault(text: string): Unreachable {
  if (!text) return { kind: 'unreachable', problem: 'dropped' };
  const problem = SOCKET_HINTS.find(([pattern]) => pattern.test(text))?.[1];
  return problem ? { kind: 'unreachable', problem } : { kind: 'unreachable', problem: 'other', detail: text };
}
