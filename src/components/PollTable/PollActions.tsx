import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useLogging } from '../../hooks/useLogging';
import { usePacedPoll } from '../../hooks/usePacedPoll';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { text } from '../ui/textStyles';
import { useWaysToAdd } from './useWaysToAdd';

function LoggedRows({ connectionId }: { connectionId: string }): ReactNode {
  const rowCount = usePacedPoll(connectionId, 'numbers', (poll) => poll.log?.rowCount ?? 0);
  return <Text style={[text.detail, styles.logged]}>{`Logging: ${countText(rowCount, 'row')}`}</Text>;
}

export function PollActions({ connection }: { connection: Connection }): ReactNode {
  const add = useWaysToAdd(connection).block;
  const navigation = useRoutes();
  const connectionId = connection.id;
  const { isLogging, toggle: toggleLog } = useLogging(connectionId);

  return (
    <View>
      {isLogging && <LoggedRows connectionId={connectionId} />}
      <BottomBar>
        <Action stacked icon={add.icon} label={add.label} onPress={add.run} />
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
