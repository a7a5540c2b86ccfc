import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { phone } from '../../tools/testing/phone';
import { pickFile } from './filePicker';

const FOUR_BYTES = { name: 'meter.csv', content: Uint8Array.of(1, 2, 3, 4) };

test('a picked file gives its name and bytes, and only a copy is deleted', async () => {
  phone.picker.choice = FOUR_BYTES;
  expect(await pickFile(4)).toEqual({ name: 'meter.csv', bytes: FOUR_BYTES.content });
  expect(phone.picker.handedOut.exists).toBe(Platform.OS === 'android');
});

test.each([
  ['is not read', false, 0],
  ['that hides its size is refused once read', true, 1],
])('a file past the limit %s', async (_, hidesSize, reads) => {
  const read = jest.spyOn(File.prototype, 'bytes').mockClear();
  phone.picker.choice = { ...FOUR_BYTES, hidesSize };
  expect(await pickFile(3)).toEqual({ name: 'meter.csv', bytes: null });
  expect(read).toHaveBeenCalledTimes(reads);
});

test('backing out is no error, and an error is not taken for backing out', async () => {
  expect(await pickFile(4)).toBeNull();
  phone.picker.choice = new Error('Failed to read the selected document');
  await expect(pickFile(4)).rejects.toThrow('Failed to read');
});
