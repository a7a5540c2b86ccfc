import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { colors } from '../../constants/colors';
import { CORNER_RADIUS, space, TOUCH_SIZE } from '../../constants/metrics';
import { Icon, type IconName } from './Icon';

export interface ActionProps {
  label: string;
  onPress(): void;
  /** `filled` is a screen's one main action; `bar` stands on the app bar. */
  look?: 'text' | 'filled' | 'danger' | 'bar';
  icon?: IconName;
  /** For a label that needs its context to make sense. */
  accessibilityLabel?: string;
  /** Puts the icon above the label, and shares a row with its neighbours. */
  stacked?: boolean;
  disabled?: boolean;
}

const INK = { text: colors.action, filled: colors.onAccent, danger: colors.failure, bar: colors.onAccent };

/** Paper's button cuts its label to one line, which large text does not survive. */
export function Action(props: ActionProps): ReactNode {
  const { label, onPress, look = 'text', icon, accessibilityLabel = label, stacked, disabled } = props;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        look === 'filled' && styles.filled,
        stacked && styles.stacked,
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={INK[look]} />}
      <Text
        // The app bar keeps its height whatever the text size.
        maxFontSizeMultiplier={look === 'bar' ? 1.2 : undefined}
        style={[styles.label, (stacked || look === 'bar') && styles.smallLabel, { color: INK[look] }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.small,
    borderRadius: CORNER_RADIUS,
  },
  filled: { backgroundColor: colors.action, paddingHorizontal: space.side },
  stacked: { flexGrow: 1, flexShrink: 1, flexDirection: 'column', paddingVertical: space.tight },
  dimmed: { opacity: 0.5 },
  label: { fontSize: 16, fontWeight: '600', textAlign: 'center', flexShrink: 1 },
  smallLabel: { fontSize: 14 },
});
