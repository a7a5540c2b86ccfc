import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, Text } from 'react-native';
import { Portal } from 'react-native-paper';

import { colors } from '../../../constants/colors';
import { hideToast } from '../../../services/toast';
import type { Row } from '../../../values/registers/rows';
import { FieldFrame } from '../../forms/FieldFrame';
import { SELECT_BOX } from '../../forms/SelectField';
import { Icon } from '../../ui/Icon';
import { layout, text } from '../../ui/textStyles';
import { choiceLabel, type ModeChoice } from './modeOptions';
import { ModePicker } from './ModePicker';

interface Props {
  connectionId: string;
  /** As it is saved. */
  row: Row;
  current: ModeChoice;
  hint?: string;
  onChange(choice: ModeChoice): void;
}

export function ModeField({ hint, onChange, ...props }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const label = choiceLabel(props.current);
  const changesBlock = props.current.blockMode !== props.row.block.displayMode;
  const open = (): void => {
    Keyboard.dismiss();
    // It would cover the first modes of the list.
    hideToast();
    setOpen(true);
  };
  const pick = (choice: ModeChoice): void => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <FieldFrame
      label="Display mode"
      hint={hint ?? (changesBlock ? 'Saving changes the mode of the whole block.' : undefined)}
      refusals={0}
    >
      <Pressable
        role="button"
        aria-label="Display mode"
        aria-valuetext={label}
        testID="Display mode list"
        onPress={open}
        style={({ pressed }) => [SELECT_BOX, styles.box, pressed && layout.pressed]}
      >
        <Text style={[text.body, layout.fill]}>{label}</Text>
        <Icon name="chevron-down" color={colors.secondaryText} />
      </Pressable>
      {isOpen && (
        <Portal>
          <ModePicker {...props} onPick={pick} onClose={() => setOpen(false)} />
        </Portal>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: 'row', alignItems: 'center' } });
