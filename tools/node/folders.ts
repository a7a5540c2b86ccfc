import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const BUILD_FOLDER = join(ROOT, '.build');
