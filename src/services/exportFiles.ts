import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ExportFile {
  append(text: string): Promise<void>;
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  share(): Promise<void>;
}

export interface ExportFiles {
  create(connectionId: string, logId: string, name: string): ExportFile;
  /** Removes one log's files, one connection's, or all. */
  remove(...ids: [] | [connectionId: string] | [connectionId: string, logId: string]): void;
}

function folder(...ids: string[]): Directory {
  return new Directory(Paths.cache, 'exports', ...ids);
}

export const exportFiles: ExportFiles = {
  create(connectionId, logId, name) {
    const file = new File(folder(connectionId, logId), name);
    file.create({ intermediates: true, overwrite: true });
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
