import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

const SCROLL_EVENT_MS = 64;

/**
 * A list renders on nearly every scroll event, on the thread that also polls, so this sends fewer.
 * Android's throttle can drop the last one, which would leave rows blank, so each end counts as one.
 */
export function ThrottledScrollView(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      scrollEventThrottle={SCROLL_EVENT_MS}
      onScrollEndDrag={props.onScroll}
      onMomentumScrollEnd={props.onScroll}
    />
  );
}
