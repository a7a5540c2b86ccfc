import { Fragment, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Form } from '../../hooks/editing/useForm';
import type { ReadOutcome } from '../../modbus/client/client';
import { isBitCode } from '../../modbus/pdu/pdu';
import type { Connection } from '../../types/model';
import { namedValues } from '../../values/codecs/names';
import { spanText } from '../../values/registers/addressing';
import type { Row } from '../../values/registers/rows';
import { presentFacts } from '../../values/writes/describeWrite';
import { takesRawValue } from '../../values/writes/typedValue';
import { writableRun, type WriteDraft, type WritePlan } from '../../values/writes/writePlan';
import { Sheet } from '../dialogs/Sheet';
import { useDiscardGuard } from '../dialogs/useQuestion';
import { TextField } from '../forms/TextField';
import { Action } from '../ui/Action';
import { Facts } from '../ui/Facts';
import { LinkBanner } from './LinkBanner';
import { MultipleSwitch } from './MultipleSwitch';
import { NameChoices } from './NameChoices';

interface Props {
  connection: Connection;
  row: Row;
  form: Form<WriteDraft, WritePlan>;
  present: ReadOutcome | null;
  onRetry(): void;
  onReview(): void;
  onCancel(): void;
}

function hintFor(row: Row, withAlias: boolean): string {
  if (isBitCode(row.block.functionCode)) return 'For several coils from here on, type a list: 1,0,1';
  const kind = [withAlias && row.alias, row.mode?.label].filter(Boolean).join(' · ');
  if (row.scaleRegister !== null)
    return `${kind}. This takes the raw value, which register ${row.scaleRegister} scales.`;
  if (takesRawValue(row)) return `${kind}. The formula cannot be reversed, so this takes the raw value.`;
  return row.formula
    ? `${kind}. Type the value as it is shown, in ${row.unit || 'the formula’s units'}.`
    : kind;
}

export function WriteEntry({
  connection,
  row,
  form,
  present,
  onRetry,
  onReview,
  onCancel,
}: Props): ReactNode {
  const run = useMemo(() => writableRun(row), [row]);
  const { texts, preferMultiple } = form.draft;
  const [question, discardAnd] = useDiscardGuard(texts.some(Boolean));
  const coils = isBitCode(row.block.functionCode);
  const setTexts = (next: string[]): void => form.change({ texts: next });
  const setText = (index: number) => (typed: string) =>
    setTexts(texts.map((old, at) => (at === index ? typed : old)));
  const actions = (
    <>
      <Action look="filled" label="Review" onPress={onReview} />
      <Action label="Cancel" onPress={onCancel} />
    </>
  );

  return (
    <Sheet
      title={`Write ${coils ? 'coil' : 'register'} ${spanText(row.address, row.width)}`}
      onDismiss={() => discardAnd(onCancel)}
      actions={actions}
    >
      <LinkBanner
        target={connection.target}
        failure={present?.ok ? undefined : present?.failure}
        onRetry={onRetry}
      />
      <Facts facts={presentFacts([row], present)} />
      {texts.map((value, index) => (
        <Fragment key={index}>
          <TextField
            autoFocus={!coils && namedValues(run[index]).length === 0}
            label={texts.length > 1 ? `Value at ${spanText(run[index].address, run[index].width)}` : 'Value'}
            keys="symbols"
            prefix={run[index].mode?.radix?.prefix}
            hint={hintFor(run[index], texts.length > 1)}
            value={value}
            error={form.errors[index]}
            refusals={form.refusals}
            onChange={setText(index)}
            onSubmit={onReview}
          />
          <NameChoices row={run[index]} value={value} onChange={setText(index)} />
        </Fragment>
      ))}
      <View style={styles.tools}>
        {coils && <Action icon="toggle-switch" label="On (1)" onPress={() => setTexts(['1'])} />}
        {coils && <Action icon="toggle-switch-off-outline" label="Off (0)" onPress={() => setTexts(['0'])} />}
        {!coils && texts.length < run.length && (
          <Action icon="plus" label="Next register" onPress={() => setTexts([...texts, ''])} />
        )}
        {texts.length > 1 && (
          <Action icon="minus" label="Remove last" onPress={() => setTexts(texts.slice(0, -1))} />
        )}
      </View>
      {texts.length === 1 && (
        <MultipleSwitch
          row={row}
          value={preferMultiple}
          onChange={(on) => form.change({ preferMultiple: on })}
        />
      )}
      {question}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
