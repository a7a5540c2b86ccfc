import { createContext, type ReactNode, type Ref, useCallback, useImperativeHandle, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { space } from '../../constants/metrics';

/** Scrolls a field into view. Of several that ask at once, the first is shown. */
export const RevealField = createContext<(field: View) => void>(() => undefined);

/** React Native's types leave this method out. */
type Scroll = ScrollView & { getInnerViewRef(): View | null };

interface Span {
  top: number;
  bottom: number;
}

export function spanOnScreen(view: HostInstance): Promise<Span> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** The shortest way that shows the whole field, or its top if it is too tall. */
function distanceTo(field: Span, viewport: Span): number {
  const toTop = field.top - space.small - viewport.top;
  const toBottom = field.bottom + space.small - viewport.bottom;
  return Math.min(toTop, Math.max(toBottom, 0));
}

/** The scroll view around any fields, also as a list's `renderScrollComponent`. */
export function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scroll = useRef<Scroll>(null);
  const isAsked = useRef(false);
  useImperativeHandle(ref, () => scroll.current!, []);

  const reveal = useCallback(async (field: View) => {
    if (isAsked.current) return;
    isAsked.current = true;
    // The errors have only just appeared, and move what stands below them.
    await new Promise(requestAnimationFrame);
    isAsked.current = false;
    const frame = scroll.current?.getNativeScrollRef();
    const content = scroll.current?.getInnerViewRef();
    if (!frame || !content) return;
    const [target, viewport, all] = await Promise.all([field, frame, content].map(spanOnScreen));
    const distance = distanceTo(target, viewport);
    if (distance !== 0) scroll.current?.scrollTo({ y: Math.max(viewport.top - all.top + distance, 0) });
  }, []);

  return (
    <RevealField value={reveal}>
      <ScrollView keyboardShouldPersistTaps="handled" {...props} ref={scroll} />
    </RevealField>
  );
}
