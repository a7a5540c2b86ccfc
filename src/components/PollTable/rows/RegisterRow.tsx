import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../../constants/metrics';
import { useShownValue } from '../../../hooks/polling/usePacedPoll';
import { useFeedState } from '../../../hooks/useAppState';
import type { FeedState } from '../../../reducers/feedState';
import { registerKey, spanText } from '../../../values/registers/addressing';
import { isWritable, type Row, whyNoValue } from '../../../values/registers/rows';
import type { Plot } from '../../../values/registers/trend';
import { shortName } from '../../ui/shortName';
import { layout, text } from '../../ui/textStyles';
import { Trend } from '../../ui/Trend';
import { ProblemLine } from '../ProblemLine';
import { WordsBox } from './WordsBox';

const SPARKLINE: Plot = { width: 52, height: 20, slots: 27 };
const SWITCHED_OFF: FeedState = { isCurrent: false, isStale: true, problem: null };

interface Props {
  connectionId: string;
  row: Row;
  /** Its unit is switched off. */
  isOff: boolean;
  onOpen(row: Row): void;
  onWrite(row: Row): void;
}

/**
 * Bare text, which costs far less to render on every reply than the Text around it.
 * Not memoised: when the row fails or goes live, it must show the value that goes with that.
 */
function Value({ connectionId, row }: Pick<Props, 'connectionId' | 'row'>): string {
  return useShownValue(connectionId, row);
}

export const RegisterRow = memo(function RegisterRow({
  connectionId,
  row,
  isOff,
  onOpen,
  onWrite,
}: Props): ReactNode {
  const feed = useFeedState(connectionId, row.block.id);
  const { isCurrent, isStale, problem } = isOff ? SWITCHED_OFF : feed;
  const { isQuantity, isCharted } = row.codec;
  const key = registerKey(row.block, row.address);
  const shown = (
    <Text testID="value" style={[isCurrent ? styles.value : styles.staleValue, !isQuantity && styles.words]}>
      <Value connectionId={connectionId} row={row} />
    </Text>
  );
  const trend = (
    <View>
      {isCharted && <Trend connectionId={connectionId} row={row} plot={SPARKLINE} />}
      {isStale && <Text style={styles.notLive}>{isOff ? 'polling off' : 'not live'}</Text>}
    </View>
  );
  return (
    <Pressable
      role="button"
      testID={key}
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
      {isQuantity ? (
        <View style={styles.reading}>
          {shown}
          {trend}
        </View>
      ) : (
        <WordsBox key={key} words={shown} trend={trend} />
      )}
      {!row.mode && <Text style={styles.reason}>{whyNoValue(row)}</Text>}
      <ProblemLine problem={problem} />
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
  words: { fontSize: 15, lineHeight: 19 },
  notLive: { fontSize: 12, color: colors.secondaryText, textAlign: 'right' },
  reason: { ...text.detail, width: '100%' },
});
