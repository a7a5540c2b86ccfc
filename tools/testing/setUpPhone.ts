import { setTimeout as sleep } from 'node:timers/promises';

import { phone } from './phone';

jest.mock(
  '../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('../standIns/expoSqlite').expoSqlite,
);
// It would open a WebSocket.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('../../src/services/usbSerialModule', () => ({
  get usbSerialModule() {
    return jest.requireActual('./phone').phone.usb;
  },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) =>
    void jest.requireActual('./phone').phone.shared.push({ uri, ...options }),
}));

// React Native has it; its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setImmediate(callback);

// Nothing has a size without a native layout.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(800),
    measureFirstChildLayout: size(800),
    measureItemLayout: size(48),
  };
});
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measureInWindow.mockImplementation((report) => report(0, 0, 390, 48));

beforeEach(() => phone.wipe());
afterEach(async () => {
  // Lets the database finish what the ending app has queued.
  await sleep(30);
  phone.cleanUp();
});
