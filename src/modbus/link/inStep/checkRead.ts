import type { ReadCode } from '../../../types/model';
import type { Request } from '../../framing/framing';
import { wordAt } from '../../pdu/bytes';
import { byteCountOf, encodeRead, isBitCode, isRead, isWrite } from '../../pdu/pdu';
import { repliesLookAlike } from '../../pdu/sizes';
import type { UnitHabits } from './unitHabits';

const TWIN_TABLES: Record<ReadCode, ReadCode> = { 1: 2, 2: 1, 3: 4, 4: 3 };
/** The least quantities whose replies differ in size. */
const PART_SIZES = { bits: [1, 9, 17], registers: [1, 2, 3] };

export interface CheckChoice {
  /** The request that has to wait. */
  pdu: Uint8Array;
  habits: UnitHabits;
  /** What the unit may still reply to, oldest first. */
  owed: Request[];
  /** The unit has just answered a check, and that has not settled enough. */
  isAwake: boolean;
}

function readAt(pdu: Uint8Array, functionCode: ReadCode, quantity: number): Uint8Array {
  return encodeRead({ unitId: 0, functionCode, startAddress: wordAt(pdu, 1), quantity });
}

function partsOf(read: Uint8Array): Uint8Array[] {
  const sizes = PART_SIZES[isBitCode(read[0]) ? 'bits' : 'registers'].filter(
    (size) => byteCountOf(read[0], size) < byteCountOf(read[0], wordAt(read, 3)),
  );
  return [...sizes.map((size) => readAt(read, read[0] as ReadCode, size)), read];
}

/** Likeliest to be answered first. */
function candidatesFor({ pdu, habits }: CheckChoice): Uint8Array[] {
  const { answered } = habits;
  const own = isRead(pdu[0]) ? pdu : readAt(pdu, isBitCode(pdu[0]) ? 1 : 3, 1);
  if (habits.wholeOnly) return [...answered, own];
  const base = answered[0] ?? own;
  const twin = readAt(base, TWIN_TABLES[base[0] as ReadCode], 1);
  // A write cannot be tried and sent again, so its check is one that even a fussy unit answers.
  const whole = habits.wholeFirst || isWrite(pdu[0]) ? answered : [];
  const parts = [...partsOf(base), ...partsOf(own)];
  return habits.twinFirst ? [...whole, twin, ...parts] : [...whole, ...parts, twin];
}

/** A read whose reply shows that the unit has passed the requests that it left unanswered. */
export function chooseCheck(choice: CheckChoice): Uint8Array {
  const { pdu, habits, owed, isAwake } = choice;
  // A silent unit gets the same check each time, which keeps the others unmistakable for its return.
  const rivals = isAwake ? owed : owed.filter((request) => !request.isCheck);
  const reach = (check: Uint8Array): number => {
    if (repliesLookAlike(check, pdu) || (isAwake && habits.hasMissed(check))) return -1;
    const first = rivals.findIndex((rival) => repliesLookAlike(rival.pdu, check));
    return first < 0 ? Infinity : first;
  };
  return candidatesFor(choice).reduce((best, check) => (reach(check) > reach(best) ? check : best));
}
