import { isAnswer, isAnyUnit, judgeHead, type Request } from '../../framing/framing';
import { repliesLookAlike } from '../../pdu/sizes';
import type { LinkUser } from '../exchange';

/** With two checks to each real request, this holds 96 timeouts in a row. */
const MAX_ENTRIES_A_UNIT = 64;

export interface Debt {
  request: Request;
  /** Its transaction id, or 0 where frames have none. */
  id: number;
  sentAt: number;
  /** Who waited for it in vain. */
  user: LinkUser | null;
  /** It has ended with an exception, which may have been an earlier request's. */
  refused: boolean;
}

/** Requests that followed each other to one unit, and whose replies look alike. */
export interface Entry extends Debt {
  count: number;
  lastId: number;
  /** Given up for lost. It is kept so that a reply can still prove that wrong. */
  writtenOff: boolean;
  /**
   * Units that may be the same device (0 and 255 may be any) and have answered since. Either they are,
   * and no reply will come, or they are not, and it will not bear their id.
   */
  passedBy: number[];
}

function mayAnswerAs({ request, passedBy }: Entry, unitId: number): boolean {
  if (request.unitId === unitId) return true;
  return (isAnyUnit(unitId) || isAnyUnit(request.unitId)) && !passedBy.includes(unitId);
}

/**
 * The requests whose reply may still come, oldest first. A reply names no address, and some gateways
 * stamp it with the current transaction id. But a unit answers in order, so only a frame settles one.
 */
export class Unanswered {
  private entries: Entry[] = [];
  private readonly signatures: Partial<Record<number, number>> = {};

  get size(): number {
    return this.entries.length;
  }

  add(debt: Debt): void {
    const { request } = debt;
    const own = this.entries.filter((entry) => entry.request.unitId === request.unitId);
    const last = own[own.length - 1] as Entry | undefined;
    const continues =
      last?.writtenOff === false &&
      last.request.isCheck === request.isCheck &&
      repliesLookAlike(last.request.pdu, request.pdu);
    const { id, sentAt, count } = continues ? last : { ...debt, count: 0 };
    if (continues) this.remove(last);
    else if (own.length === MAX_ENTRIES_A_UNIT) this.remove(own[0]);
    this.entries.push({
      ...debt,
      id,
      sentAt,
      count: count + 1,
      lastId: debt.id,
      writtenOff: false,
      passedBy: [],
    });
  }

  /** What a frame from this unit may be the reply to, oldest first. */
  owedBy(unitId: number): Request[] {
    return this.entriesOwedBy(unitId).map((entry) => entry.request);
  }

  hasLookalike(request: Request): boolean {
    return this.lookalikesOf(request).length > 0;
  }

  /** The search that has left every request whose reply would look like this one's. */
  searchBefore(request: Request): LinkUser | null {
    const users = this.lookalikesOf(request).map(({ user }) => user);
    return users.every((user) => user?.triesFirst) ? (users.at(-1) ?? null) : null;
  }

  hasId(id: number): boolean {
    return this.entries.some((entry) => id === entry.lastId || (id >= entry.id && id < entry.lastId));
  }

  /** Whether that unit's replies usually bear this unit byte. Some devices put 0 or 255 in all. */
  signsAs(unitId: number, unitByte: number): boolean {
    return (this.signatures[unitId] ?? unitId) === unitByte;
  }

  /** The oldest entry that fits the frame whose unit byte is at `at`, of a unit that signs so if there is one. */
  find(bytes: Uint8Array, at: number, evenWrittenOff: boolean): Entry | undefined {
    const fitting = this.entries.filter(
      (entry) =>
        mayAnswerAs(entry, bytes[at]) &&
        (evenWrittenOff || !entry.writtenOff) &&
        isAnswer(judgeHead(entry.request, bytes, at, true)),
    );
    return fitting.find((entry) => this.signsAs(entry.request.unitId, bytes[at])) ?? fitting[0];
  }

  /** A reply to `answered` has come, so none will to what its unit was asked before. */
  settle(answered: Entry): void {
    const { unitId } = answered.request;
    this.settleFirst(this.entries.indexOf(answered), unitId);
    if (--answered.count === 0) this.remove(answered);
    for (const entry of this.entries) if (entry.request.unitId === unitId) entry.writtenOff = false;
  }

  /** The unit has answered its newest request. */
  settleAll(unitId: number, unitByte: number): void {
    this.signatures[unitId] = unitByte;
    if (this.entries.length > 0) this.settleFirst(this.entries.length, unitId);
  }

  writeOff(unitId: number): void {
    for (const entry of this.entries) {
      if (entry.request.unitId === unitId) entry.writtenOff = true;
      else if (mayAnswerAs(entry, unitId)) entry.passedBy.push(unitId);
    }
  }

  private entriesOwedBy(unitId: number): Entry[] {
    return this.entries.filter((entry) => !entry.writtenOff && mayAnswerAs(entry, unitId));
  }

  private lookalikesOf({ unitId, pdu }: Request): Entry[] {
    return this.entriesOwedBy(unitId).filter(({ request }) => repliesLookAlike(request.pdu, pdu));
  }

  private settleFirst(count: number, unitId: number): void {
    this.entries = this.entries.filter((entry, index) => {
      if (index >= count) return true;
      if (entry.request.unitId === unitId) return false;
      if (mayAnswerAs(entry, unitId)) entry.passedBy.push(unitId);
      return true;
    });
  }

  private remove(entry: Entry): void {
    this.entries.splice(this.entries.indexOf(entry), 1);
  }
}
