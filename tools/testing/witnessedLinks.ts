import { wordAt } from '../../src/modbus/pdu/bytes';
import { SimulatedDevice } from '../simulator/devices/device';
import { RTU_FAULT_NAMES } from '../simulator/rtuBus';
import { TCP_FAULT_NAMES } from '../simulator/tcpFaults';
import { tcpSettings } from './fixtures';
import { RTU_TARGET } from './rigs';

const WORDS_A_READ = 4;

const without = (faults, ...left) => faults.filter((name) => !left.includes(name));

/** These turn a reply into a sound one to another request, which is past telling once replies come late. */
const DISGUISES = ['wrong-unit', 'wrong-function', 'extra-data', 'twice-the-bytes'];
const RTU_FAULTS = without(RTU_FAULT_NAMES, ...DISGUISES);
const TCP_FAULTS = without(TCP_FAULT_NAMES, ...DISGUISES);
/** Where units overtake each other, so are a reply without its unit, and half a frame that another completes. */
const GATEWAY_FAULTS = without(
  TCP_FAULTS,
  'unit-zero',
  'unit-255',
  'truncated',
  'late-split',
  'close-mid-reply',
);
const COMMON_FAULTS = ['late', 'late', 'drop'];

/** Each word that these devices give is the number of the read that asked for it, so any value can be traced. */
function witnessed({ clock }, { below, oneOf }, timeoutMs, { peer, target, faults, unitIds }) {
  const reads = [];
  let latest = {};
  let behindUntil = 0;
  const link = { target, unitIds, isTroubled: true, writes: [] };
  const [first, second] = [new SimulatedDevice(), new SimulatedDevice()];
  for (const device of [first, second]) {
    const handle = device.handle.bind(device);
    device.handle = (pdu) => {
      const [code, start] = [pdu[0], wordAt(pdu, 1)];
      const number = reads.push(Object.assign(latest, { code, start })) - 1;
      for (let at = 0; at < WORDS_A_READ; at++)
        device.holding[start + at] = device.input[start + at] = number * WORDS_A_READ + at;
      if (code > 4) link.writes.push(wordAt(pdu, 3));
      return handle(pdu);
    };
  }
  peer.deviceAt = (unitId) => {
    latest.supersededAt = clock.wall();
    latest = { unitId, supersededAt: Infinity };
    return unitId === 2 ? second : first;
  };
  peer.chooseFault = () => {
    peer.chunkSize = link.isTroubled ? oneOf([1, 2, 5, 9, Infinity, Infinity]) : Infinity;
    if (!link.isTroubled || below(7) > 0) return null;
    peer.lateMs = below(oneOf([2, 4, 12]) * timeoutMs);
    peer.exceptionCode = oneOf([2, 5, 6, 0x0a, 0x0b]);
    const fault = oneOf(
      below(2) ? faults : [...COMMON_FAULTS, ...faults.filter((name) => name.startsWith('gateway'))],
    );
    if (fault === 'flood') peer.chunkSize = Infinity;
    if (fault === 'late') behindUntil = Math.max(behindUntil, clock.now() + 2 * timeoutMs) + peer.lateMs;
    // Behind a late reply, the simulator would answer the other master out of order.
    return fault === 'other-master' && clock.now() < behindUntil ? null : fault;
  };

  /** Whether the device gave `word` for that register, in answer to the newest request at the time `at`. */
  link.gave = (word, { unitId, code, address }, at) => {
    const read = reads[Math.floor(word / WORDS_A_READ)];
    return (
      read?.unitId === unitId &&
      read.code === code &&
      read.start + (word % WORDS_A_READ) === address &&
      at <= read.supersededAt
    );
  };
  return link;
}

/** A TCP device, a gateway that stamps ids and a serial bus, each misbehaving at random. Unit 255 is unit 1. */
export function witnessedLinks(app, random, timeoutMs) {
  app.at(2).tcp.isGateway = true;
  app.usb.bus.echoes = random.below(2) === 0;
  return [
    { peer: app.at(1).tcp, target: tcpSettings(1).target, faults: TCP_FAULTS, unitIds: [1, 2, 255] },
    { peer: app.at(2).tcp, target: tcpSettings(2).target, faults: GATEWAY_FAULTS, unitIds: [1, 2, 255] },
    { peer: app.usb.bus, target: RTU_TARGET, faults: RTU_FAULTS, unitIds: [7, 2] },
  ].map((link) => witnessed(app, random, timeoutMs, link));
}
