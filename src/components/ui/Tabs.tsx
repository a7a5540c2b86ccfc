import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import { layout, text } from './textStyles';

interface Props<Label> {
  labels: readonly Label[];
  selected: Label;
  onSelect(label: NoInfer<Label>): void;
}

export function Tabs<Label extends string>({ labels, selected, onSelect }: Props<Label>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {labels.map((label) => (
        <Pressable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={label === selected}
          onPress={() => onSelect(label)}
          style={({ pressed }) => [
            styles.tab,
            label === selected && styles.selected,
            pressed && layout.pressed,
          ]}
        >
          <Text style={[text.strong, { color: label === selected ? colors.focus : colors.secondaryText }]}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.focus },
});
