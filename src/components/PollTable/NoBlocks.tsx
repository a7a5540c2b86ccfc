import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Connection } from '../../types/model';
import { Action } from '../ui/Action';
import { EmptyState } from '../ui/EmptyState';
import { useWaysToAdd } from './useWaysToAdd';

export function NoBlocks({ connection }: { connection: Connection }): ReactNode {
  const ways = useWaysToAdd(connection);
  return (
    <EmptyState icon="table-plus" title="No blocks yet" advice="Choose the registers or coils to read.">
      <View>
        {Object.values(ways).map((way) => (
          <Action
            key={way.label}
            look={way === ways.block ? 'filled' : 'text'}
            icon={way.icon}
            label={way.label}
            onPress={way.run}
          />
        ))}
      </View>
    </EmptyState>
  );
}
