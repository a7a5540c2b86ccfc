import type { ReactNode } from 'react';

import { codeLabel } from '../../modbus/pdu/pdu';
import type { BlockDraft } from '../../values/input/blockForm';
import { readManualNotation } from '../../values/registers/addressing';
import { Banner } from '../ui/Banner';

interface Props {
  typed: string;
  onAccept(changes: Partial<BlockDraft>): void;
}

/** Offers what a number such as 40001 usually means. It is only an offer: some meters mean address 40001. */
export function AddressHint({ typed, onAccept }: Props): ReactNode {
  const usual = readManualNotation(typed);
  if (!usual) return null;
  const meaning = `${codeLabel(usual.functionCode)}, address ${usual.startAddress}`;
  const accept = (): void =>
    onAccept({ functionCode: usual.functionCode, startAddress: String(usual.startAddress) });
  return (
    <Banner
      tone="notice"
      message={`In a manual, ${typed.trim()} usually means ${meaning}.`}
      advice="Some manuals, SunSpec’s among them, mean the wire address. Then leave it as typed."
      action={{ label: `Use ${meaning}`, onPress: accept }}
    />
  );
}
