import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef } from 'react';

import type { Block } from '../../types/model';
import type { Row } from '../../values/registers/rows';

type Table = FlashListRef<Block | Row>;

function showHeading(table: Table, index: number): void {
  const { startIndex, endIndex } = table.computeVisibleIndices();
  // The first block comes with the head, which scrolls on a short screen.
  if (index === 0) table.scrollToTop({ animated: false });
  else if (index <= startIndex || index >= endIndex) void table.scrollToIndex({ index, animated: false });
}

/** Scrolls to a block that was added, or that `follow` was told is about to move. */
export function useBlockInView(
  blocks: Block[],
  items: (Block | Row)[],
): [table: RefObject<Table | null>, follow: (block: Block) => void] {
  const table = useRef<Table>(null);
  const shownBlocks = useRef(blocks);
  const movedId = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      // The list needs a frame to lay out its new rows.
      const frame = requestAnimationFrame(() => {
        const known = new Set(shownBlocks.current.map(({ id }) => id));
        const block = blocks.find(({ id }) => id === movedId.current || !known.has(id));
        shownBlocks.current = blocks;
        movedId.current = null;
        if (block && table.current) showHeading(table.current, items.indexOf(block));
      });
      return () => cancelAnimationFrame(frame);
    }, [blocks, items]),
  );
  return [table, ({ id }) => (movedId.current = id)];
}
