import { adviseOn } from '../../modbus/messages/advice';
import { describeFailure, type Failure, isGatewayException } from '../../modbus/messages/failure';
import type { ReadCode } from '../../types/model';
import { RTU_OVER_TCP } from '../../values/connections/describeTarget';
import { countText } from '../../values/numbers/counts';
import { TABLES } from '../../values/registers/addressing';
import type { Findings } from './registerSearch';

export interface Note {
  message: string;
  advice?: string;
}

/** A shorter range may well be full of real values. */
const FEWEST_FOR_EVERYWHERE = 100;

function tablesText(tables: ReadCode[]): string {
  return tables.map((code) => TABLES[code].name.toLowerCase()).join(' and ');
}

/** For a unit that has answered nothing. `isSerial`: the requests were RTU frames. */
export function failureNote(failure: Failure, isSerial: boolean): Note {
  const advice =
    failure.kind === 'timeout' && !isSerial
      ? `Check the unit ID and the timeout. A serial converter needs the framing ${RTU_OVER_TCP}.`
      : adviseOn(failure, { isSerial });
  return { message: describeFailure(failure), advice };
}

/** Why the search ended early, unless the user ended it. */
export function problemOf(findings: Findings, isSerial: boolean): Note | null {
  const { stoppedBy, hasAnswered, requests } = findings;
  if (!stoppedBy || stoppedBy.kind === 'cancelled') return null;
  const { message, advice } = failureNote(stoppedBy, isSerial);
  // A unit that has served values in time is more likely gone than slow.
  const answersLate = findings.hasAnsweredLate && findings.spans.length === 0;
  if (hasAnswered || answersLate)
    return {
      message: `The search broke off. ${message}`,
      advice: adviseOn(stoppedBy, { isSerial, hasAnswered, answersLate }),
    };
  if (stoppedBy.kind !== 'timeout' && !isGatewayException(stoppedBy)) return { message, advice };
  return {
    message: `No answer to ${countText(requests, 'read')} across the range. ${message}`,
    advice: `${advice} If the device is slow, raise the timeout. If it ignores addresses that it lacks, start the range at one that it has.`,
  };
}

/** What the spans alone do not tell. */
export function notesOn(findings: Findings): Note[] {
  const { plan, spans, missingTables, wholeValueTables, isSilentAtHoles, hasAnsweredLate } = findings;
  const size = plan.last + 1 - plan.first;
  const fullTables = spans
    .filter(({ quantity }) => quantity === size)
    .map(({ functionCode }) => functionCode);
  const notes = [
    missingTables.length > 0 && { message: `Skipped the ${tablesText(missingTables)}: exception 01` },
    fullTables.length > 0 &&
      size >= FEWEST_FOR_EVERYWHERE && {
        message: `The device answers everywhere in this range of the ${tablesText(fullTables)}`,
        advice: 'Many do so for addresses that hold nothing. Only the values can tell which are real.',
      },
    wholeValueTables.length > 0 && {
      message: `It takes only whole 32-bit values in the ${tablesText(wholeValueTables)}`,
      advice: 'Their holes were not searched for lone 16-bit registers.',
    },
    isSilentAtHoles && {
      message: 'It stays silent at addresses that it lacks',
      advice: hasAnsweredLate
        ? 'Some replies came late, so some addresses may only be slow: raise the timeout.'
        : 'Each costs up to two timeouts, so a shorter timeout or range saves time.',
    },
  ];
  return notes.filter((note) => note !== false);
}

export function noteText({ message, advice }: Note): string {
  return advice ? `${message}. ${advice}` : `${message}.`;
}
