const RED = '#cc0000';
const WHITE = '#ffffff';

// A bus with the client above it and two devices below. Centred on the origin, within a circle of radius 50.
const MARK = `
  <path d="M-42 0H42M0 0V-20M-22 0V20M22 0V20" fill="none" stroke="${WHITE}" stroke-width="8" stroke-linecap="round"/>
  <g fill="${WHITE}">
    <rect x="-17" y="-40" width="34" height="25" rx="5"/>
    <rect x="-34" y="15" width="24" height="23" rx="5"/>
    <rect x="10" y="15" width="24" height="23" rx="5"/>
  </g>`;

export interface Artwork {
  file: string;
  pixels: number;
  svg: string;
}

/** `share` is the part of the picture's width that the mark's circle takes. */
function draw(share: number, background = ''): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${background}<g transform="scale(${share})">${MARK}</g></svg>`;
}

function tile(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${RED}"/>`;
}

export const ARTWORKS: readonly Artwork[] = [
  // Square and opaque: iOS rounds the corners itself.
  { file: 'icon.png', pixels: 1024, svg: draw(0.78, tile(0)) },
  // Launchers keep only a central circle of 66 in 108.
  { file: 'adaptive-icon.png', pixels: 1024, svg: draw(0.52) },
  // Android 12 and later crop the splash image to a circle.
  { file: 'splash.png', pixels: 1024, svg: draw(0.9) },
  { file: 'favicon.png', pixels: 96, svg: draw(0.92, tile(20)) },
];
