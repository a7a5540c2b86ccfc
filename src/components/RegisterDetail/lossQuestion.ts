import type { RegisterEdit } from '../../hooks/editing/useRegisterEdit';
import { KINDS } from '../../values/codecs/kinds';
import { countText } from '../../values/numbers/counts';
import type { Question } from '../dialogs/useQuestion';
import { shortName } from '../ui/shortName';

const SETTINGS = [
  ['unit', 'Unit'],
  ['formula', 'Formula'],
  ['names', 'Names'],
  ['decimals', 'Decimals'],
  ['scaleRegister', 'Scale register'],
] as const;

/** A kind hides the fields that it does not have, and saving empties them. */
export function lossQuestion({ form: { draft }, used }: RegisterEdit): Question | null {
  const lost = SETTINGS.filter(([name]) => !used[name] && draft[name].trim() !== '');
  if (!used.kind || lost.length === 0) return null;
  const lines = lost.map(([name, label]) => `${label}: ${shortName(draft[name].replace(/\n/g, '; '))}`);
  return {
    title: `Drop ${countText(lost.length, 'setting')}?`,
    message: [`“${KINDS[draft.kind].label}” has no use for:`, ...lines].join('\n'),
    yes: 'Drop and save',
  };
}
