import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import { Icon } from '../ui/Icon';
import { layout, text } from '../ui/textStyles';

interface Props<Choice> {
  role: 'checkbox' | 'radio';
  choices: readonly Choice[];
  labelOf(choice: Choice): string;
  isChosen(choice: Choice): boolean;
  onPress(choice: Choice): void;
}

/** Short choices that each take one tap. */
export function Chips<Choice>({ role, choices, labelOf, isChosen, onPress }: Props<Choice>): ReactNode {
  return (
    <View style={styles.chips}>
      {choices.map((choice) => {
        const [label, chosen] = [labelOf(choice), isChosen(choice)];
        const color = chosen ? colors.action : colors.text;
        return (
          <Pressable
            key={label}
            role={role}
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onPress(choice)}
            style={({ pressed }) => [
              styles.chip,
              styles[role],
              chosen && styles.chosen,
              pressed && layout.pressed,
            ]}
          >
            {role === 'checkbox' && (
              <Icon name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'} size={18} color={color} />
            )}
            <Text style={[text.detail, layout.shrink, { color }]}>{label}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight, paddingTop: space.medium },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.band,
    backgroundColor: colors.band,
  },
  checkbox: { minWidth: '48%' },
  radio: { minWidth: '23%', justifyContent: 'center' },
  chosen: { borderColor: colors.action, backgroundColor: colors.page },
});
