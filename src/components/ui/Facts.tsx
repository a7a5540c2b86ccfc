import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { space } from '../../constants/metrics';
import type { Fact } from '../../values/writes/describeWrite';
import { layout, text } from './textStyles';

/** Labels at the left and values at the right. A long value takes its own line. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <View style={styles.list}>
      {facts.map(({ label, text: value, mono }) => (
        <View key={label} accessible testID={label} style={styles.fact}>
          <Text style={[text.detail, layout.shrink]}>{label}</Text>
          <Text style={[mono ? text.mono : text.body, styles.value]}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.small },
  fact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.medium },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
