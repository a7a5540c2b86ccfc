import type { Block, Connection } from '../../types/model';
import { filterRows, type RowFilter } from '../../values/connections/rowFilter';
import type { Row } from '../../values/registers/rows';

/** The row that the table lists after this one, whose block may have edits that are not saved yet. */
export function nextRow(
  { blocks, units }: Connection,
  { block, address }: Row,
  filter: RowFilter,
): Row | undefined {
  const listed = (of: Block): Row[] => filterRows({ blocks: [of], units }, filter)[0]?.rows ?? [];
  let next = listed(block).find((row) => row.address > address);
  for (const later of blocks.slice(blocks.findIndex(({ id }) => id === block.id) + 1))
    next ??= listed(later)[0];
  return next;
}
