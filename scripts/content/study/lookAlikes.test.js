// The built list of look-alikes, read as the app reads it, against its source read afresh.
import { readFileSync } from 'node:fs';
import { ayahId, SURAHS } from '../../../src/utils/quran/rules/quran.js';
import { readAllAyahs } from '../../../src/utils/quran/sql.js';
import { differingWords, splitAt } from '../../../src/utils/similar/rules/comparison.js';
import { readLookAlikes } from '../../../src/utils/similar/sql.js';
import { readSource, referenceTest } from '../../../test/reference.js';
import { openContent } from '../../lib/searchContent.js';
import { SIMILAR } from './lookAlikes.js';

const IDS = SURAHS.flatMap(({ number, ayahCount }) =>
  Array.from({ length: ayahCount }, (_, at) => `${number}:${at + 1}`),
);
const letters = (text) => text.match(/[\u0621-\u063a\u0641-\u064a\u0671]+|(?<=\S) /g)?.join('') ?? '';

let texts, lookAlikes, pairs;
beforeAll(async () => {
  const all = await readAllAyahs(openContent('quran'));
  texts = Object.fromEntries(IDS.map((id, at) => [id, all[at]]));
  lookAlikes = (await readLookAlikes(openContent('study'))) ?? {};
  pairs = Object.entries(lookAlikes).flatMap(([id, others]) => others.map((other) => [id, other]));
});

const find = (id, otherId) => lookAlikes[id]?.find((other) => ayahId(other) === otherId);
const marked = (id, otherId) =>
  splitAt(texts[id], differingWords(find(id, otherId), 'own'))
    .filter((_, at) => at % 2)
    .map(letters);
/** Each source entry's two passages, as places in the mushaf. */
const readEntries = () =>
  Object.values(JSON.parse(readSource(SIMILAR)))
    .flat()
    .flatMap(({ src, muts }) => muts.map((other) => [[src.ayah].flat(), [other.ayah].flat()]));

referenceTest('the source counts from 0: only then do most of its pairs share three words in a row', () => {
  const phrasesOf = (places, shift) => {
    const words = letters(places.map((place) => texts[IDS[place + shift]] ?? '').join(' ')).split(' ');
    return words.slice(2).map((_, at) => words.slice(at, at + 3).join());
  };
  const entries = readEntries();
  const [less, asGiven, more] = [-1, 0, 1].map(
    (shift) =>
      entries.filter(([a, b]) => {
        const ours = new Set(phrasesOf(a, shift));
        return phrasesOf(b, shift).some((phrase) => ours.has(phrase));
      }).length / entries.length,
  );
  expect(asGiven).toBeGreaterThan(0.75);
  expect(Math.max(less, more)).toBeLessThan(0.1);
});

referenceTest('every entry is in the app or in dropped.tsv, and the app adds none', () => {
  const dropped = new Set(
    readFileSync('content/dropped.tsv', 'utf8')
      .split('\n')
      .filter((line) => line.startsWith(SIMILAR))
      .map((line) => line.split('\t')[2]),
  );
  const entries = readEntries().map((passages) => passages.map((places) => places.map((place) => IDS[place])));
  const isAccountedFor = (ours, theirs) =>
    ours.every((id) => theirs.some((other) => find(id, other)) || dropped.has(`${id} ${theirs}`));
  expect(entries).toHaveLength(2435);
  expect(entries.filter(([a, b]) => !(a.length < b.length ? isAccountedFor(b, a) : isAccountedFor(a, b)))).toEqual([]);

  const listed = new Set(entries.flatMap(([a, b]) => a.flatMap((x) => b.flatMap((y) => [`${x} ${y}`, `${y} ${x}`]))));
  expect(pairs.filter(([id, other]) => !listed.has(`${id} ${ayahId(other)}`))).toEqual([]);
  expect(find('38:26', '68:33')).toBeUndefined();
});

referenceTest('each pair holds both ways, once, and what is left unmarked has the same letters in both', () => {
  const unmarked = (parts) => letters(parts.filter((_, at) => at % 2 === 0).join('')).replaceAll(' ', '');
  const isSound = ([id, other]) => {
    const otherId = ayahId(other);
    const ours = splitAt(texts[id], differingWords(other, 'own'));
    const theirs = splitAt(texts[otherId], differingWords(other, 'other'));
    return (
      id !== otherId &&
      lookAlikes[otherId].filter((back) => ayahId(back) === id).length === 1 &&
      ours.join('') === texts[id] &&
      theirs.join('') === texts[otherId] &&
      unmarked(ours) === unmarked(theirs)
    );
  };
  expect(pairs.length).toBeGreaterThan(2800);
  expect(pairs.filter((pair) => !isSound(pair))).toEqual([]);
});

referenceTest('marks words that change places, and a vowel that changes the word', () => {
  expect(marked('2:48', '2:123')).toEqual(['شفعة', 'يؤخذ منها عدل']);
  expect(marked('2:123', '2:48')).toEqual(['عدل', 'تنفعها شفعة']);
  expect(marked('37:47', '56:19').at(-1)).toMatch(/ينزفون$/);
});

referenceTest('marks of recitation, which follow from the next word, are no difference', () => {
  for (const [id, otherId] of [
    ['3:89', '24:5'],
    ['15:5', '23:43'],
  ]) {
    expect(texts[id]).not.toBe(texts[otherId]);
    expect(find(id, otherId).differences).toEqual([]);
  }
});
