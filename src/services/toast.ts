import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'error';
export type Notify = (kind: ToastKind, text: string) => void;

export const notify: Notify = (kind, text) =>
  Toast.show({ type: kind, text1: text, visibilityTime: kind === 'success' ? 3000 : 6000 });

export function hideToast(): void {
  Toast.hide();
}
