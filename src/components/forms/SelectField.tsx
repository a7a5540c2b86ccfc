import { type ReactNode, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, Text, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import type { FieldBinding } from '../../hooks/editing/useForm';
import { JustTapped } from '../ui/DoubleTapGuard';
import { Icon } from '../ui/Icon';
import { text } from '../ui/textStyles';
import { FieldFrame } from './FieldFrame';
import { spanOnScreen } from './FormScroll';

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

/**
 * Under the field if all choices fit there, or else from the screen's bottom up. The library's own
 * placing takes any sliver of room, and counts the status bar twice on edge-to-edge Android.
 */
function useListPlace(fieldBottom: number, choiceCount: number): ViewStyle {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + space.small;
  const roomBelow = height - bottom - fieldBottom;
  return choiceCount * TOUCH_SIZE * Math.max(fontScale, 1) <= roomBelow
    ? { top: fieldBottom, maxHeight: roomBelow }
    : { bottom, maxHeight: height - bottom - insets.top - TOUCH_SIZE };
}

export function SelectField<Value>(props: Props<Value>): ReactNode {
  const { label, choices, value, error } = props;
  const box = useRef<View>(null);
  const [isOpening, setOpening] = useState(false);
  const [fieldBottom, setFieldBottom] = useState(0);
  const place = useListPlace(fieldBottom, choices.length);
  // The second half of a double tap neither picks a choice nor closes the list.
  if (!useContext(JustTapped) && isOpening) setOpening(false);

  const open = (): void => {
    Keyboard.dismiss();
    setOpening(true);
    if (box.current) void spanOnScreen(box.current).then(({ bottom }) => setFieldBottom(bottom));
  };
  return (
    <FieldFrame label={label} error={error} hint={props.hint} refusals={props.refusals}>
      <View ref={box} collapsable={false}>
        <Dropdown
          accessibilityLabel={label}
          testID={`${label} list`}
          data={choices}
          value={choices.find((choice) => choice.value === value)}
          labelField="label"
          valueField="label"
          itemAccessibilityLabelField="label"
          placeholder=""
          disable={props.disabled || choices.length === 0 || isOpening}
          onFocus={open}
          inverted={false}
          // It scrolls a moment after opening, and so moves another choice under the finger.
          autoScroll={false}
          containerStyle={[styles.list, place, isOpening && styles.untouchable]}
          flatListProps={{ initialNumToRender: choices.length }}
          onChange={(choice: Choice<Value>) => props.onChange(choice.value)}
          renderItem={(choice: Choice<Value>) => (
            <Text style={[text.body, styles.choice]}>{choice.label}</Text>
          )}
          renderRightIcon={() => <Icon name="chevron-down" color={colors.secondaryText} />}
          activeColor={colors.band}
          style={[SELECT_BOX, error !== undefined && styles.failedBox]}
          selectedTextStyle={text.body}
        />
      </View>
    </FieldFrame>
  );
}

export const SELECT_BOX: ViewStyle = {
  minHeight: 56,
  paddingLeft: 16,
  paddingRight: space.small,
  paddingVertical: space.small,
  borderWidth: 1,
  borderRadius: 4,
  borderColor: colors.outline,
};

const styles = StyleSheet.create({
  list: { position: 'absolute', borderWidth: 1, borderColor: colors.outline },
  untouchable: { pointerEvents: 'none' },
  failedBox: { borderWidth: 2, borderColor: colors.failure },
  choice: { minHeight: TOUCH_SIZE, paddingVertical: 14, paddingHorizontal: 16 },
});
