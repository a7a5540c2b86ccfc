import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 640;

/** A small phone, or a larger one with large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
