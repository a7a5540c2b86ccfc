import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { Icon } from '../ui/Icon';
import { layout, text } from '../ui/textStyles';

export function ProblemLine({ problem }: { problem: string | null }): ReactNode {
  if (problem === null) return null;
  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={16} color={colors.failure} />
      <Text style={[text.failure, layout.shrink]}>{problem}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
