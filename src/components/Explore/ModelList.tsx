import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { SunSpecModel } from '../../maps/sunspec/sunSpecModel';
import { countText } from '../../values/numbers/counts';
import { spanText } from '../../values/registers/addressing';
import { Fields } from '../forms/Fields';
import { SectionBand } from '../ui/Bands';
import { text } from '../ui/textStyles';
import { TickRow } from '../ui/TickRow';
import type { Marks } from './useMarks';

interface Props {
  models: SunSpecModel[];
  /** By address. */
  unticked: Marks<number>;
}

export function ModelList({ models, unticked }: Props): ReactNode {
  if (models.length === 0) return null;
  const others = models.filter(({ values }) => values.length === 0).map(({ id }) => id);
  return (
    <>
      <SectionBand title={`SunSpec models: ${models.length}`} />
      {models
        .filter(({ values }) => values.length > 0)
        .map(({ id, label, address, length, values }) => (
          <TickRow
            key={address}
            title={label}
            detail={`Model ${id}, ${countText(values.length, 'value')} at ${spanText(address, length)}`}
            ticked={!unticked.has(address)}
            onPress={() => unticked.toggle(address)}
          />
        ))}
      {others.length > 0 && (
        <Fields>
          <Text style={text.detail}>Models that the app does not know: {others.join(', ')}</Text>
        </Fields>
      )}
    </>
  );
}
