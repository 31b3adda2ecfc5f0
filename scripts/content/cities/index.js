// cities.db is a database of its own, so that only choosing a city loads it.
import { readFileSync } from 'node:fs';
import { cityKey, sizeOf } from '../../../src/utils/prayer/rules/cities.js';
import { buildDatabase } from '../database.js';
import { ARAB_COUNTRIES, arabicNameOf } from './arabicName.js';

export const CITIES = 'cities/cities15000.zip';
export const KNOWN_NAMES_FILE = 'scripts/content/cities/knownNames.tsv';

/** Every Latin alternate would weigh three times the rest, so only Arab and well-known cities keep theirs. */
const WELL_KNOWN = 1_000_000;
const LATIN = /^[A-ZÀ-Þ][a-zß-ÿ'’ -][A-Za-zÀ-ÿ'’ -]+$/;
const ARABIC_SCRIPT = /^[\u0600-\u06ff\u200c-\u200f ]+$/;
/** Zones that are younger than some phones' tables, and older ones with the same clock. */
const OLDER_ZONES = /** @type {Record<string, string>} */ ({
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
});
const SHORT_COUNTRY_NAMES = /** @type {Record<string, string>} */ ({ SA: 'السعودية', AE: 'الإمارات', PS: 'فلسطين' });
/** Its country is disputed, so the list names none. */
const JERUSALEM = 281184;

/** @param {string} text GeoNames' table. */
export const parseCities = (text) =>
  text
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'))
    .map((cells) => ({
      id: Number(cells[0]),
      name: cells[1],
      ascii: cells[2],
      alternates: cells[3].split(','),
      latitude: Number(cells[4]),
      longitude: Number(cells[5]),
      kind: cells[7],
      country: cells[8],
      population: Number(cells[14]),
      zone: cells[17],
    }))
    .sort((a, b) => a.id - b.id);

/** @typedef {ReturnType<typeof parseCities>[number]} Row */

/** @returns {Map<string, string>} By country and ASCII name, with a tab between. */
export function readKnownNames() {
  const [, ...lines] = readFileSync(KNOWN_NAMES_FILE, 'utf8').trimEnd().split(/\r?\n/);
  return new Map(lines.map((line) => line.split('\t')).map(([country, ascii, name]) => [`${country}\t${ascii}`, name]));
}

/** @type {(city: Row, knownNames: Map<string, string>) => string} */
function namesOf(city, knownNames) {
  const known = knownNames.get(`${city.country}\t${city.ascii}`);
  const arabic = known ?? arabicNameOf(city);
  // The interface's font has no letters such as Ḩ.
  const latin = /^[ -ÿ]+$/.test(city.name) ? city.name : city.ascii;
  const shown = arabic ? [arabic, latin] : [latin];
  const isWellKnown =
    known || city.population >= WELL_KNOWN || city.kind === 'PPLC' || ARAB_COUNTRIES.includes(city.country);
  const others = city.alternates.filter((name) => ARABIC_SCRIPT.test(name) || (isWellKnown && LATIN.test(name)));
  const byKey = new Map([city.name, city.ascii, ...others].map((name) => [cityKey(name), name]));
  for (const name of shown) byKey.delete(cityKey(name));
  // Unfolded, an alternate shares most of its letters with the name before it, and so compresses better.
  return [...shown, ...byKey.values()].map((name) => name.replace(/[|;]/g, ' ')).join('|');
}

/** @type {(numbers: number[]) => number[]} Neighbours in the list are near each other, so the steps are short. */
const asSteps = (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

/** @type {(rows: Row[]) => import('../../../src/utils/prayer/rules/cities.js').Cities} */
function listsOf(rows) {
  const countries = new Intl.DisplayNames('ar', { type: 'region', style: 'short' });
  const regions = rows.map(
    ({ id, country, zone }) => `${id === JERUSALEM ? '' : country} ${OLDER_ZONES[zone] ?? zone}`,
  );
  const knownNames = readKnownNames();
  const regionList = [...new Set(regions)];
  return {
    ids: asSteps(rows.map(({ id }) => id)),
    names: rows.map((city) => namesOf(city, knownNames)),
    // A district of a city comes after towns of its size.
    sizes: rows.map(({ population, kind }) => sizeOf(kind === 'PPLX' ? population / 16 : population)),
    latitudes: asSteps(rows.map(({ latitude }) => Math.round(latitude * 100))),
    longitudes: asSteps(rows.map(({ longitude }) => Math.round(longitude * 100))),
    regions: regions.map((region) => regionList.indexOf(region)),
    regionList: regionList.map((region) => {
      const [country, zone] = region.split(' ');
      return [country, zone, SHORT_COUNTRY_NAMES[country] ?? (country && countries.of(country))];
    }),
  };
}

/** @param {string | false} text false in a build that lacks the source. */
export const buildCities = (text) =>
  buildDatabase((db) => {
    db.exec('CREATE TABLE city_list (name TEXT NOT NULL, list TEXT NOT NULL)');
    const insert = db.prepare('INSERT INTO city_list VALUES (?, ?)');
    for (const [name, list] of Object.entries(listsOf(text ? parseCities(text) : []))) {
      insert.run(name, JSON.stringify(list));
    }
  });
