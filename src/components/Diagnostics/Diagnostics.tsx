import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useJobs, usePoll } from '../../hooks/useJobs';
import type { CapturedFrame } from '../../modbus/client/traffic';
import type { Connection } from '../../types/model';
import { Action } from '../ui/Action';
import { SectionBand } from '../ui/Bands';
import { BottomBar } from '../ui/BottomBar';
import { layout, text } from '../ui/textStyles';
import { FrameLine } from './FrameLine';
import { Statistics } from './Statistics';

/** New frames come in at the top, and the list must show them, not follow the old ones down. */
const STAY_AT_TOP = { disabled: true };

export function Diagnostics({ connection }: { connection: Connection }): ReactNode {
  const session = useJobs().catalog.session(connection.id);
  const [frozen, setFrozen] = useState<CapturedFrame[] | null>(null);
  // Frames stay out of the store. Its counters only say when to fetch them again.
  usePoll(connection.id, (poll) => (frozen ? null : poll.counters));
  const frames = frozen ?? session.traffic.frames().reverse();

  const reset = (): void => {
    setFrozen(null);
    session.resetCounters();
  };
  const head = (
    <View style={styles.head}>
      <Statistics connection={connection} />
      <SectionBand
        title={`Frames: ${frames.length}`}
        detail={frozen ? 'Frozen, newest first' : 'Newest first'}
      />
    </View>
  );

  return (
    <View style={layout.fill}>
      <View style={styles.terminal}>
        <FlashList
          data={frames}
          keyExtractor={({ serial }) => String(serial)}
          renderItem={({ item }) => <FrameLine frame={item} tcp={connection.target.type === 'tcp'} />}
          maintainVisibleContentPosition={STAY_AT_TOP}
          ListHeaderComponent={head}
          ListEmptyComponent={
            <Text style={[text.detail, styles.empty]}>No frames yet. Start polling to capture some.</Text>
          }
        />
      </View>
      <BottomBar>
        <Action
          stacked
          icon={frozen ? 'play' : 'pause'}
          label={frozen ? 'Resume frames' : 'Freeze frames'}
          onPress={() => setFrozen(frozen ? null : frames)}
        />
        <Action stacked icon="restore" label="Reset" onPress={reset} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  terminal: { flex: 1, backgroundColor: colors.terminal },
  head: { backgroundColor: colors.page },
  empty: { padding: space.side, color: colors.terminalNote },
});
