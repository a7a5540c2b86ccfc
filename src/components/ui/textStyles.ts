import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { MONO_FONT } from '../../constants/metrics';

export const text = StyleSheet.create({
  title: { fontSize: 20, fontWeight: 'bold', color: colors.text },
  strong: { fontSize: 16, fontWeight: 'bold', color: colors.text },
  body: { fontSize: 16, color: colors.text },
  detail: { fontSize: 14, color: colors.secondaryText },
  mono: { fontSize: 16, fontFamily: MONO_FONT, color: colors.text },
  monoDetail: { fontSize: 13, fontFamily: MONO_FONT, color: colors.secondaryText },
  failure: { fontSize: 14, color: colors.failure },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  pressed: { backgroundColor: colors.pressed },
});
