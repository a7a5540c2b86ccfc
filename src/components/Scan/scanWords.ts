import { Platform } from 'react-native';

import { describeFailure } from '../../modbus/messages/failure';
import type { Flaw, Scan, ScanHit } from '../../reducers/scans';
import { describeTarget } from '../../values/connections/describeTarget';
import { PARITY_NAMES } from '../forms/choices';

/** "1-3, 7", as the forms take it. */
function rangesText(ids: number[]): string {
  const ranges: [first: number, last: number][] = [];
  for (const id of [...ids].sort((a, b) => a - b)) {
    const range = ranges.at(-1);
    if (range?.[1] === id - 1) range[1] = id;
    else ranges.push([id, id]);
  }
  return ranges.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join(', ');
}

function unitsText(unitIds: number[]): string {
  return `unit${unitIds.length > 1 ? 's' : ''} ${rangesText(unitIds)}`;
}

function describeFlaw(flaw: Flaw): string {
  return flaw.kind === 'late' ? `Late reply, after ${Math.round(flaw.tookMs)} ms` : describeFailure(flaw);
}

function describePort({ unitIds, absentUnitIds, untriedUnitIds }: ScanHit): string {
  if (unitIds.length > 0) return `Answered Modbus as ${unitsText(unitIds)}`;
  if (absentUnitIds.length > 0) return `Gateway, no device at ${unitsText(absentUnitIds)}`;
  return untriedUnitIds.length > 0 ? 'Port open' : 'Port open, no Modbus answer';
}

export function describeHit(hit: ScanHit): { title: string; detail: string } {
  const { target, unitIds, untriedUnitIds, flaw } = hit;
  const [title, ...lines] =
    target.type === 'rtu'
      ? [`ID ${unitIds[0]}, ${target.baud} baud`, describeTarget(target)]
      : [describeTarget(target), describePort(hit)];
  if (flaw) lines.push(describeFlaw(flaw));
  if (untriedUnitIds.length > 0) lines.push(`Still to try: ${unitsText(untriedUnitIds)}`);
  return { title, detail: lines.join('\n') };
}

function describeStatus({ status, isPaused, line }: Scan): string {
  if (status !== 'running') return status === 'done' ? 'Finished' : 'Stopped';
  if (isPaused) return 'Paused';
  return line ? `Scanning at ${line.baud} baud` : 'Scanning';
}

export function describeProgress(scan: Scan): string {
  return `${describeStatus(scan)}, ${scan.probed} of ${scan.total} tried`;
}

export const GARBLED_ADVICE =
  'Something is there. Try another parity, and look for two slaves with one ID or a second master.';

export function describeGarbled({ garbled }: Scan): string | null {
  const places = Object.entries(garbled)
    .filter(([, ids]) => ids.length > 0)
    .map(([baud, ids]) => `ID ${rangesText(ids)} at ${baud} baud`);
  return places.length > 0 ? `Garbled replies: ${places.join('; ')}` : null;
}

export function emptyScanAdvice({ line }: Scan): string {
  if (line) {
    const parity = PARITY_NAMES[line.parity].toLowerCase();
    return `No slave answered with parity ${parity}. Try another parity, swap the A and B wires, or raise the timeout.`;
  }
  const setting = Platform.OS === 'ios' ? ' Local Network may also be off for this app in Settings.' : '';
  return `No port was open. Check the subnet and the ports, or try a longer timeout.${setting}`;
}
