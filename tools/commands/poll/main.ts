import type { ReadOutcome } from '../../../src/modbus/client/client';
import { createClient } from '../../../src/modbus/client/createClient';
import { PollLoop } from '../../../src/modbus/client/pollLoop';
import { Traffic } from '../../../src/modbus/client/traffic';
import { describeWrite } from '../../../src/modbus/client/writeOutcome';
import { systemClock } from '../../../src/modbus/link/clock';
import { describeFailure } from '../../../src/modbus/messages/failure';
import type { Cells } from '../../../src/modbus/pdu/pdu';
import type { Block } from '../../../src/types/model';
import { rowsOf } from '../../../src/values/registers/rows';
import { Readers } from '../../../src/values/registers/scale';
import { shownText } from '../../../src/values/registers/shownValue';
import { runCommand } from '../../node/commandLine';
import { parsePollArguments, USAGE } from './arguments';
import { rowLines } from './rowLines';

const FLUSH_MS = 10;
let unwritten = '';

/** Lines go out in batches, or a fast poll would spend its time printing. */
function print(line: string): void {
  if (unwritten === '') {
    setTimeout(() => {
      process.stdout.write(unwritten);
      unwritten = '';
    }, FLUSH_MS);
  }
  unwritten += `${line}\n`;
}

function readingFields(block: Block, outcome: ReadOutcome, showValues: boolean): string {
  if (!outcome.ok) return `"error":${JSON.stringify(describeFailure(outcome.failure))}`;
  const values = `"values":[${outcome.cells.join()}]`;
  if (!showValues) return values;
  return `${values},"shown":${JSON.stringify(rowsOf(block).map((row) => shownText(row, outcome.cells)))}`;
}

async function main(): Promise<void> {
  if (process.argv.includes('--help')) return console.log(USAGE);
  const { route, timing, blocks, writes, cycles, intervalMs, showValues, showRows } =
    await parsePollArguments(process.argv.slice(2));
  const traffic = new Traffic(systemClock);
  const client = createClient({ ...route, clock: systemClock, traffic, timing: () => timing });
  const release = client.hold();

  for (const [index, write] of writes.entries()) {
    const outcome = await client.write(write);
    print(
      JSON.stringify({
        write: index,
        ...(outcome.status === 'done' ? { ok: true } : { error: describeWrite(outcome) }),
      }),
    );
  }
  let cycle = 1;
  const readers = new Readers(blocks);
  const readings = new Map<Block, Cells | null>();
  const loop: PollLoop<Block> = new PollLoop({
    client,
    clock: systemClock,
    blocks: () => blocks,
    intervalMs: () => intervalMs,
    onReading: (block, outcome) => {
      readings.set(block, outcome.ok ? outcome.cells : null);
      print(`{"cycle":${cycle},"block":${block.id},${readingFields(block, outcome, showValues)}}`);
    },
    onCycle: () => {
      if (showRows) rowLines(cycle, readings, readers).forEach(print);
      if (cycle++ === cycles) loop.stop();
    },
  });
  if (blocks.length > 0 && cycles > 0) await loop.run();
  release();
  const { tx, rx, err } = traffic.counters();
  print(JSON.stringify({ tx, rx, err }));
}

runCommand(main, USAGE);
