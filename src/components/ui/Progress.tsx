import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

/** On the web Paper's bar takes the height of its parent, so it gets one of its own. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View style={styles.track}>
      <ProgressBar accessibilityLabel={label} progress={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 4 } });
