import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AdapterFailure } from '../modbus/messages/failure';
import type { Parity, Target } from '../types/model';

export interface ScanHit {
  target: Target;
  /** The units that answered Modbus. Empty for a port that is only open. */
  unitIds: number[];
  /** A gateway answered that it has no device at some unit. */
  gateway: boolean;
}

export interface Scan {
  status: 'idle' | 'running' | 'done' | 'cancelled';
  stoppedBy: AdapterFailure | null;
  probed: number;
  total: number;
  garbled: number;
  /** What an RTU scan tried. */
  parity: Parity | null;
  hits: readonly ScanHit[];
}

export type Scans = Record<Target['type'], Scan>;

export const IDLE_SCAN: Scan = {
  status: 'idle',
  stoppedBy: null,
  probed: 0,
  total: 0,
  garbled: 0,
  parity: null,
  hits: [],
};

export const scanUpdated = createAction<{ type: Target['type']; scan: Scan }>('scans/updated');

export function scansReducer(
  state: Scans = { tcp: IDLE_SCAN, rtu: IDLE_SCAN },
  action: UnknownAction,
): Scans {
  return scanUpdated.match(action) ? { ...state, [action.payload.type]: action.payload.scan } : state;
}
