import { format } from 'date-fns/format';

import type { CycleTiming } from '../../modbus/client/pollLoop';
import type { Traffic } from '../../modbus/client/traffic';
import type { CapturedFrame } from '../../modbus/client/trafficFrames';
import { framingOf } from '../../modbus/link/route';
import { frameHex } from '../../modbus/messages/frameText';
import type { Connection } from '../../types/model';
import { describeTarget } from '../connections/describeTarget';
import { POLLING_OFF, switchedOn, unitSettings, unitTitle } from '../connections/units';
import { connectionFacts, countsText, figureTexts, ROUND_TRIP_LEGEND } from './figureText';
import { adviceText, findingText, partTitle, troubleText } from './findingText';
import { frameHeading } from './frameHeading';
import { findingsOf, type UnitReport, unitReports } from './unitReports';

function unitLines({ unitId, figures, parts }: UnitReport, connection: Connection): string[] {
  return [
    `${unitTitle(connection, unitId)}: ${figureTexts(figures).join(' · ')}`,
    ...(unitSettings(connection, unitId).isOff ? [`  ${POLLING_OFF}`] : []),
    ...parts.flatMap((part) => [
      `  ${partTitle(part)}: ${figureTexts(part.figures).join(' · ')}`,
      ...(part.trouble ? [`    ${troubleText(part.trouble)}`] : []),
    ]),
  ];
}

interface Report {
  connection: Connection;
  traffic: Traffic;
  cycle: CycleTiming | null;
  /** Oldest first. */
  frames: CapturedFrame[];
  at: number;
}

/** All that Diagnostics shows, for someone who does not have the phone in hand. */
export function reportText({ connection, traffic, cycle, frames, at }: Report): string {
  const { name, target, blocks, pollMs, timeoutMs, settleMs, gapMs } = connection;
  const counters = traffic.counters();
  const units = unitReports(traffic, blocks);
  const sections = [
    [
      `Diagnostics of ${name} (${describeTarget(target)})`,
      format(at, 'yyyy-MM-dd HH:mm:ss xxx'),
      `Interval ${pollMs} ms, timeout ${timeoutMs} ms, wait after connecting ${settleMs} ms, gap ${gapMs} ms`,
    ],
    findingsOf(traffic, switchedOn(connection, units)).flatMap((finding) => [
      findingText(finding, connection),
      `  ${adviceText(finding.trouble, target)}`,
    ]),
    [
      countsText(counters),
      ...connectionFacts(counters, cycle, pollMs).map(({ label, text }) => `  ${label}: ${text}`),
    ],
    [`Units: ${units.length}. ${ROUND_TRIP_LEGEND}`, ...units.flatMap((unit) => unitLines(unit, connection))],
    [
      `Frames: ${frames.length}, oldest first`,
      ...frames.flatMap((frame) => [frameHeading(frame, framingOf(target)), `  ${frameHex(frame.bytes)}`]),
    ],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
}
