import { TextDecoder as ExpoDecoder } from 'expo/src/winter/TextDecoder';
import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';

/** As a phone loads it: without Node's Buffer, and before or after the app has replaced Expo's decoder. */
function loadCodec(isReplaced) {
  const { Buffer, TextDecoder } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, TextDecoder: ExpoDecoder });
  let codec;
  jest.isolateModules(() => {
    if (isReplaced) jest.requireActual('../../services/textDecoder');
    codec = jest.requireActual('./text').TEXT;
  });
  Object.assign(globalThis, { Buffer, TextDecoder });
  return codec;
}

test.each([false, true])(
  'a phone reads whole and broken UTF-8 as Node does (own decoder: %s)',
  (isReplaced) => {
    const codec = loadCodec(isReplaced);
    const piece = fc.oneof(
      fc.constantFrom(...['A', '°', '€', '電', '😀'].map((letter) => [...Buffer.from(letter)])),
      fc.integer({ min: 0xe3, max: 0xff }),
      fc.integer({ min: 0x81, max: 0xc1 }),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const wire = Buffer.from([...pieces.flat(), 0, 0x58, 0x58]);
        const cells = Uint16Array.from({ length: wire.length >> 1 }, (_, at) => wire.readUInt16BE(2 * at));
        expect(codec.read({ width: cells.length }, cells, 0).text).toBe(
          Buffer.from(pieces.flat()).toString(),
        );
      }),
      SEEDED,
    );
  },
);
