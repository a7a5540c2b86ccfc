import type { ReactNode } from 'react';

import { useLiveReads } from '../../../hooks/maps/useLiveReads';
import { describeFailure, isFinalException } from '../../../modbus/messages/failure';
import type { ConnectionSettings, NewBlock } from '../../../types/model';
import { placeText } from '../../../values/registers/addressing';
import { Banner } from '../../ui/Banner';

/** Tries the longest block, so that a device's limit shows before it is copied to every unit. */
export function TrialRead({
  device,
  blocks,
}: {
  device: ConnectionSettings | null;
  blocks: NewBlock[];
}): ReactNode {
  const longest = blocks.reduce<NewBlock | null>(
    (best, block) => (best && best.quantity >= block.quantity ? best : block),
    null,
  );
  const reads = useLiveReads(device, longest ? [longest] : []);
  const outcome = longest && reads.outcomeOf(longest);
  if (!outcome || outcome.ok || !isFinalException(outcome.failure)) return null;
  const { functionCode, startAddress, quantity } = longest;
  return (
    <Banner
      tone="failure"
      message={`${placeText(functionCode, startAddress, quantity)}: ${describeFailure(outcome.failure)}`}
      advice={`The device refuses this block of ${quantity}. Lower the request limit (some meters take 40), or untick what it lacks.`}
    />
  );
}
