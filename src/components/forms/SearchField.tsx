import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import { TAKES_DOUBLE_TAPS } from '../ui/DoubleTapGuard';
import { Icon } from '../ui/Icon';
import { RowButton } from '../ui/ListRow';
import { text } from '../ui/textStyles';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

/** Filters the list under it. It has no margins of its own. */
export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  return (
    <View style={styles.box} {...TAKES_DOUBLE_TAPS}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.focus}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        style={[text.body, styles.input]}
      />
      {value !== '' && <RowButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.medium,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.small,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
