import { isBitCode } from '../../modbus/pdu/pdu';
import { placeText } from '../../values/registers/addressing';
import { isNothing, quoted } from '../spellings/cellText';
import {
  ANSWER_LABELS,
  type Answers,
  codeQuestion,
  decide,
  type Decisions,
  isCoded,
  type QuestionId,
  type Topic,
  TOPICS,
} from './answers';
import { placeOf } from './counting';
import type { MapDraft } from './draft';
import type { Entry } from './entry';
import { isLooseBit, layoutOf, needsOffsetAnswer, scaledText } from './resolve';
import { hasOrder, isNumber, type Shape } from './shape';

export interface Question {
  id: QuestionId;
  text: string;
  choices: { answer: string; label: string }[];
}

type Wording = [text: string, labels: Record<string, string>];

const NAMED_SPELLINGS = 6;

function shapeIs(entry: Entry, decisions: Decisions, test: (shape: Shape) => boolean): boolean {
  const layout = layoutOf(entry, decisions);
  return layout.ok && test(layout.value.shape);
}

/** Whether the answer on a topic changes a row. */
const DEPENDS_ON: Record<Topic, (entry: Entry, decisions: Decisions) => boolean> = {
  addresses: () => true,
  table: (entry, { counting }) => {
    const place = !entry.table && placeOf(entry, counting);
    return place && place.ok && !place.value.table;
  },
  bits: isLooseBit,
  type: (entry, { counting, tableFor }) => {
    const place = !entry.type && !entry.address.isPart && placeOf(entry, counting);
    const table = place && place.ok && (place.value.table ?? tableFor(entry.tableText));
    return table ? !isBitCode(table) : false;
  },
  order: (entry, decisions) => !entry.order && shapeIs(entry, decisions, hasOrder),
  scale: (entry, decisions) => {
    const { scaling } = entry;
    const isBare = scaling.scale?.kind === 'factor' && !scaling.scale.operator;
    const differs = (shape: Shape): boolean =>
      isNumber(shape) && scaledText(scaling, shape, 'multiply') !== scaledText(scaling, shape, 'divide');
    return (isBare || scaling.mayImplyPoint === true) && shapeIs(entry, decisions, differs);
  },
  offset: (entry, decisions) => needsOffsetAnswer(entry.scaling) && shapeIs(entry, decisions, isNumber),
};

function questionFor(draft: MapDraft, topic: Topic, entry: Entry): QuestionId {
  const id = isCoded(topic) && codeQuestion(topic, entry[`${topic}Text`]);
  return id && draft.codeQuestions.includes(id) ? id : topic;
}

/** Tells the rows that a question is about. */
export function isAbout(draft: MapDraft, id: QuestionId, decisions: Decisions): (entry: Entry) => boolean {
  const topic = topicOf(id);
  return (entry) => DEPENDS_ON[topic](entry, decisions) && questionFor(draft, topic, entry) === id;
}

export function topicOf(id: QuestionId): Topic {
  return id.split(':')[0] as Topic;
}

/** "rows that name none", or "rows that say “T5” or “T6”". */
function rowsSaying(cells: string[]): string {
  const spellings = [...new Set(cells)];
  const unknown = spellings.filter((cell) => !isNothing(cell));
  if (unknown.length === 0) return 'rows that name none';
  const named = unknown.slice(0, NAMED_SPELLINGS).map(quoted);
  if (unknown.length > NAMED_SPELLINGS) named.push('the like');
  if (unknown.length < spellings.length) named.push('nothing');
  return `rows that say ${named.join(' or ')}`;
}

/** The notation is shown on the file's own first address in it. */
function addressWording(entries: Entry[], { countings }: MapDraft): Wording {
  const labels = { ...ANSWER_LABELS.addresses };
  const entry = entries.find((entry) => entry.address.number > 10_000 && placeOf(entry, 'modicon').ok);
  const place = entry && placeOf(entry, 'modicon');
  if (entry && place?.ok && place.value.table)
    labels.modicon = `${entry.address.number} is ${placeText(place.value.table, place.value.address, 1).toLowerCase()}`;
  return [
    'How does the file count its addresses?',
    Object.fromEntries(countings.map((counting) => [counting, labels[counting]])),
  ];
}

function scaleWording(entries: Entry[]): Wording {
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
const WORDINGS: Record<Topic, (entries: Entry[], draft: MapDraft) => Wording> = {
  addresses: addressWording,
  table: (entries) => [
    `Which table holds the ${rowsSaying(entries.map(({ tableText }) => tableText))}?`,
    ANSWER_LABELS.table,
  ],
  bits: (entries) => [
    `Where are the bits, the ${rowsSaying(entries.map(({ typeText }) => typeText))}?`,
    ANSWER_LABELS.bits,
  ],
  type: (entries) => [
    `What is the type of the ${rowsSaying(entries.map(({ typeText }) => typeText))}?`,
    ANSWER_LABELS.type,
  ],
  order: () => ['What is the byte order of 32- and 64-bit values?', ANSWER_LABELS.order],
  scale: scaleWording,
  offset: ([{ scaling }]) => [`How is an offset such as ${scaling.offset} used?`, ANSWER_LABELS.offset],
};

function questionAbout(draft: MapDraft, id: QuestionId, entries: Entry[]): Question {
  const [text, labels] = WORDINGS[topicOf(id)](entries, draft);
  const choices = Object.entries(labels).map(([answer, label]) => ({ answer, label }));
  const isAboutAll = entries.length === draft.entries.length;
  return { id, text, choices: choices.filter(({ answer }) => answer !== 'skip' || !isAboutAll) };
}

/** What the file cannot tell, answered or not. An answer may settle or raise a later question. */
export function questionsOf(draft: MapDraft, answers: Answers): Question[] {
  const decisions = decide(answers, draft.countings);
  const asked = new Map<QuestionId, Entry[]>();
  for (const topic of TOPICS) {
    for (const entry of draft.entries.filter((entry) => DEPENDS_ON[topic](entry, decisions))) {
      const id = questionFor(draft, topic, entry);
      if (!asked.get(id)?.push(entry)) asked.set(id, [entry]);
    }
  }
  return Array.from(asked, ([id, entries]) => questionAbout(draft, id, entries)).filter(
    ({ choices }) => choices.length > 1,
  );
}
