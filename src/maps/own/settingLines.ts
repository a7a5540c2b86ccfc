import { BAUD, type Bounds, POLL_MS, PORT, TCP_UNIT, TIMEOUT_MS, WAIT_MS } from '../../constants/limits';
import type {
  Connection,
  ConnectionContents,
  ConnectionSettings,
  Target,
  UnitSettings,
} from '../../types/model';
import { connectionDraft } from '../../values/input/connectionForm';
import { accept, checkFields, type Parsed, reject } from '../../values/input/parsed';
import { parseEndpoint } from '../../values/input/typedHost';
import { parseInteger } from '../../values/input/typedNumber';
import { parseLabel } from '../../values/input/typedText';
import { type SheetRow, type SkippedRow, skippedRow } from '../tables/sheet';
import { type BlockNote, parseBlockLine } from './blockLines';
import { fromCell, toCell } from './cellText';
import { firstProblem } from './firstProblem';
import { keyOf } from './header';

/** What the `#` lines above the header say. */
interface Preamble {
  settings: Partial<ConnectionSettings>;
  contents: Omit<ConnectionContents, 'blocks'>;
  notes: BlockNote[];
  skipped: SkippedRow[];
}

const integer = (bounds: Bounds) => (text: string) => parseInteger(text, bounds);

function oneOf<Choice extends string | number>(...choices: Choice[]): (text: string) => Parsed<Choice> {
  return (text) => {
    const choice = choices.find((choice) => keyOf(String(choice)) === keyOf(text));
    return choice ? accept(choice) : reject(`Use ${choices.join(' or ')}`);
  };
}

const PARSERS = {
  name: parseLabel,
  host: parseEndpoint,
  port: integer(PORT),
  framing: oneOf('tcp', 'rtu'),
  adapter: parseLabel,
  baud: integer(BAUD),
  data_bits: oneOf(7, 8),
  parity: oneOf('N', 'E', 'O'),
  stop_bits: oneOf(1, 2),
  default_unit: integer(TCP_UNIT),
  timeout_ms: integer(TIMEOUT_MS),
  settle_ms: integer(WAIT_MS),
  gap_ms: integer(WAIT_MS),
  interval_ms: integer(POLL_MS),
};

type Key = keyof typeof PARSERS;
type Given = { [K in Key]?: Extract<ReturnType<(typeof PARSERS)[K]>, { ok: true }>['value'] };
type Written = Partial<Record<Key, string | number>>;

const isKey = (key: string): key is Key => Object.keys(PARSERS).includes(key);

function withoutAbsent<T extends object>(fields: T): Partial<T> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Partial<T>;
}

function targetFields(target: Target): Written {
  if (target.type === 'tcp') return { host: target.host, port: target.port, framing: target.framing };
  const { adapterId, baud, dataBits, parity, stopBits } = target;
  return { adapter: adapterId, baud, data_bits: dataBits, parity, stop_bits: stopBits };
}

export function settingLines(
  settings: Partial<ConnectionSettings>,
  { pollMs, units = {} }: ConnectionContents,
): string[][] {
  const fields = withoutAbsent<Written>({
    name: settings.name,
    ...(settings.target && targetFields(settings.target)),
    default_unit: settings.defaultUnit,
    timeout_ms: settings.timeoutMs,
    settle_ms: settings.settleMs,
    gap_ms: settings.gapMs,
    interval_ms: pollMs,
  });
  return [
    ...Object.entries(fields).map(([key, value]) => [`# ${key}`, toCell(String(value))]),
    ...Object.entries(units).flatMap(([id, unit]) =>
      unit ? [['# unit', id, toCell(unit.name), unit.isOff ? 'off' : 'on']] : [],
    ),
  ];
}

/** What the file leaves out is as in a new connection. */
function targetOf(given: Given): Target | undefined {
  const usual = connectionDraft('tcp', {});
  if (given.host || given.port || given.framing) {
    const port = given.host?.port ?? given.port ?? Number(usual.port);
    return {
      type: 'tcp',
      host: given.host?.host ?? usual.host,
      port,
      ...(given.framing === 'rtu' && { framing: 'rtu' }),
    };
  }
  if (!(given.adapter || given.baud || given.data_bits || given.parity || given.stop_bits)) return undefined;
  return {
    type: 'rtu',
    adapterId: given.adapter ?? usual.adapterId,
    baud: given.baud ?? Number(usual.baud),
    dataBits: given.data_bits ?? usual.dataBits,
    parity: given.parity ?? usual.parity,
    stopBits: given.stop_bits ?? usual.stopBits,
  };
}

function parseUnitLine([id = '', name = '', state = '']: string[]): Parsed<[number, UnitSettings]> {
  const unit = firstProblem(
    checkFields({
      id: parseInteger(id, TCP_UNIT),
      name: parseLabel(name),
      state: oneOf('on', 'off')(state || 'on'),
    }),
  );
  return unit.ok
    ? accept([unit.value.id, { name: unit.value.name, isOff: unit.value.state === 'off' }])
    : unit;
}

/** Hands a good value to `keep`, and gives the error of a bad one. */
function take<T>(parsed: Parsed<T>, keep: (value: T) => unknown): string | null {
  if (parsed.ok) keep(parsed.value);
  return parsed.ok ? null : parsed.error;
}

export function readPreamble(comments: readonly SheetRow[]): Preamble {
  const given: Given = {};
  const units: Connection['units'] = {};
  const notes: BlockNote[] = [];

  function readLine([first, ...rest]: string[]): string | null {
    // People also write `# port: 502`.
    const [, word = '', inline] = /^#+([\w -]+)(?:[:=](.*))?$/.exec(first.trim()) ?? [];
    const key = keyOf(word);
    const cells = (inline ? [inline, ...rest] : rest).map((cell) => fromCell(cell));
    if (!cells[0]) return null;
    if (key === 'block') return take(parseBlockLine(cells), (note) => notes.push(note));
    if (key === 'unit') return take(parseUnitLine(cells), ([id, unit]) => (units[id] = unit));
    if (isKey(key))
      return take<unknown>(PARSERS[key](cells[0]), (value) => Object.assign(given, { [key]: value }));
    const isRemark = inline !== undefined || !/^\w+$/.test(word.trim());
    return isRemark ? null : 'The app has no such setting';
  }

  const skipped = comments.flatMap((row) => {
    const problem = readLine(row.cells);
    return problem ? skippedRow(row, problem) : [];
  });
  const settings = withoutAbsent({
    name: given.name,
    target: targetOf(given),
    defaultUnit: given.default_unit,
    timeoutMs: given.timeout_ms,
    settleMs: given.settle_ms,
    gapMs: given.gap_ms,
  });
  return { settings, contents: withoutAbsent({ pollMs: given.interval_ms, units }), notes, skipped };
}
