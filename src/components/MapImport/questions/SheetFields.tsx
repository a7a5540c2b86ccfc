import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { type MapSheet, withRole } from '../../../maps/columns/mapSheet';
import { ROLE_LABELS, ROLES } from '../../../maps/columns/roles';
import { Fields } from '../../forms/Fields';
import { FoldedFields } from '../../forms/FoldedFields';
import { type Choice, SelectField } from '../../forms/SelectField';
import { shortName } from '../../ui/shortName';
import { text } from '../../ui/textStyles';

const LONGEST_CELL = 24;

interface Props {
  sheets: MapSheet[];
  index: number;
  hasError: boolean;
  onChoose(index: number): void;
  onChange(sheet: MapSheet): void;
}

/** Which sheet is read, and which of its columns holds what. */
export function SheetFields({ sheets, index, hasError, onChoose, onChange }: Props): ReactNode {
  const sheet = sheets[index];
  const columns = sheet.columns.map(({ heading, examples }, at) => ({
    value: at,
    // Numbered, as headings may repeat or be missing.
    label: `${at + 1}. ${shortName(heading || (examples[0] ?? ''), LONGEST_CELL)}`,
    name: heading ? `“${shortName(heading, LONGEST_CELL)}”` : `column ${at + 1}`,
    examples: examples.map((cell) => shortName(cell, LONGEST_CELL)).join(' · '),
  }));
  const choices: Choice<number | null>[] = [{ value: null, label: 'None' }, ...columns];
  const roles = ROLES.map((role) => ({
    role,
    label: ROLE_LABELS[role],
    column: columns.find(({ value }) => value === sheet.roles[role]),
  }));
  const summary = roles.flatMap(({ label, column }) => (column ? `${label}: ${column.name}` : []));

  return (
    <Fields>
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          choices={sheets.map(({ name }, at) => ({ value: at, label: name }))}
          value={index}
          error={undefined}
          refusals={0}
          onChange={onChoose}
        />
      )}
      <Text style={text.detail}>{summary.join(' · ')}</Text>
      <FoldedFields label="Change columns" startsOpen={false} hasError={hasError}>
        {roles.map(({ role, label, column }) => (
          <SelectField
            key={role}
            label={label}
            choices={choices}
            hint={column?.examples}
            value={column?.value ?? null}
            error={undefined}
            refusals={0}
            onChange={(chosen) => onChange(withRole(sheet, role, chosen))}
          />
        ))}
      </FoldedFields>
    </Fields>
  );
}
