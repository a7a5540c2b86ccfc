import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

// One process, so that the preview is built once.
const load = createRequire(__filename);
for (const file of readdirSync(__dirname)) if (file.endsWith('.e2e.ts')) load(`./${file}`);
