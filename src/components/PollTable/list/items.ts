import type { FlashListRef } from '@shopify/flash-list';

import type { Block } from '../../../types/model';
import type { Section } from '../../../values/connections/rowFilter';
import type { Row } from '../../../values/registers/rows';

/** A block stands for its heading. */
export type Item = Block | Row;
export type Table = FlashListRef<Item>;

export const isRow = (item: Item): item is Row => 'block' in item;
export const keyOf = (item: Item): string => (isRow(item) ? `${item.block.id}:${item.address}` : item.id);
export const typeOf = (item: Item): string => (isRow(item) ? 'row' : 'header');

export function itemsOf(sections: Section[], folded: ReadonlySet<string>): Item[] {
  const items: Item[] = [];
  for (const { block, rows } of sections) items.push(block, ...(folded.has(block.id) ? [] : rows));
  return items;
}
