import type { Request } from '../../framing/framing';
import { type AdapterFailure, isFinalException, TIMEOUT } from '../../messages/failure';
import { isIdentityCode, isRead, isWrite } from '../../pdu/pdu';
import { Carrier, DROPPED, type Pacing } from '../carrier';
import { Alarm, type Clock } from '../clock';
import type { Exchange, LinkUser } from '../exchange';
import type { Route } from '../route';
import type { Response } from '../transport';
import { chooseCheck } from './checkRead';
import { DOUBTFUL, ReplySorter } from './replySorter';
import { Unanswered } from './unanswered';
import { UnitHabits } from './unitHabits';

/** More than a full record takes to settle. Only a line that keeps making new doubt gets this far. */
const MAX_STEPS = 128;

export interface StepKeeperOptions {
  clock: Clock;
  pacing(): Pacing;
  /** The link is free again. `response` is null if the request had been released. */
  finished(response: Response | null): void;
  adapterLost(failure: AdapterFailure): void;
}

/** Gets a request a reply that is surely its own, sending check reads first where it must. */
export class StepKeeper {
  carrier: Carrier;

  private readonly record = new Unanswered();
  private readonly sorter = new ReplySorter(this.record, (request) => this.onLate(request));
  private readonly units: Partial<Record<number, UnitHabits>> = {};
  private readonly quiet: Alarm;
  private request: Exchange | null = null;
  /** The search whose silences make the request need checks. They are its own, and their failure is too. */
  private search: LinkUser | null = null;
  private steps = 0;
  /** Set once the request has got a doubtful reply: how long its own could still take. */
  private quietMs = 0;
  private giveUpAt = Infinity;

  constructor(
    route: Route,
    private readonly options: StepKeeperOptions,
  ) {
    this.carrier = this.carrierFor(route);
    this.quiet = new Alarm(options.clock, () => this.onQuiet());
  }

  get hasUnanswered(): boolean {
    return this.record.size > 0;
  }

  /** Between requests. The record stays, as the same devices may answer. */
  reroute(route: Route): void {
    if (!route.line) return this.carrier.reframe(route.framing);
    this.carrier.close('Other settings');
    this.carrier = this.carrierFor(route);
  }

  run(request: Exchange): void {
    this.request = request;
    const mayFollowSearch = this.hasUnanswered && !request.user.triesFirst && isRead(request.pdu[0]);
    this.search = mayFollowSearch ? this.record.searchBefore(request) : null;
    this.steps = this.quietMs = 0;
    this.giveUpAt = Infinity;
    this.step(request);
  }

  /** Lets go of the request. What is on the wire keeps the link until it has ended. */
  release(): void {
    this.request = null;
    this.quiet.cancel();
    this.carrier.takeBack();
  }

  private carrierFor(route: Route): Carrier {
    return new Carrier({
      ...this.options,
      route,
      sorter: this.sorter,
      ended: (exchange, response) => this.onEnded(exchange, response),
    });
  }

  private habitsOf({ unitId }: Request): UnitHabits {
    return (this.units[unitId] ??= new UnitHabits());
  }

  private step(request: Exchange, isAwake: boolean = false): void {
    const { record, carrier } = this;
    const needsProof = carrier.needsProof(request);
    if (!needsProof && (record.size === 0 || !this.needsCheck(request))) return carrier.carry(request);
    if (++this.steps > MAX_STEPS) return this.finish({ ok: false, failure: TIMEOUT, sent: request.sent });

    const habits = this.habitsOf(request);
    if (needsProof || habits.isWorthChecking(request.pdu)) {
      this.check(request, isAwake);
    } else if (habits.wholeOnly && this.quietMs > 0) {
      this.quiet.set(this.options.clock.now() + this.quietMs);
    } else {
      if (isRead(request.pdu[0])) habits.beginTrial();
      carrier.carry(request);
    }
  }

  private check(request: Exchange, isAwake: boolean): void {
    const { unitId, pdu, user, timeoutMs } = request;
    const habits = this.habitsOf(request);
    const read = chooseCheck({ pdu, habits, isAwake, owed: this.record.owedBy(unitId) });
    const check = { unitId, pdu: read, isCheck: true, user: this.search ?? user, timeoutMs, sent: false };
    if (!this.carrier.needsProof(check)) return this.carrier.carry(check);
    habits.missedCheck(read);
    this.step(request);
  }

