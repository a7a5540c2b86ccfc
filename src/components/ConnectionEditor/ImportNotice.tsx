import type { ReactNode } from 'react';

import type { ConnectionContents } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { Banner } from '../ui/Banner';

export function ImportNotice({ contents: { blocks } }: { contents: ConnectionContents }): ReactNode {
  const named = blocks.flatMap(({ registers }) => Object.values(registers)).filter((row) => row?.alias);
  const units = new Set(blocks.map(({ unitId }) => unitId));
  const names = named.length > 0 ? ` with ${countText(named.length, 'named value')}` : '';
  const place = units.size === 1 ? `unit ${blocks[0].unitId}` : countText(units.size, 'unit');
  return (
    <Banner
      tone="notice"
      message={`Saving imports ${countText(blocks.length, 'block')}${names}, on ${place}.`}
    />
  );
}
