import { setTimeout as sleep } from 'node:timers/promises';

import { createClient } from '../../src/modbus/client/createClient';
import { Traffic } from '../../src/modbus/client/traffic';
import { systemClock } from '../../src/modbus/link/clock';
import { describeFailure } from '../../src/modbus/messages/failure';
import { usbService } from '../../src/services/usb';
import { dialNodeSocket } from '../node/links';
import { startSimulator } from '../simulator/server';
import { TcpDevice } from '../simulator/tcpDevice';
import { SIMULATED_ADAPTER, SimulatedUsb } from '../standIns/usbSerial';
import { MemoryNetwork } from './memoryNetwork';
import { PausedClock } from './pausedClock';

export const TIMEOUT_MS = 600;

/** A client wired to `peer`, a simulated device whose holding registers 100 to 199 hold 1000 + address. */
function rig({ clock, peer, dial, line, unitId: defaultUnitId = 1, timing, stop }) {
  const traffic = new Traffic(clock);
  const client = createClient({
    dial,
    line,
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
    wait: (ms) => clock.advance?.(ms) ?? sleep(ms),
    /** The values, or the message. */
    async read(startAddress, quantity = 2, functionCode = 3, unitId = defaultUnitId) {
      const outcome = await until(client.read({ unitId: unitId, functionCode, startAddress, quantity }));
      return outcome.ok ? [...outcome.cells] : describeFailure(outcome.failure);
    },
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
  return { ...rig({ clock, peer, dial: network.dial, timing }), network };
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
    ...rig({ clock, peer: usb.bus, dial: usbService(usb).dial(line), line, unitId: usb.bus.unitId, timing }),
    usb,
  };
}

export const bytes = (text) => Uint8Array.from(text.trim().split(/\s+/), (pair) => parseInt(pair, 16));

export const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
