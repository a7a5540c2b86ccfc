import { type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { Action, type ActionProps } from './Action';
import { Icon } from './Icon';
import { text } from './textStyles';

interface Props {
  tone: 'notice' | 'failure';
  message: string;
  advice?: string;
  action?: Pick<ActionProps, 'label' | 'onPress'>;
}

const TONES = {
  notice: { icon: 'information-outline', color: colors.notice, backgroundColor: colors.noticeBackground },
  failure: { icon: 'alert-circle', color: colors.failure, backgroundColor: colors.failureBackground },
} as const;

export function Banner({ tone, message, advice, action }: Props): ReactNode {
  const { icon, color, backgroundColor } = TONES[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <View style={styles.words}>
          <Text style={[text.detail, styles.message, { color }]}>{message}</Text>
          {advice && <Text style={[text.detail, { color }]}>{advice}</Text>}
        </View>
        {action && <Action {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.side,
    paddingRight: space.medium,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Indented as the action's label is, so that the two line up when it wraps.
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 158,
    paddingVertical: space.small,
    paddingLeft: space.small,
  },
  message: { fontWeight: '600' },
});
