import { startJobs } from '../../src/jobs';
import { selectConnection, selectPoll } from '../../src/reducers/store';
import { backgroundService } from '../../src/services/background/backgroundService';
import { usbService } from '../../src/services/usb';
import { addBlock, changeInterval } from '../../src/values/connections/connectionEdits';
import { rowAt } from '../../src/values/registers/rows';
import { planWrite } from '../../src/values/writes/writePlan';
import { TcpDevice } from '../simulator/tcpDevice';
import { BackgroundStandIn } from '../standIns/background';
import { frameClock } from '../standIns/frameClock';
import { SimulatedUsb } from '../standIns/usbSerial';
import { MemoryNetwork } from './memoryNetwork';
import { PausedClock } from './pausedClock';

/** The app's jobs on a paused clock, with devices in memory. Storage is tested on SQLite elsewhere. */
export async function pausedApp({ hasBackgroundModule = false } = {}) {
  const clock = new PausedClock();
  const listeners = { network: new Set(), lifecycle: new Set() };
  const subscribe = (set) => (listener) => set.add(listener) && (() => set.delete(listener));
  const nothing = async () => {};
  const phone = { online: true, visibility: 'active', awake: false, askToNotify: nothing };
  const networks = new Map();
  const usb = new SimulatedUsb(clock);
  const toasts = [];
  const logged = [];

  /** The network path to the device at this address. */
  const at = (port, host = '127.0.0.1') => {
    const key = `${host}:${port}`;
    if (!networks.has(key)) networks.set(key, new MemoryNetwork(clock, new TcpDevice(clock)));
    return networks.get(key);
  };
  const lifecycle = {
    visibility: () => phone.visibility,
    onChange: subscribe(listeners.lifecycle),
    keepAwake: (on) => (phone.awake = on),
  };
  const android = hasBackgroundModule
    ? new BackgroundStandIn(clock, () => phone.visibility === 'background')
    : null;
  const background =
    android && backgroundService(android, frameClock(clock, lifecycle), () => phone.askToNotify());
  const services = {
    clock: background?.clock ?? clock,
    background,
    dialTcp: ({ host, port }) => at(port, host).dial,
    usb: usbService(usb),
    network: {
      read: async () => ({ available: phone.online, address: null, interfaceFor: () => null }),
      onChange: subscribe(listeners.network),
    },
    lifecycle,
    connections: { load: async () => [], save: nothing, remove: nothing },
    statuses: { load: async () => [], save: nothing },
    preferences: { load: async () => ({}), save: nothing },
    logs: {
      create: nothing,
      end: nothing,
      endAbandoned: nothing,
      isOverrun: () => false,
      sweep: async () => null,
      append: async (_, rows) => void logged.push(...rows),
    },
    files: { remove() {} },
    notify: (_, text) => toasts.push(text),
  };
  const jobs = await startJobs(services);

  return {
    jobs,
    clock,
    phone,
    android,
    usb,
    toasts,
    logged,
    at,
    openSockets: () => [...networks.values()].reduce((sum, network) => sum + network.open, 0),
    async change(changes) {
      Object.assign(phone, changes);
      for (const listener of listeners['online' in changes ? 'network' : 'lifecycle']) listener();
      await clock.advance(0);
    },
    async connect(settings, blocks, pollMs = 100) {
      const { id } = await jobs.catalog.add(settings);
      const edit = (change) => jobs.catalog.edit(id, change);
      const connection = () => selectConnection(jobs.store.getState(), id);
      const poll = () => selectPoll(jobs.store.getState(), id);
      for (const block of blocks) await edit(addBlock(block));
      await edit(changeInterval(pollMs));
      return {
        id,
        edit,
        connection,
        poll,
        session: jobs.catalog.session(id),
        feed: (index = 0) => poll().feeds[connection().blocks[index].id],
        counts: () => [poll().counters.tx, poll().counters.rx, poll().counters.err],
        plan: (address, text, index = 0) =>
          planWrite(rowAt(connection().blocks[index], address), { texts: [text], preferMultiple: false })
            .value,
      };
    },
  };
}
