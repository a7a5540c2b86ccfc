import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { withRole } from '../../../maps/columns/mapSheet';
import { ROLE_LABELS, ROLES } from '../../../maps/columns/roles';
import { Fields } from '../../forms/Fields';
import { FoldedFields } from '../../forms/FoldedFields';
import { type Choice, SelectField } from '../../forms/SelectField';
import { shortName } from '../../ui/shortName';
import { text } from '../../ui/textStyles';
import type { Sheets } from '../useSheets';

const LONGEST_CELL = 24;

/** Which sheet is read, and which of its columns holds what. */
export function SheetFields({ sheets }: { sheets: Sheets }): ReactNode {
  const { all, index } = sheets;
  const sheet = all[index];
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
      {all.length > 1 && (
        <SelectField
          label="Sheet"
          choices={all.map(({ name }, at) => ({ value: at, label: name }))}
          value={index}
          error={undefined}
          refusals={0}
          onChange={sheets.choose}
        />
      )}
      <Text style={text.detail}>{summary.join(' · ')}</Text>
      <FoldedFields label="Change columns" startsOpen={false} hasError={!sheets.draft.ok}>
        {roles.map(({ role, label, column }) => (
          <SelectField
            key={role}
            label={label}
            choices={choices}
            hint={column?.examples}
            value={column?.value ?? null}
            error={undefined}
            refusals={0}
            onChange={(chosen) => sheets.changeColumns(withRole(sheet, role, chosen))}
          />
        ))}
      </FoldedFields>
    </Fields>
  );
}
