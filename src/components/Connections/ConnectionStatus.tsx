import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { usePoll } from '../../hooks/useAppState';
import type { Connection, LastStatus } from '../../types/model';
import { ActivityDots } from '../ui/ActivityDots';
import { Icon, type IconName } from '../ui/Icon';
import { text } from '../ui/textStyles';

const LAST_STATUS: Record<LastStatus, { label: string; icon: IconName; color: string }> = {
  ok: { label: 'OK', icon: 'check-circle', color: colors.good },
  error: { label: 'Error', icon: 'alert-circle', color: colors.failure },
  never: { label: 'Not polled', icon: 'circle-outline', color: colors.secondaryText },
};

export function ConnectionStatus({ connection }: { connection: Connection }): ReactNode {
  const status = usePoll(connection.id, (poll) => poll.status);
  const { label, icon, color } = LAST_STATUS[usePoll(connection.id, (poll) => poll.lastStatus)];
  return (
    <View>
      <View style={styles.line}>
        <Icon name={icon} size={16} color={color} />
        <Text style={[text.detail, { color }]}>{label}</Text>
      </View>
      {status !== 'stopped' && <Text style={text.detail}>{status === 'paused' ? 'Paused' : 'Polling'}</Text>}
      {status === 'polling' && <ActivityDots connectionId={connection.id} />}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.tight } });
