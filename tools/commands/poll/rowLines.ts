import type { Cells } from '../../../src/modbus/pdu/pdu';
import type { Block } from '../../../src/types/model';
import { registerKey } from '../../../src/values/registers/addressing';
import { type Row, rowsOf } from '../../../src/values/registers/rows';
import { CycleReads, type Readers } from '../../../src/values/registers/scale';
import { showValue, valueOf } from '../../../src/values/registers/shownValue';

/** The rows that the map lists, or all of a block for which it lists none. */
function listedRows(block: Block): Row[] {
  const listed = rowsOf(block).filter(({ address }) => block.registers[address]);
  return listed.length > 0 ? listed : rowsOf(block);
}

/** For a whole cycle, as a scale register may lie in a later block. Null cells are a failed read. */
export function rowLines(cycle: number, readings: Map<Block, Cells | null>, readers: Readers): string[] {
  const reads = new CycleReads(readers);
  const samples = Array.from(readings, ([block, cells]) => ({
    block,
    cells,
    peers: reads.add(block, cells),
  }));
  return samples.flatMap(({ block, cells, peers }) =>
    listedRows(block).map((row) =>
      JSON.stringify({
        cycle,
        register: registerKey(block, row.address),
        name: row.alias,
        shown: cells ? showValue({ ...row, unit: '' }, valueOf(row, cells, peers)) : undefined,
        unit: row.unit,
      }),
    ),
  );
}
