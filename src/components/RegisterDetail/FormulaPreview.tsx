import type { ReactNode } from 'react';

import { useFeed } from '../../hooks/useAppState';
import { feedState } from '../../reducers/feedState';
import type { Row } from '../../values/registers/rows';
import { shownText, withUnit } from '../../values/registers/shownValue';
import { FieldNote } from '../forms/FieldFrame';

export function FormulaPreview({ connectionId, row }: { connectionId: string; row: Row }): ReactNode {
  const feed = useFeed(connectionId, row.block);
  const cells = feed?.lastGood?.cells;
  if (row.mode?.radix) return <FieldNote hint="Hex and binary show the raw word, without the formula." />;
  if (!cells || !row.formula) return <FieldNote hint="x is the raw value, as in x/10 or x*0.1-273.15" />;
  const raw = shownText({ ...row, formula: null }, cells);
  const stale = feedState(feed).isCurrent ? '' : ' (not live)';
  return <FieldNote hint={`Preview: x = ${raw} gives ${withUnit(row, shownText(row, cells))}${stale}`} />;
}
