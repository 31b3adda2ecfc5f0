import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { cityWithId, findCities, keysOf, largestIn, nearestCity } from '../../../src/utils/prayer/rules/cities';
import { isKnownZone } from '../../../src/utils/prayer/rules/zones';
import { readCities } from '../../../src/utils/prayer/sql';
import { readSource, referenceTest } from '../../../test/reference';
import { CITIES as SAMPLES } from '../../lib/prayerCities';
import { arabicNameOf } from './arabicName';
import { CITIES, parseCities, readKnownNames } from './index';

const FILE = 'content/cities.db';
let cities;

beforeAll(async () => {
  const db = new Database(FILE, { readonly: true });
  cities = await readCities({ getAllAsync: async (sql) => db.prepare(sql).all() });
});

referenceTest('the list holds every city of its source, in 0.6 MB', () => {
  const rows = parseCities(readSource(CITIES));
  expect(cities.ids).toEqual(rows.map(({ id }) => id));
  const isMoved = ({ latitude, longitude }, index) =>
    Math.abs(100 * latitude - cities.latitudes[index]) > 0.51 ||
    Math.abs(100 * longitude - cities.longitudes[index]) > 0.51;
  expect(rows.filter(isMoved)).toEqual([]);
  expect(keysOf(cities)).toHaveLength(rows.length);
  expect(cities.regionList.filter(([, zone]) => !isKnownZone(zone))).toEqual([]);
  expect(gzipSync(readFileSync(FILE)).length).toBeLessThanOrEqual(600_000);

  const inSource = new Set(rows.map(({ country, ascii }) => `${country}\t${ascii}`));
  expect([...readKnownNames().keys()].filter((key) => !inSource.has(key))).toEqual([]);
});

referenceTest.each(Object.values(SAMPLES))('$zone has its sample city', (city) => {
  expect(cityWithId(cities, city.id)).toEqual(city);
});

referenceTest.each([
  ...['مكة', 'مكه', 'مَكَّة', 'Mecca', 'makkah'].map((text) => [text, 'مكة المكرمة', 'SA']),
  ...['القاهرة', 'قاهره', 'القاه', 'CAIRO'].map((text) => [text, 'القاهرة', 'EG']),
  ['المدينة', 'المدينة المنورة', 'SA'],
  ['اسكندرية', 'الإسكندرية', 'EG'],
  ['ابو ظبي', 'أبوظبي', 'AE'],
  ['عمان', 'عمّان', 'JO'],
  ['الخرطوم', 'الخرطوم', 'SD'],
  ['لندن', 'لندن', 'GB'],
  ['london', 'لندن', 'GB'],
  ['İstanbul', 'إسطنبول', 'TR'],
  ['tromso', 'ترومسو', 'NO'],
  ['Tromsø', 'ترومسو', 'NO'],
  ['new york', 'نيويورك', 'US'],
])('%s finds %s first', (text, name, country) => {
  expect(findCities(cities, text)[0].city).toMatchObject({ name, country });
});

test.each(['', ' ', '|', ';', '.*', 'zzzzqq'])('%j finds nothing', (text) => {
  expect(findCities(cities, text)).toEqual([]);
});

referenceTest('namesakes in one country are told apart by a large city near each', () => {
  const namesakes = findCities(cities, 'Springfield').filter(({ city }) => city.country === 'US');
  const labels = namesakes.map(({ city, latinName, landmark }) => JSON.stringify([city.name, latinName, landmark]));
  expect(labels.length).toBeGreaterThan(5);
  expect(new Set(labels).size).toBe(labels.length);
});

referenceTest("the nearest city is found across the date line, and a country's largest comes first", () => {
  expect(nearestCity(cities, { latitude: 21.42, longitude: 39.82 })).toMatchObject({ city: SAMPLES.makkah, km: 2 });
  expect(nearestCity(cities, { latitude: -16.8, longitude: -179.9 }).city.country).toBe('FJ');
  expect(largestIn(cities, 'EG')[0].city).toEqual(SAMPLES.cairo);
});

test.each([
  ['Khartoum', 'SD', ['ااالخرطوم', 'خارطوم', 'الخرطوم', 'ولاية الخرطوم'], 'الخرطوم'],
  ['Ismailia', 'EG', ['اسماعیلیه', 'الاسماعيليه', 'الإسماعيلية'], 'الإسماعيلية'],
  ['Leeds', 'GB', ['لیڈز', 'لأيدأز'], undefined],
  ['Madinah', 'SA', ['يثرب'], undefined],
])('of the alternates of %s, only one that is Arabic and its own is shown', (ascii, country, alternates, name) => {
  expect(arabicNameOf({ ascii, country, alternates })).toBe(name);
});
