import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { MAX_BLOCKS } from '../../constants/limits';
import { space } from '../../constants/metrics';
import { useLogging } from '../../hooks/useLogging';
import { useNotify } from '../../hooks/useNotify';
import { usePacedPoll } from '../../hooks/usePacedPoll';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection } from '../../types/model';
import { TOO_MANY_BLOCKS } from '../../values/connections/connectionEdits';
import { countText } from '../../values/numbers/counts';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { text } from '../ui/textStyles';

function LoggedRows({ connectionId }: { connectionId: string }): ReactNode {
  const rowCount = usePacedPoll(connectionId, 'numbers', (poll) => poll.log?.rowCount ?? 0);
  return <Text style={[text.detail, styles.logged]}>{`Logging: ${countText(rowCount, 'row')}`}</Text>;
}

export function PollActions({ connection }: { connection: Connection }): ReactNode {
  const notify = useNotify();
  const navigation = useRoutes();
  const connectionId = connection.id;
  const { isLogging, toggle: toggleLog } = useLogging(connectionId);

  const addBlock = (): void => {
    if (connection.blocks.length < MAX_BLOCKS) navigation.navigate('BlockEditor', { connectionId });
    else notify('error', TOO_MANY_BLOCKS);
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
