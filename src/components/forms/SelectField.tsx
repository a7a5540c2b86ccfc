import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import type { FieldBinding } from '../../hooks/useForm';
import { Icon } from '../ui/Icon';
import { text } from '../ui/textStyles';
import { FieldFrame } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> extends FieldBinding<Value> {
  label: string;
  choices: Choice<Value>[];
  hint?: string;
  disabled?: boolean;
}

export function SelectField<Value>(props: Props<Value>): ReactNode {
  const { label, choices, value, error } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <FieldFrame label={label} error={error} hint={props.hint}>
      <Dropdown
        accessibilityLabel={label}
        testID={`${label} list`}
        data={choices}
        value={choices.find((choice) => choice.value === value)}
        labelField="label"
        valueField="label"
        itemAccessibilityLabelField="label"
        placeholder=""
        disable={props.disabled || choices.length === 0}
        inverted={false}
        // It scrolls a moment after opening, and so moves another choice under the finger.
        autoScroll={false}
        containerStyle={{ marginBottom: bottom }}
        flatListProps={{ initialNumToRender: choices.length }}
        onChange={(choice: Choice<Value>) => props.onChange(choice.value)}
        renderItem={(choice: Choice<Value>) => <Text style={[text.body, styles.choice]}>{choice.label}</Text>}
        renderRightIcon={() => <Icon name="chevron-down" color={colors.secondaryText} />}
        activeColor={colors.band}
        style={[styles.box, error !== undefined && styles.failedBox]}
        selectedTextStyle={text.body}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 56,
    paddingLeft: 16,
    paddingRight: space.small,
    paddingVertical: space.small,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.outline,
  },
  failedBox: { borderWidth: 2, borderColor: colors.failure },
  choice: { minHeight: TOUCH_SIZE, paddingVertical: 14, paddingHorizontal: 16 },
});
