export type ReadCode = 1 | 2 | 3 | 4;
export type WriteCode = 5 | 6 | 15 | 16;

export type Order32 = 'abcd' | 'cdab' | 'badc' | 'dcba';
export type Order64 = 'abcdefgh' | 'ghefcdab' | 'badcfehg' | 'hgfedcba';
export type ModeId =
  | 'int16'
  | 'uint16'
  | 'hex16'
  | 'bin16'
  | `${'int32' | 'uint32' | 'float32'}-${Order32}`
  | `${'int64' | 'float64'}-${Order64}`;

export type Parity = 'N' | 'E' | 'O';

export interface TcpTarget {
  type: 'tcp';
  host: string;
  port: number;
  /** For a serial converter in transparent mode. Without it, Modbus TCP. */
  framing?: 'rtu';
}

export interface RtuTarget {
  type: 'rtu';
  adapterId: string;
  baud: number;
  dataBits: 7 | 8;
  parity: Parity;
  stopBits: 1 | 2;
}

export type Target = TcpTarget | RtuTarget;

export interface Timing {
  timeoutMs: number;
  /** The wait between connecting and the first request. */
  settleMs: number;
  /** The least time between the end of one request and the next. */
  gapMs: number;
}

export interface ConnectionSettings extends Timing {
  name: string;
  target: Target;
  defaultUnit: number;
}

export type LastStatus = 'ok' | 'error' | 'never';

/** What one read asks for. */
export interface ReadRange {
  unitId: number;
  functionCode: ReadCode;
  startAddress: number;
  quantity: number;
}

export type ShowAs = 'names' | 'bits' | 'unsigned' | `text:${number}` | `text-swapped:${number}`;

/** A setting that is not used is absent. */
export interface Meaning {
  /** For display only. */
  decimals?: number;
  showAs?: ShowAs;
  /** Of values or of bits: `3=Starting;4=MPPT`. */
  names?: string;
  /** The address, in the same unit and table, of the power of ten. */
  scaleRegister?: number;
  /** The raw value that stands for no reading: `0x8000`. */
  notAvailable?: string;
}

export interface RegisterSettings extends Meaning {
  alias: string;
  unit: string;
  displayMode: ModeId | null;
  formula: string;
}

export interface BlockSettings extends ReadRange {
  displayMode: ModeId;
}

export interface Block extends BlockSettings {
  id: string;
  /** By address. A register that the user never edited has no entry. */
  registers: Partial<Record<number, RegisterSettings>>;
}

export type NewBlock = Omit<Block, 'id'>;

export interface UnitSettings {
  name: string;
  /** Its blocks are not polled. */
  isOff: boolean;
}

/** What the user saved. A device is what answers it. */
export interface Connection extends ConnectionSettings {
  id: string;
  pollMs: number;
  createdAt: number;
  /** In polling order. */
  blocks: Block[];
  /** By unit id. A unit that is on and has no name has no entry. */
  units: Partial<Record<number, UnitSettings>>;
}

/** What a connection holds beside its settings, as an import brings it. */
export interface ConnectionContents extends Partial<Pick<Connection, 'pollMs' | 'units'>> {
  blocks: NewBlock[];
}

export interface LogSession {
  id: string;
  connectionId: string;
  startedAt: number;
  endedAt: number | null;
  rowCount: number;
  /** The size of the session as a CSV file. */
  byteCount: number;
}

/** Where a block's rows go in a spreadsheet: an entry a row, null for a row that holds no value. */
export interface LogLayout {
  unitName: string;
  values: ([column: number, unit: string, isText: boolean] | null)[];
}

export type LogPause = [timestamp: string, lengthMs: number];

/**
 * What the first row of each reading keeps for the spreadsheet, stored as JSON. A layout is spelled out
 * at its first use. Logs of format 1 have no marks.
 */
export type LogMark = [cycle: number, layoutId: number, news?: { layout?: LogLayout; pauses?: LogPause[] }];

export type LogRow = [
  timestamp: string,
  register: string,
  alias: string,
  raw: string,
  value: string,
  error: string,
  mark?: LogMark | null,
];

export interface UsbAdapter {
  id: string;
  name: string;
}
