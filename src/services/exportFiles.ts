import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sizeText } from '../values/numbers/counts';

export interface ExportPlan {
  /** Ids, the connection's first, so that its exports are removed with it. */
  folder: readonly string[];
  /** From `exportName`. Its ending says whether this is CSV or plain text. */
  name: string;
  /** The room that the file needs. */
  byteCount: number;
}

export interface ExportFile {
  append(text: string): Promise<void>;
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  share(): Promise<void>;
}

export interface ExportFiles {
  begin(plan: ExportPlan): ExportFile;
  /** Removes a folder with all that is under it, or without ids, every export. */
  remove(...folder: string[]): void;
}

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PLAIN_TEXT = { mimeType: 'text/plain', UTI: 'public.plain-text' };

function directoryAt(folder: readonly string[]): Directory {
  return new Directory(Paths.cache, 'exports', ...folder);
}

export const exportFiles: ExportFiles = {
  begin({ folder, name, byteCount }) {
    const file = new File(directoryAt(folder), name);
    file.create({ intermediates: true, overwrite: true });
    // On iOS an append to a full disk raises an exception that the library does not catch.
    if (byteCount > (Paths.availableDiskSpace ?? Infinity)) {
      file.delete();
      throw new Error(`The file needs ${sizeText(byteCount)} of free storage`);
    }
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { ...(name.endsWith('.csv') ? CSV : PLAIN_TEXT), dialogTitle: name }),
    };
  },
  remove(...folder) {
    const directory = directoryAt(folder);
    if (directory.exists) directory.delete();
  },
};
