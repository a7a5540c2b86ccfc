import type { ReadOutcome } from '../../modbus/client/client';
import type { Failed } from '../../modbus/link/transport';
import { describeFailure, type Failure, isFinalException } from '../../modbus/messages/failure';
import { encodeRead } from '../../modbus/pdu/pdu';
import { repliesLookAlike } from '../../modbus/pdu/sizes';
import type { ReadRange } from '../../types/model';
import { endsSearch, isOutOfReach, readPatiently } from './patientRead';
import type { SearchLine, Serves } from './searchPlan';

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

/** Gets a unit's verdict on a read. A lost reply and a dead unit are told from a hole here. */
export class Prober {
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

  readonly serves: Serves = async (range) => (await this.probe(range)).ok;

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
      if (!witness && isOutOfReach(failure)) break;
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
    const outcome = await readPatiently(this.line, range);
    if (outcome.ok) {
      const other = this.witnessUnlike(range);
      this.witnesses = other ? [range, other] : [range];
    } else if (endsSearch(outcome.failure)) throw new SearchStopped(outcome.failure);
    else if (isFinalException(outcome.failure)) this.lastRefused = range;
    return outcome;
  }
}
