import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildDatabase, buildFromParts } from './content/database.js';
import { pickIcons } from './content/icons.js';
import { collectLicences } from './content/licences.js';
import { buildQuran } from './content/quran.js';
import { readVerified, SOURCES } from './content/sources.js';

/**
 * Leaves an unchanged file alone, so that a running Metro has nothing to rebuild.
 * @param {string} name
 * @param {Buffer} bytes
 */
function writeIfStale(name, bytes) {
  const file = path.join('content', name);
  if (existsSync(file) && readFileSync(file).equals(bytes)) return;
  writeFileSync(file, bytes);
  console.log(`Built ${file}`);
}

/** @param {unknown} value */
const asModule = (value) => Buffer.from(`export default ${JSON.stringify(value)};\n`);

const quran = await buildQuran();
const databases = {
  quran: buildDatabase(32768, quran.write),
  catalog: await buildFromParts('catalog'),
  library: await buildFromParts('library'),
};
const font = readVerified(SOURCES.font);

mkdirSync('content', { recursive: true });
const built = Object.entries(databases);
built.forEach(([name, { bytes }]) => writeIfStale(`${name}.db`, bytes));
writeIfStale('editions.js', asModule(Object.fromEntries(built.map(([name, { version }]) => [name, version]))));
writeIfStale('outline.js', asModule(quran.outline));
writeIfStale('hafs.ttf', font);
writeIfStale('licences.js', asModule(collectLicences()));
writeIfStale('icons.js', asModule(pickIcons()));
