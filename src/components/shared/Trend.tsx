import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/colors';
import type { Sample } from '../../reducers/polls';
import type { Row } from '../../values/rows';
import { type Plot, trendPath } from '../../values/trend';

/** Room for the line's own thickness at the edges. */
export const TREND_INSET = 2;

interface Props {
  row: Row;
  samples: readonly Sample[];
  plot: Plot;
  live: boolean;
}

export function Trend({ row, samples, plot, live }: Props): ReactNode {
  const width = plot.width + 2 * TREND_INSET;
  const height = plot.height + 2 * TREND_INSET;
  return (
    <Svg width={width} height={height} viewBox={`${-TREND_INSET} ${-TREND_INSET} ${width} ${height}`}>
      <Path
        d={trendPath(row, samples, plot)}
        fill="none"
        stroke={live ? colors.focus : colors.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
