import { Dimensions } from 'react-native';

// What the screens expect of a phone, set up before they load.

// On the web a covered screen loses its layout. Its lists would then measure every row as empty, and
// mount them all.
const style = document.createElement('style');
style.textContent =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
document.head.append(style);

// A browser has no system text size. The screenshots set this one, and then resize the page.
const previewText = { fontScale: 1 };
Dimensions.addEventListener('change', (sizes) => Object.assign(sizes.window, previewText));
Object.assign(globalThis, { previewText });

export * from '../../../src/navigation/RootStack';
