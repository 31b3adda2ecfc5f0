import * as fc from 'fast-check';
import { readReference, referenceTest } from '../../../../test/reference';
import { ayahAt, fitsFile, parseTimings } from './timings';

const chaptersOf = (id) => JSON.parse(readReference(`timings/read-${id}.json`)).chapters;
const refusedIn = (id) => chaptersOf(id).flatMap(({ id, aya_timing }) => (parseTimings(aya_timing, id) ? [] : id));
const reply = (...times) => times.map(([start_time, end_time], index) => ({ ayah: index + 1, start_time, end_time }));
const SOUND = reply([2000, 5000], [5500, 8000], [8000, 12_000]);

referenceTest("al-Husary's timings are all accepted, Shuraim's but for five, and almost none of Hudhaifi's", () => {
  expect(refusedIn(118)).toEqual([]);
  expect(refusedIn(31)).toEqual([9, 12, 65, 78, 91]);
  expect(refusedIn(74)).toHaveLength(112);
});

referenceTest('the start of every ayah of the Qur’an is found to be in that ayah', () => {
  for (const { id, aya_timing } of chaptersOf(118)) {
    const timings = parseTimings(aya_timing, id);
    expect(timings.map(({ start }) => ayahAt(timings, start))).toEqual(timings.map((_, index) => index + 1));
  }
});

test('the opening is no ayah, and a breath belongs to the ayah before it', () => {
  const timings = parseTimings([{ ayah: 0, start_time: 0, end_time: 2000 }, ...SOUND], 108);
  expect([0, 1.9, 2, 5.2, 5.5, 99].map((position) => ayahAt(timings, position))).toEqual([0, 0, 1, 1, 2, 3]);
});

test.each([
  ['an ayah too few', SOUND.slice(0, 2)],
  ['a repeated number', [SOUND[0], SOUND[1], { ...SOUND[2], ayah: 2 }]],
  ['times that fall', reply([2000, 5000], [1000, 8000], [8000, 9000])],
  ['an ayah of no length', reply([0, 1], [1, 1], [1, 2])],
  ['a negative time', reply([-5, 1], [1, 2], [2, 3])],
  ['times as text', reply(['0', '1'], ['1', '2'], ['2', '3'])],
  ['an empty row', [SOUND[0], null, SOUND[2]]],
])('a reply with %s is refused', (_name, rows) => expect(parseTimings(rows, 108)).toBeNull());

test('any other JSON is refused without an error', () => {
  fc.assert(fc.property(fc.jsonValue(), (value) => parseTimings(value, 108) === null));
});

test('timings fit a file that ends near their end', () => {
  const timings = parseTimings(SOUND, 108);
  expect([9, 11, 12, 16, 19].map((duration) => fitsFile(timings, duration))).toEqual([false, true, true, true, false]);
});
