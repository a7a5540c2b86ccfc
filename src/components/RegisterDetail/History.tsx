import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { MAX_SAMPLES } from '../../constants/limits';
import { space } from '../../constants/metrics';
import { usePacedPoll } from '../../hooks/polling/usePacedPoll';
import { useFeedState, usePoll } from '../../hooks/useAppState';
import { isBitCode } from '../../modbus/pdu/pdu';
import type { Poll } from '../../reducers/polls';
import { timeText } from '../../values/numbers/durations';
import type { Row } from '../../values/registers/rows';
import type { Sample } from '../../values/registers/sample';
import { showExtreme } from '../../values/registers/series';
import { NO_VALUE, rawText, showBriefly, valueOf } from '../../values/registers/shownValue';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';
import { text } from '../ui/textStyles';
import { Trend, TREND_INSET } from '../ui/Trend';

const CHART_HEIGHT = 100;
const NO_SAMPLES: readonly Sample[] = [];

interface Props {
  connectionId: string;
  row: Row;
}

function samplesOf(poll: Poll, row: Row): readonly Sample[] {
  return poll.feeds[row.block.id]?.samples ?? NO_SAMPLES;
}

function lastValue({ feeds }: Poll, row: Row): string {
  const sample = feeds[row.block.id]?.lastGood;
  return sample ? showBriefly(row, valueOf(row, sample.cells, sample.peers)) : NO_VALUE;
}

function rawWords({ feeds }: Poll, { block, offset, width }: Row): string {
  const cells = feeds[block.id]?.lastGood?.cells;
  return cells ? rawText(cells, offset, width) : NO_VALUE;
}

function Chart({ connectionId, row }: Props): ReactNode {
  const samples = usePacedPoll(connectionId, 'drawings', (poll) => samplesOf(poll, row));
  const [width, setWidth] = useState(0);
  const count = samples.length;
  const plot = useMemo(
    () => ({ width: width - 2 * TREND_INSET, height: CHART_HEIGHT, slots: Math.max(2, count) }),
    [width, count],
  );
  if (count === 0) return null;
  const min = showExtreme(row, samples, 'min');
  const max = showExtreme(row, samples, 'max');
  return (
    <View accessible role="img" aria-label={`Chart of the last ${count} samples, from ${min} to ${max}`}>
      <Text style={text.monoDetail}>{max}</Text>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Trend connectionId={connectionId} row={row} plot={plot} />}
      </View>
      <Text style={text.monoDetail}>{min}</Text>
      <View style={styles.times}>
        <Text style={text.detail}>{timeText(samples[0].at)}</Text>
        <Text style={text.detail}>{`${count} of ${MAX_SAMPLES} samples`}</Text>
        <Text style={text.detail}>{timeText(samples[count - 1].at)}</Text>
      </View>
    </View>
  );
}

/** All at one pace, so that the last value never lies outside min and max. */
function Figures({ connectionId, row, isCurrent }: Props & { isCurrent: boolean }): ReactNode {
  const last = usePacedPoll(connectionId, 'numbers', (poll) => lastValue(poll, row));
  const raw = usePacedPoll(connectionId, 'numbers', (poll) => rawWords(poll, row));
  const min = usePacedPoll(connectionId, 'numbers', (poll) => showExtreme(row, samplesOf(poll, row), 'min'));
  const max = usePacedPoll(connectionId, 'numbers', (poll) => showExtreme(row, samplesOf(poll, row), 'max'));
  const figures = {
    [isCurrent ? 'Last' : 'Last (not live)']: last,
    ...(!isBitCode(row.block.functionCode) && { 'Raw words': raw }),
    ...(row.codec.isCharted && { Min: min, Max: max }),
  };
  return (
    <Facts facts={Object.entries(figures).map(([label, figure]) => ({ label, text: figure, mono: true }))} />
  );
}

/** The chart of the last samples, with the last value, its words, min and max. */
export function History({ connectionId, row, isOff }: Props & { isOff: boolean }): ReactNode {
  const hasSamples = usePoll(connectionId, (poll) => samplesOf(poll, row).length > 0);
  const isStopped = usePoll(connectionId, (poll) => poll.status === 'stopped');
  const { isCurrent, problem } = useFeedState(connectionId, row.block.id);
  return (
    <>
      {isOff ? (
        <Banner tone="notice" message="Polling switched off" advice="Switch it on in the block’s menu." />
      ) : (
        problem && <Banner tone="failure" message={problem} />
      )}
      {hasSamples ? (
        <View style={styles.box}>
          {row.codec.isCharted && <Chart connectionId={connectionId} row={row} />}
          <Figures connectionId={connectionId} row={row} isCurrent={isCurrent} />
        </View>
      ) : (
        <Text style={[text.detail, styles.box]}>
          {isStopped ? 'No samples yet. Start polling to see the trend.' : 'No samples yet.'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.side, paddingTop: space.medium, gap: space.small },
  plot: {
    height: CHART_HEIGHT + 2 * TREND_INSET + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.pressed,
  },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.small },
});
