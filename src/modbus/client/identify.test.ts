import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import {
  bytes,
  converterRig,
  gatewayRig,
  memoryRig,
  rtuRig,
  TIMEOUT_MS,
  upTo,
} from '../../../tools/testing/rigs';
import { identify } from './identify';

const ACME = ['Acme', 'PM-3', '1.02'];
const LONG = ['V', 'P', 'R', 'U', 'N'].map((letter) => letter.repeat(100));
const NOT_OFFERED = { title: '', facts: [], problem: null };

const identified = (rig, unitId = rig.unitId) => rig.until(identify(rig.client, unitId));
const textsOf = ({ facts }) => facts.map(({ text }) => text);

function answerIdentityWith({ peer: { device } }, reply) {
  const handle = device.handle.bind(device);
  device.handle = (pdu) => (pdu[0] > 16 ? reply(pdu) : handle(pdu));
}

async function expectQuickRead(rig) {
  const [startedAt, [tx]] = [rig.clock.now(), rig.counts()];
  expect(await rig.read(100)).toEqual([1100, 1101]);
  expect(rig.counts()[0]).toBe(tx + 1);
  expect(rig.clock.now() - startedAt).toBeLessThan(TIMEOUT_MS / 4);
}

describe.each([
  ['TCP', memoryRig],
  ['RTU', rtuRig],
  ['RTU with an echoing adapter', () => rtuRig({ echoes: true })],
  ['RTU over TCP', converterRig],
])('over %s', (_, makeRig) => {
  let rig;
  beforeEach(async () => (rig = await makeRig()));

  test('vendor, product, version and server ID take two requests', async () => {
    Object.assign(rig.peer.device, {
      identity: ['Müller\0\0', ' PM\n3', '1.02'],
      serverId: bytes('41 FF 4C 4D 42'),
    });
    expect(await identified(rig)).toEqual({
      title: 'Müller PM 3 1.02',
      facts: [
        { label: 'Vendor', text: 'Müller' },
        { label: 'Product', text: 'PM 3' },
        { label: 'Version', text: '1.02' },
        { label: 'Server ID', text: 'LMB' },
        { label: 'Server ID bytes', text: '41 FF 4C 4D 42', mono: true },
      ],
      problem: null,
    });
    expect(rig.counts()).toEqual([2, 2, 0]);
  });

  test('pages are joined at every chunk size', async () => {
    Object.assign(rig.peer.device, { identity: LONG, serverId: bytes('01 FF') });
    for (rig.peer.chunkSize of upTo(220)) expect(textsOf(await identified(rig))).toEqual([...LONG, '01 FF']);
  });

  test.each([1, 'silence'])(
    '%s means not offered, asked once or twice, and slows no read',
    async (lacking) => {
      rig.peer.device.lacking = lacking;
      expect([await identified(rig), await identified(rig)]).toEqual([NOT_OFFERED, NOT_OFFERED]);
      expect(rig.counts()[0]).toBe(4);
      await expectQuickRead(rig);
    },
  );

  test('a late identity is no later request’s reply', async () => {
    Object.assign(rig.peer.device, { identity: ACME, serverId: bytes('01 02 03 04') });
    rig.peer.lateMs = 1.7 * TIMEOUT_MS;
    rig.peer.script.push(null, 'late');
    expect(textsOf(await identified(rig))).toEqual(ACME);
    expect(await rig.read(100)).toEqual([1100, 1101]);
    expect(rig.traffic.counters().lateFrames).toBe(1);
  });

  test.each([
    ['stands still', (id) => id, 2],
    ['goes round', (id) => 1 - id, 3],
    ['always grows', (id) => id + 1, 9],
  ])('paging that %s ends with what was found', async (_, next, requests) => {
    answerIdentityWith(rig, ([code, , , id]) =>
      code === 43 ? Uint8Array.of(43, 14, 1, 1, 0xff, next(id), 1, id, 1, 0x41) : bytes('91 01'),
    );
    const { facts, problem } = await identified(rig);
    expect([facts[0], rig.counts()[0]]).toEqual([{ label: 'Vendor', text: 'A' }, requests]);
    expect(problem).toMatch(/does not end/);
  });

  test('random replies end in printable facts or a problem, and leave the link in step', async () => {
    const body = fc.array(fc.oneof(fc.nat(3), fc.constant(0xff), fc.nat(255)), {
      minLength: 1,
      maxLength: 250,
      size: 'max',
    });
    const property = async (data, fitsAtFirst, chunkSize) => {
      const rig = await makeRig();
      rig.peer.chunkSize = chunkSize;
      answerIdentityWith(rig, ([code]) =>
        Uint8Array.of(code, ...(fitsAtFirst ? [code === 43 ? 14 : data.length] : []), ...data),
      );
      const identity = await identified(rig);
      expect(identity).not.toEqual(NOT_OFFERED);
      expect(textsOf(identity).join()).not.toMatch(/\p{Cc}/u);
      await rig.wait(TIMEOUT_MS);
      await expectQuickRead(rig);
    };
    await fc.assert(fc.asyncProperty(body, fc.boolean(), fc.integer({ min: 1, max: 260 }), property), SEEDED);
  });

  test('cancelling keeps what was found, and sends no more', async () => {
    rig.peer.device.identity = LONG;
    rig.peer.script.push(null, 'drop');
    rig.clock.after(TIMEOUT_MS / 2, () => rig.client.cancel('Cancelled'));
    const identity = await identified(rig);
    expect([textsOf(identity), identity.problem, rig.counts()[0]]).toEqual([
      LONG.slice(0, 2),
      'Cancelled',
      2,
    ]);
  });
});

test('on TCP, a page that counts more objects than it holds gives those that it does', async () => {
  const rig = memoryRig();
  answerIdentityWith(rig, ([code]) =>
    bytes(code === 43 ? '2B 0E 01 01 00 00 03 00 01 41 01 01 42' : '91 01'),
  );
  expect(await identified(rig)).toMatchObject({ title: 'A B', problem: null });
});

test('a slave’s late identity is not taken for the gateway’s', async () => {
  const rig = gatewayRig();
  rig.peer.device.identity = ACME;
  rig.peer.deviceAt = (unitId) => (unitId === 1 ? rig.peer.device : null);
  rig.peer.lateMs = 2.5 * TIMEOUT_MS;
  rig.peer.script.push('late');
  await identified(rig, 1);
  expect(await identified(rig, 255)).toEqual(NOT_OFFERED);
});

test('a device that cannot be reached is a problem, found in one timeout', async () => {
  const rig = memoryRig();
  rig.network.state = 'refusing';
  const startedAt = rig.clock.now();
  expect((await identified(rig)).problem).toBe('Timeout: connection refused');
  expect(rig.clock.now() - startedAt).toBeLessThan(2 * TIMEOUT_MS);
});
