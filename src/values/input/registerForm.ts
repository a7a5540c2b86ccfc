import type { RegisterSettings } from '../../types/model';
import { parseFormula } from '../formula/formulaParser';
import { accept, type Checked, checkFields } from './parsed';
import { parseLabel } from './typedText';

export function checkRegister(draft: RegisterSettings): Checked<RegisterSettings> {
  const formula = parseFormula(draft.formula);
  return checkFields({
    alias: parseLabel(draft.alias),
    unit: parseLabel(draft.unit),
    displayMode: accept(draft.displayMode),
    formula: formula.ok ? accept(draft.formula.trim()) : formula,
  });
}
