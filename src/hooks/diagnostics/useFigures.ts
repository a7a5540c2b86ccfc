import type { CycleTiming } from '../../modbus/client/pollLoop';
import type { Counters } from '../../modbus/client/traffic';
import type { Connection } from '../../types/model';
import { switchedOn } from '../../values/connections/units';
import {
  type Finding,
  findingsOf,
  isOngoing,
  type UnitReport,
  unitReports,
} from '../../values/diagnostics/unitReports';
import { usePacedPoll } from '../polling/usePacedPoll';
import { useJobs } from '../useJobs';

export interface ConnectionFigures {
  counters: Counters;
  cycle: CycleTiming | null;
  units: UnitReport[];
  findings: Finding[];
  isLinkDown: boolean;
}

export function useFigures(connection: Connection): ConnectionFigures {
  const { id, blocks } = connection;
  const { traffic } = useJobs().catalog.session(id);
  // The store's counters only say when to look again. The totals are read with the units', so that they agree.
  usePacedPoll(id, 'numbers', (poll) => poll.counters);
  const cycle = usePacedPoll(id, 'numbers', (poll) => poll.cycle);
  const units = unitReports(traffic, blocks);
  return {
    counters: traffic.counters(),
    cycle,
    units,
    findings: findingsOf(traffic, switchedOn(connection, units)),
    isLinkDown: isOngoing(traffic.linkTrouble),
  };
}
