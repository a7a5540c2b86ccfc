import type { ExportFiles } from '../../../src/services/exportFiles';

const urls = new Map<string, string>();

/** The share sheet is a download. */
export const exportFiles: ExportFiles = {
  begin({ folder, name }) {
    const parts: Blob[] = [];
    return {
      append: async (text) => void parts.push(new Blob([text])),
      async share() {
        exportFiles.remove(...folder);
        const href = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
        urls.set(folder.join('/'), href);
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
    };
  },
  remove(...ids) {
    for (const [key, url] of urls) {
      if (!key.startsWith(ids.join('/'))) continue;
      URL.revokeObjectURL(url);
      urls.delete(key);
    }
  },
};