  private needsCheck(request: Exchange): boolean {
    const { user, pdu, sent } = request;
    // A late identity is as good as a new one.
    if (user.isProbing || isIdentityCode(pdu[0])) return false;
    return !(user.triesFirst && isRead(pdu[0]) && !sent) && this.record.hasLookalike(request);
  }

  private onEnded(exchange: Exchange, response: Response): void {
    const { request } = this;
    if (request && !response.ok && response.failure === DROPPED && this.mayRedial(request)) {
      if (response.sent) this.learnFrom(exchange, response);
      return this.step(request);
    }
    if (response.ok || response.sent) {
      this.learnFrom(exchange, response);
      if (exchange.isCheck) exchange.user.listener.checked?.(exchange, response);
    }
    if (!request) return this.finish(null);
    if (exchange.isCheck) return this.afterCheck(request, response);
    if (response !== DOUBTFUL) return this.finish(response);
    // The margin covers a unit whose delay varies a little.
    const doubtMs = (this.sorter.doubtMs ?? 0) + request.timeoutMs / 2;
    this.quietMs = this.habitsOf(request).quietMsAfter(doubtMs, this.sorter.now);
    this.step(request);
  }

  private afterCheck(request: Exchange, response: Response): void {
    if (response.ok || isFinalException(response.failure)) this.step(request, true);
    else if (response.sent && this.outlivesMissedCheck(request)) this.step(request);
    else this.finish({ ...response, sent: request.sent, ofCheck: response.sent });
  }

  private outlivesMissedCheck(request: Exchange): boolean {
    return this.search !== null || (this.quietMs > 0 && this.habitsOf(request).wholeOnly);
  }

  private learnFrom(exchange: Exchange, response: Response): void {
    if (exchange.user.isProbing || !isRead(exchange.pdu[0])) return;
    const habits = this.habitsOf(exchange);
    if (exchange.isCheck) this.learnFromCheck(habits, exchange.pdu, response);
    else this.learnFromRead(habits, exchange, response);
    const failure = response.ok ? null : response.failure;
    // A unit that sends twice the bytes answers half a range as the whole should have been.
    if (failure?.kind === 'length' && failure.got === 2 * failure.expected) habits.twinFirst = true;
  }

  private learnFromRead(habits: UnitHabits, { pdu, user }: Exchange, response: Response): void {
    if (response.ok) return habits.gaveValues(pdu);
    if (isFinalException(response.failure)) return habits.refusedRead();
    if (response === DOUBTFUL) habits.repliedDoubtfully(this.sorter.now);
    else habits.missedRead();
    if (user.triesFirst) habits.wholeFirst = true;
  }

  private learnFromCheck(habits: UnitHabits, check: Uint8Array, response: Response): void {
    if (response.ok) return habits.answeredCheck(check);
    if (isFinalException(response.failure)) {
      habits.answeredCheck(check);
      if (this.sorter.doubtMs !== null) habits.refusedDoubtfully(check);
    } else if (response.failure.kind !== 'cancelled') {
      habits.missedCheck(check);
    }
  }

  /** A device that accepts and closes is not reached, so it is tried until one timeout has passed. */
  private mayRedial({ user, pdu, sent, timeoutMs }: Exchange): boolean {
    const now = this.options.clock.now();
    this.giveUpAt = Math.min(this.giveUpAt, this.carrier.askedAt + timeoutMs);
    return now < this.giveUpAt && !user.isProbing && !(sent && isWrite(pdu[0]));
  }

  private onLate(answered: Request): void {
    const habits = this.habitsOf(answered);
    habits.lateAt = this.sorter.now;
    if (answered.isCheck) habits.answeredCheck(answered.pdu);
    const { request } = this;
    if (!this.quiet.isSet || request?.unitId !== answered.unitId) return;
    this.quiet.set(this.sorter.now + (this.needsQuiet(request) ? this.quietMs : 0));
  }

  private needsQuiet(request: Exchange): boolean {
    return this.habitsOf(request).wholeOnly && this.record.hasLookalike(request);
  }

  private onQuiet(): void {
    const request = this.request as Exchange;
    if (this.needsQuiet(request)) {
      this.record.writeOff(request.unitId);
      this.carrier.renewSocket();
    }
    this.quietMs = 0;
    this.step(request);
  }

  private finish(response: Response | null): void {
    this.request = null;
    this.options.finished(response);
  }
}
