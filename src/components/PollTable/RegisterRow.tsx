import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import { useFeedState } from '../../hooks/useAppState';
import { useLastValue } from '../../hooks/usePacedPoll';
import { registerKey, spanText } from '../../values/registers/addressing';
import { isWritable, type Row, whyNoValue } from '../../values/registers/rows';
import { withUnit } from '../../values/registers/shownValue';
import type { Plot } from '../../values/registers/trend';
import { Icon } from '../ui/Icon';
import { shortName } from '../ui/shortName';
import { layout, text } from '../ui/textStyles';
import { Trend } from '../ui/Trend';

const SPARKLINE: Plot = { width: 52, height: 20, slots: 27 };

interface Props {
  connectionId: string;
  row: Row;
  onOpen(row: Row): void;
  onWrite(row: Row): void;
}

/**
 * Bare text, which costs far less to render on every reply than the Text around it.
 * Not memoised: when the row fails or goes live, it must show the value that goes with that.
 */
function Value({ connectionId, row }: Pick<Props, 'connectionId' | 'row'>): string {
  return withUnit(row, useLastValue(connectionId, row));
}

export const RegisterRow = memo(function RegisterRow({
  connectionId,
  row,
  onOpen,
  onWrite,
}: Props): ReactNode {
  const { isCurrent, isStale, problem } = useFeedState(connectionId, row.block.id);
  return (
    <Pressable
      role="button"
      testID={registerKey(row.block, row.address)}
      accessibilityHint={
        isWritable(row) ? 'Opens Register Detail. Long press to write.' : 'Opens Register Detail'
      }
      onPress={() => onOpen(row)}
      onLongPress={() => onWrite(row)}
      style={({ pressed }) => [styles.row, problem !== null && styles.failed, pressed && layout.pressed]}
    >
      <View style={styles.name}>
        <Text style={text.monoDetail}>{spanText(row.address, row.width)}</Text>
        {row.alias !== '' && <Text style={styles.alias}>{shortName(row.alias)}</Text>}
      </View>
      <View style={styles.reading}>
        <Text testID="value" style={isCurrent ? styles.value : styles.staleValue}>
          <Value connectionId={connectionId} row={row} />
        </Text>
        <View>
          <Trend connectionId={connectionId} row={row} plot={SPARKLINE} />
          {isStale && <Text style={styles.notLive}>not live</Text>}
        </View>
      </View>
      {!row.mode && <Text style={styles.reason}>{whyNoValue(row)}</Text>}
      {problem !== null && (
        <View style={styles.problem}>
          <Icon name="alert-circle" size={16} color={colors.failure} />
          <Text style={[text.failure, layout.shrink]}>{problem}</Text>
        </View>
      )}
    </Pressable>
  );
});

const value = { ...text.mono, fontSize: 18, flexShrink: 1, textAlign: 'right' } as const;

const styles = StyleSheet.create({
  // A long value moves to a line of its own, and is never cut.
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.small,
    paddingHorizontal: space.side,
    paddingVertical: space.tight,
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
  failed: { backgroundColor: colors.failureBackground, borderColor: colors.page },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  alias: { ...text.strong, fontSize: 15 },
  reading: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
  },
  value,
  staleValue: { ...value, color: colors.secondaryText },
  notLive: { fontSize: 12, color: colors.secondaryText, textAlign: 'right' },
  reason: { ...text.detail, width: '100%' },
  problem: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
