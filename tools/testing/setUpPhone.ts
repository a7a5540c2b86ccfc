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
jest.mock('../../src/services/background/backgroundModule', () => ({
  get backgroundModule() {
    return jest.requireActual('./phone').phone.background;
  },
}));
jest.mock('../../src/services/ethernetModule', () => ({
  ethernetModule: jest.requireActual('./phone').phone.ethernet,
}));
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  __esModule: true,
  get default() {
    return jest.requireActual('./phone').phone.keepAwake;
  },
}));
jest.mock('../../node_modules/expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: (options) => jest.requireActual('./phone').phone.picker.getDocumentAsync(options),
}));
// A build embeds app.json.
jest.mock('../../node_modules/expo-constants/build/ExponentConstants', () => ({
  manifest: jest.requireActual('../../app.json').expo,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.requireActual('./phone').phone.share }));

// Nothing has a size without a native layout.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...jest.requireActual('../standIns/listLayout').listLayout,
}));
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measureInWindow.mockImplementation((report) => report(0, 0, 390, 48));

beforeEach(() => phone.wipe());
afterEach(async () => {
  await phone.endRuntime(50);
  phone.cleanUp();
});
