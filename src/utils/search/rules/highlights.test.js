import * as fc from 'fast-check';
import { passageAt } from '../../../../scripts/content/texts/quotations';
import { GAP } from '../../library/rules/markedText';
import { carryMatches, findMatches, positionOfMatch, withMatches, wordsToMark } from './highlights';

const itemOf = (body, more) => ({ section: 'fatwa', title: 'عنوان', lead: null, body, marks: null, ...more });
const wordsIn = (item, { field, extents }) => extents.map(({ start, end }) => item[field].slice(start, end)).join('|');
const found = (item, words) => findMatches(item, words)?.places.map((place) => wordsIn(item, place));
const FAR = ' ثم جاء غيره بعده ';

test('a phrase is found through vowels and prefixes, and its common words elsewhere are left alone', () => {
  const item = itemOf(`البيت${FAR}وَبَابُ البَيْتِ${FAR}باب${FAR}لباب البيت`);
  expect(found(item, 'باب البيت')).toEqual(['وَبَابُ البَيْتِ', 'لباب البيت']);
});

test('a near wording marks the words that are there, and opens at the best place', () => {
  const item = itemOf(`في السوق${FAR}خرج الرجل مسرعا إلى داره`);
  expect(found(item, 'خرج الرجل الي بيته في السوق')).toEqual(['في السوق', 'خرج الرجل|إلى']);
  expect(findMatches(item, 'خرج الرجل الي بيته في السوق').best).toBe(1);
});

test("a title and a question are looked through, but not a tafsir's title or a note of ours", () => {
  const item = itemOf(`نص ${GAP}`, { title: 'سفر', lead: 'عن السفر' });
  expect(findMatches(item, 'سفر').places.map(({ field }) => field)).toEqual(['title', 'lead']);
  expect(found({ ...item, section: 'tafsir', lead: null }, 'سفر')).toBeUndefined();
  expect([found(item, 'رمز'), found(item, '(.*'), found(item, '')]).toEqual([undefined, undefined, undefined]);
});

test('a title with every word comes first, and the text still has its own places', () => {
  const item = itemOf('من كان في السفر', { title: 'حكم السفر' });
  expect(found(item, 'حكم السفر')).toEqual(['حكم السفر', 'السفر']);
});

test('a result passes on the word that a slip was found as', () => {
  const runs = [
    { text: 'ثم ', isMatch: false },
    { text: 'المُسافِرُ،', isMatch: true },
  ];
  expect(found(itemOf('ثم المُسافِرُ، عاد'), wordsToMark('المسافز', runs))).toEqual(['المُسافِرُ']);
});

test('a match inside a quotation falls on the same words of the mushaf, which spaces them otherwise', () => {
  const { text, marks } = passageAt('2:21');
  const item = itemOf(text);
  const { body } = withMatches(item, findMatches(item, 'اعبدوا ربكم').places, 0).marks;
  const carried = carryMatches({ text, marks: body }, marks[0].shown);
  expect(carried.marks.map(({ start, end }) => carried.text.slice(start, end))).toEqual([
    marks[0].shown.split(' ').slice(2, 4).join(' '),
  ]);
});

test('a position counts letters, and not the vowels that take no room', () => {
  const marks = [{ kind: 'match', start: 7, end: 10, isCurrent: true }];
  expect(positionOfMatch([undefined, { text: 'كَتَبَ درسه', marks }])).toBe(1.5);
  expect(positionOfMatch([{ text: 'نص', marks: [{ ...marks[0], isCurrent: false }] }])).toBeUndefined();
});

test('any run of a text is found whole, in marks that do not overlap', () => {
  const word = fc.constantFrom('كَتَبَ', 'الدرس', 'في', 'دفتر', 'قلم', 'مَكْتَب', 'نهر', 'جبل');
  fc.assert(
    fc.property(fc.array(word, { minLength: 3, maxLength: 40 }), fc.nat(), (words, any) => {
      const run = words
        .slice(any % (words.length - 2))
        .slice(0, 3)
        .join(' ');
      const item = itemOf(words.join(' '));
      const { places } = findMatches(item, run);
      expect(places.some((place) => wordsIn(item, place).includes(run))).toBe(true);
      const edges = places.flatMap(({ extents }) => extents.flatMap(({ start, end }) => [start, end]));
      expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
    }),
    { seed: 16 },
  );
});
