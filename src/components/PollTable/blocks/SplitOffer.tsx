import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../constants/metrics';
import { usePoll } from '../../../hooks/useAppState';
import { useRoutes } from '../../../hooks/useRoutes';
import type { Block } from '../../../types/model';
import { rowsOf } from '../../../values/registers/rows';
import { Action } from '../../ui/Action';

/** Illegal data address and illegal data value: how devices refuse a hole, or too long a read. */
const RANGE_EXCEPTIONS = [0x02, 0x03];

export function SplitOffer({ connectionId, block }: { connectionId: string; block: Block }): ReactNode {
  const navigation = useRoutes();
  const isRefused = usePoll(connectionId, ({ feeds }) => {
    const failure = feeds[block.id]?.failure;
    return failure?.kind === 'exception' && RANGE_EXCEPTIONS.includes(failure.code);
  });
  if (!isRefused || rowsOf(block).length === 1) return null;
  return (
    <View style={styles.line}>
      <Action
        icon="call-split"
        label="Split around holes"
        onPress={() => navigation.navigate('Explore', { connectionId, blockId: block.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', paddingHorizontal: space.medium },
});
