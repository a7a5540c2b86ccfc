import type { ReadOutcome } from '../../modbus/client/client';
import { describeWrite } from '../../modbus/client/writeOutcome';
import { describeFailure } from '../../modbus/messages/failure';
import { type Cells, codeLabel, isBitCode } from '../../modbus/pdu/pdu';
import type { Connection, WriteCode } from '../../types/model';
import { describeTarget, unitWord } from '../connections/describeTarget';
import { unitIdText } from '../connections/units';
import { manualSpanText, placeText, spanText } from '../registers/addressing';
import { decodePattern, patternText } from '../registers/displayModes';
import type { Row } from '../registers/rows';
import { rawRow, rawText, showInFull, shownText } from '../registers/shownValue';
import { takesRawValue } from './typedValue';
import type { WritePlan } from './writePlan';
import { isVerified, type WriteReport } from './writeReport';

export interface Fact {
  label: string;
  text: string;
  /** Numbers that a user compares digit by digit. */
  mono?: boolean;
}

const WRITE_NAMES: Record<WriteCode, string> = {
  5: 'Write single coil',
  6: 'Write single register',
  15: 'Write multiple coils',
  16: 'Write multiple registers',
};

function valueText(row: Row, cells: Cells, offset: number): string {
  const shown = showInFull(row, cells, offset);
  const hidesRaw = takesRawValue(row) && row.scaleRegister === null;
  return hidesRaw ? `${shown} (raw ${shownText(rawRow(row), cells, offset)})` : shown;
}

/** `cells` start at the first row. */
function valuesText(rows: Row[], cells: Cells): string {
  const texts = rows.map((row) => valueText(row, cells, row.address - rows[0].address));
  if (rows.length === 1 || isBitCode(rows[0].block.functionCode)) return texts.join(', ');
  return texts.map((text, index) => `${rows[index].address}: ${text}`).join('\n');
}

export function readText(rows: Row[], read: ReadOutcome | null): string {
  if (!read) return 'reading…';
  return read.ok ? valuesText(rows, read.cells) : `unknown (${describeFailure(read.failure)})`;
}

export function newValuesText({ rows, request }: WritePlan): string {
  return valuesText(rows, Uint16Array.from(request.values));
}

function nameFacts(label: string, names: string[]): Fact[] {
  const text = names.filter(Boolean).join(', ');
  return text ? [{ label, text }] : [];
}

function aliasFacts(rows: Row[]): Fact[] {
  const aliases = rows.map(({ alias }) => alias);
  return nameFacts('Alias', aliases);
}

/** What the rows are called, and what they hold now. */
export function presentFacts(rows: Row[], present: ReadOutcome | null): Fact[] {
  return [...aliasFacts(rows), { label: 'Present value', text: readText(rows, present), mono: present?.ok }];
}

function changeFacts(plan: WritePlan, present: ReadOutcome | null): Fact[] {
  const { rows, flip, request } = plan;
  const { mode } = rows[0];
  if (!flip || !mode)
    return [...presentFacts(rows, present), { label: 'New value', text: newValuesText(plan), mono: true }];
  const [from, to] = [flip.cells, Uint16Array.from(request.values)].map((cells) =>
    patternText(mode, decodePattern(mode, cells, 0)),
  );
  const text = `bit ${flip.bit}: ${flip.isSet ? '1 → 0' : '0 → 1'}, ${from} → ${to}`;
  return [...aliasFacts(rows), ...nameFacts('Bit', [flip.name]), { label: 'Change', text, mono: true }];
}

/** Everything that the user confirms. The new value comes from the words that will be sent. */
export function planFacts(connection: Connection, plan: WritePlan, present: ReadOutcome | null): Fact[] {
  const { unitId, functionCode, startAddress, values } = plan.request;
  const manual = manualSpanText(plan.rows[0].block.functionCode, startAddress, values.length);
  // FC05 sends "on" as 0xFF00.
  const words = functionCode === 5 ? [values[0] * 0xff00] : values;
  return [
    { label: 'Connection', text: connection.name },
    { label: 'Target', text: describeTarget(connection.target) },
    { label: unitWord(connection.target.type), text: unitIdText(connection, unitId) },
    { label: 'Function', text: `${codeLabel(functionCode)} ${WRITE_NAMES[functionCode]}` },
    { label: 'Address', text: `${spanText(startAddress, values.length)} (${manual})`, mono: true },
    ...changeFacts(plan, present),
    {
      label: 'Raw',
      text: functionCode === 15 ? values.join(' ') : rawText(words, 0, words.length),
      mono: true,
    },
  ];
}

export function planWarnings(plan: WritePlan): string[] {
  return [
    plan.rounded
      ? `The register cannot hold exactly what you typed. It will be set to ${newValuesText(plan)}`
      : '',
    plan.rows.some((row) => row.scaleRegister !== null)
      ? 'A value with a scale register is shown and written raw here, without its scale or formula.'
      : '',
    plan.request.unitId === 0 ? 'Unit 0: a gateway may pass this write to every device behind it.' : '',
  ].filter(Boolean);
}

export function planPlace({ rows, request }: WritePlan): string {
  return placeText(rows[0].block.functionCode, request.startAddress, request.values.length);
}

/** How a write ended, in the same words for the toast and the sheet. */
export function reportText(plan: WritePlan, report: WriteReport): string {
  const { outcome, readBack } = report;
  if (outcome.status !== 'done' || isVerified(plan, report)) return describeWrite(outcome);
  return `Write accepted, but ${readBack?.ok ? 'the device holds another value' : 'the value could not be read back'}`;
}
