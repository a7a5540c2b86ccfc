import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's decoder knows only UTF-8, and spreadsheets also save UTF-16 and Windows-1252.
Object.assign(globalThis, { TextDecoder });
