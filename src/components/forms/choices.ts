import type { ModeId, Parity } from '../../types/model';
import { MODE_LIST } from '../../values/registers/displayModes';
import type { Choice } from './SelectField';

export const MODE_CHOICES: Choice<ModeId>[] = MODE_LIST.map(({ id, label }) => ({ value: id, label }));

export const PARITY_NAMES: Record<Parity, string> = { N: 'None', E: 'Even', O: 'Odd' };

export const PARITY_CHOICES: Choice<Parity>[] = (['N', 'E', 'O'] as const).map((value) => ({
  value,
  label: PARITY_NAMES[value],
}));
