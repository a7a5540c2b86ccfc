import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { MAX_BLOCKS } from '../../constants/limits';
import type { Connection } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { text } from '../ui/textStyles';

interface Props {
  connection: Connection | undefined;
  blockCount: number;
  skippedCount: number;
  /** What else stands in the way. */
  problem: string | null;
  onFinish(): void;
}

export function FinishBar({ connection, blockCount, skippedCount, problem, onFinish }: Props): ReactNode {
  const room = MAX_BLOCKS - (connection?.blocks.length ?? 0);
  const blocks = countText(blockCount, 'block');
  const refusal =
    problem ??
    (blockCount > room
      ? `That makes ${blocks}, but the connection has room for ${room}. Take fewer values or units.`
      : null);
  const skipped = skippedCount > 0 ? ` · ${countText(skippedCount, 'row')} skipped` : '';
  return (
    <BottomBar column>
      <Text aria-live="polite" style={refusal ? text.failure : text.detail}>
        {refusal ?? `${blocks}, room for ${room}${skipped}`}
      </Text>
      <Action
        look="filled"
        label={connection ? 'Add blocks' : 'Continue'}
        disabled={refusal !== null}
        onPress={onFinish}
      />
    </BottomBar>
  );
}
