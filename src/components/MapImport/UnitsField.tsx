import type { ReactNode } from 'react';

import { TCP_UNIT } from '../../constants/limits';
import type { Target } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { unitBoundsOf } from '../../values/input/connectionForm';
import type { Parsed } from '../../values/input/parsed';
import { parseIntegerList } from '../../values/input/typedList';
import { TextField } from '../forms/TextField';

export function parseUnits(text: string, target: Target | undefined): Parsed<number[]> {
  return parseIntegerList(text, target ? unitBoundsOf(target) : TCP_UNIT, true);
}

export function unitsLabel(target: Target | undefined): string {
  return `${unitWord(target?.type ?? 'tcp')} IDs`;
}

interface Props {
  target: Target | undefined;
  value: string;
  onChange(value: string): void;
}

export function UnitsField({ target, ...field }: Props): ReactNode {
  const units = parseUnits(field.value, target);
  return (
    <TextField
      {...field}
      label={unitsLabel(target)}
      keys="symbols"
      hint="One, or several: 1-6"
      error={units.ok ? undefined : units.error}
      refusals={0}
    />
  );
}
