import { setTimeout as sleep } from 'node:timers/promises';

import { createClient } from '../../src/modbus/client/createClient';
import { PollLoop } from '../../src/modbus/client/pollLoop';
import { Traffic } from '../../src/modbus/client/traffic';
import { systemClock } from '../../src/modbus/link/clock';
import { describeFailure } from '../../src/modbus/messages/failure';
import { wordAt } from '../../src/modbus/pdu/bytes';
import { usbService } from '../../src/services/usb';
import { dialNodeSocket } from '../node/links';
import { Converter } from '../simulator/converter';
import { startConverter, startSimulator } from '../simulator/server';
import { TcpDevice } from '../simulator/tcpDevice';
import { SIMULATED_ADAPTER, SimulatedUsb } from '../standIns/usbSerial';
import { MemoryNetwork } from './memoryNetwork';
import { PausedClock } from './pausedClock';

export const TIMEOUT_MS = 600;

const shown = (outcome) => (outcome.ok ? [...outcome.cells] : describeFailure(outcome.failure));

/** A client wired to `peer`, a simulated device whose holding registers 100 to 199 hold 1000 + address. */
function rig({ clock, peer, dial, line, framing, unitId: defaultUnitId = 1, timing, stop }) {
  const traffic = new Traffic(clock);
  const client = createClient({
    dial,
    line,
    framing,
    clock,
    traffic,
    timing: () => ({ timeoutMs: TIMEOUT_MS, settleMs: 0, gapMs: 0, ...timing }),
  });
  const release = client.hold();
  const until = (promise) => clock.until?.(promise) ?? promise;
  for (let address = 100; address < 200; address++) peer.device.holding[address] = 1000 + address;
  peer.lateMs = 1.5 * TIMEOUT_MS;
  return {
    clock,
    peer,
    client,
    traffic,
    until,
    unitId: defaultUnitId,
    wait: (ms) => clock.advance?.(ms) ?? sleep(ms),
    /** The values, or the message. */
    async read(startAddress, quantity = 2, functionCode = 3, unitId = defaultUnitId) {
      const outcome = await until(client.read({ unitId, functionCode, startAddress, quantity }));
      return shown(outcome);
    },
    /** Polls `[start, quantity, unit]` blocks. Gives each cycle's rows and length, and ERR so far. */
    async poll(ranges, count, intervalMs = 100) {
      const blocks = ranges.map(([startAddress, quantity = 2, unitId = defaultUnitId]) => ({
        unitId,
        functionCode: 3,
        startAddress,
        quantity,
      }));
      const cycles = [];
      let rows = [];
      const loop = new PollLoop({
        client,
        clock,
        blocks: () => blocks,
        intervalMs: () => intervalMs,
        onReading: (block, outcome) => (rows[blocks.indexOf(block)] = shown(outcome)),
        onCycle({ busyMs }) {
          if (cycles.push({ rows, busyMs, err: traffic.counters().err }) === count) loop.stop();
          rows = [];
        },
      });
      await until(loop.run());
      return cycles;
    },
    /** Each frame sent, as "check 1:3:100:1": its kind, unit, function code, start and quantity. */
    sent: () =>
      traffic
        .frames()
        .filter(({ kind }) => kind === 'sent' || kind === 'check')
        .map(({ kind, bytes: frame }) => {
          const at = framing === 'rtu' ? 0 : 6;
          return `${kind} ${frame[at]}:${frame[at + 1]}:${wordAt(frame, at + 2)}:${wordAt(frame, at + 4)}`;
        }),
    write: (functionCode, startAddress, values) =>
      until(client.write({ unitId: defaultUnitId, functionCode, startAddress, values })),
    counts() {
      const { tx, rx, err } = traffic.counters();
      return [tx, rx, err];
    },
    async close() {
      release();
      await stop?.();
    },
  };
}

export function memoryRig(timing = {}) {
  const clock = new PausedClock();
  const peer = new TcpDevice(clock);
  const network = new MemoryNetwork(clock, peer);
  return { ...rig({ clock, peer, dial: (events) => network.dial(events), timing }), network };
}

export async function socketRig() {
  const simulator = await startSimulator();
  const dial = dialNodeSocket(simulator.host, simulator.port);
  return { ...rig({ clock: systemClock, peer: simulator.tcp, dial, stop: simulator.stop }), simulator };
}

export const RTU_TARGET = {
  type: 'rtu',
  adapterId: SIMULATED_ADAPTER.id,
  baud: 19200,
  dataBits: 8,
  parity: 'N',
  stopBits: 1,
};

export async function rtuRig({ echoes = false, baud = 19200, ...timing } = {}) {
  const clock = new PausedClock();
  const usb = new SimulatedUsb(clock);
  Object.assign(usb.bus, { echoes, baud });
  await usb.requestPermission(SIMULATED_ADAPTER.id);
  const line = { ...RTU_TARGET, baud };
  return {
    ...rig({
      clock,
      peer: usb.bus,
      dial: usbService(usb).dial(line),
      line,
      framing: 'rtu',
      unitId: usb.bus.unitId,
      timing,
    }),
    usb,
  };
}

export function converterRig({ framing = 'rtu', echoes = false, ...timing } = {}) {
  const clock = new PausedClock();
  const converter = new Converter(clock);
  const network = new MemoryNetwork(clock, converter);
  const bus = Object.assign(converter.bus, { echoes });
  return {
    ...rig({ clock, peer: bus, dial: network.dial, framing, unitId: bus.unitId, timing }),
    network,
  };
}

export async function converterSocketRig() {
  const { tcp, host, port, stop } = await startConverter();
  const dial = dialNodeSocket(host, port);
  return rig({ clock: systemClock, peer: tcp.bus, dial, framing: 'rtu', unitId: tcp.bus.unitId, stop });
}

export const bytes = (text) => Uint8Array.from(text.trim().split(/\s+/), (pair) => parseInt(pair, 16));

export const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

export function gatewayRig(timing) {
  const rig = memoryRig(timing);
  rig.peer.isGateway = true;
  return rig;
}

/** Every value shown is its own block's, and the last cycle is whole and quick. */
export function expectRecovery(cycles, rows) {
  const wrong = cycles.flatMap((cycle) =>
    cycle.rows.filter((row, at) => Array.isArray(row) && row.join() !== rows[at].join()),
  );
  expect(wrong).toEqual([]);
  expect(cycles.at(-1).rows).toEqual(rows);
  expect(cycles.at(-1).busyMs).toBeLessThan(100);
}
