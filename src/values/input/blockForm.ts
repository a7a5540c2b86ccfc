import { ADDRESS } from '../../constants/limits';
import { isBitCode, rangeProblem } from '../../modbus/pdu/pdu';
import type { BlockSettings, ModeId, ReadCode, Target } from '../../types/model';
import { MODES } from '../registers/displayModes';
import { unitBoundsOf } from './connectionForm';
import { accept, type Checked, checkFields, type Parsed, reject } from './parsed';
import { parseInteger, parseWhole } from './typedNumber';

export interface BlockDraft {
  unitId: string;
  functionCode: ReadCode;
  startAddress: string;
  quantity: string;
  displayMode: ModeId;
}

function parseQuantity(draft: BlockDraft, start: number): Parsed<number> {
  const quantity = parseWhole(draft.quantity);
  if (!quantity.ok) return quantity;
  const problem = rangeProblem(draft.functionCode, start, Number(quantity.value));
  if (problem) return reject(problem);
  const { label, words } = MODES[draft.displayMode];
  const holdsNoValue = !isBitCode(draft.functionCode) && quantity.value < words;
  return holdsNoValue ? reject(`${label} needs at least ${words} registers`) : accept(Number(quantity.value));
}

export function checkBlock(draft: BlockDraft, target: Target): Checked<BlockSettings> {
  const startAddress = parseInteger(draft.startAddress, ADDRESS);
  return checkFields({
    unitId: parseInteger(draft.unitId, unitBoundsOf(target)),
    functionCode: accept(draft.functionCode),
    startAddress,
    quantity: parseQuantity(draft, startAddress.ok ? startAddress.value : 0),
    displayMode: accept(draft.displayMode),
  });
}
