import type { Pacing } from '../link/carrier';
import type { Clock } from '../link/clock';
import type { Exchange, LinkUser } from '../link/exchange';
import { StepKeeper } from '../link/inStep/stepKeeper';
import { type Route, sameSettings } from '../link/route';
import { cancelled, type Response } from '../link/transport';
import { isWrite } from '../pdu/pdu';

export interface Member extends LinkUser {
  readonly route: Route;
  pacing(): Pacing;
}

export interface Turn extends Exchange {
  user: Member;
  keepsLink?: boolean;
  resolve(response: Response): void;
}

/** One host and port, or one adapter. Its members take turns, each with one request at a time. */
export class Channel {
  private members: Member[] = [];
  private readonly waiting: Turn[] = [];
  private current: Turn | null = null;
  /** No one else gets a turn until this member has taken its next one, or given it up. */
  private keptFor: Member | null = null;
  private readonly keeper: StepKeeper;

  constructor(
    private route: Route,
    clock: Clock,
    private readonly onIdle?: () => void,
  ) {
    this.keeper = new StepKeeper(route, {
      clock,
      pacing: () => (this.members.length === 1 ? this.members[0].pacing() : slowestOf(this.members)),
      finished: (response) => {
        if (response) this.current?.resolve(response);
        if (this.current?.keepsLink) this.keptFor = this.current.user;
        this.current = null;
        this.next();
      },
      adapterLost: (failure) => this.members.forEach((member) => member.listener.lost(failure)),
    });
  }

  /** A reply may still come, which the next user of this link must know. */
  get hasUnanswered(): boolean {
    return this.keeper.hasUnanswered;
  }

  /** False if the adapter is taken: by other line settings, or with a scan on either side. */
  join(member: Member): boolean {
    const mayShare = (other: Member): boolean =>
      !member.isProbing && !other.isProbing && sameSettings(member.route, other.route);
    if (member.route.line && !this.members.every(mayShare)) return false;
    this.members = [...this.members, member];
    this.keeper.carrier.retest();
    return true;
  }

  submit(turn: Turn): void {
    this.stopKeepingFor(turn.user);
    if (this.isFree) return this.start(turn);
    this.waiting.push(turn);
    const { current } = this;
    if (current && isWrite(turn.pdu[0]) && !isWrite(current.pdu[0]) && !this.isOnWire(current)) {
      this.remove(current);
      this.waiting.unshift(current);
      this.next();
    }
  }

  /** Ends the member's request, unless it is on the wire. */
  withdraw(member: Member, reason: string): void {
    const turn = this.turnOf(member);
    if (turn && !this.isOnWire(turn)) this.cancel(turn, reason);
    this.stopKeepingFor(member);
    this.next();
  }

  /** Ends the member's request, and closes the link if no one else needs it. */
  leave(member: Member, reason: string): void {
    const turn = this.turnOf(member);
    // Only an abort keeps the system from delivering a write later.
    const mustAbort = turn && !member.route.line && isWrite(turn.pdu[0]) && this.isOnWire(turn);
    if (turn) this.cancel(turn, reason);
    this.stopKeepingFor(member);
    this.members = this.members.filter((other) => other !== member);
    if (mustAbort || this.members.length === 0) this.keeper.carrier.close(reason);
    if (this.members.length === 0) this.onIdle?.();
    else this.next();
  }

  private get isFree(): boolean {
    return !this.current && !this.keptFor && !this.keeper.carrier.exchange;
  }

  private stopKeepingFor(member: Member): void {
    if (this.keptFor === member) this.keptFor = null;
  }

  private turnOf(member: Member): Turn | undefined {
    return this.current?.user === member ? this.current : this.waiting.find((turn) => turn.user === member);
  }

  private isOnWire(turn: Turn): boolean {
    const { carrier } = this.keeper;
    return carrier.isAwaiting && carrier.exchange === turn;
  }

  private cancel(turn: Turn, reason: string): void {
    this.remove(turn);
    turn.resolve(cancelled(reason, turn.sent));
  }

  private remove(turn: Turn): void {
    if (turn === this.current) {
      this.current = null;
      this.keeper.release();
    } else {
      this.waiting.splice(this.waiting.indexOf(turn), 1);
    }
  }

  private next(): void {
    if (this.waiting.length === 0 || !this.isFree) return;
    const firstWrite = this.waiting.findIndex((turn) => isWrite(turn.pdu[0]));
    this.start(this.waiting.splice(Math.max(0, firstWrite), 1)[0]);
  }

  private start(turn: Turn): void {
    const { route } = turn.user;
    if (route !== this.route && !sameSettings(route, this.route)) this.keeper.reroute(route);
    this.route = route;
    this.current = turn;
    this.keeper.run(turn);
  }
}

function slowestOf(members: Member[]): Pacing {
  const pacings = members.map((member) => member.pacing());
  return {
    settleMs: Math.max(...pacings.map(({ settleMs }) => settleMs)),
    gapMs: Math.max(...pacings.map(({ gapMs }) => gapMs)),
  };
}
