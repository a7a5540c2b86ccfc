import { type ReactNode, type Ref, type RefObject, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Block } from '../../../types/model';
import { isRow, type Item, type Table } from './items';

interface Props {
  /** Call it after each scroll and each layout of the table. */
  ref: Ref<() => void>;
  table: RefObject<Table | null>;
  items: Item[];
  renderHeading(block: Block): ReactNode;
}

/** The last heading that has passed the table's top edge, and how far the next one pushes it up. */
function findStuck(table: Table, headings: number[]): { index: number; lift: number } | null {
  const edge = table.getAbsoluteLastScrollOffset() - table.getFirstItemOffset();
  const topOf = (index: number): number => (table.getLayout(index)?.y ?? Infinity) - edge;
  const firstVisible = table.getFirstVisibleIndex();
  const place = headings.findLastIndex((index) => index <= firstVisible);
  const index = headings[place];
  if (place < 0 || topOf(index) >= 0) return null;
  return { index, lift: Math.max(0, (table.getLayout(index)?.height ?? 0) - topOf(headings[place + 1])) };
}

/**
 * Keeps the heading of the top rows in view. FlashList's own sticky headers are not placed again when
 * rows change their height, as failing ones do, and would leave one unit's heading over another's rows.
 */
export function StuckHeading({ ref, table, items, renderHeading }: Props): ReactNode {
  const headings = useMemo(() => items.flatMap((item, index) => (isRow(item) ? [] : index)), [items]);
  const [index, setIndex] = useState(-1);
  const [lift, setLift] = useState(0);
  useImperativeHandle(
    ref,
    () => () => {
      const stuck = table.current?.getLayout(0) && findStuck(table.current, headings);
      setIndex(stuck?.index ?? -1);
      setLift(stuck?.lift ?? 0);
    },
    [table, headings],
  );

  const block = items[index];
  if (!block || isRow(block)) return null;
  return (
    <View testID="stuck heading" style={[styles.heading, { top: -lift }]}>
      {renderHeading(block)}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { position: 'absolute', left: 0, right: 0, zIndex: 1 } });
