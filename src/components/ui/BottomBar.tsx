import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space } from '../../constants/metrics';

/** A screen's actions, within the thumb's reach and clear of the home bar. */
export function BottomBar({ children, column }: { children: ReactNode; column?: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (column ? space.small : 0);
  return <View style={[styles.bar, column ? styles.column : styles.row, { paddingBottom }]}>{children}</View>;
}

/** Ends a list that has no bar under it. */
export function BottomSpace(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page, borderTopWidth: DIVIDER_WIDTH, borderColor: colors.divider },
  row: { flexDirection: 'row' },
  column: { paddingHorizontal: space.side, paddingTop: space.small, gap: space.tight },
});
