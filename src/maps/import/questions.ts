import { isBitCode } from '../../modbus/pdu/pdu';
import type { Order32 } from '../../types/model';
import { READ_CODES, TABLES } from '../../values/registers/addressing';
import { isNothing, quoted } from '../spellings/cellText';
import { readType } from '../spellings/valueType';
import { type Counting, placeOf } from './counting';
import type { MapDraft } from './draft';
import type { Entry } from './entry';
import { type Decisions, type FactorUse, formulaOf, layoutOf } from './resolve';
import { hasOrder } from './shape';

export type QuestionId = 'addresses' | 'table' | 'type' | 'order' | 'scale';
export type Answers = Partial<Record<QuestionId, string>>;

export interface Question {
  id: QuestionId;
  text: string;
  choices: { answer: string; label: string }[];
}

type Labels = Record<string, string>;

/** Every answer that a question takes, with its label. */
export const ANSWER_LABELS = {
  addresses: {
    wire: 'From 0, as on the wire',
    'from-1': 'From 1',
    modicon: '40001 is holding register 0',
  } satisfies Record<Counting, string>,
  table: Object.fromEntries(([3, 4, 1, 2] as const).map((code) => [TABLES[code].short, TABLES[code].name])),
  type: {
    uint16: '16-bit unsigned',
    int16: '16-bit signed',
    uint32: '32-bit unsigned',
    int32: '32-bit signed',
    float32: '32-bit float',
    uint64: '64-bit unsigned',
    int64: '64-bit signed',
    float64: '64-bit double',
  },
  order: {
    abcd: 'ABCD, high word first',
    cdab: 'CDAB, low word first',
    badc: 'BADC, bytes swapped',
    dcba: 'DCBA, all reversed',
  } satisfies Record<Order32, string>,
  scale: {
    multiply: 'It multiplies',
    divide: 'It divides',
    power: 'It is a power of ten',
  } satisfies Record<FactorUse, string>,
} satisfies Record<QuestionId, Labels>;

const NAMED_SPELLINGS = 6;

/** An open question takes its first choice. */
export function decide(draft: MapDraft, answers: Answers): Decisions {
  const type = readType(answers.type ?? '') ?? { kind: 'uint', bits: 16 };
  return {
    counting: (answers.addresses ?? draft.countings[0]) as Counting,
    table: READ_CODES.find((code) => TABLES[code].short === answers.table) ?? 3,
    type,
    order: (answers.order ?? 'abcd') as Order32,
    factors: (answers.scale ?? 'multiply') as FactorUse,
  };
}

/** Whether the answer to a question changes a row. */
export const DEPENDS_ON: Record<QuestionId, (entry: Entry, decisions: Decisions) => boolean> = {
  addresses: () => true,
  table: (entry, { counting }) => {
    const place = !entry.table && placeOf(entry, counting);
    return place && place.ok && !place.value.table;
  },
  type: (entry, { counting, table }) => {
    const place = !entry.type && !entry.address.isPart && placeOf(entry, counting);
    return place && place.ok && !isBitCode(place.value.table ?? table);
  },
  order: (entry, decisions) => {
    const layout = !entry.order && layoutOf(entry, decisions);
    return layout && layout.ok && hasOrder(layout.value.shape);
  },
  scale: (entry, decisions) => {
    const { scaling } = entry;
    const isBare = scaling.scale?.kind === 'factor' && !scaling.scale.operator;
    const layout = (isBare || scaling.mayImplyPoint === true) && layoutOf(entry, decisions);
    return (
      layout &&
      layout.ok &&
      formulaOf(scaling, layout.value.shape, 'multiply') !== formulaOf(scaling, layout.value.shape, 'divide')
    );
  },
};

/** "rows that give none", or "rows that say “T5” or “T6”". */
function rowsSaying(cells: string[]): string {
  const spellings = [...new Set(cells)];
  const unknown = spellings.filter((cell) => !isNothing(cell));
  if (unknown.length === 0) return 'rows that name none';
  const named = unknown.slice(0, NAMED_SPELLINGS).map(quoted);
  if (unknown.length > NAMED_SPELLINGS) named.push('the like');
  if (unknown.length < spellings.length) named.push('nothing');
  return `rows that say ${named.join(' or ')}`;
}

function scaleWording(entries: Entry[]): [text: string, labels: Labels] {
  const {
    scale,
    exponent,
    decimals = 0,
  } = (entries.find(({ scaling }) => scaling.exponent) ?? entries[0]).scaling;
  if (scale?.kind !== 'factor') {
    const labels = { multiply: 'No, leave it', divide: `Yes, by ${10 ** decimals}` };
    return [`Does “${decimals}” under decimals divide a whole number?`, labels];
  }
  const { multiply, divide } = ANSWER_LABELS.scale;
  return exponent === undefined
    ? [`Does a scale such as ${scale.factor} multiply or divide the raw value?`, { multiply, divide }]
    : [`What does a scale such as ${exponent} do to the raw value?`, ANSWER_LABELS.scale];
}

/** The words of a question, given the rows that it is about. */
const WORDINGS: Record<QuestionId, (entries: Entry[], draft: MapDraft) => [text: string, labels: Labels]> = {
  addresses: (_, { countings }) => [
    'How does the file count its addresses?',
    Object.fromEntries(countings.map((counting) => [counting, ANSWER_LABELS.addresses[counting]])),
  ],
  table: (entries) => [
    `Which table holds the ${rowsSaying(entries.map(({ tableText }) => tableText))}?`,
    ANSWER_LABELS.table,
  ],
  type: (entries) => [
    `What is the type of the ${rowsSaying(entries.map(({ typeText }) => typeText))}?`,
    ANSWER_LABELS.type,
  ],
  order: () => ['What is the byte order of 32- and 64-bit values?', ANSWER_LABELS.order],
  scale: scaleWording,
};

/** What the file cannot tell, answered or not. An answer may settle or raise a later question. */
export function questionsOf(draft: MapDraft, answers: Answers): Question[] {
  const decisions = decide(draft, answers);
  return (Object.keys(WORDINGS) as QuestionId[]).flatMap((id) => {
    const entries = draft.entries.filter((entry) => DEPENDS_ON[id](entry, decisions));
    if (entries.length === 0) return [];
    const [text, labels] = WORDINGS[id](entries, draft);
    const choices = Object.entries(labels).map(([answer, label]) => ({ answer, label }));
    return choices.length > 1 ? { id, text, choices } : [];
  });
}
