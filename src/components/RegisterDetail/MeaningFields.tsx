import type { ReactNode } from 'react';

import type { RegisterEdit } from '../../hooks/editing/useRegisterEdit';
import { KINDS, kindsFor } from '../../values/codecs/kinds';
import { registerDraft } from '../../values/input/registerDraft';
import { BLANK_REGISTER } from '../../values/registers/rows';
import { FoldedFields } from '../forms/FoldedFields';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

const TEXT_FIELDS = [
  { name: 'textLength', label: 'Text length', keys: 'digits', hint: 'In registers, of two characters each' },
  { name: 'names', label: 'Names', keys: 'lines', hint: 'One a line, such as 0=Ready' },
  {
    name: 'decimals',
    label: 'Decimals',
    keys: 'digits',
    hint: 'Rounds what is shown. Logs keep every digit.',
  },
  {
    name: 'scaleRegister',
    label: 'Scale register',
    keys: 'digits',
    hint: 'The address of the power of ten that scales this value',
  },
  {
    name: 'notAvailable',
    label: 'Not available',
    keys: 'symbols',
    hint: 'The raw value that means no reading, such as 0x8000',
  },
] as const;

const NAMES = ['kind', ...TEXT_FIELDS.map(({ name }) => name)] as const;
const BLANK = registerDraft(BLANK_REGISTER);

/** The settings that give a number its meaning, each only where it applies. */
export function MeaningFields({ form, used, drafted }: RegisterEdit): ReactNode {
  const { draft, errors } = form;
  // A kind that no longer suits the mode stays listed, so that its error has something to stand under.
  const kinds = new Set([...kindsFor(draft.displayMode ?? draft.blockMode), draft.kind]);
  return (
    <FoldedFields
      label="More"
      movedBy={drafted.codec}
      startsOpen={NAMES.some((name) => draft[name] !== BLANK[name])}
      hasError={NAMES.some((name) => errors[name])}
    >
      <SelectField
        label="Show as"
        choices={Array.from(kinds, (value) => ({ value, label: KINDS[value].label }))}
        {...form.bind('kind')}
      />
      {TEXT_FIELDS.map(
        ({ name, ...field }) => used[name] && <TextField key={name} {...field} {...form.bind(name)} />,
      )}
    </FoldedFields>
  );
}
