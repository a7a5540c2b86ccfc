import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { space } from '../../constants/metrics';
import { useLastCells } from '../../hooks/polling/useLastCells';
import { suggestNotAvailable } from '../../values/codecs/notAvailable';
import type { Row } from '../../values/registers/rows';
import { Banner } from '../ui/Banner';

interface Props {
  connectionId: string;
  row: Row;
  onAccept(notAvailable: string): void;
}

/** Once made, the offer stays, so that a value that comes and goes does not shake the form. */
export function NotAvailableOffer({ connectionId, row, onAccept }: Props): ReactNode {
  const cells = useLastCells(connectionId, row.block.id);
  const suggested = cells && suggestNotAvailable(row, cells);
  const [offered, setOffered] = useState(suggested);
  if (suggested && suggested !== offered) setOffered(suggested);
  if (!offered) return null;
  return (
    <View style={{ paddingTop: space.medium }}>
      <Banner
        tone="notice"
        message={`Some devices send “${offered}” when they have no reading.`}
        action={{ label: 'Mark as not available', onPress: () => onAccept(offered) }}
      />
    </View>
  );
}
