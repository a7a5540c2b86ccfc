import { type Cells, isBitCode, rangeProblem, type WriteRequest } from '../../modbus/pdu/pdu';
import type { ReadRange, WriteCode } from '../../types/model';
import type { Bit } from '../codecs/bits';
import { accept, type Checked, checkFields, type Parsed, reject } from '../input/parsed';
import { parseBitList } from '../input/typedList';
import { TABLES } from '../registers/addressing';
import { isWritable, type Row, rowsOf, whyNoValue } from '../registers/rows';
import { type EncodedValue, parseValue } from './typedValue';

/** A write as the user is asked to confirm it. */
export interface WritePlan {
  request: WriteRequest;
  rows: Row[];
  rounded: boolean;
  /** For a write of one bit: that bit and the row's words before it. It is sent only if they still stand. */
  flip?: Omit<Bit, 'flipped'> & { cells: Cells };
}

export function whyNotWritable(row: Row): string {
  const { name, writable } = TABLES[row.block.functionCode];
  if (!writable) return `${name} are read-only`;
  return row.mode ? 'Text cannot be written' : whyNoValue(row);
}

/** `first` and the rows after it that one request could write with it. */
export function writableRun(first: Row): Row[] {
  const { block } = first;
  const code = isBitCode(block.functionCode) ? 15 : 16;
  const run: Row[] = [];
  for (const row of rowsOf(block)) {
    if (row.address < first.address) continue;
    if (!isWritable(row) || rangeProblem(code, first.address, row.address + row.width - first.address)) break;
    run.push(row);
  }
  return run;
}

export function rangeOfRows(rows: Row[]): ReadRange {
  const { block, address } = rows[0];
  const quantity = rows.reduce((sum, row) => sum + row.width, 0);
  return { unitId: block.unitId, functionCode: block.functionCode, startAddress: address, quantity };
}

export function requestFor({ block, address }: Row, values: number[], preferMultiple: boolean): WriteRequest {
  const [single, multiple]: WriteCode[] = isBitCode(block.functionCode) ? [5, 15] : [6, 16];
  const functionCode = values.length > 1 || preferMultiple ? multiple : single;
  return { unitId: block.unitId, functionCode, startAddress: address, values };
}

function parseCoils(run: Row[], text: string): Parsed<EncodedValue[]> {
  const bits = parseBitList(text);
  if (!bits.ok) return bits;
  const problem = rangeProblem(15, run[0].address, bits.value.length);
  if (problem) return reject(problem);
  if (bits.value.length > run.length) return reject(`The block ends at coil ${run[run.length - 1].address}`);
  return accept(bits.value.map((bit) => ({ words: [bit], rounded: false })));
}

export interface WriteDraft {
  /** Registers have one text each; coils share one. */
  texts: string[];
  /** FC15 or FC16 even for one value, as some devices take nothing else. */
  preferMultiple: boolean;
}

/** Errors are keyed by the index of the text. */
export function planWrite(first: Row, { texts, preferMultiple }: WriteDraft): Checked<WritePlan> {
  if (!isWritable(first)) return { ok: false, errors: { 0: whyNotWritable(first) } };
  const run = writableRun(first);
  const coils = isBitCode(first.block.functionCode);
  const fields = texts.map((text, index): Parsed<EncodedValue[] | EncodedValue> =>
    coils ? parseCoils(run, text) : parseValue(run[index], text),
  );
  const checked = checkFields<Record<string, EncodedValue[] | EncodedValue>>(
    Object.fromEntries(fields.entries()),
  );
  if (!checked.ok) return checked;

  const encoded = Object.values(checked.value).flat();
  const values = encoded.flatMap(({ words }) => words);
  return {
    ok: true,
    value: {
      request: requestFor(first, values, preferMultiple),
      rows: run.slice(0, encoded.length),
      rounded: encoded.some(({ rounded }) => rounded),
    },
  };
}
