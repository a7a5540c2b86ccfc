import { isAnswer, judgeHead, type Request } from '../framing/framing';
import { sameBytes } from '../pdu/bytes';
import { expectedPduSize } from '../pdu/pdu';

interface Overdue extends Request {
  until: number;
}

/**
 * Replies that may still come. A serial reply names no address, and some gateways stamp it with the
 * current transaction id, so a request whose reply would look the same has to wait for it.
 */
export class OverdueReplies {
  private entries: Overdue[] = [];

  constructor(private readonly tcp: boolean) {}

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  add({ unitId, pdu }: Request, until: number): void {
    this.entries.push({ unitId, pdu, until });
  }

  /** The time from which `request` cannot get another request's values. */
  safeFrom(request: Request, now: number): number {
    this.entries = this.entries.filter((entry) => entry.until > now);
    const lookalikes = this.entries.filter(
      (entry) =>
        entry.unitId === request.unitId &&
        entry.pdu[0] === request.pdu[0] &&
        expectedPduSize(entry.pdu) === expectedPduSize(request.pdu) &&
        !sameBytes(entry.pdu, request.pdu),
    );
    return Math.max(0, ...lookalikes.map((entry) => entry.until));
  }

  expects(bytes: Uint8Array, at: number): boolean {
    return this.find(bytes, at) !== undefined;
  }

  arrived(bytes: Uint8Array, at: number): void {
    const answered = this.find(bytes, at);
    this.entries = this.entries.filter((entry) => entry !== answered);
  }

  /** If the frame that ended `request` could have been an overdue one, its own may still come. */
  passOn(request: Request, frame: Uint8Array, at: number, until: number): void {
    if (!this.expects(frame, at)) return;
    const twin = this.entries.find(
      (entry) => entry.unitId === request.unitId && sameBytes(entry.pdu, request.pdu),
    );
    if (twin) twin.until = Math.max(twin.until, until);
    else this.add(request, until);
  }

  private find(bytes: Uint8Array, at: number): Overdue | undefined {
    return this.entries.find((entry) => isAnswer(judgeHead(entry, bytes, at, this.tcp)));
  }
}
