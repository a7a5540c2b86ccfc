import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { colors } from '../../constants/colors';
import { CORNER_RADIUS, space } from '../../constants/metrics';
import type { ToastKind } from '../../services/toast';
import { Icon, type IconName } from './Icon';
import { layout, text } from './textStyles';

/** Below the app bar, so that Back stays within reach. */
const BELOW_APP_BAR = 68;

let toastBottom = 0;
const listeners = new Set<() => void>();

function setToastBottom(bottom: number): void {
  toastBottom = bottom;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How far below the status bar the toast ends, or 0 without one. */
export function useToastBottom(): number {
  return useSyncExternalStore(subscribe, () => toastBottom);
}

/** The library's own toast cuts its text to one line. */
function toastOf(icon: IconName, backgroundColor: string): (params: ToastConfigParams<unknown>) => ReactNode {
  return function ToastBody({ text1, hide, isVisible }) {
    useEffect(() => (isVisible ? () => setToastBottom(0) : undefined), [isVisible]);
    if (!isVisible) return null;
    return (
      <Pressable
        role="alert"
        onPress={() => hide()}
        onLayout={({ nativeEvent }) => setToastBottom(BELOW_APP_BAR + nativeEvent.layout.height)}
        style={[styles.toast, { backgroundColor }]}
      >
        <Icon name={icon} color={colors.onAccent} />
        <Text style={[text.body, layout.shrink, styles.words]}>{text1}</Text>
      </Pressable>
    );
  };
}

const CONFIG: Record<ToastKind, (params: ToastConfigParams<unknown>) => ReactNode> = {
  success: toastOf('check-circle', colors.good),
  info: toastOf('information', colors.text),
  error: toastOf('alert-circle', colors.failure),
};

export function Toasts(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + BELOW_APP_BAR} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: CORNER_RADIUS,
  },
  words: { color: colors.onAccent },
});
