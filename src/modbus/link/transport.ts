import type { Request } from '../framing/framing';
import type { AdapterFailure, Failure } from '../messages/failure';

export interface Failed {
  ok: false;
  failure: Failure;
  /** False only if the device cannot have seen the request. */
  sent: boolean;
  /** The failure is that of a check read before it, and has been counted as such. */
  ofCheck?: boolean;
}

export type Response = { ok: true; pdu: Uint8Array } | Failed;

export function cancelled(reason: string, sent: boolean): Failed {
  return { ok: false, failure: { kind: 'cancelled', reason }, sent };
}

export type FrameKind = 'sent' | 'check' | 'reply' | 'rejected' | 'late' | 'skipped' | 'echo';

export interface TransportListener {
  /** The listener may keep `bytes`. `now` is on the monotonic clock. */
  frame(kind: FrameKind, bytes: Uint8Array, now: number): void;
  /** `again`: the link had been lost, and not closed on purpose. */
  opened(again: boolean): void;
  /** The adapter went away, perhaps between requests. */
  lost(failure: AdapterFailure): void;
  /** A check read has ended. */
  checked?(check: Request, response: Response): void;
  answeredLate?(request: Request): void;
}

export const DEAF: TransportListener = { frame() {}, opened() {}, lost() {} };

/** Carries one request at a time, and opens its link when a request needs it. */
export interface ModbusTransport {
  /** After one that `keepsLink`, the link's other users wait for the next `request`, `withdraw` or `close`. */
  request(
    unitId: number,
    pdu: Uint8Array,
    timeoutMs: number,
    onSent?: () => void,
    keepsLink?: boolean,
  ): Promise<Response>;
  /** Ends the current request as cancelled, unless it has been sent. */
  withdraw(reason: string): void;
  /** Ends the current request as cancelled and lets go of the link, which closes if no one else holds it. */
  close(reason: string): void;
}
