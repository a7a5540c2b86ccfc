import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { firstValues } from '../../maps/search/spanBlocks';
import { modeLabel, type SpanMode } from '../../maps/search/spanModes';
import { type Span, spanKey } from '../../maps/search/spans';
import { countText } from '../../values/numbers/counts';
import { placeText } from '../../values/registers/addressing';
import { text } from '../ui/textStyles';
import { TickRow } from '../ui/TickRow';
import type { Marks } from './useMarks';

const PLAIN_VALUES = 4;
const SUGGESTED_VALUES = 3;

interface Props {
  span: Span;
  suggestion: SpanMode | undefined;
  unticked: Marks<string>;
  /** The spans whose suggested mode the user has taken. */
  accepted: Marks<string>;
}

export function SpanRow({ span, suggestion, unticked, accepted }: Props): ReactNode {
  const { functionCode, startAddress, quantity, pieces } = span;
  const key = spanKey(span);
  return (
    <View>
      <TickRow
        title={placeText(functionCode, startAddress, quantity)}
        detail={pieces.length > 1 ? `Read in ${countText(pieces.length, 'block')}` : undefined}
        ticked={!unticked.has(key)}
        onPress={() => unticked.toggle(key)}
      >
        <Text style={text.monoDetail}>{firstValues(span, PLAIN_VALUES)}</Text>
      </TickRow>
      {suggestion && (
        <View style={styles.suggestion}>
          <TickRow
            title={`Suggested: ${modeLabel(suggestion)}`}
            ticked={accepted.has(key)}
            disabled={unticked.has(key)}
            onPress={() => accepted.toggle(key)}
          >
            <Text style={text.monoDetail}>{firstValues(span, SUGGESTED_VALUES, suggestion)}</Text>
          </TickRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestion: { paddingLeft: 36 } });
