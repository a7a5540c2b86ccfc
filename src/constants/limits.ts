export interface Bounds {
  min: number;
  max: number;
}

export const ADDRESS: Bounds = { min: 0, max: 65535 };
export const TCP_UNIT: Bounds = { min: 0, max: 255 };
export const RTU_UNIT: Bounds = { min: 1, max: 247 };
export const PORT: Bounds = { min: 1, max: 65535 };
export const BAUD: Bounds = { min: 300, max: 3_000_000 };
export const TIMEOUT_MS: Bounds = { min: 100, max: 10_000 };
export const POLL_MS: Bounds = { min: 100, max: 60_000 };
export const WAIT_MS: Bounds = { min: 0, max: 10_000 };
export const DECIMALS: Bounds = { min: 0, max: 9 };
export const SCALE_EXPONENT: Bounds = { min: -10, max: 10 };

export const MAX_BLOCKS = 500;
export const MAX_TEXT_LENGTH = 256;
export const MAX_SAMPLES = 300;
export const MAX_FRAMES = 500;
export const MAX_LOG_ROWS = 500_000;
export const MAX_SHEET_COLUMNS = 16_384;
export const MAX_SCAN_SOCKETS = 32;
export const MAX_SCAN_PAIRS = 262_144;
export const WIDEST_SCAN_PREFIX = 16;
export const MAX_NAMES = 256;
export const MAX_MAP_BYTES = 5_000_000;
export const MAX_MAP_UNPACKED_BYTES = 50_000_000;
export const MAX_MAP_ROWS = 20_000;
