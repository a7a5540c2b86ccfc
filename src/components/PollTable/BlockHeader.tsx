import { memo, type ReactNode } from 'react';

import { usePoll } from '../../hooks/useAppState';
import { codeLabel } from '../../modbus/pdu/pdu';
import type { Block, Target } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { timeText } from '../../values/numbers/durations';
import { placeText } from '../../values/registers/addressing';
import { SectionBand } from '../ui/Bands';
import { RowButton } from '../ui/ListRow';
import { SplitOffer } from './SplitOffer';

interface Props {
  connectionId: string;
  type: Target['type'];
  block: Block;
  onMenu(block: Block): void;
}

export function blockTitle({ functionCode, startAddress, quantity }: Block): string {
  return placeText(functionCode, startAddress, quantity);
}

export const BlockHeader = memo(function BlockHeader({
  connectionId,
  type,
  block,
  onMenu,
}: Props): ReactNode {
  const staleSince = usePoll(connectionId, ({ feeds }) => {
    const feed = feeds[block.id];
    return feed && !feed.live ? feed.lastGood?.at : undefined;
  });
  const stale = staleSince === undefined ? '' : ` · Not live, read at ${timeText(staleSince)}`;
  const title = blockTitle(block);
  return (
    <>
      <SectionBand
        title={title}
        detail={`${unitWord(type)} ${block.unitId} · ${codeLabel(block.functionCode)}${stale}`}
      >
        <RowButton icon="dots-vertical" label={`Options for ${title}`} onPress={() => onMenu(block)} />
      </SectionBand>
      <SplitOffer connectionId={connectionId} block={block} />
    </>
  );
});
