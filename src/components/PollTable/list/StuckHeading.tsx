import {
  type ReactNode,
  type Ref,
  type RefObject,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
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

/** The last heading that has passed the table's top edge, and how far it is pushed up. */
function findStuck(table: Table, headings: number[], height: number): { index: number; lift: number } | null {
  const edge = table.getAbsoluteLastScrollOffset() - table.getFirstItemOffset();
  const topOf = (index: number): number => (table.getLayout(index)?.y ?? Infinity) - edge;
  const firstVisible = table.getFirstVisibleIndex();
  const place = headings.findLastIndex((index) => index <= firstVisible);
  const index = headings[place];
  if (place < 0 || topOf(index) >= 0) return null;
  // With very large text it would cover the rows that it names.
  const isTooTall = height > table.getWindowSize().height / 2;
  return { index, lift: isTooTall ? height : Math.max(0, height - topOf(headings[place + 1])) };
}

/**
 * Keeps the heading of the top rows in view. FlashList's own sticky headers are not placed again when
 * rows change their height, as failing ones do, and would leave one unit's heading over another's rows.
 */
export function StuckHeading({ ref, table, items, renderHeading }: Props): ReactNode {
  const headings = useMemo(() => items.flatMap((item, index) => (isRow(item) ? [] : index)), [items]);
  const [index, setIndex] = useState(-1);
  const [lift, setLift] = useState(0);
  // The list's figure for it is out of date once the heading has scrolled far away.
  const height = useRef(0);
  const place = (): void => {
    const stuck = table.current?.getLayout(0) && findStuck(table.current, headings, height.current);
    setIndex(stuck?.index ?? -1);
    setLift(stuck?.lift ?? 0);
  };
  useImperativeHandle(ref, () => place);

  const block = items[index];
  if (!block || isRow(block)) return null;
  return (
    <View
      testID="stuck heading"
      style={[styles.heading, { top: -lift }]}
      onLayout={({ nativeEvent }) => {
        height.current = nativeEvent.layout.height;
        place();
      }}
    >
      {renderHeading(block)}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { position: 'absolute', left: 0, right: 0, zIndex: 1 } });
