import { isBitCode } from '../../modbus/pdu/pdu';
import type { Block, RegisterSettings } from '../../types/model';
import { type Formula, parseSavedFormula } from '../formula/formulaParser';
import { spanText, TABLES } from './addressing';
import { DEFAULT_MODE, type DisplayMode, MODES } from './displayModes';

/** One value of a block: a bit, or one to four registers. */
export interface Row {
  block: Block;
  address: number;
  /** From the start of the block. */
  offset: number;
  width: number;
  /** Null for a word that is left without its partners. */
  mode: DisplayMode | null;
  formula: Formula | null;
  alias: string;
  unit: string;
}

export const BLANK_REGISTER: RegisterSettings = { alias: '', unit: '', displayMode: null, formula: '' };

function modeAt(block: Block, offset: number): DisplayMode | null {
  if (isBitCode(block.functionCode)) return MODES[DEFAULT_MODE];
  const overrideAt = (at: number): RegisterSettings['displayMode'] | undefined =>
    block.registers[block.startAddress + at]?.displayMode;
  const override = overrideAt(offset);
  const mode = MODES[override ?? block.displayMode];
  if (offset + mode.words > block.quantity) return null;
  if (override) return mode;
  // The block's mode keeps to its own grid, so an override never shifts the values after it.
  if (offset % mode.words !== 0) return null;
  for (let partner = 1; partner < mode.words; partner++) if (overrideAt(offset + partner)) return null;
  return mode;
}

function layOut(block: Block): Row[] {
  const rows: Row[] = [];
  for (let offset = 0; offset < block.quantity;) {
    const address = block.startAddress + offset;
    const { alias, unit, formula: formulaText } = block.registers[address] ?? BLANK_REGISTER;
    const mode = modeAt(block, offset);
    const takesFormula = formulaText !== '' && !isBitCode(block.functionCode) && !mode?.radix;
    const parsed = takesFormula ? parseSavedFormula(formulaText) : null;
    const width = mode?.words ?? 1;
    rows.push({
      block,
      address,
      offset,
      width,
      mode,
      formula: parsed?.ok ? parsed.value : null,
      alias,
      unit,
    });
    offset += width;
  }
  return rows;
}

const layouts = new WeakMap<Block, Row[]>();

/** Worked out once for each version of a block, formulas included. */
export function rowsOf(block: Block): Row[] {
  const rows = layouts.get(block) ?? layOut(block);
  layouts.set(block, rows);
  return rows;
}

export function rowAt(block: Block, address: number): Row | undefined {
  return rowsOf(block).find((row) => address >= row.address && address < row.address + row.width);
}

/** The addresses that have settings but no row, because a wider value takes them in. */
export function hiddenAddresses(block: Block): number[] {
  const shown = new Set(rowsOf(block).map(({ address }) => address));
  return Object.keys(block.registers)
    .map(Number)
    .filter((address) => !shown.has(address));
}

/** For a row without a mode. */
export function whyNoValue({ block, address, offset }: Row): string {
  const override = block.registers[address]?.displayMode;
  const { words } = MODES[override ?? block.displayMode];
  const first = override ? offset : offset - (offset % words);
  const needs = `This ${16 * words}-bit value needs registers ${spanText(block.startAddress + first, words)}`;
  return first + words > block.quantity
    ? `${needs}, but the block ends at ${block.startAddress + block.quantity - 1}.`
    : `${needs}, but another display mode uses one of them.`;
}

export function isWritable(row: Row): boolean {
  return row.mode !== null && TABLES[row.block.functionCode].writable;
}
