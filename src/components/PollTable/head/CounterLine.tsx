import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../../constants/colors';
import { space, TOUCH_SIZE } from '../../../constants/metrics';
import { usePacedPoll } from '../../../hooks/polling/usePacedPoll';
import { usePollControls } from '../../../hooks/polling/usePollControls';
import { usePoll } from '../../../hooks/useAppState';
import { useRoutes } from '../../../hooks/useRoutes';
import { Action } from '../../ui/Action';
import { Icon } from '../../ui/Icon';
import { layout, text } from '../../ui/textStyles';

interface Props {
  connectionId: string;
}

type CounterProps = Props & { name: 'tx' | 'rx' | 'err' };

/** Bare text, as it renders on every cycle. */
function Count({ connectionId, name }: CounterProps): string {
  return `${name.toUpperCase()} ${usePacedPoll(connectionId, 'numbers', (poll) => poll.counters[name])}`;
}

function Counter({ connectionId, name }: CounterProps): ReactNode {
  const isAlarming = usePoll(connectionId, (poll) => name === 'err' && poll.counters.err > 0);
  return (
    <Text testID={name} style={[text.mono, styles.counter, isAlarming && styles.errors]}>
      <Count connectionId={connectionId} name={name} />
    </Text>
  );
}

export const CounterLine = memo(function CounterLine({ connectionId }: Props): ReactNode {
  const { resetCounters } = usePollControls(connectionId);
  const navigation = useRoutes();
  return (
    <View style={styles.line}>
      <Pressable
        role="button"
        testID="counters"
        accessibilityHint="Opens Diagnostics"
        onPress={() => navigation.navigate('Diagnostics', { connectionId })}
        style={({ pressed }) => [styles.link, pressed && layout.pressed]}
      >
        <View style={styles.counters}>
          <Counter connectionId={connectionId} name="tx" />
          <Counter connectionId={connectionId} name="rx" />
          <Counter connectionId={connectionId} name="err" />
        </View>
        <Icon name="chevron-right" />
      </Pressable>
      <Action label="Reset" onPress={resetCounters} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.medium },
  link: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.side,
  },
  counters: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  counter: { fontSize: 15 },
  errors: { color: colors.failure },
});
