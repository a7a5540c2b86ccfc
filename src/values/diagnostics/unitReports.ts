import type { Traffic } from '../../modbus/client/traffic';
import { rangeKey, type UnitTraffic } from '../../modbus/client/trafficOfUnit';
import {
  addFigures,
  type Figures,
  NO_FIGURES,
  type Tally,
  type Trouble,
} from '../../modbus/client/trafficTally';
import type { ReadRange } from '../../types/model';

/** One kind of request to a unit. Other reads are those of the Write sheet, and of blocks since changed. */
export interface Part {
  what: ReadRange | 'Check reads' | 'Writes' | 'Other reads';
  figures: Readonly<Figures>;
  trouble: Trouble | null;
}

/** What most needs saying about a unit, or about the link if `unitId` is null. */
export interface Finding {
  unitId: number | null;
  trouble: Trouble;
  /** The parts that it concerns, the one with this trouble first. None if it concerns the whole. */
  parts: Part[];
}

export interface UnitReport {
  unitId: number;
  /** The sum of the parts. */
  figures: Figures;
  /** The blocks in polling order, then whatever else was sent. */
  parts: Part[];
  finding: Finding | null;
}

export function isOngoing(trouble: Trouble | null | undefined): boolean {
  return trouble?.recoveredAt === null;
}

function partOf(what: Part['what'], tally: Tally | undefined): Part {
  return { what, figures: tally ?? NO_FIGURES, trouble: tally?.trouble ?? null };
}

function partsOf(unit: UnitTraffic | undefined, blocks: ReadRange[]): Part[] {
  // Two blocks of one range send the same request, and share a line.
  const polled = new Map<number, Part>();
  for (const block of blocks) {
    const key = rangeKey(block.functionCode, block.startAddress, block.quantity);
    polled.set(key, partOf(block, unit?.ranges.get(key)));
  }
  const parts = [...polled.values()];
  if (!unit) return parts;

  const otherReads = { ...unit.retired };
  unit.ranges.forEach((tally, key) => {
    if (!polled.has(key)) addFigures(otherReads, tally);
  });
  const rest = [
    partOf('Check reads', unit.checks),
    partOf('Writes', unit.writes),
    partOf('Other reads', otherReads),
  ];
  return parts.concat(rest.filter(({ figures }) => figures.tx + figures.err > 0));
}

const changedAt = ({ at, recoveredAt }: Trouble): number => recoveredAt ?? at;

function findingOf(unitId: number, silence: Trouble | null | undefined, parts: Part[]): Finding | null {
  const troubled = parts.filter((part): part is Part & { trouble: Trouble } => part.trouble !== null);
  if (troubled.length === 0) return null;
  // A write is not repeated, so its failure says nothing about how the unit is now.
  const failing = troubled.filter(({ what, trouble }) => what !== 'Writes' && isOngoing(trouble));
  if (silence && !silence.evidence.answersOthers && failing.some(({ trouble }) => trouble === silence)) {
    return { unitId, trouble: silence, parts: [] };
  }
  if (failing.length > 0)
    return {
      unitId,
      trouble: failing[0].trouble,
      parts: failing.filter(({ what }) => what !== 'Check reads'),
    };
  const latest = troubled.reduce((a, b) => (changedAt(b.trouble) > changedAt(a.trouble) ? b : a));
  return { unitId, trouble: latest.trouble, parts: latest.what === 'Writes' ? [latest] : [] };
}

/** Every unit that has a block or was sent something, by rising ID. It makes no text, as few are on screen. */
export function unitReports(traffic: Traffic, blocks: readonly ReadRange[]): UnitReport[] {
  const blocksByUnit: ReadRange[][] = [];
  for (const unitId of traffic.units.keys()) blocksByUnit[unitId] = [];
  for (const block of blocks) (blocksByUnit[block.unitId] ??= []).push(block);

  const reports: UnitReport[] = [];
  blocksByUnit.forEach((ownBlocks, unitId) => {
    const unit = traffic.units.get(unitId);
    const parts = partsOf(unit, ownBlocks);
    const figures = { ...NO_FIGURES };
    for (const part of parts) addFigures(figures, part.figures);
    // While the link is down, what a unit last did is out of date.
    const finding = isOngoing(traffic.linkTrouble) ? null : findingOf(unitId, unit?.silence, parts);
    if (parts.length > 0) reports.push({ unitId, figures, parts, finding });
  });
  return reports;
}

/** What still fails comes before what has recovered, and the link before its units. */
export function findingsOf({ linkTrouble }: Traffic, units: UnitReport[]): Finding[] {
  const findings: Finding[] = linkTrouble ? [{ unitId: null, trouble: linkTrouble, parts: [] }] : [];
  for (const { finding } of units) if (finding) findings.push(finding);
  return [
    ...findings.filter(({ trouble }) => isOngoing(trouble)),
    ...findings.filter(({ trouble }) => !isOngoing(trouble)),
  ];
}
