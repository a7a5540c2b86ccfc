import { parseArgs } from 'node:util';

import { type Bounds, RTU_UNIT, TCP_UNIT, TIMEOUT_MS } from '../../../src/constants/limits';
import { firstProblem } from '../../../src/maps/own/firstProblem';
import { checkSearch } from '../../../src/maps/search/searchForm';
import type { SearchPlan } from '../../../src/maps/search/searchPlan';
import type { Route } from '../../../src/modbus/link/route';
import { toPlain } from '../../../src/values/input/typedText';
import { READ_CODES, TABLES } from '../../../src/values/registers/addressing';
import { integerArgument, required } from '../../node/commandLine';
import { parseTarget, TARGET_OPTIONS, TARGET_USAGE } from '../../node/target';

export const USAGE = `Usage: npm run -s explore -- TARGET [--unit N] [--table CO|DI|IR|HR --range FIRST-LAST] [--timeout MS]
    [--framing rtu] [--baud N]
With a range it prints the readable addresses in their suggested modes, and without one the device's SunSpec map.
It only reads. On a few devices, though, a read clears a latch or a queue.
${TARGET_USAGE}`;

export interface ExploreArguments {
  route: Route;
  unitId: number;
  timeoutMs: number;
  /** Null asks for SunSpec. */
  plan: SearchPlan | null;
}

function parsePlan(
  options: { unit: string; table?: string; range?: string },
  unitIds: Bounds,
): SearchPlan | null {
  const { unit, table, range } = options;
  if (table === undefined && range === undefined) return null;
  if (table === undefined || range === undefined) throw new Error('Give --table and --range together');
  const tables = READ_CODES.filter((code) => TABLES[code].short === table.trim().toUpperCase());
  if (tables.length === 0) throw new Error('--table: one of CO, DI, IR and HR');
  const ends = toPlain(range).split('-');
  if (ends.length !== 2) throw new Error('--range: FIRST-LAST, such as 0-999');
  const checked = checkSearch({ unitId: unit, tables, first: ends[0], last: ends[1] }, unitIds);
  return required('--range', firstProblem(checked));
}

export function parseExploreArguments(args: string[]): ExploreArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      unit: { type: 'string', default: '1' },
      table: { type: 'string' },
      range: { type: 'string' },
      timeout: { type: 'string', default: '1000' },
      ...TARGET_OPTIONS,
    },
  });
  const route = parseTarget(positionals, values);
  const unitIds = route.framing === 'rtu' ? RTU_UNIT : TCP_UNIT;
  return {
    route,
    unitId: integerArgument('--unit', values.unit, unitIds),
    timeoutMs: integerArgument('--timeout', values.timeout, TIMEOUT_MS),
    plan: parsePlan(values, unitIds),
  };
}
