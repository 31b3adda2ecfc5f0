import { compareAyahs, FIRST_AYAH, isSameAyah, pageOf, parseAyahRef } from './quran.js';

/** @typedef {import('./quran.js').AyahRef} AyahRef */
/**
 * `brief` marks a place that was left too soon to have been read: it was only opened, or also scrolled. Earlier
 * releases stored no such mark, so their place counts as read.
 * @typedef {AyahRef & { updatedAt: number, brief?: 'opened' | 'scrolled' }} Place
 */
/** @typedef {Place & { earlier?: Place[] }} ReadingPlace The latest place, and those before it with the newest first. */

export const MOST_PLACES = 5;
export const READ_AFTER_SEC = 30;
// The turn to the next surah, and a reciter who is followed into it, jump no further than this.
const NEAR_PAGES = 2;

/** @type {(from: AyahRef, to: AyahRef) => boolean} Whether a jump carries on the same reading. */
export const isNear = (from, to) => Math.abs(pageOf(to) - pageOf(from)) <= NEAR_PAGES;

/** @type {(ref: AyahRef, updatedAt: number, brief: Place['brief']) => Place} */
const toPlace = ({ surah, ayah }, updatedAt, brief) => ({ surah, ayah, updatedAt, ...(brief && { brief }) });

/** @type {(stored: ReadingPlace | null) => Place[]} */
const allOf = (stored) => (stored ? [toPlace(stored, stored.updatedAt, stored.brief), ...(stored.earlier ?? [])] : []);

/**
 * Five at most and one to a page, in their order. Those that were only scrolled take what room is left.
 * @param {Place[]} places The newest first.
 */
function keepBest(places) {
  const ranked = [undefined, 'scrolled'].flatMap((brief) => places.filter((place) => place.brief === brief));
  const pages = ranked.map(pageOf);
  const kept = ranked.filter((_, at) => pages.indexOf(pages[at]) === at).slice(0, MOST_PLACES);
  return [...new Set(places)].filter((place) => kept.includes(place));
}

/**
 * The latest displaces nothing yet, because it may only be passing the others on its way.
 * @type {(latest: Place, others: Place[]) => ReadingPlace}
 */
function withEarlier(latest, others) {
  const earlier = keepBest(others);
  return earlier.length > 0 ? { ...latest, earlier } : latest;
}

/** @param {ReadingPlace | null} stored */
export const recentPlaces = (stored) => keepBest(allOf(stored));

/**
 * Moves the place that stands at `from`, or starts a new one if none does.
 * @param {ReadingPlace | null} stored
 * @param {AyahRef} ref
 * @param {number} time
 * @param {{ from?: AyahRef, readSince?: AyahRef }} [how] `readSince` is where a reading began that has now lasted long
 *   enough to count. It takes over a place further down that page, as when someone starts again from the page's top.
 */
export function movePlace(stored, ref, time, { from = ref, readSince } = {}) {
  const places = allOf(stored);
  const own = places.find((place) => isSameAyah(place, from));
  const isRead = readSince || (own && !own.brief);
  const brief = isRead ? undefined : isSameAyah(from, ref) ? (own?.brief ?? 'opened') : 'scrolled';
  const isTakenOver = (/** @type {Place} */ place) =>
    readSince && pageOf(place) === pageOf(readSince) && compareAyahs(place, readSince) >= 0;
  return withEarlier(
    toPlace(ref, time, brief),
    places.filter((place) => place !== own && !isTakenOver(place)),
  );
}

/**
 * Keeps the newest places of both. Only which of them Home continues from may need asking.
 * @param {ReadingPlace | null} device
 * @param {ReadingPlace | null} file
 * @param {import('../../storage/backup/rules/choices.js').Choose} choose
 * @returns {ReadingPlace | null}
 */
export function joinPlaces(device, file, choose) {
  if (!file) return device;
  if (!device) return joinPlaces(file, file, choose);
  const [mine, theirs] = [allOf(device), allOf(file)];
  let latest = mine[0];
  if (!isSameAyah(file, FIRST_AYAH) && !isSameAyah(file, device)) {
    // A surah's first ayah is where the Reader opens, so nobody need have read up to it.
    const isFileBetter =
      (device.ayah === 1) === (file.ayah === 1) ? file.updatedAt > device.updatedAt : device.ayah === 1;
    const side = isSameAyah(device, FIRST_AYAH)
      ? 'file'
      : choose({ id: 'place', kind: 'readingPlace', device, file }, isFileBetter ? 'file' : 'device');
    latest = side === 'file' ? theirs[0] : { ...latest, updatedAt: Math.max(device.updatedAt, file.updatedAt) };
  }
  const all = [...mine, ...theirs].sort((a, b) => b.updatedAt - a.updatedAt);
  const [best = latest] = keepBest(all.filter((place) => isSameAyah(place, latest)));
  return withEarlier(
    toPlace(latest, latest.updatedAt, best.brief),
    all.filter((place) => !isSameAyah(place, latest)),
  );
}

/** @type {(stored: any) => Place[]} Nothing unless it names a real ayah. */
function restorePlace(stored) {
  if (typeof stored?.surah !== 'number' || typeof stored.ayah !== 'number') return [];
  const { ref } = parseAyahRef(stored.surah, stored.ayah);
  const brief = ['opened', 'scrolled'].includes(stored.brief) ? stored.brief : undefined;
  return ref ? [toPlace(ref, Number.isFinite(stored.updatedAt) ? stored.updatedAt : 0, brief)] : [];
}

/**
 * @param {any} stored
 * @returns {ReadingPlace | null} A damaged place costs none of the others.
 */
export function restoreReadingPlace(stored) {
  const earlier = Array.isArray(stored?.earlier) ? stored.earlier.slice(0, MOST_PLACES) : [];
  const [latest, ...others] = [stored, ...earlier].flatMap(restorePlace);
  return latest ? withEarlier(latest, others) : null;
}
