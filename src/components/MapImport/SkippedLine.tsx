import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space } from '../../constants/metrics';
import type { SkippedRow } from '../../maps/tables/sheet';
import { text } from '../ui/textStyles';

export function SkippedLine({ row }: { row: SkippedRow }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text style={text.body}>{`Line ${row.line}: ${row.reason}`}</Text>
      <Text numberOfLines={2} style={text.monoDetail}>
        {row.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.side,
    paddingVertical: space.small,
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
});
