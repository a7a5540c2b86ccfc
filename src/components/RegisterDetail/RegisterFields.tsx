import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RegisterEdit } from '../../hooks/editing/useRegisterEdit';
import { parseFormula } from '../../values/formula/formulaParser';
import { type Row, whyNoValue } from '../../values/registers/rows';
import { FieldPair, Fields } from '../forms/Fields';
import { TextField } from '../forms/TextField';
import { FormulaPreview } from './FormulaPreview';
import { MeaningFields } from './MeaningFields';
import { ModeField } from './modes/ModeField';

interface Props {
  connectionId: string;
  row: Row;
  edit: RegisterEdit;
  startsTyping: boolean;
}

export function RegisterFields({ connectionId, row, edit, startsTyping }: Props): ReactNode {
  const { form, used, drafted } = edit;
  const formula = parseFormula(form.draft.formula);
  return (
    <Fields>
      <FieldPair>
        <TextField label="Alias" autoFocus={startsTyping} {...form.bind('alias')} />
        {used.unit && <TextField label="Unit" {...form.bind('unit')} />}
      </FieldPair>
      {used.displayMode && (
        <ModeField
          connectionId={connectionId}
          row={row}
          current={form.draft}
          hint={drafted.mode ? undefined : whyNoValue(drafted)}
          onChange={form.change}
        />
      )}
      {used.formula && (
        <View>
          <TextField
            label="Formula"
            keys="symbols"
            {...form.bind('formula')}
            error={formula.ok ? undefined : formula.error}
          />
          {formula.ok && <FormulaPreview connectionId={connectionId} row={drafted} />}
        </View>
      )}
      {used.kind && <MeaningFields {...edit} />}
    </Fields>
  );
}
