import { parseArgs } from 'node:util';

import { type Role, ROLES } from '../../../src/maps/columns/roles';
import {
  ANSWER_LABELS,
  type Answers,
  codeQuestion,
  isCoded,
  type QuestionId,
  type Topic,
  TOPICS,
} from '../../../src/maps/import/answers';
import { MAX_COLUMNS } from '../../../src/maps/tables/refusals';
import { integerArgument } from '../../node/commandLine';

export interface MapArguments {
  file: string;
  answers: Answers;
  /** Columns count from 0. Null takes the role away. */
  roles: [role: Role, column: number | null][];
  sheetName?: string;
}

export const USAGE = `Usage: npm run -s map -- FILE [--addresses wire|from-1|modicon] [--scale multiply|divide|power]
    [--order abcd|cdab|badc|dcba] [--table CO|DI|IR|HR] [--type uint16|int16|float32|...]
    [--column ROLE=N]... [--sheet NAME] [--bits registers|CO|DI] [--offset add|add-raw|subtract|subtract-raw]
--table and --type also take one of the file's own codes, as in --type T5=int32, and can be repeated.
Columns count from 1, and 0 is none. Roles: ${ROLES.join(', ')}.`;

const TEXTS = { type: 'string', multiple: true } as const;

function oneOf<T extends string>(name: string, text: string, choices: T[]): T {
  const choice = choices.find((known) => known.toLowerCase() === text.trim().toLowerCase());
  if (!choice) throw new Error(`${name}: “${text}” is not one of ${choices.join(', ')}`);
  return choice;
}

function parseRole(text: string): MapArguments['roles'][number] {
  const [name, number = ''] = text.split('=');
  const role = oneOf('--column', name, ROLES);
  const column = integerArgument(`--column ${role}`, number, { min: 0, max: MAX_COLUMNS });
  return [role, column === 0 ? null : column - 1];
}

function parseAnswer(topic: Topic, text: string): [QuestionId, string] {
  const answer = (typed: string): string => oneOf(`--${topic}`, typed, Object.keys(ANSWER_LABELS[topic]));
  const [, code, forCode] = /^(.+)=(.*)$/.exec(text) ?? [];
  return code && isCoded(topic) ? [codeQuestion(topic, code), answer(forCode)] : [topic, answer(text)];
}

export function parseMapArguments(args: string[]): MapArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries([...TOPICS, 'column', 'sheet'].map((name) => [name, TEXTS])),
  });
  if (positionals.length !== 1) throw new Error('Name one file');
  const answers = TOPICS.flatMap((topic) => (values[topic] ?? []).map((text) => parseAnswer(topic, text)));
  return {
    file: positionals[0],
    answers: Object.fromEntries(answers),
    roles: (values.column ?? []).map(parseRole),
    sheetName: values.sheet?.at(-1),
  };
}
