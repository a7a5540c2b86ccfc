import { FlashList } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFrames } from '../../hooks/useFrames';
import { usePollControls } from '../../hooks/usePollControls';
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
  const { frames, isFrozen, freeze } = useFrames(connection.id);
  const { resetCounters } = usePollControls(connection.id);

  const reset = (): void => {
    freeze(false);
    resetCounters();
  };
  const head = (
    <View style={styles.head}>
      <Statistics connection={connection} />
      <SectionBand
        title={`Frames: ${frames.length}`}
        detail={isFrozen ? 'Frozen, newest first' : 'Newest first'}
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
          icon={isFrozen ? 'play' : 'pause'}
          label={isFrozen ? 'Resume frames' : 'Freeze frames'}
          onPress={() => freeze(!isFrozen)}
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
