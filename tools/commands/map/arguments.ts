import { parseArgs } from 'node:util';

import { type Role, ROLES } from '../../../src/maps/columns/roles';
import { ANSWER_LABELS, type Answers, type QuestionId } from '../../../src/maps/import/questions';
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
    [--column ROLE=N]... [--sheet NAME]
Columns count from 1, and 0 is none. Roles: ${ROLES.join(', ')}.`;

const TEXT = { type: 'string' } as const;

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

export function parseMapArguments(args: string[]): MapArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      addresses: TEXT,
      scale: TEXT,
      order: TEXT,
      table: TEXT,
      type: TEXT,
      sheet: TEXT,
      column: { ...TEXT, multiple: true },
    },
  });
  if (positionals.length !== 1) throw new Error('Name one file');
  const answers: Answers = {};
  for (const id of Object.keys(ANSWER_LABELS) as QuestionId[]) {
    const text = values[id];
    if (text !== undefined) answers[id] = oneOf(`--${id}`, text, Object.keys(ANSWER_LABELS[id]));
  }
  return {
    file: positionals[0],
    answers,
    roles: (values.column ?? []).map(parseRole),
    sheetName: values.sheet,
  };
}
