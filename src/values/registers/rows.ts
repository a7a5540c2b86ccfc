import { isBitCode } from '../../modbus/pdu/pdu';
import type { Block, RegisterSettings } from '../../types/model';
import type { Codec } from '../codecs/codec';
import { codecOf, textLengthOf, type Typing, widthOf } from '../codecs/kinds';
import { type Names, readNames } from '../codecs/nameList';
import { parseSentinel, type Sentinel } from '../codecs/notAvailable';
import { type Formula, parseSavedFormula } from '../formula/formulaParser';
import { remembering } from '../remembering';
import { spanText, TABLES } from './addressing';
import { DEFAULT_MODE, type DisplayMode } from './displayModes';

/** One value of a block: a bit, one to four registers, or a text. */
export interface Row {
  block: Block;
  address: number;
  /** From the start of the block. */
  offset: number;
  width: number;
  /** Null for a word that is left without its partners. */
  mode: DisplayMode | null;
  codec: Codec;
  alias: string;
  // A setting that does not apply to the row's kind or mode is null or empty.
  formula: Formula | null;
  unit: string;
  decimals: number | null;
  scaleRegister: number | null;
  names: Names;
  notAvailable: Sentinel | null;
}

export const BLANK_REGISTER: RegisterSettings = { alias: '', unit: '', displayMode: null, formula: '' };

export const NO_NAMES: Names = new Map();
/** A map's thousands of rows share a few formulas. */
const formulaOf = remembering(100, parseSavedFormula);

/** Of a coil or a discrete input, only the alias counts. */
function settingsAt({ registers, functionCode }: Block, address: number): RegisterSettings {
  const settings = registers[address];
  if (!settings) return BLANK_REGISTER;
  return isBitCode(functionCode) ? { ...BLANK_REGISTER, alias: settings.alias } : settings;
}

function typingOf(block: Block, { displayMode, showAs }: RegisterSettings): Typing {
  return {
    displayMode: displayMode ?? (isBitCode(block.functionCode) ? DEFAULT_MODE : block.displayMode),
    showAs,
  };
}

function hasOwnWidth({ displayMode, showAs }: RegisterSettings): boolean {
  return displayMode !== null || textLengthOf(showAs) !== null;
}

function hasRoom(block: Block, offset: number, width: number): boolean {
  const address = block.startAddress + offset;
  if (offset + width > block.quantity) return false;
  if (hasOwnWidth(settingsAt(block, address))) return true;
  // The block's mode keeps to its own grid, so an override never shifts the values after it.
  if (offset % width !== 0) return false;
  for (let partner = 1; partner < width; partner++)
    if (hasOwnWidth(settingsAt(block, address + partner))) return false;
  return true;
}

function rowFrom(block: Block, offset: number): Row {
  const address = block.startAddress + offset;
  const settings = settingsAt(block, address);
  const typing = typingOf(block, settings);
  const { codec, mode } = codecOf(typing);
  const width = widthOf(typing);
  const isWhole = hasRoom(block, offset, width);
  const quantity = codec.isScalable && !mode.radix ? settings : BLANK_REGISTER;
  const formula = quantity.formula ? formulaOf(quantity.formula) : null;
  const sentinel = settings.notAvailable ? parseSentinel(settings.notAvailable, typing) : null;
  return {
    block,
    address,
    offset,
    width: isWhole ? width : 1,
    mode: isWhole ? mode : null,
    codec,
    alias: settings.alias,
    formula: formula?.ok ? formula.value : null,
    unit: quantity.unit,
    decimals: quantity.decimals ?? null,
    scaleRegister: quantity.scaleRegister ?? null,
    names: codec.hasNames && settings.names ? readNames(settings.names, typing) : NO_NAMES,
    notAvailable: sentinel?.ok ? sentinel.value : null,
  };
}

function layOut(block: Block): Row[] {
  const rows: Row[] = [];
  for (let offset = 0; offset < block.quantity; offset += rows[rows.length - 1].width)
    rows.push(rowFrom(block, offset));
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
  const settings = settingsAt(block, address);
  const words = widthOf(typingOf(block, settings));
  const first = hasOwnWidth(settings) ? offset : offset - (offset % words);
  const what = textLengthOf(settings.showAs) === null ? `${16 * words}-bit value` : 'text';
  const needs = `This ${what} needs registers ${spanText(block.startAddress + first, words)}`;
  return first + words > block.quantity
    ? `${needs}, but the block ends at ${block.startAddress + block.quantity - 1}.`
    : `${needs}, but another display mode uses one of them.`;
}

export function isWritable(row: Row): boolean {
  return row.mode !== null && row.codec.isWritable && TABLES[row.block.functionCode].writable;
}
