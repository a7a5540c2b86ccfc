import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LogSession } from '../types/model';
import { sizeText } from '../values/numbers/counts';

export interface ExportFile {
  append(text: string): Promise<void>;
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  share(): Promise<void>;
}

export interface ExportFiles {
  create(log: LogSession, name: string): ExportFile;
  /** Removes one log's files, one connection's, or all. */
  remove(...ids: [] | [connectionId: string] | [connectionId: string, logId: string]): void;
}

function folder(...ids: string[]): Directory {
  return new Directory(Paths.cache, 'exports', ...ids);
}

export const exportFiles: ExportFiles = {
  create({ connectionId, id, byteCount }, name) {
    const file = new File(folder(connectionId, id), name);
    file.create({ intermediates: true, overwrite: true });
    // On iOS an append to a full disk raises an exception that the library does not catch.
    if (byteCount > (Paths.availableDiskSpace ?? Infinity)) {
      file.delete();
      throw new Error(`The file needs ${sizeText(byteCount)} of free storage`);
    }
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () =>
        shareAsync(file.uri, {
          mimeType: 'text/csv',
          UTI: 'public.comma-separated-values-text',
          dialogTitle: 'Export log',
        }),
    };
  },
  remove(...ids) {
    const directory = folder(...ids);
    if (directory.exists) directory.delete();
  },
};
