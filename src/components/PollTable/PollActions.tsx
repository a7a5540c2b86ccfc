import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { MAX_BLOCKS } from '../../constants/limits';
import { space } from '../../constants/metrics';
import { useJobs, usePoll, useRoutes } from '../../hooks/useJobs';
import { usePacedPoll } from '../../hooks/usePacedPoll';
import { TOO_MANY_BLOCKS } from '../../jobs/connections/connectionEdits';
import type { Connection } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { text } from '../ui/textStyles';

function LoggedRows({ connectionId }: { connectionId: string }): ReactNode {
  const rowCount = usePacedPoll(connectionId, 'numbers', (poll) => poll.log?.rowCount ?? 0);
  return <Text style={[text.detail, styles.logged]}>{`Logging: ${countText(rowCount, 'row')}`}</Text>;
}

export function PollActions({ connection }: { connection: Connection }): ReactNode {
  const { catalog, services } = useJobs();
  const navigation = useRoutes();
  const connectionId = connection.id;
  const isPolling = usePoll(connectionId, (poll) => poll.status === 'polling');
  const isLogging = usePoll(connectionId, (poll) => poll.log !== null);

  const addBlock = (): void => {
    if (connection.blocks.length < MAX_BLOCKS) navigation.navigate('BlockEditor', { connectionId });
    else services.notify('error', TOO_MANY_BLOCKS);
  };
  const toggleLog = (): void => {
    if (isLogging) catalog.session(connectionId).sink.endLog();
    else if (isPolling) catalog.session(connectionId).startLog();
    else services.notify('info', 'Start polling first: a log records what is polled');
  };

  return (
    <View>
      {isLogging && <LoggedRows connectionId={connectionId} />}
      <BottomBar>
        <Action stacked icon="plus" label="Add block" onPress={addBlock} />
        <Action
          stacked
          look={isLogging ? 'danger' : 'text'}
          icon={isLogging ? 'stop-circle-outline' : 'record-circle-outline'}
          label={isLogging ? 'Stop logging' : 'Start logging'}
          onPress={toggleLog}
        />
        <Action
          stacked
          icon="share-variant-outline"
          label="Export log"
          onPress={() => navigation.navigate('LogExport', { connectionId })}
        />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  logged: { textAlign: 'center', paddingVertical: space.tight, backgroundColor: colors.band },
});
