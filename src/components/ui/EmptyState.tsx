import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Icon, type IconName } from './Icon';
import { text } from './textStyles';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: Props): ReactNode {
  const hasRoom = !useIsShortScreen();
  return (
    <View style={[styles.box, hasRoom && styles.airy]}>
      {hasRoom && <Icon name={icon} size={56} color={colors.outline} />}
      <Text style={[text.title, styles.centred]}>{title}</Text>
      <Text style={[text.body, styles.centred, styles.advice]}>{advice}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', padding: space.side, gap: space.medium },
  airy: { paddingVertical: 2 * space.side },
  centred: { textAlign: 'center' },
  advice: { color: colors.secondaryText },
});
