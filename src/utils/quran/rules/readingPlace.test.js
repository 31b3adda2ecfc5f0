import * as fc from 'fast-check';
import { ayahId, PAGE_STARTS, pageOf } from './quran';
import { joinPlaces, movePlace, recentPlaces, restoreReadingPlace } from './readingPlace';

const at = (surah, ayah) => ({ surah, ayah });
const idsOf = (stored) => recentPlaces(stored).map(ayahId);
const suggested = (_conflict, side) => side;

let time = 0;
/** Opens the Reader at the first ayah, scrolls through the others, and stays long enough if `isRead`. */
function open(stored, [start, ...path], isRead = false) {
  let places = movePlace(stored, start, (time += 1));
  let from = start;
  for (const ref of path) [places, from] = [movePlace(places, ref, (time += 1), { from }), ref];
  return isRead ? movePlace(places, from, (time += 1), { from, readSince: start }) : places;
}

test("Friday's al-Kahf passes over a place inside it, and both are kept", () => {
  const khatmah = open(null, [at(18, 40), at(18, 50)], true);
  const friday = open(open(khatmah, [at(18, 1)], true), [at(18, 1), at(18, 50), at(18, 110)]);
  expect(idsOf(friday)).toEqual(['18:110', '18:50']);
  expect(idsOf(open(friday, [at(18, 50), at(18, 60)]))).toEqual(['18:60', '18:110']);
});

test("reading from the top of a place's page carries that place on, and a look at it does not", () => {
  const stored = open(null, [at(2, 255)], true);
  expect(idsOf(open(stored, [at(2, 253), at(2, 257)], true))).toEqual(['2:257']);
  expect(idsOf(open(stored, [at(2, 253), at(2, 280)]))).toEqual(['2:280', '2:255']);
  // The end of al-Isra shares al-Kahf's first page.
  expect(idsOf(open(open(null, [at(17, 108)], true), [at(18, 1), at(18, 110)], true))).toEqual(['18:110', '17:108']);
});

test('what was only opened is the latest place until the next, and is never listed', () => {
  const stored = open(open(null, [at(3, 1)]), [at(4, 1)]);
  expect([stored, idsOf(stored)]).toEqual([{ ...at(4, 1), updatedAt: time, brief: 'opened' }, []]);
});

test("an earlier release's place counts as read, and a damaged place costs none of the others", () => {
  const old = { surah: 18, ayah: 10, updatedAt: 5 };
  expect(recentPlaces(open(restoreReadingPlace(old), [at(2, 1)]))).toEqual([old]);
  expect(restoreReadingPlace({ surah: 2, ayah: 999, earlier: [null, 'x', { ...old, brief: 7 }] })).toEqual(old);
  expect(restoreReadingPlace({ ...old, earlier: 'x' })).toEqual(old);
});

const page = fc.integer({ min: 0, max: 59 }).map((index) => PAGE_STARTS[10 * index]);
const sitting = fc.tuple(fc.array(page, { minLength: 1, maxLength: 4 }), fc.boolean());
const history = fc
  .array(sitting, { maxLength: 12 })
  .map((sittings) => sittings.reduce((stored, args) => open(stored, ...args), null));
const readIds = (stored) => recentPlaces(stored).flatMap((place) => (place.brief ? [] : ayahId(place)));

test('after any history there are five places at most, one to a page, and they are stored whole', () =>
  fc.assert(
    fc.property(history, (stored) => {
      const pages = recentPlaces(stored).map(pageOf);
      expect(pages.length).toBeLessThanOrEqual(5);
      expect(new Set(pages).size).toBe(pages.length);
      expect(restoreReadingPlace(JSON.parse(JSON.stringify(stored)))).toEqual(stored);
    }),
  ));

test('no number of look-ups, scrolled or not, costs a place that was read', () => {
  const elsewhere = fc.integer({ min: 0, max: 59 }).map((index) => PAGE_STARTS[10 * index + 5]);
  const lookUp = fc.tuple(elsewhere, fc.array(fc.oneof(page, elsewhere), { maxLength: 3 }), elsewhere, fc.boolean());
  fc.assert(
    fc.property(history, fc.array(lookUp, { minLength: 10, maxLength: 20 }), (stored, lookUps) => {
      const paths = lookUps.map(([start, middle, end, scrolls]) => (scrolls ? [start, ...middle, end] : [start]));
      expect(readIds(paths.reduce((last, path) => open(last, path), stored))).toEqual(readIds(stored));
    }),
  );
});

test('the last five readings are kept, the latest first', () =>
  fc.assert(
    fc.property(history, fc.uniqueArray(page, { minLength: 5, maxLength: 9 }), (stored, refs) => {
      const after = refs.reduce((last, ref) => open(last, [ref], true), stored);
      expect(idsOf(after)).toEqual(refs.slice(-5).reverse().map(ayahId));
    }),
  ));

test('reading on from any place moves that one, and leaves the rest', () =>
  fc.assert(
    fc.property(fc.uniqueArray(page, { minLength: 1, maxLength: 5 }), fc.nat(), fc.boolean(), (refs, pick, isRead) => {
      const stored = refs.reduce((last, ref) => open(last, [ref], true), null);
      const own = refs[pick % refs.length];
      const path = PAGE_STARTS.slice(pageOf(own) - 1, pageOf(own) + 13);
      const others = idsOf(stored).filter((id) => id !== ayahId(own));
      expect(readIds(open(stored, path, isRead))).toEqual([ayahId(path.at(-1)), ...others]);
    }),
  ));

test('an import keeps the places read on both sides while there is room, and a second one changes nothing', () =>
  fc.assert(
    fc.property(history, history, (device, file) => {
      const joined = joinPlaces(device, file, suggested);
      const stored = [device, file].flatMap((side) => (side ? [side, ...(side.earlier ?? [])] : []));
      const read = new Set(stored.filter((place) => !place.brief).map(ayahId));
      if (read.size <= 5) expect(new Set(readIds(joined))).toEqual(read);
      else expect(readIds(joined)).toHaveLength(5);
      expect(joinPlaces(joined, file, suggested)).toEqual(joined);
    }),
    { numRuns: 1000 },
  ));
