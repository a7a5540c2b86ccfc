import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import { CORNER_RADIUS, space, TOUCH_SIZE } from '../../constants/metrics';
import { useLastCells } from '../../hooks/polling/useLastCells';
import { useFeedState } from '../../hooks/useAppState';
import { bitsOf } from '../../values/codecs/bits';
import { isWritable, type Row } from '../../values/registers/rows';
import type { BitGoal } from '../../values/writes/bitWrite';
import { shortName } from '../ui/shortName';
import { layout, text } from '../ui/textStyles';

const LAMP_SIZE = 28;
/** The least room for a lamp, at the usual text size. */
const NARROWEST = { named: 140, unnamed: 68 };

interface LampState {
  bit: number;
  name: string;
  /** Null before the first read. */
  isSet: boolean | null;
  isLive: boolean;
}

function LampFace({ bit, name, isSet, isLive }: LampState): ReactNode {
  const size = LAMP_SIZE * useWindowDimensions().fontScale;
  const glow = isLive ? colors.good : colors.secondaryText;
  const ink = { color: isLive ? colors.text : colors.secondaryText };
  return (
    <>
      <Text style={text.monoDetail}>{String(bit).padStart(2, '\u00a0')}</Text>
      <View
        style={[
          styles.lamp,
          { minWidth: size, minHeight: size },
          isSet && { backgroundColor: glow, borderColor: glow },
        ]}
      >
        <Text style={[text.monoDetail, isSet && styles.litDigit]}>
          {isSet === null ? '?' : Number(isSet)}
        </Text>
      </View>
      {name !== '' && <Text style={[text.detail, layout.shrink, ink]}>{shortName(name)}</Text>}
    </>
  );
}

function spoken({ bit, name, isSet, isLive }: LampState): string {
  const state = isSet === null ? 'not read' : `${Number(isSet)}${isLive ? '' : ', not live'}`;
  return `${`Bit ${bit} ${name}`.trimEnd()}: ${state}`;
}

interface LampProps extends LampState {
  columns: number;
  onWrite?(goal: BitGoal): void;
}

const Lamp = memo(function Lamp({ columns, onWrite, ...state }: LampProps): ReactNode {
  const { bit, isSet, isLive } = state;
  return (
    <Pressable
      role={onWrite ? 'button' : 'img'}
      aria-label={spoken(state)}
      onPress={onWrite && (() => onWrite({ bit, isSet: isLive ? !isSet : null }))}
      style={({ pressed }) => [
        styles.cell,
        { width: `${100 / columns}%` },
        pressed && onWrite && layout.pressed,
      ]}
    >
      <LampFace {...state} />
    </Pressable>
  );
});

interface Props {
  connectionId: string;
  row: Row;
  onWrite(goal: BitGoal): void;
}

/** A numbered lamp for each bit, if the row has any. */
export function BitLamps({ connectionId, row, onWrite }: Props): ReactNode {
  const cells = useLastCells(connectionId, row.block.id);
  const { isCurrent: isLive } = useFeedState(connectionId, row.block.id);
  const { width, fontScale } = useWindowDimensions();
  const bits = bitsOf(row, cells ?? new Uint16Array(row.block.quantity));
  if (bits.length === 0) return null;

  const narrowest = NARROWEST[row.names.size > 0 ? 'named' : 'unnamed'] * fontScale;
  const columns = [4, 2].find((count) => count * narrowest <= width - 2 * space.side) ?? 1;
  const canWrite = isWritable(row);
  return (
    <View style={styles.panel}>
      <Text style={text.detail}>
        {`Bits${isLive ? '' : ' (not live)'}${canWrite ? ' · tap one to change it' : ''}`}
      </Text>
      <View style={styles.grid}>
        {bits.map(({ bit, name, isSet }) => (
          <Lamp
            key={bit}
            {...{ bit, name, isLive, columns }}
            isSet={cells && isSet}
            onWrite={canWrite ? onWrite : undefined}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.side, paddingTop: space.medium },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.tight,
    paddingRight: space.tight,
    borderRadius: CORNER_RADIUS,
  },
  lamp: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: TOUCH_SIZE,
    borderColor: colors.outline,
  },
  litDigit: { color: colors.onAccent },
});
