import { ensureString } from 'ensure-string';
import { TextDecoder as ExpoDecoder } from 'expo/src/winter/TextDecoder';

jest.mock('../../App', () => () => null);

test('once the app has started, it reads the encodings that Expo’s decoder refuses', () => {
  const files = [
    Buffer.from('Kühler °C \x80', 'latin1'),
    Buffer.from('\ufeffKühler °C €', 'utf16le'),
    Buffer.from('\ufeffKühler °C €'),
  ].map((file) => Uint8Array.from(file));
  globalThis.TextDecoder = ExpoDecoder;
  expect(() => ensureString(files[0])).toThrow('Unknown encoding');

  // With Node's Buffer about, the library would take Expo's decoder for a complete one.
  const nodeBuffer = Buffer;
  globalThis.Buffer = undefined;
  jest.requireActual('../../index');
  globalThis.Buffer = nodeBuffer;
  for (const file of files) expect(ensureString(file)).toBe('Kühler °C €');
});
