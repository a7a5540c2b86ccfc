import { ADDRESS } from '../../constants/limits';
import type { ReadOutcome } from '../../modbus/client/client';
import {
  describeFailure,
  type Failure,
  isFinalException,
  isGatewayException,
} from '../../modbus/messages/failure';
import { endsSearch, isOutOfReach, readPatiently } from '../search/patientRead';
import type { SearchLine } from '../search/searchPlan';
import { modelAt, type SunSpecModel } from './sunSpecModel';

export interface SunSpecResult {
  /** The address of the marker, or null if none was found. */
  base: number | null;
  /** What left open whether there is a marker. Null after a cancel. */
  failure: Failure | null;
  models: SunSpecModel[];
  /** Why the list of models ended early. Null after a cancel. */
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
  report: (soFar: SunSpecModel[]) => void,
): Promise<string | null> {
  let models: SunSpecModel[] = [];
  for (let at = first; ;) {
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
    if (models.length === MAX_MODELS) return `The SunSpec list has no end mark after ${MAX_MODELS} models`;
    report((models = [...models, modelAt({ id, address, length }, models)]));
    at = address + length;
  }
}

/** Reads only the marker and each model's id and length. */
export async function discoverSunSpec(
  line: SearchLine,
  unitId: number,
  report?: (soFar: SunSpecModel[]) => void,
): Promise<SunSpecResult> {
  const read: Read = (startAddress, quantity) =>
    readPatiently(line, { unitId, functionCode: 3, startAddress, quantity });
  const { base, failure } = await findMarker(read, BASES, false);
  let models: SunSpecModel[] = [];
  const keep = (soFar: SunSpecModel[]): void => {
    models = soFar;
    report?.(soFar);
  };
  const problem = base === null ? null : await walk(read, base + MARKER.length, keep);
  return { base, failure: failure?.kind === 'cancelled' ? null : failure, models, problem };
}
