import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The licence notices of the libraries and fonts that the app depends on directly. */
export function collectLicences() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).map((name) => {
    const folder = path.join('node_modules', name);
    const notices = readdirSync(folder)
      .filter((file) => /^licen[cs]e/i.test(file))
      .sort()
      .map((file) => readFileSync(path.join(folder, file), 'utf8').trim());
    return { name, notice: notices.join('\n\n') };
  });
}
