import { TIMEOUT_MS } from '../../constants/limits';
import { MBAP_UNIT_AT } from '../../modbus/framing/mbap';
import type { FrameKind, Response } from '../../modbus/link/transport';
import { type Failure, TIMEOUT } from '../../modbus/messages/failure';
import { wordAt } from '../../modbus/pdu/bytes';
import { EXCEPTION_FLAG } from '../../modbus/pdu/pdu';
import type { Target } from '../../types/model';
import { type Finding, judge, startsLikeReply, timeoutFor } from './findings';
import type { Probe, ScanRun } from './scanRun';

/** How long past its timeout a reply is listened for. Gateways take seconds to give up on a slave. */
const GRACE_MS: Record<Target['type'], number> = { tcp: 3000, rtu: 1500 };

interface SentProbe {
  unitId: number;
  at: number;
  /** On TCP. */
  transactionId: number | null;
}

/** Asks the units on one link in turn, and gives each late reply to the unit that it came from. */
export class UnitSurvey {
  private readonly isTcp: boolean;
  private readonly findings = new Map<number, Finding>();
  private readonly secondTries = new Set<number>();
  private unanswered: SentProbe[] = [];
  private lastSent: Omit<SentProbe, 'unitId'> = { at: 0, transactionId: null };
  private busyUntil = -Infinity;
  /** A busy gateway hears no other probe, so each silence is waited out until one turns out to be final. */
  private waitsOutSilence: boolean;

  constructor(
    private readonly run: ScanRun,
    private readonly target: Target,
    private readonly plan: { unitIds: number[]; timeoutMs: number },
    private readonly onFinding: (finding: Finding) => void,
  ) {
    this.isTcp = target.type === 'tcp';
    this.waitsOutSilence = this.isTcp;
  }

  judged(verdict: Finding['verdict']): Finding[] {
    return [...this.findings.values()].filter((finding) => finding.verdict === verdict);
  }

  /** The units of which nothing can be said yet. */
  untried(): number[] {
    return this.plan.unitIds.filter((unitId) => {
      const verdict = this.findings.get(unitId)?.verdict;
      return !verdict || verdict === 'unsent' || verdict === 'awaited';
    });
  }

  askAll(): Promise<void> {
    const { run, plan } = this;
    return run.visit(this.target, this.onFrame, async (probe) => {
      for (const unitId of plan.unitIds) {
        await this.ask(probe, unitId);
        if (run.isOver) return;
        const isClosed = this.findings.size === 1 && this.findings.get(unitId)?.verdict === 'unsent';
        if (isClosed) return run.report.count(plan.unitIds.length);
        run.report.count(1);
      }
      await this.listen(probe);
      for (const unitId of this.secondTries) {
        this.waitsOutSilence = this.isTcp;
        await this.ask(probe, unitId);
      }
    });
  }

  private async ask(probe: Probe, unitId: number): Promise<void> {
    const known = this.findings.get(unitId);
    const hasAnswered = known?.verdict === 'answered';
    const { timeoutMs } = this.plan;
    this.unanswered = this.unanswered.filter((sent) => sent.unitId !== unitId);
    const response = await probe(unitId, hasAnswered ? timeoutFor([known], timeoutMs) : timeoutMs);
    if (!response) return;

    const failure = this.failureOf(response);
    const finding = { unitId, ...judge(this.target.type, failure), tookMs: this.since(this.lastSent) };
    if (!response.ok && !response.sent) finding.verdict = 'unsent';
    // What has been heard of a unit stands, unless it now answers.
    if ((hasAnswered || known?.verdict === 'garbled') && finding.verdict !== 'answered') return;
    if (finding.verdict === 'garbled') this.secondTries.add(unitId);
    // A gateway's heartbeats may be all that has come so far.
    if (failure?.kind !== 'timeout' && failure?.kind !== 'not-modbus') return this.note(finding);

    this.unanswered.push({ unitId, ...this.lastSent });
    if (this.lastSent.at < this.busyUntil) this.secondTries.add(unitId);
    this.note({ ...finding, verdict: 'awaited' });
    if (this.waitsOutSilence) await this.listen(probe);
    if (this.findings.get(unitId)?.verdict === 'awaited') this.note(finding);
  }

  /** A probe that drew only another unit's late reply has had no answer of its own. */
  private failureOf(response: Response): Failure | null {
    if (response.ok) return null;
    const { failure } = response;
    return failure.kind === 'unit' && this.findings.get(failure.got)?.flaw?.kind === 'late'
      ? TIMEOUT
      : failure;
  }

  /** Waits for as long as the last unanswered probe may still get its reply. */
  private async listen(probe: Probe): Promise<void> {
    const { run } = this;
    const last = this.unanswered.at(-1);
    const leftMs = last ? this.plan.timeoutMs + GRACE_MS[this.target.type] - this.since(last) : 0;
    if (!last || leftMs <= 0) return;
    this.waitsOutSilence = false;
    await run.until(() => run.isPaused || !this.unanswered.includes(last), leftMs);
    if (!run.isPaused || run.isOver) return;
    await this.ask(probe, last.unitId);
    await this.listen(probe);
  }

  private readonly onFrame = (kind: FrameKind, frame: Uint8Array): void => {
    const isMisfit = this.isTcp && (kind === 'rejected' || kind === 'skipped') && startsLikeReply(frame);
    if (kind === 'late' || isMisfit) return this.overhear(frame);
    if (kind !== 'sent') return;
    const transactionId = this.isTcp ? wordAt(frame, 0) : null;
    this.lastSent = { at: this.run.clock.now(), transactionId };
    this.run.report.begin();
  };

  private overhear(frame: Uint8Array): void {
    const [named, functionCode, code] = frame.subarray(this.isTcp ? MBAP_UNIT_AT : 0);
    // By the unit first, as some gateways put the newest transaction id on an old reply.
    const sent =
      this.unanswered.find(({ unitId }) => unitId === named) ??
      this.unanswered.find(({ transactionId }) => transactionId === wordAt(frame, 0));
    if (!sent) return;
    const tookMs = this.since(sent);
    const place = this.unanswered.indexOf(sent);
    this.unanswered.splice(place, 1);
    if (this.isTcp) {
      this.waitsOutSilence = true;
      this.busyUntil = this.run.clock.now();
      this.secondTries.delete(sent.unitId);
      const askedWhileBusy = tookMs <= TIMEOUT_MS.max ? this.unanswered.slice(place) : [];
      for (const { unitId } of askedWhileBusy) this.secondTries.add(unitId);
    } else {
      this.secondTries.add(sent.unitId);
    }
    const { verdict } = judge(
      this.target.type,
      functionCode & EXCEPTION_FLAG ? { kind: 'exception', code } : null,
    );
    this.note({ unitId: sent.unitId, verdict, tookMs, flaw: { kind: 'late', tookMs } });
    this.run.wake();
  }

  private since({ at }: { at: number }): number {
    return this.run.clock.now() - at;
  }

  private note(finding: Finding): void {
    this.findings.set(finding.unitId, finding);
    this.onFinding(finding);
  }
}
