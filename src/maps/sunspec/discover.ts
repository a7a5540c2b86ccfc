import { ADDRESS } from '../../constants/limits';
import type { ReadOutcome } from '../../modbus/client/client';
import {
  describeFailure,
  type Failure,
  isFinalException,
  isGatewayException,
} from '../../modbus/messages/failure';
import type { ReadRange } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { endsSearch, isOutOfReach, readPatiently } from '../search/patientRead';
import { Prober, SearchStopped } from '../search/prober';
import type { SearchLine } from '../search/searchPlan';
import { servedValues } from './servedValues';
import { modelAt, type ModelHeader, type SunSpecModel } from './sunSpecModel';

interface SunSpecResult {
  /** The address of the marker, or null if none was found. */
  base: number | null;
  /** What left open whether there is a marker. Null after a cancel. */
  failure: Failure | null;
  models: SunSpecModel[];
  /** Why the list of models ended early, unless by a cancel, and what the device refused. */
  problem: string | null;
}

type Read = (startAddress: number, quantity: number) => Promise<ReadOutcome>;
type Marker = Pick<SunSpecResult, 'base' | 'failure'>;

const BASES = [40000, 0, 50000];
/** "SunS" */
const MARKER = [0x5375, 0x6e53];
const END_ID = 0xffff;
const HEADER_SIZE = 2;
export const MAX_MODELS = 200;

/** Another address would fare no better. */
const isHopeless = (failure: Failure): boolean => endsSearch(failure) || isOutOfReach(failure);

/** How some devices treat an address that they lack. */
export const isIgnored = (failure: Failure): boolean =>
  ['timeout', 'closed', 'unreachable'].includes(failure.kind) || isGatewayException(failure);

/** A unit that answers at one address is asked once more at the others, in case a reply was lost. */
async function findMarker(read: Read, bases: number[], isLastRound: boolean): Promise<Marker> {
  const unanswered = new Map<number, Failure>();
  for (const base of bases) {
    const outcome = await read(base, MARKER.length);
    if (outcome.ok) {
      if (MARKER.every((word, index) => outcome.cells[index] === word)) return { base, failure: null };
    } else if (isHopeless(outcome.failure)) return { base: null, failure: outcome.failure };
    else if (!isFinalException(outcome.failure)) unanswered.set(base, outcome.failure);
  }
  const failures = [...unanswered.values()];
  if (isLastRound) return { base: null, failure: failures.find((failure) => !isIgnored(failure)) ?? null };
  if (failures.length === bases.length) return { base: null, failure: failures[0] };
  return findMarker(read, [...unanswered.keys()], true);
}

async function readHeader(read: Read, at: number): Promise<ReadOutcome> {
  if (at === ADDRESS.max) return read(at, 1);
  const header = await read(at, HEADER_SIZE);
  if (header.ok || isHopeless(header.failure)) return header;
  // On some devices the end mark has no length after it. On others, the reply was only lost.
  const id = await read(at, 1);
  return id.ok && id.cells[0] === END_ID ? id : read(at, HEADER_SIZE);
}

/** Gives the reason if the list does not end as it should. */
async function walk(
  read: Read,
  first: number,
  take: (header: ModelHeader) => Promise<void>,
): Promise<string | null> {
  for (let at = first, count = 0; ; count++) {
    const noEnd = `The SunSpec list has no end mark after address ${at - 1}`;
    if (at > ADDRESS.max) return noEnd;
    const header = await readHeader(read, at);
    if (!header.ok && header.failure.kind === 'cancelled') return null;
    if (!header.ok) return `The SunSpec list breaks off at address ${at}: ${describeFailure(header.failure)}`;
    const [id, length = 0] = header.cells;
    const address = at + HEADER_SIZE;
    if (id === END_ID) return null;
    if (id === 0) return noEnd;
    if (address + length > ADDRESS.max + 1)
      return `SunSpec model ${id} at address ${at} runs past address ${ADDRESS.max}`;
    if (length === 0) return `SunSpec model ${id} at address ${at} has length 0`;
    if (count === MAX_MODELS) return `The SunSpec list has no end mark after ${MAX_MODELS} models`;
    await take({ id, address, length });
    at = address + length;
  }
}

/** Reads the marker, each model's id and length, and the values of the models that the app knows. */
export async function discoverSunSpec(
  line: SearchLine,
  unitId: number,
  report?: (soFar: SunSpecModel[]) => void,
): Promise<SunSpecResult> {
  const rangeAt = (startAddress: number, quantity: number): ReadRange => ({
    unitId,
    functionCode: 3,
    startAddress,
    quantity,
  });
  const read: Read = (startAddress, quantity) => readPatiently(line, rangeAt(startAddress, quantity));
  const { base, failure } = await findMarker(read, BASES, false);
  if (base === null)
    return { base, failure: failure?.kind === 'cancelled' ? null : failure, models: [], problem: null };

  const { serves } = new Prober(line, () => [rangeAt(base, MARKER.length)]);
  const listed: ModelHeader[] = [];
  const refused: string[] = [];
  let models: SunSpecModel[] = [];
  const badEnd = await walk(read, base + MARKER.length, async (header) => {
    const model = modelAt(header, listed);
    listed.push(header);
    const values = await servedValues(model.values, unitId, serves).catch((error: unknown) => {
      // No verdict on this model. The read of the next header tells whether the unit is gone.
      if (error instanceof SearchStopped) return model.values;
      throw error;
    });
    const lost = model.values.length - values.length;
    if (lost > 0) refused.push(`${countText(lost, 'value')} of SunSpec model ${model.id}`);
    if (lost === 0 || values.length > 0) models = [...models, { ...model, values }];
    report?.(models);
  });
  const leftOut = refused.length > 0 && `The device refuses some reads. Left out: ${refused.join(', ')}`;
  return { base, failure, models, problem: [badEnd, leftOut].filter(Boolean).join('. ') || null };
}
