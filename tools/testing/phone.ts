import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import timers from 'node:timers';
import { setTimeout as sleep } from 'node:timers/promises';

import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { systemClock } from '../../src/modbus/link/clock';
import { BackgroundStandIn } from '../standIns/background';
import { DocumentPickerStandIn } from '../standIns/documentPicker';
import { expoSqlite } from '../standIns/expoSqlite';
import { KeepAwakeStandIn } from '../standIns/keepAwake';
import { NetInfoStandIn, ON_WIFI } from '../standIns/netInfo';
import { TcpSocketsStandIn } from '../standIns/tcpSockets';
import { SimulatedUsb } from '../standIns/usbSerial';

const emit = DeviceEventEmitter.emit.bind(DeviceEventEmitter);
const appStateListeners = new Set();
const MOMENT_MS = 20;
const netInfo = new NetInfoStandIn(Platform.OS, emit);
/** These go on when a test stops the global ones. */
const nativeTimers = {
  after(ms, action) {
    const timer = timers.setTimeout(action, Math.max(0, ms));
    return () => timers.clearTimeout(timer);
  },
};

/** The native side of a phone. The libraries' own JavaScript runs on top of it. */
export const phone = {
  sockets: null,
  usb: null,
  background: null,
  keepAwake: null,
  picker: null,
  netInfo,
  ethernet: Platform.OS === 'android' ? netInfo : null,
  /** What the share sheet was given. */
  shared: [],
  databaseFile: () => join(expoSqlite.defaultDatabaseDirectory, 'modbus.db'),

  setAppState(state) {
    AppState.currentState = state;
    for (const listener of appStateListeners) listener(state);
  },

  /** A prompt, picker or share sheet. On Android it sends the app to the background, and answers before the app is back. */
  async showSystemSheet() {
    if (Platform.OS !== 'android') return;
    phone.setAppState('background');
    await sleep(MOMENT_MS);
    void sleep(MOMENT_MS).then(() => phone.setAppState('active'));
  },

  async share(uri, options) {
    phone.shared.push({ uri, ...options });
    await phone.showSystemSheet();
  },

  /** Ends what lives as long as the JavaScript runtime, so that the next mount is a new launch. */
  async endRuntime(lastSaveMs = 500) {
    const jobs = await globalThis.startedOnce?.get('jobs')?.catch(() => null);
    globalThis.startedOnce?.clear();
    jobs?.dispose();
    await sleep(lastSaveMs);
    phone.closeDatabase();
  },

  /** As after a fresh install. */
  wipe() {
    phone.sockets = NativeModules.TcpSockets = new TcpSocketsStandIn(Platform.OS, emit);
    phone.sockets.hasInterface = (name) => Boolean(phone.netInfo.networks[name]);
    phone.usb = Platform.OS === 'android' ? new SimulatedUsb(systemClock) : null;
    if (phone.usb) phone.usb.showPrompt = phone.showSystemSheet;
    phone.background =
      Platform.OS === 'android'
        ? new BackgroundStandIn(nativeTimers, () => AppState.currentState === 'background')
        : null;
    phone.keepAwake = new KeepAwakeStandIn();
    phone.picker = new DocumentPickerStandIn(phone.showSystemSheet);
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
if (Platform.OS === 'android') Platform.constants.Version = 36;
NativeModules.PermissionsAndroid = {
  async requestPermission(name) {
    if (name !== 'android.permission.POST_NOTIFICATIONS') return 'never_ask_again';
    if (!phone.background.mayNotify) await phone.showSystemSheet();
    phone.background.mayNotify = true;
    return 'granted';
  },
};
Object.assign(NativeModules.RNCNetInfo, phone.netInfo);
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
