// The built study.db, read as the app reads it, against the sources read afresh.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { ayahId, SURAHS } from '../../../src/utils/quran/rules/quran.js';
import { wordsOf } from '../../../src/utils/quran/rules/words.js';
import { readAllAyahs } from '../../../src/utils/quran/sql.js';
import { meaningsOf } from '../../../src/utils/study/rules/meanings.js';
import { soleWordOf } from '../../../src/utils/study/rules/roots.js';
import { eachForm, packForms } from '../../../src/utils/study/rules/wordForms.js';
import { findRoots, readAyahStudy, readRootsAt } from '../../../src/utils/study/sql.js';
import { readSource, referenceTest } from '../../../test/reference.js';
import { openContent } from '../../lib/searchContent.js';
import { skeleton } from '../texts/text.js';
import { buildStudy } from './index.js';
import { GHARIB, placeEntries } from './meanings.js';

const db = openContent('study');
const library = new Database('content/library.db', { readonly: true });
const REFS = SURAHS.flatMap(({ number: surah, ayahCount }) =>
  Array.from({ length: ayahCount }, (_, at) => ({ surah, ayah: at + 1 })),
);
const refOf = (id) => REFS.find((ref) => ayahId(ref) === id);
const rootsOf = async (text) => (await findRoots(db, soleWordOf(text))).map(({ root }) => root);
const consonants = (text) => skeleton(text).replace(/[اويءۥۦ]/g, '');

/** Our words, by ayah. */
const WORDS = new Map();
beforeAll(async () => {
  const texts = await readAllAyahs(openContent('quran'));
  REFS.forEach((ref, at) => WORDS.set(ayahId(ref), wordsOf(texts[at])));
});

