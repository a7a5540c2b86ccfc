import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePoll } from '../../hooks/useAppState';
import type { CycleTiming } from '../../modbus/client/pollLoop';
import type { Counters } from '../../modbus/client/traffic';
import { adviseOn } from '../../modbus/messages/advice';
import { describeFailure } from '../../modbus/messages/failure';
import type { Connection } from '../../types/model';
import { timeText } from '../../values/numbers/durations';
import { NO_VALUE } from '../../values/registers/shownValue';
import type { Fact } from '../../values/writes/describeWrite';
import { Fields } from '../forms/Fields';
import { SectionBand } from '../ui/Bands';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';

const milliseconds = (ms: number): string => ms.toFixed(ms < 100 ? 1 : 0);
const figure = (label: string, value: number | string): Fact => ({ label, text: String(value), mono: true });

function timingFacts(counters: Counters, cycle: CycleTiming | null, intervalMs: number): Fact[] {
  const { rx, lastRoundTripMs, minRoundTripMs, totalRoundTripMs, maxRoundTripMs } = counters;
  const trips = [minRoundTripMs, totalRoundTripMs / rx, maxRoundTripMs].map(milliseconds).join(' / ');
  const overrun = cycle && cycle.busyMs > intervalMs ? ', overrun' : '';
  return [
    figure('Last round trip', rx > 0 ? `${milliseconds(lastRoundTripMs)} ms` : NO_VALUE),
    figure('Min / mean / max', rx > 0 ? `${trips} ms` : NO_VALUE),
    figure('Cycle time', cycle ? `${milliseconds(cycle.busyMs)} of ${intervalMs} ms${overrun}` : NO_VALUE),
    figure('Real interval', cycle?.periodMs ? `${milliseconds(cycle.periodMs)} ms` : NO_VALUE),
  ];
}

export function Statistics({ connection }: { connection: Connection }): ReactNode {
  const counters = usePoll(connection.id, (poll) => poll.counters);
  const cycle = usePoll(connection.id, (poll) => poll.cycle);
  const { tx, rx, err, errByCause, lastError, lateFrames, skippedBytes, reconnects } = counters;
  return (
    <View>
      {lastError && (
        <Banner
          tone="failure"
          message={`${describeFailure(lastError.failure)}, at ${timeText(lastError.at)}`}
          advice={adviseOn(lastError.failure, lateFrames > 0)}
        />
      )}
      <SectionBand title={`TX ${tx} · RX ${rx} · ERR ${err}`} />
      <Fields>
        <Facts
          facts={[
            ...Object.entries(errByCause).map(([cause, count]) => figure(cause, count)),
            figure('Late frames', lateFrames),
            figure('Skipped bytes', skippedBytes),
            figure('Reconnects', reconnects),
            ...timingFacts(counters, cycle, connection.pollMs),
          ]}
        />
      </Fields>
    </View>
  );
}
