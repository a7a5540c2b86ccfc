import type { Order32, ReadCode } from '../../types/model';
import { READ_CODES, TABLES } from '../../values/registers/addressing';
import { remembered } from '../spellings/cellText';
import { readType, type ValueType } from '../spellings/valueType';
import type { Counting } from './counting';

const SKIP = { skip: 'Skip these rows' };

/** Every answer that a topic takes, with its label, in the order of asking. */
export const ANSWER_LABELS = {
  addresses: {
    wire: 'From 0, as on the wire',
    'from-1': 'From 1',
    modicon: '40001 is holding register 0',
  } satisfies Record<Counting, string>,
  table: { HR: TABLES[3].name, IR: TABLES[4].name, CO: TABLES[1].name, DI: TABLES[2].name, ...SKIP },
  bits: { registers: 'In a register each', CO: TABLES[1].name, DI: TABLES[2].name, ...SKIP },
  type: {
    uint16: '16-bit unsigned',
    int16: '16-bit signed',
    uint32: '32-bit unsigned',
    int32: '32-bit signed',
    float32: '32-bit float',
    uint64: '64-bit unsigned',
    int64: '64-bit signed',
    float64: '64-bit double',
    ...SKIP,
  },
  order: {
    abcd: 'ABCD, high word first',
    cdab: 'CDAB, low word first',
    badc: 'BADC, bytes swapped',
    dcba: 'DCBA, all reversed',
  } satisfies Record<Order32, string>,
  scale: { multiply: 'It multiplies', divide: 'It divides', power: 'It is a power of ten' },
  offset: {
    add: 'Scale, then add it',
    'add-raw': 'Add it, then scale',
    subtract: 'Scale, then subtract it',
    'subtract-raw': 'Subtract it, then scale',
    ...SKIP,
  },
};

export type Topic = keyof typeof ANSWER_LABELS;
export const TOPICS = Object.keys(ANSWER_LABELS) as Topic[];
export type Answer<T extends Topic> = keyof (typeof ANSWER_LABELS)[T];

/** Makers have codes of their own for these, such as T5, and each code may mean something else. */
export type CodedTopic = 'table' | 'type';
export type QuestionId = Topic | `${CodedTopic}:${string}`;
export type Answers = Partial<Record<QuestionId, string>>;

export const isCoded = (topic: Topic): topic is CodedTopic => topic === 'table' || topic === 'type';

export const codeQuestion = (topic: CodedTopic, cell: string): QuestionId => `${topic}:${cell.toLowerCase()}`;

/** An answer to every question. */
export interface Decisions {
  counting: Counting;
  /** These two take a cell that names none, or an unknown one. They give nothing if its rows are skipped. */
  tableFor(cell: string): ReadCode | undefined;
  typeFor(cell: string): ValueType | null;
  bits: Answer<'bits'>;
  order: Order32;
  scale: Answer<'scale'>;
  offset: Answer<'offset'>;
}

/** An open question takes its first choice, and a code without an answer takes its topic's. */
export function decide(answers: Answers, countings: Counting[]): Decisions {
  const chosen = <T extends Topic>(topic: T, id: QuestionId = topic): Answer<T> =>
    (answers[id] ?? answers[topic] ?? Object.keys(ANSWER_LABELS[topic])[0]) as Answer<T>;
  const forCell = (topic: CodedTopic, cell: string): string => chosen(topic, codeQuestion(topic, cell));
  return {
    counting: (answers.addresses ?? countings[0]) as Counting,
    tableFor: remembered((cell) => READ_CODES.find((code) => TABLES[code].short === forCell('table', cell))),
    typeFor: remembered((cell) => readType(forCell('type', cell))),
    bits: chosen('bits'),
    order: chosen('order'),
    scale: chosen('scale'),
    offset: chosen('offset'),
  };
}