describe('roots', () => {
  const DIVIDED_DIFFERENTLY = ['2:181', '8:6', '13:37', '15:7', '27:20', '36:22', '37:130'];

  function feature(name) {
    const values = new Map();
    let node = 0;
    for (const line of readSource(`roots/${name}.tf`)
      .replace(/^(@.*\n)+\n/, '')
      .trimEnd()
      .split('\n')) {
      node = line.includes('\t') ? parseInt(line, 10) : node + 1;
      values.set(node, line.split('\t').at(-1));
    }
    return values;
  }

  /** Each root's word parts, in order. */
  function corpusByRoot() {
    const [slots, texts, lemmas] = ['oslots', 'unicode', 'lemma'].map(feature);
    const letters = Object.fromEntries(
      [...'AbtvjHxd*rzs$SDTZEgfqklmnhwy'].map((sign, at) => [sign, 'أبتثجحخدذرزسشصضطظعغفقكلمنهوي'[at]]),
    );
    const lastSlot = (node) => Number(slots.get(node).split('-').at(-1));
    const byRoot = new Map();
    let [ayah, word, firstWord] = [0, 134456, 134456];
    for (const [slot, latin] of feature('root')) {
      for (; lastSlot(128220 + ayah) < slot; ayah += 1) {
        while (lastSlot(firstWord) <= lastSlot(128220 + ayah)) firstWord += 1;
      }
      while (lastSlot(word) < slot) word += 1;
      const root = [...latin].map((sign) => letters[sign]).join('');
      const part = { id: ayahId(REFS[ayah]), word: word - firstWord, text: texts.get(slot), lemma: lemmas.get(slot) };
      if (!byRoot.get(root)?.push(part)) byRoot.set(root, [part]);
    }
    return byRoot;
  }

  referenceTest('every root has the count, the forms and the words that the corpus gives it', async () => {
    const corpus = corpusByRoot();
    expect(corpus.size).toBe(1642);
    const checked = new Set();
    for (const [root, parts] of corpus) {
      const [found] = await findRoots(db, root);
      const places = found.ayahs.flatMap((ayah) => ayah.words.map((word) => ({ id: ayahId(ayah), word })));
      expect([found.root, found.wordCount, places.map(({ id }) => id)]).toEqual([
        root,
        parts.length,
        parts.map(({ id }) => id),
      ]);
      const misplaced = places.filter(({ id, word }, at) => {
        checked.add(id);
        const hasLetters = consonants(WORDS.get(id)[word]).includes(consonants(parts[at].text));
        return !hasLetters || (word !== parts[at].word && !DIVIDED_DIFFERENTLY.includes(id));
      });
      expect(misplaced).toEqual([]);

      const lemmas = [...new Set(parts.map(({ lemma }) => lemma))];
      const sizes = lemmas.map((lemma) => parts.filter((part) => part.lemma === lemma).length);
      expect(found.forms.map(({ wordCount }) => wordCount)).toEqual(sizes.sort((a, b) => b - a));
      const isOwnWord = ({ name, ayahs }) =>
        ayahs.some((ayah) => ayah.words.some((word) => WORDS.get(ayahId(ayah))[word] === name));
      expect(found.forms.filter((form) => !isOwnWord(form))).toEqual([]);
    }
    expect(DIVIDED_DIFFERENTLY.filter((id) => !checked.has(id))).toEqual([]);
  });

  referenceTest.each([
    ['2:181', 1, ['بدل', 'بعد', '', 'سمع']],
    ['8:6', 2, ['حقق', 'بعد', '', 'بين']],
    ['13:37', 6, ['هوي', 'بعد', '', 'جيأ']],
    ['15:7', 0, ['', 'أتي', 'ملك']],
    ['27:20', 2, ['قول', '', '', 'رأي']],
    ['36:22', 0, ['', '', 'عبد']],
    ['37:130', 0, ['سلم', '', '', '']],
    ['20:94', 0, ['قول', 'بني أمم', '', 'أخذ']],
  ])('in %s, the words from %i on have their own roots', async (id, first, expected) => {
    const roots = await Promise.all(expected.map((_, at) => readRootsAt(db, { ...refOf(id), word: first + at })));
    expect(roots.map((own) => own.map(({ root }) => root).join(' '))).toEqual(expected);
  });

  referenceTest.each([
    ['صبر', 'صبر'],
    ['ص ب ر', 'صبر'],
    ['يصبرون', 'صبر'],
    ['مصابرة', 'صبر'],
    ['ٱلصَّلَوٰةَ', 'صلو'],
    ['الصلاة', 'صلو'],
    ['امن', 'أمن'],
    ['إيمان', 'أمن'],
    ['أيمان', 'يمن'],
    ['ماء', 'موه'],
    ['الاعتكاف', 'عكف'],
    ['کتاب', 'كتب'],
  ])('%s leads first to %s', async (word, root) => expect((await rootsOf(word))[0]).toBe(root));

  referenceTest('a word with two roots offers both, and a particle, a name or a phrase none', async () => {
    expect((await rootsOf('سنة')).sort()).toEqual(['سنن', 'سنو']);
    for (const text of ['من', 'على', 'لموسى', 'برتقال', 'الصبر الجميل', '', 'sabr']) {
      expect([text, await rootsOf(text)]).toEqual([text, []]);
    }
  });

  test('no text makes the lookup fail', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'الصبرونيةءأ ـًٰ\'"$.[%_ﷺ') }), async (text) => {
        expect((await rootsOf(text)).length).toBeLessThanOrEqual(4);
      }),
      { seed: 1 },
    ));

  test('packed forms come back at their words', () => {
    const some = (items) => fc.array(items, { minLength: 1, maxLength: 4 });
    const formsOfWord = fc.array(fc.integer({ min: 1, max: 5000 }), { maxLength: 2 });
    const property = fc.property(some(some(some(formsOfWord))), (surahs) => {
      const words = surahs.flatMap((ayahs, s) =>
        ayahs.flatMap((own, a) => own.map((forms, word) => ({ surah: s + 1, ayah: a + 1, word, forms }))),
      );
      const visited = [];
      eachForm(packForms(words), (...use) => visited.push(use));
      expect(visited).toEqual(
        words.flatMap(({ surah, ayah, word, forms }) => forms.map((form) => [form, surah, ayah, word])),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  referenceTest('the search command lists the ayahs of a root or of a word', () => {
    const output = execFileSync('node', ['scripts/search.js', '--type', 'root'], { input: 'صبر\nيصبرون\nبرتقال' });
    const [root, word, neither] = String(output)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).results);
    expect([root.length, root[0]]).toEqual([93, { type: 'ayah', id: '2:45', title: 'سورة البقرة، الآية ٤٥' }]);
    expect([word, neither]).toEqual([root, []]);
  });
});

describe('meanings', () => {
  const lettersOnly = (text) => text.replace(/[^\p{L}\p{M}]/gu, '');

  /** Entries in the book's order. A surah starts where its heading does. */
  function entries() {
    let [surah, ayah] = [0, 0];
    return readSource(GHARIB)
      .split('\r\n')
      .flatMap((line) => {
        if (line.startsWith('سورة')) surah += 1;
        const [, number, head, text] = /(?:([٠-٩]+)- )?﴿([^﴾]+)﴾:(.*)/.exec(line) ?? [];
        if (number) ayah = Number([...number].map((digit) => '٠١٢٣٤٥٦٧٨٩'.indexOf(digit)).join(''));
        return head ? { id: `${surah}:${ayah}`, head, text } : [];
      });
  }

  referenceTest('every entry is on words with its letters, or is listed in dropped.tsv', async () => {
    const reported = readFileSync('content/dropped.tsv', 'utf8')
      .split('\n')
      .filter((line) => line.startsWith(GHARIB));
    const stored = new Map();
    for (const ref of REFS) stored.set(ayahId(ref), (await readAyahStudy(db, ref)).meanings);

    const counts = { attached: 0, listed: 0, dropped: 0 };
    for (const { id, head, text } of entries()) {
      const isKept = lettersOnly(stored.get(id)[0]?.text ?? '-') === lettersOnly(text) && lettersOnly(text) !== '';
      const meaning = isKept ? stored.get(id).shift() : undefined;
      const outcome = !meaning ? 'dropped' : meaning.recurs ? 'listed' : 'attached';
      counts[outcome] += 1;
      const isReported = reported.some((line) => line.endsWith(`\t${id} ${head}`));
      const ours =
        meaning &&
        consonants(
          WORDS.get(id)
            .slice(meaning.first, meaning.last + 1)
            .join(''),
        );
      const fits =
        !meaning || head.split('۞').some((part) => [ours, ours.replace(/^ف/, '')].includes(consonants(part)));
      expect([id, head, fits, isReported]).toEqual([id, head, true, outcome !== 'attached']);
    }
    expect(counts).toEqual({ attached: 11291, listed: 45, dropped: 26 });
    expect([...stored.values()].flat()).toEqual([]);
  });

  referenceTest('a meaning that may be another word’s is on none', async () => {
    // The source gives the meaning of لا يخزي under a second «من تحتها».
    expect(meaningsOf((await readAyahStudy(db, refOf('66:8'))).meanings, 17)).toEqual([]);
    // The book explains one «اليوم» of two, by a date.
    const { meanings } = await readAyahStudy(db, refOf('5:3'));
    expect(meanings.filter(({ recurs }) => recurs).map(({ first }) => first)).toEqual([30]);
    expect([30, 39].flatMap((word) => meaningsOf(meanings, word))).toEqual([]);
  });

  test('the order of entries, a vowel or a pause mark tells a repeated word from its twin', () => {
    const words = WORDS.get('4:104');
    const firstsOf = (own, ...heads) =>
      placeEntries(
        heads.map((at) => ({ head: own[at], text: '' })),
        own,
      ).map(({ runs }) => runs.map(({ first }) => first));
    expect(firstsOf(words, 7)).toEqual([[7, 11]]);
    expect(firstsOf(words, 11)).toEqual([[11]]);
    expect(firstsOf(words, 7, 8)).toEqual([[7], [8]]);
    expect(firstsOf(words, 10, 7)).toEqual([[10], [11]]);
    // Words 1 and 3 differ only in their last vowel.
    expect(firstsOf(WORDS.get('2:194'), 1)).toEqual([[1]]);
  });
});

describe('what quotes an ayah', () => {
  const quotingOf = async (id) => (await readAyahStudy(db, refOf(id))).quoting;

  referenceTest('is every hadith and fatwa with a checked quotation of it, and no other', async () => {
    const expected = library
      .prepare(
        `SELECT item.id, place.value FROM item, json_tree(marks) AS place
         WHERE section IN ('bukhari', 'fatwa') AND place.path GLOB '*.places'`,
      )
      .all()
      .flatMap(({ id, value }) => {
        const { surah, first, last } = JSON.parse(value);
        return Array.from({ length: last - first + 1 }, (_, at) => `${surah}:${first + at} ${id}`);
      });
    const found = [];
    for (const ref of REFS)
      found.push(...(await readAyahStudy(db, ref)).quoting.map(({ id }) => `${ayahId(ref)} ${id}`));
    expect(found.length).toBeGreaterThan(2000);
    expect(found.sort()).toEqual([...new Set(expected)].sort());
  });

  referenceTest('puts a quotation in the text before one in a chapter’s name', async () => {
    expect([...new Set((await quotingOf('2:187')).map(({ manner }) => manner))].slice(0, 2)).toEqual([
      'text',
      'chapter',
    ]);
  });
});

test('a build without the sources answers that it has no meanings and no roots', async () => {
  const built = buildStudy([], () => '', library);
  const empty = { getAllAsync: async (sql, params) => built.prepare(sql).all(params) };
  expect((await readAyahStudy(empty, refOf('1:1'))).meanings).toBeNull();
  expect(await readRootsAt(empty, { surah: 1, ayah: 1, word: 0 })).toBeNull();
  expect(await findRoots(empty, 'صبر')).toEqual([]);
});

test('study.db is at most 0.6 MB gzipped', () => {
  expect(gzipSync(readFileSync('content/study.db')).length).toBeLessThanOrEqual(600_000);
});
