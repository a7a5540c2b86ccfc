import type { ReactNode } from 'react';

import { useShownValue } from '../../hooks/polling/usePacedPoll';
import { useFeedState } from '../../hooks/useAppState';
import type { Row } from '../../values/registers/rows';
import { NO_VALUE } from '../../values/registers/shownValue';
import { FieldNote } from '../forms/FieldFrame';

export function FormulaPreview({ connectionId, row }: { connectionId: string; row: Row }): ReactNode {
  const raw = useShownValue(connectionId, { ...row, formula: null, decimals: null, unit: '' });
  const result = useShownValue(connectionId, row);
  const { isCurrent } = useFeedState(connectionId, row.block.id);
  if (row.mode?.radix) return <FieldNote hint="Hex and binary show the raw word, without the formula." />;
  if (raw === NO_VALUE || !row.formula)
    return (
      <FieldNote
        hint={`x is the ${row.scaleRegister === null ? 'raw' : 'scaled'} value, as in x/10 or x*0.1-273.15`}
      />
    );
  return <FieldNote hint={`Preview: x = ${raw} gives ${result}${isCurrent ? '' : ' (not live)'}`} />;
}
