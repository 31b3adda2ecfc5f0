import { readFileSync } from 'node:fs';
import path from 'node:path';

/** @param {string} folder */
export const readManifest = (folder) => JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
