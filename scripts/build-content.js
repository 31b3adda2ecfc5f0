import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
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

const { database, outline } = await buildQuran();
const font = readVerified(SOURCES.font);

mkdirSync('content', { recursive: true });
writeIfStale('quran.db', database);
writeIfStale('outline.js', asModule(outline));
writeIfStale('hafs.ttf', font);
writeIfStale('licences.js', asModule(collectLicences()));
writeIfStale('icons.js', asModule(pickIcons()));
