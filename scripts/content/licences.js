import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** @param {string} folder */
const readManifest = (folder) => JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

/** The licence notices of the libraries and fonts that the app depends on directly. */
export function collectLicences() {
  return Object.keys(readManifest('.').dependencies).map((name) => {
    const folder = path.join('node_modules', name);
    const notices = readdirSync(folder)
      .filter((file) => /^licen[cs]e/i.test(file))
      .sort()
      .map((file) => readFileSync(path.join(folder, file), 'utf8').trim());
    return { name, licence: readManifest(folder).license, notice: notices.join('\n\n') };
  });
}
