import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import { Icon, type IconName } from './Icon';
import { shortName } from './shortName';
import { layout, text } from './textStyles';

/** With less room than this, the status moves under the words. */
const NARROWEST_WORDS = 130;

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  status?: ReactNode;
  /** A second control at the row's end. */
  button?: ReactNode;
  /** A text action under the words. */
  below?: ReactNode;
  onPress(): void;
  onLongPress?(): void;
}

/** Icon, bold name, detail line, status and chevron. */
export function ListRow({
  icon,
  title,
  detail,
  status,
  button,
  below,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const flexBasis = NARROWEST_WORDS * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.main, !button && styles.alone, pressed && layout.pressed]}
      >
        <Icon name={icon} />
        <View style={styles.middle}>
          <View style={[styles.words, { flexBasis }]}>
            <Text style={text.strong}>{shortName(title)}</Text>
            <Text style={text.detail}>{detail}</Text>
          </View>
          {status}
        </View>
        <Icon name="chevron-right" />
      </Pressable>
      {button}
      {below && <View style={styles.below}>{below}</View>}
    </View>
  );
}

export function RowButton({
  icon,
  label,
  color = colors.secondaryText,
  onPress,
}: {
  icon: IconName;
  label: string;
  color?: string;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && layout.pressed]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingLeft: space.side,
    paddingVertical: 14,
  },
  below: { width: '100%', alignItems: 'flex-start', paddingHorizontal: space.side - space.small },
  alone: { paddingRight: space.medium },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  words: { flexGrow: 1, flexShrink: 1 },
  button: { width: TOUCH_SIZE, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
