import type { Order32, ReadCode } from '../../types/model';
import type { WrittenAddress } from '../spellings/address';
import type { NameList } from '../spellings/nameList';
import type { Scale } from '../spellings/scale';
import type { Sign } from '../spellings/sign';
import type { ValueType } from '../spellings/valueType';
import type { SheetRow } from '../tables/sheet';

/** How the raw number becomes the shown one. */
export interface Scaling {
  unit: string;
  scale: Scale | null;
  offset: number;
  decimals?: number;
  /** The scale cell as a whole number, in a column that may hold powers of ten. */
  exponent?: number;
  /** Of the row that holds the power of ten. */
  scaleAddress?: WrittenAddress;
  /** In a file without scales, the decimals may be what scales a whole number. */
  mayImplyPoint?: boolean;
}

/** What one row says. Whatever is absent is left to an answer. */
export interface Entry {
  row: SheetRow;
  unitId?: number;
  address: WrittenAddress;
  table?: ReadCode;
  tableText: string;
  /** The table that the heading above the row names. */
  section?: ReadCode;
  type: ValueType | null;
  typeText: string;
  /** From a column of its own. */
  sign?: Sign;
  /** In registers. */
  length?: number;
  /** How far it is to the next listed address. */
  room: number;
  /** Another row has a bit or a byte of the same address. */
  isShared: boolean;
  isWriteOnly: boolean;
  order?: Order32;
  name: string;
  scaling: Scaling;
  nameList: NameList | null;
}
