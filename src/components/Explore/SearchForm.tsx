import type { ReactNode } from 'react';

import type { Form } from '../../hooks/editing/useForm';
import { type SearchDraft, USUAL_STARTS, usualRange } from '../../maps/search/searchForm';
import type { SearchPlan } from '../../maps/search/searchPlan';
import type { ReadCode } from '../../types/model';
import { READ_CODES, TABLES } from '../../values/registers/addressing';
import { FieldFrame } from '../forms/FieldFrame';
import { FieldPair, Fields } from '../forms/Fields';
import { TextField } from '../forms/TextField';
import { Chips } from './Chips';

interface Props {
  form: Form<SearchDraft, SearchPlan>;
}

export function SearchForm({ form }: Props): ReactNode {
  const { tables, first } = form.draft;
  const toggle = (table: ReadCode): void =>
    form.change({ tables: READ_CODES.filter((code) => tables.includes(code) !== (code === table)) });
  return (
    <Fields>
      <FieldFrame label="Tables" error={form.errors.tables} refusals={form.refusals}>
        <Chips
          role="checkbox"
          choices={READ_CODES}
          labelOf={(code) => TABLES[code].name}
          isChosen={(code) => tables.includes(code)}
          onPress={toggle}
        />
      </FieldFrame>
      <FieldPair>
        <TextField label="First address" keys="symbols" {...form.bind('first')} />
        <TextField label="Last address" keys="symbols" {...form.bind('last')} />
      </FieldPair>
      <FieldFrame label="Usual starts" refusals={0}>
        <Chips
          role="radio"
          choices={USUAL_STARTS}
          labelOf={String}
          isChosen={(start) => first === String(start)}
          onPress={(start) => form.change(usualRange(start))}
        />
      </FieldFrame>
    </Fields>
  );
}
