import fc from 'fast-check';

import { mbapFrame } from '../../../tools/simulator/tcpFaults';
import { SEEDED } from '../../../tools/testing/fixtures';
import { bytes, upTo } from '../../../tools/testing/rigs';
import { joinBytes, wordAt } from '../pdu/bytes';
import { MbapFraming } from './mbap';
import { rtuFrame, RtuFraming } from './rtu';

const REQUEST = { unitId: 4, pdu: bytes('03 00 00 00 02') };
const REPLY_PDU = bytes('03 04 12 34 56 78');

function parser(create) {
  const ends = [];
  const framing = create({
    reply: (_, at, pdu) => ends.push(pdu) > 0,
    exception: (_, at, code) => ends.push({ kind: 'exception', code }) > 0,
    overheard() {},
    rejected: (_, failure) => ends.push(failure),
    late() {},
    note() {},
    isOverdue: () => false,
  });
  const feed = (stream, chunkSize, afterChunk = () => {}) => {
    for (let at = 0; at < stream.length; at += chunkSize) {
      framing.push(stream.subarray(at, at + chunkSize));
      afterChunk();
    }
  };
  return { framing, ends, feed };
}

const mbap = (sink) => new MbapFraming(sink);
const rtu = (sink) => new RtuFraming(sink);

test('transaction ids rise by one and wrap, skipping 0', () => {
  const { framing } = parser(mbap);
  // id, protocol, length, unit, PDU
  expect(framing.encode(REQUEST)).toEqual(bytes('00 01 00 00 00 06 04 03 00 00 00 02'));
  const ids = upTo(65536).map(() => wordAt(framing.encode(REQUEST), 0));
  expect([ids[0], ...ids.slice(-3)]).toEqual([2, 65535, 1, 2]);
});

test.each([
  [
    'an exception whose MBAP length is 2',
    mbap,
    { unitId: 1, pdu: bytes('04 00 00 00 01') },
    '00 01 00 00 00 02 01 84 02',
  ],
  ['an RTU exception between stray bytes', rtu, REQUEST, '00 04 83 02 D0 F0 00'],
  ['an RTU exception after bytes that start like one', rtu, REQUEST, '04 83 04 83 02 D0 F0'],
])('%s is found at every chunk size', (_, create, request, stream) => {
  for (const chunkSize of upTo(9)) {
    const { framing, ends, feed } = parser(create);
    framing.encode(request);
    feed(bytes(stream), chunkSize);
    expect(ends).toEqual([{ kind: 'exception', code: 2 }]);
  }
});

test('a wrong MBAP length is judged without waiting for the bytes that it claims', () => {
  const { framing, ends, feed } = parser(mbap);
  framing.encode(REQUEST);
  feed(bytes('00 01 00 00 FF FF 04 03 04'), 9);
  expect(ends).toEqual([{ kind: 'length', field: 'MBAP length', expected: 7, got: 65535 }]);
});

describe.each([
  ['MBAP', mbap, mbapFrame({ id: 1, unitId: 4, pdu: REPLY_PDU }), 260],
  ['RTU', rtu, rtuFrame(4, REPLY_PDU), 512],
])('the %s parser', (name, create, goodFrame, bound) => {
  const likelyByte = fc.oneof(fc.constantFrom(0, 0, 1, 3, 4, 0x83, 250), fc.nat(255));
  const noise = fc.array(likelyByte, { maxLength: 700, size: 'max' }).map((list) => Uint8Array.from(list));
  const mutated = fc
    .tuple(fc.nat(goodFrame.length - 1), fc.integer({ min: 1, max: 255 }))
    .map(([at, flip]) => goodFrame.map((byte, i) => (i === at ? byte ^ flip : byte)));
  const chunkSize = fc.integer({ min: 1, max: 300 });

  test('takes any bytes within a fixed buffer, ends a request at most once, and works afterwards', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(noise, mutated), { maxLength: 4 }), chunkSize, (pieces, size) => {
        const { framing, ends, feed } = parser(create);
        let mostBuffered = 0;
        framing.encode(REQUEST);
        feed(
          pieces.reduce(joinBytes, new Uint8Array()),
          size,
          () => (mostBuffered = Math.max(mostBuffered, framing.bufferedBytes)),
        );
        framing.expire();
        expect(mostBuffered).toBeLessThanOrEqual(bound);
        expect(ends.splice(0).length).toBeLessThanOrEqual(1);

        framing.reset();
        framing.encode(REQUEST);
        feed(name === 'RTU' ? goodFrame : mbapFrame({ id: 2, unitId: 4, pdu: REPLY_PDU }), size);
        expect(ends).toEqual([REPLY_PDU]);
      }),
      SEEDED,
    );
  });

  test('finds the reply behind any printable noise', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 600, size: 'max' }), chunkSize, (text, size) => {
        const { framing, ends, feed } = parser(create);
        framing.encode(REQUEST);
        feed(joinBytes(Uint8Array.from(Buffer.from(text)), goodFrame), size);
        expect(ends).toEqual([REPLY_PDU]);
      }),
      SEEDED,
    );
  });

  if (name === 'RTU') {
    test('never takes a damaged frame', () => {
      fc.assert(
        fc.property(mutated, chunkSize, (frame, size) => {
          const { framing, ends, feed } = parser(create);
          framing.encode(REQUEST);
          feed(frame, size);
          framing.expire();
          expect(ends).toEqual([{ kind: expect.stringMatching(/crc|garbled|cut-off/) }]);
        }),
        SEEDED,
      );
    });
  }
});
