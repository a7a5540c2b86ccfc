import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AdapterFailure, Failure } from '../modbus/messages/failure';
import type { RtuTarget, Target } from '../types/model';

/** What was wrong with a reply. */
export type Flaw = Failure | { kind: 'late'; tookMs: number };

/** An open port, or a slave at one baud rate. */
export interface ScanHit {
  /** Tells it from the scan's other hits, and sorts it among them. */
  rank: number;
  target: Target;
  /** The units that answered Modbus, the cleanest answer first. */
  unitIds: number[];
  /** The units that a gateway said it has no device at. */
  absentUnitIds: number[];
  untriedUnitIds: number[];
  /** On a port where nothing has answered, the first silent unit that a serial slave could be. */
  silentSlaveId?: number;
  flaw: Flaw | null;
  /** A timeout that every answer would have met. */
  timeoutMs: number;
}

export interface Scan {
  status: 'idle' | 'running' | 'done' | 'cancelled';
  isPaused: boolean;
  stoppedBy: AdapterFailure | null;
  probed: number;
  total: number;
  /** The line settings that an RTU scan tried last. */
  line: RtuTarget | null;
  /** By baud rate, the slave ids that gave only garbled replies. */
  garbled: Record<number, number[]>;
  hits: readonly ScanHit[];
}

export type Scans = Record<Target['type'], Scan>;

export const IDLE_SCAN: Scan = {
  status: 'idle',
  isPaused: false,
  stoppedBy: null,
  probed: 0,
  total: 0,
  line: null,
  garbled: {},
  hits: [],
};

export const scanUpdated = createAction<{ type: Target['type']; scan: Scan }>('scans/updated');

export function scansReducer(
  state: Scans = { tcp: IDLE_SCAN, rtu: IDLE_SCAN },
  action: UnknownAction,
): Scans {
  return scanUpdated.match(action) ? { ...state, [action.payload.type]: action.payload.scan } : state;
}
