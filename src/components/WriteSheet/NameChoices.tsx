import { type ReactNode, useMemo } from 'react';

import { namedValues } from '../../values/codecs/names';
import type { Row } from '../../values/registers/rows';
import { parseValue } from '../../values/writes/typedValue';
import { RadioGroup } from '../dialogs/RadioGroup';
import { TickRow } from '../ui/TickRow';

interface Props {
  row: Row;
  /** The text of the value's field, which a pick fills in. */
  value: string;
  onChange(text: string): void;
}

export function NameChoices({ row, value, onChange }: Props): ReactNode {
  const choices = useMemo(() => namedValues(row), [row]);
  if (choices.length === 0) return null;
  const typed = parseValue(row, value);
  const prefixLength = row.mode?.radix?.prefix.length;
  return (
    <RadioGroup label="Named values">
      {choices.map(({ label, text, words }) => (
        <TickRow
          key={text}
          role="radio"
          title={label}
          ticked={typed.ok && String(typed.value.words) === String(words)}
          onPress={() => onChange(text.slice(prefixLength))}
        />
      ))}
    </RadioGroup>
  );
}
