import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../../lib/inputError.js';
import { writeWhole } from '../gather.js';
import { sha256 } from '../sha256.js';
import { importIslamHouse, islamHouseSettings } from './islamHouse.js';
import { RECORDING_SCHEMA, writeRecordings } from './tables.js';

/**
 * IslamHouse's list for the bundled catalog, as JSON. It is empty without a key, and is otherwise kept between builds.
 * @param {Omit<import('../gather.js').Options, 'check'>} options
 */
export async function gatherIslamHouse({ cache, offline, release, log }) {
  const settings = islamHouseSettings(process.env);
  if (!settings) return '[]';
  const table = settings.sections ? readFileSync(settings.sections, 'utf8') : '';
  const file = path.join(cache, 'islamhouse', `${sha256(settings.url + table).slice(0, 16)}.json`);
  if (existsSync(file) && !release) return readFileSync(file, 'utf8');
  try {
    if (offline) throw new InputError('IslamHouse is not downloaded, and this build is offline');
    const json = JSON.stringify(await importIslamHouse(settings));
    writeWhole(file, json);
    return json;
  } catch (error) {
    if (release || !(error instanceof InputError)) throw error;
    log(`Not installed: islamhouse (${error.message})`);
    return '[]';
  }
}

/**
 * @param {string} json From `gatherIslamHouse`.
 * @returns {import('../database.js').Part} It runs after the starter lists, which it must not double.
 */
export const recordingsPart = (json) => ({
  database: 'catalog',
  sources: ['islamhouse'],
  tables: RECORDING_SCHEMA,
  write: (db) => writeRecordings(db, 'islamhouse', JSON.parse(json)),
});
