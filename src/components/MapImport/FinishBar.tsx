import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { MAX_BLOCKS } from '../../constants/limits';
import { repeatedBlocks } from '../../maps/addContents';
import type { Block, Connection, NewBlock } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { text } from '../ui/textStyles';

interface Props {
  connection: Connection | undefined;
  blocks: NewBlock[];
  /** The units to repeat the blocks on, if they are those of one unit. */
  unitIds: number[] | null;
  skippedCount: number;
  /** What else stands in the way. */
  problem: string | null;
  onFinish(): void;
}

/** Counts without making the copies, which may be far more than fit. */
function replaceableCount(saved: Block[], blocks: NewBlock[], unitIds: number[] | null): number {
  const comparable = unitIds
    ? saved
        .filter(({ unitId }) => unitIds.includes(unitId))
        .map((block) => ({ ...block, unitId: blocks[0].unitId }))
    : saved;
  return repeatedBlocks(comparable, blocks).wholly.length;
}

export function FinishBar({
  connection,
  blocks,
  unitIds,
  skippedCount,
  problem,
  onFinish,
}: Props): ReactNode {
  const saved = connection?.blocks ?? [];
  const count = blocks.length * (unitIds?.length ?? 1);
  const free = MAX_BLOCKS - saved.length;
  const replaceable =
    count > free && blocks.length <= MAX_BLOCKS ? replaceableCount(saved, blocks, unitIds) : 0;
  const made = countText(count, 'block');
  const room = `room for ${free + replaceable}${replaceable > 0 ? ` by replacing ${replaceable}` : ''}`;
  const refusal =
    problem ??
    (count > free + replaceable
      ? `That makes ${made}, but the connection has ${room}. Take fewer values or units.`
      : null);
  const skipped = skippedCount > 0 ? ` · ${countText(skippedCount, 'row')} skipped` : '';
  return (
    <BottomBar column>
      <Text aria-live="polite" style={refusal ? text.failure : text.detail}>
        {refusal ?? `${made}, ${room}${skipped}`}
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
