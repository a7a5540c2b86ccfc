import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { systemClock } from '../../src/modbus/link/clock';
import { expoSqlite } from '../standIns/expoSqlite';
import { NetInfoStandIn, ON_WIFI } from '../standIns/netInfo';
import { TcpSocketsStandIn } from '../standIns/tcpSockets';
import { SimulatedUsb } from '../standIns/usbSerial';

const emit = DeviceEventEmitter.emit.bind(DeviceEventEmitter);
const appStateListeners = new Set();

/** The native side of a phone. The libraries' own JavaScript runs on top of it. */
export const phone = {
  sockets: null,
  usb: null,
  netInfo: new NetInfoStandIn(Platform.OS, emit),
  /** What the share sheet was given. */
  shared: [],
  databaseFile: () => join(expoSqlite.defaultDatabaseDirectory, 'modbus.db'),

  setAppState(state) {
    AppState.currentState = state;
    for (const listener of appStateListeners) listener(state);
  },

  /** As after a fresh install. */
  wipe() {
    phone.sockets = NativeModules.TcpSockets = new TcpSocketsStandIn(Platform.OS, emit);
    phone.usb = Platform.OS === 'android' ? new SimulatedUsb(systemClock) : null;
    phone.netInfo.change(ON_WIFI);
    phone.shared = [];
    AppState.currentState = 'active';
    expoSqlite.defaultDatabaseDirectory = mkdtempSync(join(tmpdir(), 'modbus-test-'));
  },

  closeDatabase() {
    for (const connection of expoSqlite.connections) connection.close();
    expoSqlite.connections.clear();
  },

  cleanUp() {
    phone.sockets.destroyAll();
    phone.closeDatabase();
    rmSync(expoSqlite.defaultDatabaseDirectory, { recursive: true });
  },
};

NativeModules.TcpSockets = new TcpSocketsStandIn(Platform.OS, emit);
Object.assign(NativeModules.RNCNetInfo, phone.netInfo);
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
