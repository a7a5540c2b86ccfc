import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';

import type { Block } from '../../../types/model';
import type { Item, Table } from './items';

function showHeading(table: Table, index: number): void {
  const { startIndex, endIndex } = table.computeVisibleIndices();
  // The first block comes with the head, which scrolls on a short screen.
  if (index === 0) table.scrollToTop({ animated: false });
  else if (index <= startIndex || index >= endIndex) void table.scrollToIndex({ index, animated: false });
}

/**
 * Scrolls to a block that was added, or that `follow` was told is about to move or fold.
 * If an added block is not among the items, `uncover` must bring it there.
 */
export function useBlockInView(
  blocks: Block[],
  items: Item[],
  uncover: () => void,
): [table: RefObject<Table | null>, follow: (block: Block) => void] {
  const table = useRef<Table>(null);
  const shownBlocks = useRef(blocks);
  const followedId = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const known = new Set(shownBlocks.current.map(({ id }) => id));
      const added = blocks.filter(({ id }) => !known.has(id));
      const listed = new Set(added.length > 0 ? items : []);
      if (added.some((block) => !listed.has(block))) return uncover();
      // The list needs a frame to lay out its new rows.
      const frame = requestAnimationFrame(() => {
        const block = added.at(0) ?? blocks.find(({ id }) => id === followedId.current);
        shownBlocks.current = blocks;
        followedId.current = null;
        if (block && table.current) showHeading(table.current, items.indexOf(block));
      });
      return () => cancelAnimationFrame(frame);
    }, [blocks, items, uncover]),
  );
  return [table, useCallback(({ id }) => void (followedId.current = id), [])];
}
