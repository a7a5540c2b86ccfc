import { type ReactNode, useEffect, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
} from 'react-native';

import { SCROLL_EVENT_MS, SCROLL_REST_MS } from '../../constants/metrics';
import { useRedrawPace } from '../../hooks/usePacedPoll';
import { systemClock } from '../../modbus/link/clock';

const STEP_POINTS = 70;
/** FlashList keeps as little as 0.6 of this drawn beyond an edge, which must cover a step. */
export const DRAW_DISTANCE = 170;

/**
 * A list renders whenever it hears that a row has passed, on the thread that also polls. Rendering two
 * or three rows costs little more than one, so this tells it in steps, and again where the scroll rests.
 */
export function SteppedScrollView({ onScroll, ...props }: ScrollViewProps): ReactNode {
  const { noteScroll } = useRedrawPace();
  const reportedY = useRef(0);
  const cancelReport = useRef<() => void>(null);
  useEffect(() => () => cancelReport.current?.(), []);

  const follow = (pooledEvent: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const event = { ...pooledEvent };
    const { y } = event.nativeEvent.contentOffset;
    const report = (): void => {
      reportedY.current = y;
      onScroll?.(event);
    };
    noteScroll();
    cancelReport.current?.();
    if (Math.abs(y - reportedY.current) >= STEP_POINTS) report();
    else cancelReport.current = systemClock.after(SCROLL_REST_MS, report);
  };

  // Android's throttle can drop the last event, which would leave rows blank, so each end counts as one.
  return (
    <ScrollView
      {...props}
      scrollEventThrottle={SCROLL_EVENT_MS}
      onScroll={follow}
      onScrollEndDrag={follow}
      onMomentumScrollEnd={follow}
    />
  );
}
