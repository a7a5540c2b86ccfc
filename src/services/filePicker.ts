import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  /** Null if there are more than were asked for. */
  bytes: Uint8Array | null;
}

/** Null if the user backed out. On Android it may end while the app still counts as in the background. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  // Android reads the user's own file in place, so that one too large is never copied.
  const isCopy = Platform.OS !== 'android';
  // Providers disagree on the type of a CSV file, so any filter would grey out good ones.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy, base64: false });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  const file = new File(uri);
  try {
    // Some providers give no size.
    const bytes = (size ?? 0) > maxBytes ? null : await file.bytes();
    return { name, bytes: bytes && bytes.length <= maxBytes ? bytes : null };
  } finally {
    if (isCopy) file.delete();
  }
}
