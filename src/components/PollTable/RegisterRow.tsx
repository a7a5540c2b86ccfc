import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import { usePoll } from '../../hooks/useJobs';
import { feedState } from '../../reducers/feedState';
import { registerKey, spanText } from '../../values/addressing';
import { isWritable, type Row } from '../../values/rows';
import { NO_VALUE, shownText, withUnit } from '../../values/shownValue';
import type { Plot } from '../../values/trend';
import { Icon } from '../shared/Icon';
import { layout, text } from '../shared/textStyles';
import { Trend, TREND_INSET } from '../shared/Trend';

const SPARKLINE: Plot = { width: 52, height: 20, slots: 27 };

interface Props {
  connectionId: string;
  row: Row;
  onOpen(row: Row): void;
  onWrite(row: Row): void;
}

type LiveProps = Pick<Props, 'connectionId' | 'row'>;

/** The only part of a row that renders on every reply. */
function Reading({ connectionId, row }: LiveProps): ReactNode {
  const feed = usePoll(connectionId, (poll) => poll.feeds[row.block.id]);
  const cells = feed?.lastGood?.cells;
  const { isCurrent } = feedState(feed);
  return (
    <>
      <Text testID="value" style={isCurrent ? styles.value : styles.staleValue}>
        {cells ? withUnit(row, shownText(row, cells)) : NO_VALUE}
      </Text>
      <View style={styles.sparkline}>
        {feed && <Trend row={row} samples={feed.samples} plot={SPARKLINE} live={feed.live} />}
        {feed && !feed.live && <Text style={styles.notLive}>not live</Text>}
      </View>
    </>
  );
}

export const RegisterRow = memo(function RegisterRow({
  connectionId,
  row,
  onOpen,
  onWrite,
}: Props): ReactNode {
  const problem = usePoll(connectionId, (poll) => feedState(poll.feeds[row.block.id]).problem);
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
      <View style={styles.line}>
        <View style={styles.name}>
          <Text style={text.monoDetail}>{spanText(row.address, row.width)}</Text>
          {row.alias !== '' && (
            <Text style={styles.alias} numberOfLines={2}>
              {row.alias}
            </Text>
          )}
        </View>
        <View style={styles.reading}>
          <Reading connectionId={connectionId} row={row} />
        </View>
      </View>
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
  row: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.side,
    paddingVertical: space.tight,
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
  failed: { backgroundColor: colors.failureBackground, borderColor: colors.page },
  // A long value moves to a line of its own, and is never cut.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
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
  sparkline: { minWidth: SPARKLINE.width + 2 * TREND_INSET },
  notLive: { fontSize: 12, color: colors.secondaryText, textAlign: 'right' },
  problem: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
