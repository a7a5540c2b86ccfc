import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLogging } from '../../hooks/logging/useLogging';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection } from '../../types/model';
import { LogLine } from '../Logging/LogLine';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { useWaysToAdd } from './useWaysToAdd';

export function PollActions({ connection }: { connection: Connection }): ReactNode {
  const add = useWaysToAdd(connection).block;
  const navigation = useRoutes();
  const connectionId = connection.id;
  const { isLogging, toggle: toggleLog } = useLogging(connectionId);

  return (
    <View>
      {isLogging && <LogLine connection={connection} />}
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
