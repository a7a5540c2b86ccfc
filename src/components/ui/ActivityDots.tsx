import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { usePacedPoll } from '../../hooks/polling/usePacedPoll';

/** An odd number, so that the usual even block counts still move the lit dot. */
const DOTS = [0, 1, 2, 3, 4, 5, 6];

function Dot({ connectionId, place }: { connectionId: string; place: number }): ReactNode {
  const isLit = usePacedPoll(connectionId, 'numbers', (poll) => poll.counters.rx % DOTS.length === place);
  return <View style={isLit ? styles.lit : styles.dot} />;
}

/** The lit dot moves on with each reply. */
export function ActivityDots({ connectionId }: { connectionId: string }): ReactNode {
  return (
    <View aria-hidden style={styles.dots}>
      {DOTS.map((place) => (
        <Dot key={place} connectionId={connectionId} place={place} />
      ))}
    </View>
  );
}

const dot = { width: 5, height: 5, borderRadius: 3 };

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 2 },
  dot: { ...dot, backgroundColor: colors.pressed },
  lit: { ...dot, backgroundColor: colors.action },
});
