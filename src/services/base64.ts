// Every frame crosses to the socket library as base64. Without a JIT a general codec costs more than
// the rest of a read, so this one works on pairs of characters and whole words, and reuses its memory.
// Both phones are little-endian.

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const PADDING = '='.charCodeAt(0);
const CHARACTERS_A_STEP = 16;

/** The two characters for twelve bits. */
const PAIRS: string[] = [];
/** By the codes of a group's first or last two characters: their bits, in place among its three bytes. */
const HEAD_BITS = new Uint16Array(0x8000);
const TAIL_BITS = new Int32Array(0x8000);

// Padding is a 65th character, worth zero.
for (let first = 0; first <= 64; first++) {
  for (let second = 0; second <= 64; second++) {
    const pair = (ALPHABET[first] ?? '=') + (ALPHABET[second] ?? '=');
    const codes = pair.charCodeAt(0) | (pair.charCodeAt(1) << 8);
    const bits = ((first & 63) << 6) | (second & 63);
    HEAD_BITS[codes] = (bits >> 4) | ((bits & 0xf) << 12);
    TAIL_BITS[codes] = (bits & 0xf00) | ((bits & 0xff) << 16);
    if (first < 64 && second < 64) PAIRS.push(pair);
  }
}

function roomFor(length: number): {
  codes: Uint8Array;
  pairs: Uint16Array;
  words: Int32Array;
  bytes: ArrayBuffer;
} {
  const bytes = new ArrayBuffer(Math.ceil(length / CHARACTERS_A_STEP) * CHARACTERS_A_STEP);
  return { codes: new Uint8Array(bytes), pairs: new Uint16Array(bytes), words: new Int32Array(bytes), bytes };
}

const encoder = new TextEncoder();
let room = roomFor(CHARACTERS_A_STEP);

/** Takes padded base64 without line breaks. The next call overwrites the result. */
export function fromBase64(text: string): Uint8Array {
  const { length } = text;
  if (length > room.codes.length) room = roomFor(length);
  const { codes, pairs, words, bytes } = room;
  encoder.encodeInto(text, codes);
  const padding = codes[length - 1] !== PADDING ? 0 : codes[length - 2] !== PADDING ? 1 : 2;

  // Sixteen characters become twelve bytes, in place.
  const head = HEAD_BITS;
  const tail = TAIL_BITS;
  for (let from = 0, to = 0, end = length >> 1; from < end; from += 8, to += 3) {
    const second = head[pairs[from + 2]] | tail[pairs[from + 3]];
    const third = head[pairs[from + 4]] | tail[pairs[from + 5]];
    words[to] = head[pairs[from]] | tail[pairs[from + 1]] | (second << 24);
    words[to + 1] = (second >> 8) | (third << 16);
    words[to + 2] = (third >> 16) | ((head[pairs[from + 6]] | tail[pairs[from + 7]]) << 8);
  }
  return new Uint8Array(bytes, 0, (length >> 2) * 3 - padding);
}

export function toBase64(bytes: Uint8Array): string {
  const { length } = bytes;
  let text = '';
  // A byte past the end counts as zero.
  for (let at = 0; at < length; at += 3) {
    const middle = bytes[at + 1];
    text += PAIRS[(bytes[at] << 4) | (middle >> 4)] + PAIRS[((middle & 0xf) << 8) | bytes[at + 2]];
  }
  const rest = length % 3;
  return rest === 0 ? text : text.slice(0, rest - 3).padEnd(text.length, '=');
}
