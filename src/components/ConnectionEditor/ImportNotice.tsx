import type { ReactNode } from 'react';

import type { ConnectionContents, Target } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { countText } from '../../values/numbers/counts';
import { Banner } from '../ui/Banner';

export function ImportNotice({
  type,
  contents: { blocks },
}: {
  type: Target['type'];
  contents: ConnectionContents;
}): ReactNode {
  const named = blocks.flatMap(({ registers }) => Object.values(registers)).filter((row) => row?.alias);
  const units = new Set(blocks.map(({ unitId }) => unitId));
  const names = named.length > 0 ? ` with ${countText(named.length, 'named value')}` : '';
  const unit = unitWord(type).toLowerCase();
  const place = units.size === 1 ? `${unit} ${blocks[0].unitId}` : countText(units.size, unit);
  return (
    <Banner
      tone="notice"
      message={`Saving imports ${countText(blocks.length, 'block')}${names}, on ${place}.`}
    />
  );
}
