import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { appLibraries } from '../lib/libraries.js';

/** The licence notices of the libraries and fonts that the app depends on directly. */
export function collectLicences() {
  return appLibraries().map((name) => {
    const folder = path.join('node_modules', name);
    const notices = readdirSync(folder)
      .filter((file) => /^licen[cs]e/i.test(file))
      .sort()
      .map((file) => readFileSync(path.join(folder, file), 'utf8').trim())
      // A narrow screen wraps the lines itself.
      .map((notice) => notice.replace(/(?<=\S) *\r?\n *(?=\S)/g, ' '));
    return { name, notice: notices.join('\n\n') };
  });
}
