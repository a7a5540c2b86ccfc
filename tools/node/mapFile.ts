import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { MAX_MAP_BYTES } from '../../src/constants/limits';
import type { SkippedRow } from '../../src/maps/tables/sheet';

export function readMapFile(file: string): Promise<Uint8Array> {
  // npm runs a script in the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  // One byte past the limit is enough to refuse the file.
  return buffer(createReadStream(path, { end: MAX_MAP_BYTES }));
}

export function printSkipped(skipped: SkippedRow[]): void {
  process.stderr.write(
    skipped.map((row) => `Skipped line ${row.line}: ${row.reason} [${row.text}]\n`).join(''),
  );
}
