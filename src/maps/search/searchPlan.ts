import type { ReadOutcome } from '../../modbus/client/client';
import type { Traffic } from '../../modbus/client/traffic';
import type { ReadCode, ReadRange } from '../../types/model';

export interface SearchPlan {
  unitId: number;
  tables: ReadCode[];
  first: number;
  last: number;
}

/** The way to a device. A cancelled outcome ends the search. */
export interface SearchLine {
  read(range: ReadRange): Promise<ReadOutcome>;
  wait(ms: number): Promise<void>;
  /** What a silence costs. */
  timeoutMs: number;
  /** Of these reads. It knows of the replies that came after their timeout. */
  traffic: Pick<Traffic, 'counters'>;
}

export type Serves = (range: ReadRange) => Promise<boolean>;
