import { Dimensions } from 'react-native';

import { SCROLL_EVENT_MS } from '../../../src/constants/metrics';

// What the screens expect of a phone, set up before they load.

// On the web a covered screen loses its layout. Its lists would then measure every row as empty, and
// mount them all.
const style = document.createElement('style');
style.textContent =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
document.head.append(style);

// A phone throttles scroll events before they reach JavaScript. The web ScrollView does so only after
// React has dispatched each one. It still reports where a scroll ends.
const scrollPassedAt = new WeakMap<EventTarget, number>();
function throttleScroll(event: Event): void {
  const scroller = event.target ?? window;
  if (Date.now() - (scrollPassedAt.get(scroller) ?? 0) < SCROLL_EVENT_MS) event.stopPropagation();
  else scrollPassedAt.set(scroller, Date.now());
}
window.addEventListener('scroll', throttleScroll, { capture: true });

// Safari has no idle callbacks.
window.requestIdleCallback ??= (callback) => window.setTimeout(callback);

// A browser has no system text size. The screenshots set this one, and then resize the page.
const previewText = { fontScale: 1 };
Dimensions.addEventListener('change', (sizes) => Object.assign(sizes.window, previewText));
Object.assign(globalThis, { previewText });

export * from '../../../src/navigation/RootStack';
