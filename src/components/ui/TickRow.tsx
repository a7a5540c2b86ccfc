import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import { Icon } from './Icon';
import { shortName } from './shortName';
import { layout, text } from './textStyles';

interface Props {
  title: string;
  detail?: string;
  ticked: boolean;
  /** `radio` where a tick takes the others away. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  onPress(): void;
  /** Under the words. */
  children?: ReactNode;
}

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

/** A tick box, a name and a detail line. The whole row takes the tap. */
export function TickRow(props: Props): ReactNode {
  const { title, detail, ticked, role = 'checkbox', disabled, onPress, children } = props;
  return (
    <Pressable
      role={role}
      aria-checked={ticked}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && layout.pressed, disabled && styles.dimmed]}
    >
      <Icon name={ICONS[role][ticked ? 'on' : 'off']} color={ticked ? colors.action : colors.secondaryText} />
      <View style={layout.fill}>
        <Text style={text.strong}>{shortName(title)}</Text>
        {detail ? <Text style={text.detail}>{detail}</Text> : null}
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.side,
    paddingVertical: space.small,
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
  dimmed: { opacity: 0.5 },
});
