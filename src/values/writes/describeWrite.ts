import type { ReadOutcome } from '../../modbus/client/client';
import { describeWrite } from '../../modbus/client/writeOutcome';
import { describeFailure } from '../../modbus/messages/failure';
import { type Cells, codeLabel, isBitCode } from '../../modbus/pdu/pdu';
import type { Connection, WriteCode } from '../../types/model';
import { describeTarget, unitWord } from '../connections/describeTarget';
import { manualSpanText, placeText, spanText } from '../registers/addressing';
import type { Row } from '../registers/rows';
import { rawText, shownText, withUnit } from '../registers/shownValue';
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
  const shown = withUnit(row, shownText(row, cells, offset));
  return takesRawValue(row) ? `${shown} (raw ${shownText({ ...row, formula: null }, cells, offset)})` : shown;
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

/** What the rows are called, and what they hold now. */
export function presentFacts(rows: Row[], present: ReadOutcome | null): Fact[] {
  const aliases = rows.map((row) => row.alias).filter(Boolean);
  return [
    ...(aliases.length > 0 ? [{ label: 'Alias', text: aliases.join(', ') }] : []),
    { label: 'Present value', text: readText(rows, present), mono: present?.ok },
  ];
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
    { label: unitWord(connection.target.type), text: String(unitId) },
    { label: 'Function', text: `${codeLabel(functionCode)} ${WRITE_NAMES[functionCode]}` },
    { label: 'Address', text: `${spanText(startAddress, values.length)} (${manual})`, mono: true },
    ...presentFacts(plan.rows, present),
    { label: 'New value', text: newValuesText(plan), mono: true },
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
