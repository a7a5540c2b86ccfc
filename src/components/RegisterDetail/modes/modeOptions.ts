import type { Cells } from '../../../modbus/pdu/pdu';
import type { Block, ModeId } from '../../../types/model';
import { spanText } from '../../../values/registers/addressing';
import {
  decodeValue,
  type DisplayMode,
  MODE_LIST,
  MODES,
  rawValueText,
} from '../../../values/registers/displayModes';

export interface ModeChoice {
  /** The row's own. */
  displayMode: ModeId | null;
  blockMode: ModeId;
}

export interface ModeOption {
  label: string;
  choice: ModeChoice;
  mode: DisplayMode;
  /** Why the mode gives no value at this address. */
  problem: string | null;
  /** The block would then have no row here. */
  isDisabled: boolean;
}

/** Floats come first in their width: they are looked for most, and so need no scrolling. */
const MODE_IDS = [...MODE_LIST]
  .sort((a, b) => a.words - b.words || Number(a.range !== null) - Number(b.range !== null))
  .map(({ id }) => id);

export function choiceLabel({ displayMode, blockMode }: ModeChoice): string {
  return displayMode ? MODES[displayMode].label : `As the block: ${MODES[blockMode].label}`;
}

export function modeOptions(block: Block, address: number, isForBlock: boolean): ModeOption[] {
  const offset = address - block.startAddress;
  const choices = isForBlock
    ? MODE_IDS.map((blockMode) => ({ displayMode: null, blockMode }))
    : [null, ...MODE_IDS].map((displayMode) => ({ displayMode, blockMode: block.displayMode }));

  return choices.map((choice) => {
    const mode = MODES[choice.displayMode ?? choice.blockMode];
    // A block's mode is aligned to its start.
    const shift = choice.displayMode ? 0 : offset % mode.words;
    const overrun = offset + mode.words > block.quantity ? `needs ${spanText(address, mode.words)}` : null;
    return {
      label: isForBlock ? mode.label : choiceLabel(choice),
      choice,
      mode,
      problem: shift > 0 ? `would start at ${address - shift}` : overrun,
      isDisabled: isForBlock && shift > 0,
    };
  });
}

/** The raw value, which no formula, rounding or "n/a" can make look right. */
export function optionValue({ mode, problem }: ModeOption, cells: Cells | null, offset: number): string {
  return problem ?? (cells ? rawValueText(mode, decodeValue(mode, cells, offset)) : '');
}
