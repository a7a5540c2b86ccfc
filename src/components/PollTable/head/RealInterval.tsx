import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '../../../constants/colors';
import { usePacedPoll } from '../../../hooks/polling/usePacedPoll';
import type { Connection } from '../../../types/model';
import { intervalText } from '../../../values/numbers/durations';

const LINE_HEIGHT = 15;

/** Cycles that overrun follow back to back, so their length is the interval that the user gets. */
export function RealInterval({ connection }: { connection: Connection }): ReactNode {
  const interval = usePacedPoll(connection.id, 'numbers', ({ cycle }) =>
    cycle && cycle.busyMs > connection.pollMs ? intervalText(cycle.busyMs) : null,
  );
  return interval && <Text style={styles.note}>{`really ${interval}`}</Text>;
}

const styles = StyleSheet.create({
  // It stands in the padding of the button above, so that no row moves under a finger when it comes and goes.
  note: {
    marginTop: -LINE_HEIGHT,
    lineHeight: LINE_HEIGHT,
    fontSize: 12,
    fontWeight: '600',
    color: colors.notice,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
