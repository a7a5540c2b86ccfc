import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useReplugged } from '../../hooks/useAdapters';
import { usePoll } from '../../hooks/useAppState';
import { describeFailure } from '../../modbus/messages/failure';
import type { Poll } from '../../reducers/polls';
import type { Connection, LastStatus } from '../../types/model';
import { switchedOn } from '../../values/connections/units';
import { ActivityDots } from '../ui/ActivityDots';
import { Icon, type IconName } from '../ui/Icon';
import { layout, text } from '../ui/textStyles';

type Health = LastStatus | 'waiting';

const LOOKS: Record<Health, { label: string; icon: IconName; color: string }> = {
  ok: { label: 'OK', icon: 'check-circle', color: colors.good },
  error: { label: 'Error', icon: 'alert-circle', color: colors.failure },
  never: { label: 'Not polled', icon: 'circle-outline', color: colors.secondaryText },
  waiting: { label: 'Waiting', icon: 'clock-outline', color: colors.secondaryText },
};

/** A running poll is OK only while it has values, and all that it polls are live. */
function healthOf({ status, lastStatus, feeds }: Poll, connection: Connection): Health {
  if (status === 'stopped' || lastStatus !== 'ok') return lastStatus;
  const read = switchedOn(connection, connection.blocks).flatMap(({ id }) => feeds[id] ?? []);
  return read.length > 0 && read.every((feed) => feed.live) ? 'ok' : 'waiting';
}

export function ConnectionStatus({ connection }: { connection: Connection }): ReactNode {
  const { id, target } = connection;
  const status = usePoll(id, (poll) => poll.status);
  const health = usePoll(id, (poll) => healthOf(poll, connection));
  const stoppedBy = usePoll(id, (poll) => poll.stoppedBy);
  const isReplugged = useReplugged(stoppedBy, target.type === 'rtu' ? target.adapterId : undefined);
  const { label, icon, color } =
    stoppedBy && !isReplugged ? { ...LOOKS.error, label: describeFailure(stoppedBy) } : LOOKS[health];
  return (
    <View>
      <View style={styles.line}>
        <Icon name={icon} size={16} color={color} />
        <Text style={[text.detail, layout.shrink, { color }]}>{label}</Text>
      </View>
      {status !== 'stopped' && <Text style={text.detail}>{status === 'paused' ? 'Paused' : 'Polling'}</Text>}
      {status === 'polling' && <ActivityDots connectionId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.tight } });
