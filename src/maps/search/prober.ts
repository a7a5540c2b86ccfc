import type { ReadOutcome } from '../../modbus/client/client';
import type { Failed } from '../../modbus/link/transport';
import { describeFailure, type Failure, isFinalException } from '../../modbus/messages/failure';
import { encodeRead } from '../../modbus/pdu/pdu';
import { repliesLookAlike } from '../../modbus/pdu/sizes';
import type { ReadRange } from '../../types/model';
import type { SearchLine } from './searchPlan';

const BUSY_EXCEPTIONS = [0x05, 0x06];
const BUSY_WAITS_MS = [50, 100, 200, 400, 800, 1600, 3200, 3200];
const WITNESS_TRIES = 4;
const SILENCES_TO_BE_SURE = 3;
/** After this many sure holes, one silence will do, as long as no reply has been lost. */
const HOLES_TO_TRUST = 2;
const MOST_TRIES = 8;

export class SearchStopped extends Error {
  constructor(readonly failure: Failure) {
    super(describeFailure(failure));
  }
}

/** A timeout, a gateway's 0B, a closed socket and a garbled reply all leave open whether the unit is there. */
function silenceIn(outcome: ReadOutcome): Failed | null {
  return outcome.ok || isFinalException(outcome.failure) ? null : outcome;
}

/** Gets a unit's verdict on a read. Busy, lost and dead are told from a hole here, and nowhere else. */
export class Prober {
  requests = 0;
  silentHoles = 0;
  /** The last reads with values, of two reply sizes. One is always unlike a silent read, and needs no check. */
  private witnesses: ReadRange[] = [];
  private lastRefused: ReadRange | null = null;
  private hasLostReplies = false;

  constructor(
    private readonly line: SearchLine,
    private readonly likelyReads: () => ReadRange[],
  ) {}

  get hasAnswered(): boolean {
    return this.witnesses.length > 0 || this.lastRefused !== null;
  }

  /** A failure is a refusal. Throws `SearchStopped` if the unit gives no verdict. */
  async probe(range: ReadRange): Promise<ReadOutcome> {
    let silences = 0;
    for (let tries = 1; ; tries++) {
      const outcome = await this.send(range);
      const silence = silenceIn(outcome);
      if (!silence) {
        this.hasLostReplies ||= silences > 0;
        return outcome;
      }
      if (tries === MOST_TRIES) throw new SearchStopped(silence.failure);
      if ((await this.wasListening(range, silence.failure)) && silence.sent) silences++;
      const isTrusted = this.silentHoles >= HOLES_TO_TRUST && !this.hasLostReplies;
      if (silences === (isTrusted ? 1 : SILENCES_TO_BE_SURE)) {
        this.silentHoles++;
        return outcome;
      }
    }
  }

  /** True if the unit answers the very next read, and false if it answers a later one. */
  private async wasListening(silent: ReadRange, failure: Failure): Promise<boolean> {
    const witness = this.witnessAfter(silent);
    const reads = witness ? Array<ReadRange>(WITNESS_TRIES).fill(witness) : this.likelyReads();
    for (const [index, read] of reads.entries()) {
      // A device that hangs up at a hole looks like one that drops every socket.
      if (!witness && failure.kind === 'unreachable' && failure.problem !== 'dropped') break;
      const silence = silenceIn(await this.send(read));
      if (!silence) return witness !== null && index === 0;
      failure = silence.failure;
    }
    throw new SearchStopped(failure);
  }

  private witnessAfter(silent: ReadRange): ReadRange | null {
    return this.witnessUnlike(silent) ?? this.witnesses[0] ?? this.lastRefused;
  }

  private witnessUnlike(range: ReadRange): ReadRange | undefined {
    const pdu = encodeRead(range);
    return this.witnesses.find((witness) => !repliesLookAlike(encodeRead(witness), pdu));
  }

  private async send(range: ReadRange): Promise<ReadOutcome> {
    for (let waits = 0; ; waits++) {
      const outcome = await this.line.read(range);
      if (outcome.ok || outcome.sent) this.requests++;
      if (outcome.ok) {
        const other = this.witnessUnlike(range);
        this.witnesses = other ? [range, other] : [range];
        return outcome;
      }
      const { failure } = outcome;
      if (failure.kind === 'cancelled' || failure.kind === 'adapter') throw new SearchStopped(failure);
      if (isFinalException(failure)) this.lastRefused = range;
      if (failure.kind !== 'exception' || !BUSY_EXCEPTIONS.includes(failure.code)) return outcome;
      if (waits === BUSY_WAITS_MS.length) throw new SearchStopped(failure);
      await this.line.wait(BUSY_WAITS_MS[waits]);
    }
  }
}
