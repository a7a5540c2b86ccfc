import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { layout } from './textStyles';

/** A touch this soon after a tap, and this near it, is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;
const REACH = 32;

interface Touch {
  x: number;
  y: number;
  at: number;
}

function touchOf({ nativeEvent, timeStamp }: GestureResponderEvent): Touch {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp ?? timeStamp };
}

const isNear = (a: Touch, b: Touch): boolean => Math.abs(a.x - b.x) < REACH && Math.abs(a.y - b.y) < REACH;

/** A browser aims a touch's click after the touch has ended, so there the cover must come later. */
const ON_LIFT = Platform.OS === 'web' ? 'onMouseUp' : 'onTouchEnd';

const exempt = new WeakSet<object>();

/** For a view in which a double tap has a meaning, as it selects a word in a text field. */
export const TAKES_DOUBLE_TAPS: ViewProps = {
  [ON_LIFT]: ({ nativeEvent }: GestureResponderEvent) => exempt.add(nativeEvent),
};

/** Whether a second tap may still follow. For what opens in a window of its own, above the cover. */
export const JustTapped = createContext(false);

/**
 * Makes a double tap one tap, whatever the first has put under the finger. The spot is covered for a
 * moment, which stops native controls too. A touch that lands before the cover is drawn is known by its
 * own time, and taken from the control that it was aimed at.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const firstTouch = useRef<Touch | null>(null);
  const lastTap = useRef<Touch | null>(null);
  const [covered, setCovered] = useState<Touch | null>(null);
  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setCovered(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered]);

  const takeIfSecond = (event: GestureResponderEvent): boolean => {
    const touch = touchOf(event);
    const last = lastTap.current;
    const isSecond = last !== null && touch.at - last.at < DOUBLE_TAP_MS && isNear(touch, last);
    firstTouch.current = isSecond ? null : touch;
    return isSecond;
  };
  const noteTap = (event: GestureResponderEvent): void => {
    const touch = touchOf(event);
    if (!firstTouch.current || !isNear(firstTouch.current, touch) || exempt.has(event.nativeEvent)) return;
    lastTap.current = touch;
    setCovered(touch);
  };

  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={takeIfSecond} {...{ [ON_LIFT]: noteTap }}>
      <JustTapped value={covered !== null}>{children}</JustTapped>
      {covered && (
        <View style={styles.screen}>
          <View
            testID="tap cover"
            collapsable={false}
            style={[styles.cover, { left: covered.x - REACH, top: covered.y - REACH }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
