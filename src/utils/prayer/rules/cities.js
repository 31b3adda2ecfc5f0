import { fold } from '../../core/rules/arabic.js';

/** @typedef {import('./settings.js').City} City */
/** @typedef {{ latitude: number, longitude: number }} Point */
/**
 * A list for each property, in the order of the ids. That compresses to far less than a row for each city.
 * @typedef {object} Cities
 * @property {number[]} ids
 * @property {string[]} names For each city, joined by "|": the name shown, its Latin name if that is another, and the rest.
 * @property {number[]} sizes A step is a population larger by the square root of 2.
 * @property {number[]} latitudes In hundredths of a degree, as are the longitudes. One moves a time by 2.4 seconds.
 * @property {number[]} longitudes
 * @property {number[]} regions Places in `regionList`.
 * @property {[country: string, zone: string, countryName: string][]} regionList
 */
/**
 * @typedef {object} Found
 * @property {City} city
 * @property {string} countryName
 * @property {string} [latinName]
 * @property {{ name: string, km: number }} [landmark] A large city, where a country has two of this name.
 */

/** This far east or west of a city, its times are about two minutes out. */
export const NEAR_KM = 50;
const MOST_FOUND = 20;
const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
/** What a match adds to a city's size: a whole name outranks a city four times as large that only starts so. */
const MATCHES = { whole: 44, start: 40 };

/** @type {(population: number) => number} */
export const sizeOf = (population) => Math.round(2 * Math.log2(Math.max(population, 15_000) / 15_000));
const LANDMARK_SIZE = sizeOf(250_000);

/** @type {(text: string) => string} A form for comparing, which keeps the "|" and ";" between names. */
export const cityKey = (text) =>
  fold(text)
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ`.,()-]/g, '');

/** @type {WeakMap<Cities, string[]>} */
const keyLists = new WeakMap();

/** @type {(cities: Cities) => string[]} Made at the first use. Folding all names at once is far quicker than one by one. */
export function keysOf(cities) {
  const keys = keyLists.get(cities) ?? cityKey(`|${cities.names.join('|;|')}|`).split(';');
  keyLists.set(cities, keys);
  return keys;
}

/** @type {(cities: Cities, index: number) => Found} */
function foundAt({ ids, names, latitudes, longitudes, regions, regionList }, index) {
  const [name, second] = names[index].split('|');
  const [country, zone, countryName] = regionList[regions[index]];
  const point = { latitude: latitudes[index] / 100, longitude: longitudes[index] / 100 };
  const latinName = /[ء-ي]/.test(name) ? second : undefined;
  return { city: { id: ids[index], name, ...point, country, zone }, countryName, latinName };
}

/** @type {(cities: Cities, id: number) => City | null} */
export const cityWithId = (cities, id) =>
  cities.ids.includes(id) ? foundAt(cities, cities.ids.indexOf(id)).city : null;

/** @type {(from: Point, to: Point) => number} */
export function kmBetween(from, to) {
  const haversine = (/** @type {number} */ degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const width = Math.cos(from.latitude * RADIANS) * Math.cos(to.latitude * RADIANS);
  const share = haversine(to.latitude - from.latitude) + width * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(share, 1)));
}

/** @type {(cities: Cities, point: Point, among?: Iterable<number>) => Found & { km: number }} */
export function nearestCity(cities, point, among = cities.ids.keys()) {
  let nearest = { index: 0, km: Infinity };
  for (const index of among) {
    const latitude = cities.latitudes[index] / 100;
    // No city is nearer than the difference in latitude alone, which spares most of the trigonometry.
    if (Math.abs(latitude - point.latitude) * RADIANS * EARTH_RADIUS_KM > nearest.km) continue;
    const km = kmBetween(point, { latitude, longitude: cities.longitudes[index] / 100 });
    if (km < nearest.km) nearest = { index, km };
  }
  return { ...foundAt(cities, nearest.index), km: Math.round(nearest.km) };
}

/** @type {(cities: Cities, found: Found[]) => Found[]} */
function withLandmarks(cities, found) {
  const labels = found.map(({ city, latinName }) => [city.name, latinName, city.country].join());
  /** @type {number[] | undefined} */
  let large;
  return found.map((each, place) => {
    if (labels.indexOf(labels[place]) === labels.lastIndexOf(labels[place])) return each;
    large ??= [...cities.sizes.keys()].filter((index) => cities.sizes[index] >= LANDMARK_SIZE);
    const others = large.filter((index) => cities.ids[index] !== each.city.id);
    const { city, km } = nearestCity(cities, each.city, others);
    return { ...each, landmark: { name: city.name, km } };
  });
}

/** @type {(cities: Cities, scoreOf: (index: number) => number) => Found[]} The highest scores. -1 leaves a city out. */
function best(cities, scoreOf) {
  // One letter matches most of the list, and sorting that would be slow on a phone.
  /** @type {number[][]} */
  const byScore = [];
  for (let index = 0; index < cities.ids.length; index += 1) {
    const score = scoreOf(index);
    if (score >= 0) (byScore[score] ??= []).push(index);
  }
  const first = byScore.reverse().flatMap((indexes) => indexes.slice(0, MOST_FOUND));
  return withLandmarks(
    cities,
    first.slice(0, MOST_FOUND).map((index) => foundAt(cities, index)),
  );
}

/** @type {(cities: Cities, country: string) => Found[]} */
export const largestIn = (cities, country) =>
  best(cities, (index) => (cities.regionList[cities.regions[index]][0] === country ? cities.sizes[index] : -1));

/** @type {(cities: Cities, text: string) => Found[]} The article may be typed or left out. */
export function findCities(cities, text) {
  const typed = cityKey(text).replace(/[|;]/g, '');
  if (typed === '') return [];
  const stem = typed.replace(/^ال(?=...)/, '');
  const [whole, wholeWithArticle] = [`|${stem}|`, `|ال${stem}|`];
  // «المدينة» is not the start of «مدينة هو تشي منه», so a typed article is dropped only from a whole name.
  const [start, startWithArticle] = [`|${typed}`, `|ال${stem}`];
  const keys = keysOf(cities);
  return best(cities, (index) => {
    const key = keys[index];
    if (!key.includes(stem)) return -1;
    if (key.includes(whole) || key.includes(wholeWithArticle)) return cities.sizes[index] + MATCHES.whole;
    if (key.includes(start) || key.includes(startWithArticle)) return cities.sizes[index] + MATCHES.start;
    return key.includes(typed) ? cities.sizes[index] : -1;
  });
}
