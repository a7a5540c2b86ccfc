import { setTimeout as wait } from 'node:timers/promises';

import { exceededLimit, mapText } from '../../../src/maps/own/writeOwnMap';
import { RegisterSearch } from '../../../src/maps/search/registerSearch';
import { failureNote, type Note, notesOn, noteText, problemOf } from '../../../src/maps/search/searchNotes';
import type { SearchLine, SearchPlan } from '../../../src/maps/search/searchPlan';
import { spanBlocks } from '../../../src/maps/search/spanBlocks';
import { spanModesOf } from '../../../src/maps/search/spanModes';
import { discoverSunSpec } from '../../../src/maps/sunspec/discover';
import { sunSpecBlocks } from '../../../src/maps/sunspec/sunSpecModel';
import { createClient } from '../../../src/modbus/client/createClient';
import { Traffic } from '../../../src/modbus/client/traffic';
import { systemClock } from '../../../src/modbus/link/clock';
import { isBitCode } from '../../../src/modbus/pdu/pdu';
import type { NewBlock } from '../../../src/types/model';
import { DEFAULT_MODE } from '../../../src/values/registers/displayModes';
import { BLANK_REGISTER, rowsOf } from '../../../src/values/registers/rows';
import { runCommand } from '../../node/commandLine';
import { parseExploreArguments, USAGE } from './arguments';

interface Result {
  blocks: NewBlock[];
  notes: string[];
  /** Why the device could not be explored to the end. */
  problem: Note | null;
}

/** A map has a line only for a register with settings. */
function withEveryRow(block: NewBlock): NewBlock {
  const plain = { ...BLANK_REGISTER, displayMode: isBitCode(block.functionCode) ? null : block.displayMode };
  const rows = rowsOf({ ...block, id: '' }).map(({ address }) => [
    address,
    block.registers[address] ?? plain,
  ]);
  return { ...block, displayMode: DEFAULT_MODE, registers: Object.fromEntries(rows) };
}

async function searchRange(line: SearchLine, plan: SearchPlan, isSerial: boolean): Promise<Result> {
  const findings = await new RegisterSearch(plan, line).run();
  const modes = spanModesOf(findings.spans);
  const problem = problemOf(findings, isSerial);
  const notes = notesOn(findings).map(noteText);
  if (findings.spans.length === 0 && !problem) notes.push('Nothing is readable in this range.');
  return {
    blocks: findings.spans.flatMap((span) => spanBlocks(span, modes.get(span))).map(withEveryRow),
    notes,
    problem,
  };
}

async function readSunSpec(line: SearchLine, unitId: number, isSerial: boolean): Promise<Result> {
  const { base, failure, models, problem } = await discoverSunSpec(line, unitId);
  const notes = models
    .filter(({ values }) => values.length === 0)
    .map(({ id, address }) => `Skipped SunSpec model ${id} at address ${address}.`);
  if (base === null && !failure)
    notes.push('The device has no SunSpec marker. Give --table and --range to search it.');
  // A list that ends badly still gives every model that can be had.
  if (problem) notes.push(problem);
  return { blocks: sunSpecBlocks(models, unitId), notes, problem: failure && failureNote(failure, isSerial) };
}

async function main(): Promise<void> {
  if (process.argv.includes('--help')) return console.log(USAGE);
  const { route, unitId, timeoutMs, plan } = parseExploreArguments(process.argv.slice(2));
  const traffic = new Traffic(systemClock);
  const client = createClient({
    ...route,
    clock: systemClock,
    traffic,
    timing: () => ({ timeoutMs, settleMs: 0, gapMs: 0 }),
    triesFirst: true,
  });
  const line: SearchLine = { read: (range) => client.read(range), wait, timeoutMs, traffic };
  const release = client.hold();
  const isSerial = route.framing === 'rtu';
  const exploring = plan ? searchRange(line, plan, isSerial) : readSunSpec(line, unitId, isSerial);
  const { blocks, notes, problem } = await exploring.finally(release);

  const limit = exceededLimit(blocks);
  if (limit)
    notes.push(
      `Import and poll --map take at most ${limit}, and this map has more. Search a narrower range.`,
    );
  process.stdout.write(mapText({ blocks }));
  for (const note of problem ? [...notes, noteText(problem)] : notes) console.error(note);
  if (problem) process.exitCode = 1;
}

runCommand(main, USAGE);
