import type { Request } from '../framing/framing';
import type { TransportListener } from './transport';

/** A poll, a write or a scan, as the link sees it. */
export interface LinkUser {
  /** One that hears nothing, while the user has let go of the link. */
  readonly listener: TransportListener;
  /** Shows no values, so it needs no check reads and takes any reply that fits. It connects once. */
  readonly isProbing: boolean;
  /** Expects silence, so its read goes out unchecked. A doubtful reply is still dropped, and checks follow. */
  readonly triesFirst?: boolean;
}

/** A request on its way through the link. */
export interface Exchange extends Request {
  user: LinkUser;
  timeoutMs: number;
  /** Set when it first reaches the wire. */
  sent: boolean;
  onSent?(): void;
}
