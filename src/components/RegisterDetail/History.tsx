import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { MAX_SAMPLES } from '../../constants/limits';
import { space } from '../../constants/metrics';
import { useFeed } from '../../hooks/useAppState';
import { feedState } from '../../reducers/feedState';
import { timeText } from '../../values/numbers/durations';
import type { Row } from '../../values/registers/rows';
import { NO_VALUE, shownText, withUnit } from '../../values/registers/shownValue';
import { extremesOf } from '../../values/registers/trend';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';
import { text } from '../ui/textStyles';
import { Trend, TREND_INSET } from '../ui/Trend';

const CHART_HEIGHT = 100;

/** The chart of the last samples, with min, max and last. */
export function History({ connectionId, row }: { connectionId: string; row: Row }): ReactNode {
  const feed = useFeed(connectionId, row.block);
  const [width, setWidth] = useState(0);
  if (!feed)
    return <Text style={[text.detail, styles.box]}>No samples yet. Start polling to see the trend.</Text>;

  const { samples, lastGood } = feed;
  const { isCurrent, problem } = feedState(feed);
  const extremes = extremesOf(row, samples);
  const min = withUnit(row, extremes?.min ?? NO_VALUE);
  const max = withUnit(row, extremes?.max ?? NO_VALUE);
  const last = withUnit(row, lastGood?.cells ? shownText(row, lastGood.cells) : NO_VALUE);
  const plot = { width: width - 2 * TREND_INSET, height: CHART_HEIGHT, slots: Math.max(2, samples.length) };
  const latestAt = samples[samples.length - 1].at;

  return (
    <>
      {problem && <Banner tone="failure" message={problem} />}
      <View style={styles.box}>
        <View
          accessible
          role="img"
          aria-label={`Chart of the last ${samples.length} samples, from ${min} to ${max}`}
        >
          <Text style={text.monoDetail}>{max}</Text>
          <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {width > 0 && <Trend connectionId={connectionId} row={row} plot={plot} />}
          </View>
          <Text style={text.monoDetail}>{min}</Text>
          <View style={styles.times}>
            <Text style={text.detail}>{timeText(samples[0].at)}</Text>
            <Text style={text.detail}>{`${samples.length} of ${MAX_SAMPLES} samples`}</Text>
            <Text style={text.detail}>{timeText(latestAt)}</Text>
          </View>
        </View>
        <Facts
          facts={[
            { label: isCurrent ? 'Last' : 'Last (not live)', text: last, mono: true },
            { label: 'Min', text: min, mono: true },
            { label: 'Max', text: max, mono: true },
          ]}
        />
      </View>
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
