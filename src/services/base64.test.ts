import fc from 'fast-check';

import { SEEDED } from '../../tools/testing/fixtures';
import { fromBase64, toBase64 } from './base64';

function expectSameAsNode(bytes) {
  const text = Buffer.from(bytes).toString('base64');
  expect(toBase64(bytes)).toBe(text);
  expect(Buffer.compare(fromBase64(text), bytes)).toBe(0);
}

test('any bytes are written and read as Node does it, whatever was read before', () => {
  fc.assert(fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), expectSameAsNode), SEEDED);
});

test('every short length comes out whole', () => {
  for (let length = 50; length >= 0; length--) expectSameAsNode(new Uint8Array(length).fill(0xff));
});

test('every pair of characters is right in both halves of a group', () => {
  const bytes = Buffer.alloc(4096 * 3);
  for (let bits = 0; bits < 4096; bits++) bytes.writeUIntBE(bits * 4096 + (4095 - bits), bits * 3, 3);
  expectSameAsNode(bytes);
});
