import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/metrics';

/** Tick rows that reach from edge to edge of a sheet. */
export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { marginHorizontal: -space.side } });
