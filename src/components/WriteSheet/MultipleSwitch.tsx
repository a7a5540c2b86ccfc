import type { ReactNode } from 'react';

import { isBitCode } from '../../modbus/pdu/pdu';
import type { Row } from '../../values/registers/rows';
import { SwitchPill } from '../ui/SwitchPill';

interface Props {
  row: Row;
  value: boolean;
  onChange(isOn: boolean): void;
}

/** For a single register or coil, since some devices take only FC16 and FC15. */
export function MultipleSwitch({ row, ...binding }: Props): ReactNode {
  const label = isBitCode(row.block.functionCode) ? 'Always use FC15' : 'Use FC16, not FC06';
  return row.width === 1 && <SwitchPill inset label={label} {...binding} />;
}
