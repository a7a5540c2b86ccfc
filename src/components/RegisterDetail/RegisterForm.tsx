import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useForm } from '../../hooks/useForm';
import { useNotify } from '../../hooks/useNotify';
import { isBitCode } from '../../modbus/pdu/pdu';
import type { Connection, RegisterSettings } from '../../types/model';
import { changeRegister, withRegister } from '../../values/connections/connectionEdits';
import { unitWord } from '../../values/connections/describeTarget';
import { parseFormula } from '../../values/formula/formulaParser';
import { checkRegister } from '../../values/input/registerForm';
import { manualSpanText, placeText } from '../../values/registers/addressing';
import { MODES } from '../../values/registers/displayModes';
import { BLANK_REGISTER, isWritable, type Row, rowAt, whyNoValue } from '../../values/registers/rows';
import { hideQuestion } from '../BlockEditor/blockQuestions';
import { agrees, type Ask } from '../dialogs/useQuestion';
import { MODE_CHOICES } from '../forms/choices';
import { Editor } from '../forms/Editor';
import { FieldPair, Fields } from '../forms/Fields';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { Action } from '../ui/Action';
import { HeadBand } from '../ui/Bands';
import { useWriteSheet } from '../WriteSheet/useWriteSheet';
import { FormulaPreview } from './FormulaPreview';
import { History } from './History';

export function RegisterForm({ connection, row }: { connection: Connection; row: Row }): ReactNode {
  const changes = useConnectionChanges();
  const notify = useNotify();
  const { block, address } = row;
  const form = useForm(block.registers[address] ?? BLANK_REGISTER, checkRegister);
  const { draft } = form;
  const [writeSheet, openWriteSheet] = useWriteSheet(connection.id);
  const hasModes = !isBitCode(block.functionCode);
  const formula = parseFormula(draft.formula);

  // The row as it would be after saving, so that the chart and the preview follow the typing.
  const drafted = useMemo(
    () => rowAt(withRegister(block, address, draft), address) ?? row,
    [block, address, draft, row],
  );
  const modeChoices = useMemo(
    () => [{ value: null, label: `As the block: ${MODES[block.displayMode].label}` }, ...MODE_CHOICES],
    [block.displayMode],
  );

  const save = async (settings: RegisterSettings, ask: Ask): Promise<boolean> => {
    if (!(await agrees(ask, hideQuestion(block, withRegister(block, address, settings))))) return false;
    await changes.edit(connection.id, changeRegister(block.id, address, settings));
    return true;
  };
  // A write uses the saved mode and formula, which must be the ones on screen.
  const write = (): void =>
    form.isDirty ? notify('info', 'Save your changes before writing') : openWriteSheet(row);

  const place = placeText(block.functionCode, address, drafted.width);
  const manual = manualSpanText(block.functionCode, address, drafted.width);
  const unit = `${unitWord(connection.target.type)} ${block.unitId}`;
  return (
    <Editor form={form} save={save}>
      <HeadBand
        icon="chart-line"
        title={row.alias || place}
        detail={[row.alias && place, manual, unit].filter(Boolean).join(' · ')}
      >
        {isWritable(row) && <Action label="Write" onPress={write} />}
      </HeadBand>
      <History connectionId={connection.id} row={drafted} />
      <Fields>
        <FieldPair>
          <TextField label="Alias" {...form.bind('alias')} />
          {hasModes && <TextField label="Unit" {...form.bind('unit')} />}
        </FieldPair>
        {hasModes && (
          <>
            <SelectField
              label="Display mode"
              choices={modeChoices}
              hint={drafted.mode ? undefined : whyNoValue(drafted)}
              {...form.bind('displayMode')}
            />
            <View>
              <TextField
                label="Formula"
                keys="symbols"
                {...form.bind('formula')}
                error={formula.ok ? undefined : formula.error}
              />
              {formula.ok && <FormulaPreview connectionId={connection.id} row={drafted} />}
            </View>
          </>
        )}
      </Fields>
      {writeSheet}
    </Editor>
  );
}
