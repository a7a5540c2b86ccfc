import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'error';
export type Notify = (kind: ToastKind, text: string) => void;

export const showToast: Notify = (kind, text) => {
  const paragraphMs = kind === 'success' ? 3000 : 6000;
  Toast.show({ type: kind, text1: text, visibilityTime: paragraphMs * text.split('\n\n').length });
};

export function hideToast(): void {
  Toast.hide();
}
