import { ADDRESS } from '../../constants/limits';
import { rangeProblem } from '../../modbus/pdu/pdu';
import type { BlockSettings, ModeId, ReadCode, Target } from '../../types/model';
import { unitBounds } from './connectionForm';
import { accept, type Checked, checkFields, type Parsed, reject } from './parsed';
import { parseInteger, parseWhole } from './typedNumber';

export interface BlockDraft {
  unitId: string;
  functionCode: ReadCode;
  startAddress: string;
  quantity: string;
  displayMode: ModeId;
}

function parseQuantity(text: string, code: ReadCode, start: number): Parsed<number> {
  const quantity = parseWhole(text);
  if (!quantity.ok) return quantity;
  const problem = rangeProblem(code, start, Number(quantity.value));
  return problem ? reject(problem) : accept(Number(quantity.value));
}

export function checkBlock(draft: BlockDraft, type: Target['type']): Checked<BlockSettings> {
  const startAddress = parseInteger(draft.startAddress, ADDRESS);
  return checkFields({
    unitId: parseInteger(draft.unitId, unitBounds(type)),
    functionCode: accept(draft.functionCode),
    startAddress,
    quantity: parseQuantity(draft.quantity, draft.functionCode, startAddress.ok ? startAddress.value : 0),
    displayMode: accept(draft.displayMode),
  });
}
