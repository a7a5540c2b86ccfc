import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { usePollControls } from '../../../hooks/polling/usePollControls';
import { usePoll } from '../../../hooks/useAppState';
import { useRoutes } from '../../../hooks/useRoutes';
import type { PollStatus } from '../../../reducers/polls';
import type { Connection } from '../../../types/model';
import { describeTarget } from '../../../values/connections/describeTarget';
import { timeText } from '../../../values/numbers/durations';
import { TryRtuBanner } from '../../RtuOffer/TryRtuBanner';
import { Action } from '../../ui/Action';
import { ActivityDots } from '../../ui/ActivityDots';
import { AdapterBanner } from '../../ui/AdapterBanner';
import { HeadBand } from '../../ui/Bands';
import { Banner } from '../../ui/Banner';
import { TARGET_ICONS } from '../../ui/Icon';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { SwitchPill } from '../../ui/SwitchPill';
import { text } from '../../ui/textStyles';
import { CounterLine } from './CounterLine';
import { IntervalSheet } from './IntervalSheet';
import { RealInterval } from './RealInterval';

const STATUS_WORDS: Record<Exclude<PollStatus, 'polling'>, string> = {
  stopped: 'Stopped',
  starting: 'Starting',
  paused: 'Paused',
};

export function PollHead({ connection }: { connection: Connection }): ReactNode {
  const navigation = useRoutes();
  const { id: connectionId, target } = connection;
  const status = usePoll(connectionId, (poll) => poll.status);
  const stoppedBy = usePoll(connectionId, (poll) => poll.stoppedBy);
  const logEnd = usePoll(connectionId, (poll) => poll.logEnd);
  const [editingInterval, setEditingInterval] = useState(false);
  const { start, stop } = usePollControls(connectionId);
  const edit = (): void => navigation.navigate('ConnectionEditor', { type: target.type, connectionId });

  return (
    <View>
      <HeadBand
        icon={TARGET_ICONS[target.type]}
        title={connection.name}
        detail={describeTarget(target)}
        status={
          status === 'polling' ? (
            <ActivityDots connectionId={connectionId} />
          ) : (
            <Text style={text.detail}>{`· ${STATUS_WORDS[status]}`}</Text>
          )
        }
      >
        <Action label="Edit" accessibilityLabel="Edit connection" onPress={edit} />
      </HeadBand>
      <SwitchPill label="Polling" value={status !== 'stopped'} onChange={(on) => (on ? start() : stop())}>
        <View>
          <Action
            label={`every ${connection.pollMs} ms`}
            accessibilityLabel={`Poll interval, ${connection.pollMs} ms`}
            onPress={() => setEditingInterval(true)}
          />
          {status === 'polling' && <RealInterval connection={connection} />}
        </View>
      </SwitchPill>
      <CounterLine connectionId={connectionId} />
      {target.type === 'tcp' && <OfflineBanner />}
      <TryRtuBanner connection={connection} />
      {stoppedBy && target.type === 'rtu' && (
        <AdapterBanner failure={stoppedBy} adapterId={target.adapterId} onRetry={start} onEdit={edit} />
      )}
      {logEnd && <Banner tone="notice" message={`${logEnd.cause}, at ${timeText(logEnd.at)}`} />}
      {editingInterval && (
        <Portal>
          <IntervalSheet connection={connection} onClose={() => setEditingInterval(false)} />
        </Portal>
      )}
    </View>
  );
}
