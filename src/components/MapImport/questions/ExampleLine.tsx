import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { space } from '../../../constants/metrics';
import type { LiveReads } from '../../../hooks/maps/useLiveReads';
import { blocksFor } from '../../../maps/blocksFor';
import type { MapValue } from '../../../maps/mapValue';
import type { Failure } from '../../../modbus/messages/failure';
import { hex } from '../../../modbus/pdu/bytes';
import type { Block, ConnectionSettings } from '../../../types/model';
import { canRead, DEFAULT_UNIT } from '../../../values/input/connectionForm';
import { accept, type Parsed, reject } from '../../../values/input/parsed';
import { type Row, rowAt } from '../../../values/registers/rows';
import { CycleReads, Readers } from '../../../values/registers/scale';
import { showValue, valueOf } from '../../../values/registers/shownValue';
import { shortName } from '../../ui/shortName';
import { layout, text } from '../../ui/textStyles';
import { placeOf } from '../preview/previewText';

const LONGEST_NAME = 30;

export interface Example {
  value: MapValue;
  row: Row;
  /** The value's own, and that of its scale register. */
  blocks: Block[];
}

/** Null for a unit that the device's framing cannot read. */
export function exampleOf(value: MapValue, device: ConnectionSettings | null): Example | null {
  const unitId = value.unitId ?? device?.defaultUnit ?? DEFAULT_UNIT;
  if (device && !canRead(device.target, unitId)) return null;
  const blocks = blocksFor([value], { unitIds: [unitId] }).map((block, at) => ({ ...block, id: String(at) }));
  const [row] = blocks.flatMap((block) => rowAt(block, value.address) ?? []);
  return { value, row, blocks };
}

/** Most answers are wrong ones, so a read that fails is no fault here. */
function briefCause(failure: Failure): string {
  return failure.kind === 'exception' ? `exception ${hex(failure.code, 2)}` : 'no answer';
}

/** What the Poll Table would show. */
function liveText({ row, blocks }: Example, { outcomeOf }: LiveReads): Parsed<string> {
  const own = outcomeOf(row.block);
  if (!own || !blocks.every(outcomeOf)) return accept('…');
  if (!own.ok) return reject(briefCause(own.failure));
  const cycle = new CycleReads(new Readers(blocks));
  const [peers] = blocks.map((block) => {
    const outcome = outcomeOf(block);
    return cycle.add(block, outcome?.ok ? outcome.cells : null);
  });
  return accept(showValue(row, valueOf(row, own.cells, peers)));
}

/** Without a device to read, it shows the row's formula. */
export function ExampleLine({ example, reads }: { example: Example; reads: LiveReads | null }): ReactNode {
  const { alias, formula } = example.value.settings;
  const shown = reads ? liveText(example, reads) : accept(formula);
  return (
    <View style={styles.line}>
      <Text
        style={[text.detail, layout.shrink]}
      >{`${placeOf(example.value)} ${shortName(alias, LONGEST_NAME)}`}</Text>
      <Text style={[shown.ok ? text.mono : text.detail, styles.value]}>
        {shown.ok ? shown.value : shown.error}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
