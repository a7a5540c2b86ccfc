import { ADDRESS } from '../../constants/limits';
import type { ReadOutcome } from '../../modbus/client/client';
import { describeFailure, type Failure } from '../../modbus/messages/failure';
import { modelAt, type SunSpecModel } from './sunSpecModel';

export type { SunSpecModel };

export interface SunSpecSearch {
  /** Reads holding registers. */
  read(startAddress: number, quantity: number): Promise<ReadOutcome>;
  isCancelled(): boolean;
  onModel?(model: SunSpecModel): void;
}

export interface SunSpecResult {
  /** The address of the marker, or null if none was found. */
  base: number | null;
  models: SunSpecModel[];
  /** Why the search ended early. Null after a cancel. */
  problem: string | null;
}

const BASES = [40000, 0, 50000];
/** "SunS" */
const MARKER = [0x5375, 0x6e53];
const END_ID = 0xffff;
const HEADER_SIZE = 2;
export const MAX_MODELS = 200;

/** Another address would fare no better. */
const isHopeless = ({ kind }: Failure): boolean =>
  kind === 'unreachable' || kind === 'adapter' || kind === 'cancelled';

/** Devices say with exceptions 01 to 04 that nothing is there. "Busy" does not say so. */
const isRefusal = (failure: Failure): boolean => failure.kind === 'exception' && failure.code <= 4;

async function findMarker({ read, isCancelled }: SunSpecSearch): Promise<Omit<SunSpecResult, 'models'>> {
  const unanswered: Failure[] = [];
  for (const base of BASES) {
    if (isCancelled()) break;
    const outcome = await read(base, MARKER.length);
    if (outcome.ok) {
      if (MARKER.every((word, index) => outcome.cells[index] === word)) return { base, problem: null };
    } else if (isHopeless(outcome.failure)) return { base: null, problem: describeFailure(outcome.failure) };
    else if (!isRefusal(outcome.failure)) unanswered.push(outcome.failure);
  }
  // Some devices stay silent at an address that they lack. Any other failure leaves the question open.
  const doubt = unanswered.find(({ kind }) => kind !== 'timeout' || unanswered.length === BASES.length);
  return { base: null, problem: doubt ? describeFailure(doubt) : null };
}

async function readHeader({ read, isCancelled }: SunSpecSearch, at: number): Promise<ReadOutcome> {
  if (at === ADDRESS.max) return read(at, 1);
  const header = await read(at, HEADER_SIZE);
  if (header.ok || isHopeless(header.failure) || isCancelled()) return header;
  // On some devices the end mark has no length after it.
  const id = await read(at, 1);
  return id.ok && id.cells[0] === END_ID ? id : header;
}

/** Adds each model to `models`, and gives the reason if the list does not end as it should. */
async function walk(search: SunSpecSearch, first: number, models: SunSpecModel[]): Promise<string | null> {
  for (let at = first; !search.isCancelled();) {
    const noEnd = `The SunSpec list has no end mark after address ${at - 1}`;
    if (at > ADDRESS.max) return noEnd;
    const header = await readHeader(search, at);
    if (!header.ok) return `The SunSpec list breaks off at address ${at}: ${describeFailure(header.failure)}`;
    const [id, length = 0] = header.cells;
    const address = at + HEADER_SIZE;
    if (id === END_ID) break;
    if (id === 0) return noEnd;
    if (address + length > ADDRESS.max + 1)
      return `SunSpec model ${id} at address ${at} runs past address ${ADDRESS.max}`;
    if (length === 0) return `SunSpec model ${id} at address ${at} has length 0`;
    if (models.length === MAX_MODELS) return `The SunSpec list has no end mark after ${MAX_MODELS} models`;
    const model = modelAt({ id, address, length }, models);
    models.push(model);
    search.onModel?.(model);
    at = address + length;
  }
  return null;
}

/** Reads only the marker and each model's id and length. */
export async function discoverSunSpec(search: SunSpecSearch): Promise<SunSpecResult> {
  const marker = await findMarker(search);
  const models: SunSpecModel[] = [];
  const problem =
    marker.base === null ? marker.problem : await walk(search, marker.base + MARKER.length, models);
  return { base: marker.base, models, problem: search.isCancelled() ? null : problem };
}
