import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../node/folders';
import { read } from './project';

const LIBRARY = 'react-native-tcp-socket';

/** Each hunk of a patch as the text that it leaves in its file. */
function patchedPassages(patch: string): { file: string; text: string }[] {
  return patch
    .split(/^diff --git a\/\S+ b\//m)
    .slice(1)
    .flatMap((diff) => {
      const [header = '', ...hunks] = diff.split(/^@@.*\n/m);
      const file = header.slice(0, header.indexOf('\n'));
      return hunks.map((hunk) => ({ file, text: hunk.replace(/^[-\\].*\n/gm, '').replace(/^[ +]/gm, '') }));
    });
}

test('the socket patch is for the installed version and is applied in full', () => {
  const { version } = JSON.parse(read(ROOT, 'node_modules', LIBRARY, 'package.json')) as { version: string };
  const patch = path.join(ROOT, 'patches', `${LIBRARY}+${version}.patch`);
  assert.ok(
    existsSync(patch),
    `There is no patch for ${LIBRARY} ${version}. Unpatched, it crashes in scans.`,
  );

  const passages = patchedPassages(read(patch));
  assert.notEqual(passages.length, 0);
  for (const { file, text } of passages) {
    assert.ok(read(ROOT, file).includes(text), `${file} is not patched. Run \`npx patch-package\`.`);
  }
});
