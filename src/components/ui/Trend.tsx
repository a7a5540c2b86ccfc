import { lruMemoize } from '@reduxjs/toolkit';
import { type ReactNode, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/colors';
import { usePacedPoll } from '../../hooks/polling/usePacedPoll';
import { usePoll } from '../../hooks/useAppState';
import type { Row } from '../../values/registers/rows';
import type { Sample } from '../../values/registers/sample';
import { type Plot, trendPath } from '../../values/registers/trend';

/** Room for the line's own thickness at the edges. */
export const TREND_INSET = 2;

interface Props {
  connectionId: string;
  row: Row;
  plot: Plot;
}

/** Reads the samples itself, so that a reply renders the line and not the canvas around it. */
function Line({ connectionId, row, plot }: Props): ReactNode {
  const { id } = row.block;
  const draw = useMemo(
    () => lruMemoize((samples: readonly Sample[] = []) => trendPath(row, samples, plot)),
    [row, plot],
  );
  const path = usePacedPoll(connectionId, 'drawings', (poll) => draw(poll.feeds[id]?.samples));
  const isLive = usePoll(connectionId, (poll) => poll.feeds[id]?.live);
  if (!path) return null;
  return (
    <Path
      d={path}
      fill="none"
      stroke={isLive ? colors.focus : colors.outline}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Trend(props: Props): ReactNode {
  const width = props.plot.width + 2 * TREND_INSET;
  const height = props.plot.height + 2 * TREND_INSET;
  return (
    <Svg width={width} height={height} viewBox={`${-TREND_INSET} ${-TREND_INSET} ${width} ${height}`}>
      <Line {...props} />
    </Svg>
  );
}
