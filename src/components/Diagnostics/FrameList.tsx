import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { type FrozenFrames, useFrames } from '../../hooks/diagnostics/useFrames';
import { framingOf } from '../../modbus/link/route';
import type { Connection } from '../../types/model';
import { SectionBand } from '../ui/Bands';
import { List } from '../ui/List';
import { text } from '../ui/textStyles';
import { FrameLine } from './FrameLine';

/** New frames come in at the top, and the list must show them, not follow the old ones down. */
const STAY_AT_TOP = { disabled: true };

export function FrameList({
  connection,
  frozen,
}: {
  connection: Connection;
  frozen: FrozenFrames;
}): ReactNode {
  const frames = useFrames(connection.id, frozen);
  const framing = framingOf(connection.target);
  return (
    <View style={styles.terminal}>
      <SectionBand
        title={`Frames: ${frames.length}`}
        detail={frozen ? 'Frozen, newest first' : 'Newest first'}
      />
      <List
        data={frames}
        keyExtractor={({ serial }) => String(serial)}
        renderItem={({ item }) => <FrameLine {...item} framing={framing} />}
        maintainVisibleContentPosition={STAY_AT_TOP}
        ListEmptyComponent={
          <Text style={[text.detail, styles.empty]}>No frames yet. Start polling to capture some.</Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  terminal: { flex: 1, backgroundColor: colors.terminal },
  empty: { padding: space.side, color: colors.terminalNote },
});
