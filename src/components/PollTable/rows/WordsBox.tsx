import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../../constants/metrics';

/** With less room than this beside the alias, the words move under it. */
const NARROWEST = 200;

/** For names, bits and text. It grows to show them all and never shrinks, so a blinking bit moves no row. */
export function WordsBox({ words, trend }: { words: ReactNode; trend: ReactNode }): ReactNode {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  const [minHeight, setMinHeight] = useState(0);
  const keepHeight = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setMinHeight((most) => Math.max(most, layout.height));
  return (
    <View style={[styles.box, { flexBasis }]}>
      <View style={[styles.words, { minHeight }]}>
        <View onLayout={keepHeight}>{words}</View>
      </View>
      {trend}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 5, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1, justifyContent: 'center' },
});
