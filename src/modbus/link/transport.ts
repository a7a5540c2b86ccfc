import type { AdapterFailure, Failure } from '../messages/failure';

export interface Failed {
  ok: false;
  failure: Failure;
  /** False only if the device cannot have seen the request. */
  sent: boolean;
}

export type Response = { ok: true; pdu: Uint8Array } | Failed;

export type FrameKind = 'sent' | 'check' | 'reply' | 'rejected' | 'late' | 'skipped' | 'echo';

export interface TransportListener {
  /** The listener may keep `bytes`. */
  frame(kind: FrameKind, bytes: Uint8Array): void;
  /** `again`: the link had been lost, and not closed on purpose. */
  opened(again: boolean): void;
  /** The adapter went away, perhaps between requests. */
  lost(failure: AdapterFailure): void;
}

/** Carries one request at a time, and opens its link when a request needs it. */
export interface ModbusTransport {
  request(unitId: number, pdu: Uint8Array, timeoutMs: number, onSent?: () => void): Promise<Response>;
  /** Ends the current request as cancelled, unless it has been sent. */
  withdraw(reason: string): void;
  /** Ends the current request as cancelled and closes the link. */
  close(reason: string): void;
}
