import Database from 'better-sqlite3';
import { stepsOf } from '../../../src/utils/library/rules/dhikrSteps.js';
import { TAFSIRS } from '../../../src/utils/library/rules/tafsirs.js';
import { readReference, readSource, referenceTest } from '../../../test/reference.js';
import { sha256 } from '../sha256.js';
import { DHIKR } from './dhikr.js';
import { IBN_SIRIN, NABULSI } from './dream.js';
import { FATWAS } from './fatwa.js';
import { HEADINGS } from './fatwaHeadings.js';
import { ABU_SHUJA, UMDA } from './fiqh.js';
import { bookNumberOf, EVENING, FORTRESS } from './fortress.js';
import { textParts } from './index.js';
import { TEXT_TABLES } from './tables.js';
import { MUKHTASAR } from './tafsirPassages.js';
import { GAP, range, skeleton } from './text.js';

function importAll(read) {
  const db = new Database(':memory:').exec(TEXT_TABLES.library);
  const dropped = [];
  textParts((line) => dropped.push(line.split('\t'))).forEach((part) => part.write(db, read));
  return { db, dropped };
}

let imported;
const built = () => (imported ??= importAll(readSource));
const rows = (sql, ...values) => built().db.prepare(sql).all(values);
const column = (sql, ...values) => built().db.prepare(sql).pluck().all(values);
const items = (prefix) =>
  TAFSIRS.includes(prefix)
    ? rows('SELECT * FROM item WHERE doc IN (SELECT doc FROM tafsir_ayah WHERE work = ?) ORDER BY doc', prefix)
    : rows('SELECT * FROM item WHERE id LIKE ? ORDER BY doc', `${prefix}:%`);
const byAyah = (work) =>
  rows('SELECT * FROM tafsir_ayah JOIN item USING (doc) WHERE work = ? ORDER BY surah, ayah', work);
const item = (id) => rows('SELECT * FROM item WHERE id = ?', id)[0];
const children = (id) => column('SELECT name FROM category WHERE parent_id = ? ORDER BY position', id);
const tops = (section) => column('SELECT name FROM category WHERE section = ? AND parent_id IS NULL', section);
const json = (file) => JSON.parse(readSource(file));

/** How many rows of a source were dropped, by reason. */
const droppedFrom = (source) =>
  built()
    .dropped.filter(([from, reason]) => from === source && !reason.startsWith('quotation'))
    .reduce((counts, [, reason]) => ({ ...counts, [reason]: (counts[reason] ?? 0) + 1 }), {});

/** Every Arabic letter, vowel and ligature, in order. */
const letters = (text) =>
  (text ?? '').replaceAll(GAP, '').replace(/[^\u0621-\u063a\u0641-\u065f\u0670-\u06ed\ufb50-\ufd3d\ufd40-\ufefc]/g, '');

/** An OpenITI file's text without its headings. */
const bodyOf = (file) =>
  readSource(file)
    .split('#META#Header#End#')[1]
    .replace(/^### .*/gm, '');

function expectSameLetters(prefix, source) {
  const [found, expected] = [
    items(prefix)
      .map(({ body }) => body)
      .join(''),
    source,
  ].map(letters);
  // A diff of a whole book would never finish, so show only where the two part.
  let at = 0;
  while (at < found.length && found[at] === expected[at]) at += 1;
  expect(found.slice(at, at + 60)).toBe(expected.slice(at, at + 60));
}

describe('dhikr', () => {
  referenceTest('each of the 34 is in its sessions with its own letters, count, virtue and source', () => {
    const source = json(DHIKR);
    expect(source).toHaveLength(34);
    for (const [id, otherType] of [
      ['dhikr:morning', 2],
      ['dhikr:evening', 1],
    ]) {
      expect(items(id).map((row) => [row.repeat, ...[row.body, row.remark, row.source].map(letters)])).toEqual(
        source
          .filter(({ type }) => type !== otherType)
          .map((row) => [row.count, ...[row.content, row.fadl, row.source].map(letters)]),
      );
    }
  });

  referenceTest('an evening wording never plays the morning recording', () => {
    const morningOnly = json(DHIKR)
      .filter(({ type }) => type === 1)
      .map(({ audio }) => audio);
    expect(items('dhikr:evening').filter(({ audio_url }) => morningOnly.includes(audio_url))).toEqual([]);
    expect(droppedFrom(DHIKR)).toEqual({ 'audio address of the morning wording': 6 });
  });

  referenceTest.each([
    ['waking', 1, 4],
    ['sleep', 99, 111],
    ['after-prayer', 66, 73],
  ])('%s is the Fortress, %i to %i', (name, first, last) => {
    const essence = ({ id, doc, section, category_id, title, ...rest }) => rest;
    expect(items(`dhikr:${name}`).map(essence)).toEqual(
      range(first, last).map((number) => essence(item(`fortress:${number}`))),
    );
  });
});

describe('the Fortress', () => {
  const source = () => {
    const { titles, contents } = json(FORTRESS);
    return { titles, contents, numbered: contents.filter((row) => row.audio_url) };
  };
  const stepsIn = (row) => stepsOf({ ...row, marks: JSON.parse(row.marks), steps: JSON.parse(row.steps) });
  const countsOf = (id) => stepsIn(item(id)).map(({ repeat }) => repeat);
  const chapters = () => rows("SELECT * FROM category WHERE id LIKE 'fortress:chapter:%'");

  referenceTest('has the 132 chapters in 13 groups, with the morning apart from the evening', () => {
    const { titles, contents } = source();
    expect([titles.length, contents.length, tops('fortress').length]).toEqual([135, 335, 13]);
    expect(chapters().filter(({ id }) => id !== EVENING)).toHaveLength(132);
    expect(
      chapters()
        .map(({ name }) => letters(name))
        .sort(),
    ).toEqual(
      titles
        .slice(2)
        .map(({ name }) => letters(name))
        .sort(),
    );
    expect(chapters().every(({ parent_id: group }) => group.startsWith('fortress:group:'))).toBe(true);
  });

  referenceTest('keeps the id of every item and chapter that earlier releases had', () => {
    for (const { array } of json('fortress/adhkar.json')) {
      const numbers = array.map(({ filename }) => bookNumberOf(filename));
      for (const number of numbers) {
        expect(item(`fortress:${number}`).category_id).toBe(
          number === 97 ? EVENING : `fortress:chapter:${Math.min(...numbers)}`,
        );
      }
    }
  });

  referenceTest("each numbered row is one step, with its source's letters, count, reference and grading", () => {
    const { numbered } = source();
    const all = items('fortress');
    expect(all.flatMap(stepsIn)).toHaveLength(numbered.length);
    for (const row of numbered) {
      const number = bookNumberOf(row.audio_url);
      const own = item(`fortress:${number}${row.titleId === 30 && number !== 97 ? ':evening' : ''}`);
      const siblings = numbered.filter((other) => other.titleId === row.titleId && other.audio_url === row.audio_url);
      const step = stepsIn(own)[siblings.filter(({ order }) => order < row.order).length];
      // What the source gives by reference has no letters there.
      const written = row.content.includes('QuranText') ? step.text.replace(/^«.*»$/gm, '') : step.text;
      expect([letters(written), step.repeat, step.grading ?? own.grading]).toEqual([
        letters(row.content),
        row.count,
        row.hokm,
      ]);
      expect(letters(own.source)).toContain(letters(row.source));
      expect(letters(own.remark)).toContain(letters(row.fadl));
    }
  });

  referenceTest('each step of a compound dhikr has its own count', () => {
    expect([66, 69].flatMap((number) => countsOf(`dhikr:after-prayer:${number}`))).toEqual([3, 1, 33, 33, 33, 1]);
    expect([243, 106].map((number) => countsOf(`fortress:${number}`))).toEqual([
      [3, 7],
      [33, 33, 34],
    ]);
    expect(skeleton(item('fortress:216').title)).toContain('منزلا');
  });

  referenceTest("Qur'an is the mushaf's, by reference or by its words, in the morning and evening adhkar too", () => {
    const quoted = (row) =>
      (JSON.parse(row.marks)?.body ?? []).map(
        ({ kind, places: [{ surah, first, last }] }) => `${kind} ${surah}:${first}-${last}`,
      );
    expect(quoted(item('dhikr:after-prayer:70'))).toEqual(
      ['1:1-1', '112:1-4', '1:1-1', '113:1-5', '1:1-1', '114:1-6'].map((place) => `quran ${place}`),
    );
    expect([235, 207].map((number) => quoted(item(`fortress:${number}`)))).toEqual([
      ['quran 2:201-201'],
      ['quran 43:13-14'],
    ]);
    expect(items('dhikr:evening').flatMap(quoted)).toEqual(
      ['2:255-255', '2:285-286', '112:1-4', '113:1-5', '114:1-6'].map((place) => `quran ${place}`),
    );
    expect(
      built().dropped.filter(([from, reason]) => /^(fortress|dhikr)/.test(from) && reason.startsWith('quotation')),
    ).toEqual([]);
    expect(column("SELECT id FROM item WHERE body LIKE '%QuranText%'")).toEqual([]);
  });

  referenceTest("a recording is the item's own, over https", () => {
    const others = items('fortress').filter(
      (row) => row.audio_url !== `https://www.hisnmuslim.com/audio/ar/${row.number}.mp3`,
    );
    expect(others.filter((row) => row.audio_url)).toEqual([]);
    expect(others.map(({ id }) => id.replace('fortress:', ''))).toEqual([
      ...[77, 78, 80, 81, 89, 90].map((number) => `${number}:evening`),
      '72',
      '149',
    ]);
  });

  referenceTest('the build lists where the earlier edition differs', () => {
    const lines = built().dropped.map((line) => line.slice(1).join(': '));
    expect(lines).toContain('edition differs in counts: fortress:243 [-1-] {+3,7+}');
    expect(lines).toContainEqual(expect.stringMatching(/a title: fortress:216 .*\[-مترلا-\] \{\+منزلا\+\}/));
    expect(droppedFrom('fortress/')).toEqual({
      'audio address of another item': 2,
      'audio address of the morning wording': 6,
      'preface, which has no numbered item': 14,
      'edition differs in a title': 9,
      'edition differs in letters': 79,
      'edition differs in counts': 32,
    });
  });
});

describe('Bukhari', () => {
  const books = () => range(1, 97).map((number) => json(`bukhari/book-${String(number).padStart(2, '0')}.json`));

  referenceTest('has 97 books and 7,277 hadiths in order, with the letters of the source', () => {
    expect(tops('bukhari')).toHaveLength(97);
    // The importer reads the chapters; this is the files' other, flat list.
    const source = books().flatMap(({ bookNumber, hadiths }) =>
      hadiths.map((row) =>
        [`bukhari:${bookNumber}:${row.inBookHadithNumber}`, row.hadithNumber, letters(row.arabic)].join(),
      ),
    );
    expect(source).toHaveLength(7277);
    expect(items('bukhari').map(({ id, number, body }) => [id, number, letters(body)].join())).toEqual(source);
  });

  referenceTest('keeps every chapter that has a hadith, and accounts for the rest', () => {
    const chapters = books().flatMap((book) => book.chapters);
    const kept = chapters.filter(({ hadiths }) => hadiths.some((row) => row.inBookHadithNumber));
    const names = column("SELECT name FROM category WHERE id LIKE 'bukhari:%:chapter:%' ORDER BY position");
    expect(names.map(letters)).toEqual(
      kept.map(({ chapterName }) => letters(chapterName.arabic) || expect.stringMatching(/^كتاب/)),
    );
    // 108 are empty, and 6 more hold only repeats.
    expect(droppedFrom('bukhari/')).toEqual({ 'chapter with no hadith': 114, 'repeats a record': 619 });
    expect(chapters.flatMap(({ hadiths }) => hadiths)).toHaveLength(7277 + 619);
  });

  referenceTest('every number from 1 to 7563 opens the records that cover it', () => {
    const covering = (number) =>
      column(
        'SELECT item.number FROM hadith_number AS covered JOIN item ON id = item_id WHERE covered.number = ?',
        number,
      );
    expect(column('SELECT DISTINCT number FROM hadith_number ORDER BY number')).toEqual(range(1, 7563));
    expect([4434, 5711, 2437].map(covering)).toEqual([[4433], [5709], [2437, 2437]]);
    expect(column('SELECT number FROM hadith_number GROUP BY number HAVING count(*) > 1')).toHaveLength(24);
    expect(
      column(
        "SELECT DISTINCT number FROM hadith_number WHERE number NOT IN (SELECT number FROM item WHERE section = 'bukhari')",
      ),
    ).toHaveLength(311);
  });

  referenceTest('a record knows the whole range that it covers', () => {
    const ranges = rows(`SELECT min(covered.number) AS first, max(covered.number) AS last, count(*) AS count,
      item.number, last_number FROM hadith_number AS covered JOIN item ON id = item_id GROUP BY id`);
    expect(
      ranges.filter(
        ({ first, last, count, ...row }) =>
          first !== row.number || last !== row.last_number || count !== last - first + 1,
      ),
    ).toEqual([]);
    expect(column("SELECT last_number FROM item WHERE section = 'bukhari' AND number = 4433")).toEqual([4434]);
  });

  referenceTest('reported words are set apart wherever their quotes pair up', () => {
    const sayingsOf = ({ body, marks }) =>
      (JSON.parse(marks)?.body ?? [])
        .filter(({ kind }) => kind === 'saying')
        .map(({ start, end }) => body.slice(start, end));
    expect(sayingsOf(item('bukhari:1:1')).map(skeleton)).toEqual([expect.stringMatching(/^انماالاعمالبالنيات/)]);
    expect(
      items('bukhari')
        .flatMap(sayingsOf)
        .filter((words) => !/^"[^"]*"$/.test(words)),
    ).toEqual([]);
    expect(items('bukhari').filter((row) => row.body.includes('"') && sayingsOf(row).length === 0)).toHaveLength(10);
  });

  referenceTest('each of the 85 chapters titled only «باب» shows its first words', () => {
    const untitled =
      rows(`SELECT name, note, (SELECT body FROM item WHERE category_id = category.id ORDER BY doc) AS body
      FROM category WHERE id LIKE 'bukhari:%:chapter:%'`).filter(({ name }) => skeleton(name) === 'باب');
    expect(untitled).toHaveLength(85);
    for (const { note, body } of untitled) expect(note.slice(0, 20)).toBe(body.slice(0, 20));
    expect(skeleton(untitled[0].note)).toContain('صلصلهالجرس');
  });
});

describe('fiqh', () => {
  referenceTest('Umdat al-Fiqh is whole, less its repeats', () => {
    const source = readSource(UMDA)
      .split('#META#Header#End#')[1]
      .replace(/### \| باب صيام التطوع[^]*?(?=###)/, '')
      .replace(/^### .*|^# \.\.\.\n.*|^# المؤلف$/gm, '');
    expectSameLetters('fiqh:umda', source);
    expect(droppedFrom(UMDA)).toEqual({
      'repeats a heading': 26,
      'chapter given again, in full': 1,
      'chapter with no text': 1,
    });
  });

  referenceTest('Abu Shuja is whole, with an item for each untitled section', () => {
    expectSameLetters('fiqh:abu-shuja', bodyOf(ABU_SHUJA));
    expect(children('fiqh:abu-shuja')).toHaveLength(17);
    expect(items('fiqh:abu-shuja')).toHaveLength(17 + 113);
  });

  referenceTest('the only digits left number an ayah, and every item names its school', () => {
    const texts = items('fiqh').map(({ body }) => body);
    expect(texts.filter((text) => /\d/.test(text.replace(/\[[^\]\d]+:[\d -]+\]/g, '')))).toEqual([]);
    expect(texts.join()).toContain('[البقرة: 275]');
    expect(
      items('fiqh').filter(({ id, source }) => !source.includes(id.includes('umda') ? 'الحنبلي' : 'الشافعي')),
    ).toEqual([]);
  });
});

describe('dreams', () => {
  referenceTest('al-Nabulsi is whole, under 28 letters', () => {
    expectSameLetters('dream:nabulsi', bodyOf(NABULSI).replace('باب الكاف.', '').replace('# باب\n# الشين', ''));
    expect(children('dream:nabulsi').filter((name) => name.startsWith('باب '))).toHaveLength(28);
    expect(items('dream:nabulsi')).toHaveLength(2457);
  });

  referenceTest('a marker such as "and whoever sees" goes on with its headword', () => {
    const entries = items('dream:nabulsi');
    expect(entries.filter(({ title }) => / (رأ[ىت]|رآه)|[()]/.test(title))).toEqual([]);
    expect(entries.find(({ title }) => title === 'أمير').body).toContain('\n(ومن رأى) أن السلطان');
    expect(entries.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['حطب', 'داء الثعلب', 'كم الإنسان', 'وضوء']),
    );
  });

  referenceTest('the 59 chapters attributed to Ibn Sirin are whole, and say that they are attributed', () => {
    expectSameLetters('dream:ibn-sirin', bodyOf(IBN_SIRIN).replaceAll('(يتبع ... )', ''));
    expect(children('dream:ibn-sirin').filter((name) => name.startsWith('الباب '))).toHaveLength(59);
    expect(items('dream:ibn-sirin').filter(({ source }) => !source.includes('يُنسب'))).toEqual([]);
    expect(droppedFrom(IBN_SIRIN)).toEqual({ "digitiser's note": 2 });
  });
});

describe('fatwas', () => {
  referenceTest('the 1,475 are all there but for four with no answer, with the letters of the source', () => {
    const source = new Map(json(FATWAS).map((row) => [row.link, row]));
    expect(source.size).toBe(1475);
    expect(items('fatwa')).toHaveLength(1471);
    for (const { link, title, lead, body, audio_url } of items('fatwa')) {
      const { question, answer, audio, ...row } = source.get(link);
      const expected = [row.title, question.replace(/^\s*السؤال\s*:/, ''), answer.replace(/^\s*الجواب\s*:/, '')];
      expect([title, lead, body].map(letters)).toEqual(expected.map(letters));
      expect(audio_url ?? 'undefined').toBe(audio);
      expect([title, lead, body].join().split(GAP)).toHaveLength(expected.join().split(/\p{Co}/u).length);
    }
    expect(droppedFrom(FATWAS)).toEqual({ 'repeats a link': 308, 'empty answer': 4, 'subject left with no fatwa': 2 });
  });

  referenceTest('the 179 subjects are under 13 headings, each once', () => {
    const subjects = column("SELECT name FROM category WHERE parent_id LIKE 'fatwa:heading:%' ORDER BY name");
    expect(tops('fatwa')).toHaveLength(13);
    expect(subjects).toHaveLength(181 - 2);
    expect(subjects).toEqual(HEADINGS.flatMap((heading) => heading.subjects).sort());
    expect(children('fatwa:heading:purity')).toContain('التيمم');
  });
});

describe('al-Muyassar', () => {
  const body = (reference) => item(`tafsir:${reference}`).body;
  const passageOf = (surah, ayah) =>
    column(
      `SELECT ayah FROM tafsir_ayah WHERE (work, surah, first) =
        (SELECT work, surah, first FROM tafsir_ayah WHERE work = 'muyassar' AND surah = ? AND ayah = ?)`,
      surah,
      ayah,
    );

  referenceTest("gives each of the 6,236 ayahs the letters of its source's line", () => {
    const source = range(1, 8)
      .map((file) => readSource(`muyassar/${file}.lzma`))
      .join('');
    expect([/<span class='aya'>/g, /[\ufe70-\ufefc]/g].map((defect) => source.match(defect).length)).toEqual([47, 28]);
    const lines = source
      .replace(/[\ufe70-\ufefc]/g, (form) => form.normalize('NFKC'))
      .trimEnd()
      .split('\n');
    const found = byAyah('muyassar');
    expect(found).toHaveLength(6236);
    expect(found.map((row) => letters(row.body))).toEqual(lines.map(letters));
    // So every id that a release has ever given to a passage is still an item's.
    expect(found.filter(({ surah, ayah, id }) => id !== `tafsir:${surah}:${ayah}`)).toEqual([]);
  });

  referenceTest('is the corrected edition, with its spacing evened out', () => {
    expect(body('6:115')).toMatch(/العليم/);
    expect(body('6:115') + body('3:3')).not.toMatch(/الحليم|علبه/);
    expect(body('14:2')).toContain('له ما في السموات وما في الأرض');
    expect(items('muyassar').filter((row) => /[.؟]\p{L}|[",]/u.test(row.body))).toEqual([]);
  });

  referenceTest('a passage is the ayahs that one sentence runs across', () => {
    expect([passageOf(55, 1), passageOf(14, 2), passageOf(2, 255), passageOf(28, 34)]).toEqual([
      [1, 2],
      [1, 2],
      [255],
      [33, 34],
    ]);
    expect(passageOf(70, 25)).toEqual(range(19, 30));
  });

  referenceTest('says where its source is damaged, and names only words that are there', () => {
    const damaged = items('muyassar').filter(({ remark }) => remark);
    expect(damaged.map(({ id }) => id.slice(7))).toEqual(['10:93', '38:1', '43:78', '55:31', '74:13', '74:23', '82:2']);
    for (const row of damaged.filter(({ id }) => id !== 'tafsir:38:1')) {
      expect(skeleton(row.body)).toContain(skeleton(row.remark.match(/«(.*)»/)[1]));
    }
  });
});

describe("al-Mukhtasar and al-Sa'di", () => {
  const SOURCE_ROWS = {
    mukhtasar: () => json(MUKHTASAR).map(({ s, a, t }) => [`${s}:${a}`, t]),
    saadi: () =>
      range(1, 114)
        .flatMap((surah) => json(`saadi/${surah}.json`).ayahs)
        .map(({ surah, ayah, text }) => [`${surah}:${ayah}`, text.replaceAll(' \u0652}', '}')]),
  };
  const MISFILED = [19, 26, 28, 29, 30, 31, 32, 36, 40, 41, 42, 43, 44, 45, 46];

  referenceTest.each([
    ['mukhtasar', 6207],
    ['saadi', 5756],
  ])("%s gives each ayah its source's letters, in %i passages", (work, count) => {
    const source = new Map(SOURCE_ROWS[work]());
    const found = byAyah(work);
    expect([source.size, found.length, items(work).length]).toEqual([6236, 6236, count]);
    const wrong = found.filter(({ surah, ayah, first, id, body, remark }) => {
      const whole = letters(source.get(`${surah}:${remark ? Math.max(ayah, 2) : ayah}`));
      // Only a label that names the passage's ayahs may be missing.
      const label = whole.slice(0, whole.length - letters(body).length);
      const isWhole = label + letters(body) === whole && /^(\p{L}{4,6}ال[آا]ي\p{L}{2,9})?$/u.test(label);
      return !isWhole || id !== `tafsir:${surah}:${first}:${work}`;
    });
    expect(wrong.map(({ id }) => id)).toEqual([]);
  });

  referenceTest('a passage is stored once, without its label, emphasis or escapes', () => {
    expect(
      byAyah('mukhtasar')
        .slice(9, 11)
        .map(({ id }) => id),
    ).toEqual(Array(2).fill('tafsir:2:3:mukhtasar'));
    expect(['tafsir:2:3:mukhtasar', 'tafsir:2:38:saadi'].map((id) => item(id).body.slice(0, 3))).toEqual([
      'الذ',
      'كرر',
    ]);
    expect([...items('mukhtasar'), ...items('saadi')].filter(({ body }) => /[_\\,;]/.test(body))).toEqual([]);
  });

  referenceTest('no surah opens with the end of the surah before it, and the gap is admitted', () => {
    const source = new Map(SOURCE_ROWS.saadi());
    expect(source.get('19:1')).toBe(source.get('18:110'));
    const admitted = items('saadi').filter(({ remark }) => remark);
    expect(admitted.map(({ id }) => id)).toEqual(MISFILED.map((surah) => `tafsir:${surah}:1:saadi`));
    expect([droppedFrom('saadi/'), droppedFrom(MUKHTASAR)]).toEqual([{ "the previous surah's text": 15 }, {}]);
  });

  referenceTest(
    "al-Sa'di's quotations are found in round brackets and in none, and his own words are not taken",
    () => {
      const quoted = (id) => {
        const { body, marks } = item(`tafsir:${id}:saadi`);
        return JSON.parse(marks).body.map(({ start, end }) => skeleton(body.slice(start, end)));
      };
      expect(quoted('26:194')).toEqual(['على قلبك', 'لتكون من المنذرين'].map(skeleton));
      expect(quoted('26:160').at(-1)).toBe(skeleton('قال إني لعملكم من القالين'));
      expect(item('tafsir:4:66:saadi').body).toContain('(الرابع)');
      expect(quoted('4:66')).not.toContain('الرابع');
    },
  );
});

describe('quotations', () => {
  const BOOKS = ['bukhari', 'fiqh', 'fatwa', 'dream:nabulsi', 'dream:ibn-sirin', ...TAFSIRS];
  /** A chapter's title counts once, though each of its hadiths bears it. */
  const quotationsIn = (book) => [
    ...new Map(
      items(book).flatMap((row) =>
        Object.entries(JSON.parse(row.marks) ?? {}).flatMap(([field, marks]) =>
          marks
            .filter(({ kind }) => kind !== 'saying')
            .map((mark) => [
              [field === 'title' ? row.category_id + row.title : row.id, field, mark.start].join(),
              { ...mark, id: row.id, words: row[field].slice(mark.start, mark.end) },
            ]),
        ),
      ),
    ).values(),
  ];

  referenceTest('each book has these that match, and these that differ', () => {
    const counts = (book) =>
      ['quran', 'differs'].map((kind) => quotationsIn(book).filter((one) => one.kind === kind).length);
    expect(Object.fromEntries(BOOKS.map((book) => [book, counts(book)]))).toEqual({
      bukhari: [1548, 126],
      fiqh: [20, 0],
      fatwa: [618, 3],
      'dream:nabulsi': [228, 21],
      'dream:ibn-sirin': [430, 33],
      muyassar: [46, 0],
      mukhtasar: [17, 0],
      saadi: [16355, 326],
    });
  });

  referenceTest("whatever is drawn as Qur'an is a piece of the King Fahd reference, with the book's consonants", () => {
    const reference = JSON.parse(readReference('kfgqpc-hafsData_v18.json'));
    const texts = new Map(reference.map(({ sora, aya_no, aya_text }) => [`${sora}:${aya_no}`, aya_text]));
    const unspaced = (text) => text.replace(/[\s\u0640٠-٩۞۩]/g, '');
    const consonants = (text) =>
      skeleton(text)
        .replace(/[اويء]/g, '')
        // The mushaf writes the س of يبسط and بسطة as ص, with a small س on it.
        .replaceAll('بصط', 'بسط')
        .replaceAll('ت', 'ه')
        .replace(/(.)\1+/g, '$1');
    const wrong = BOOKS.flatMap(quotationsIn).filter(({ kind, words, shown, places: [{ surah, first, last }] }) => {
      if (kind !== 'quran') return false;
      const ayahs = range(first, last).map((ayah) => texts.get(`${surah}:${ayah}`));
      return !unspaced(ayahs.join('')).includes(unspaced(shown)) || consonants(shown) !== consonants(words);
    });
    expect(wrong).toEqual([]);
  });

  referenceTest.each([
    ['dream:nabulsi', 'بجزع النخلة', 19, 25],
    ['dream:nabulsi', 'نصر من الله لله', 61, 13],
    ['dream:ibn-sirin', 'إن الله يحب كل مختال', 31, 18],
    ['bukhari', 'وظنوا أنهم قد كذبوا', 12, 110],
  ])('%s keeps «%s» as its own words, beside %i:%i', (book, words, surah, first) => {
    const found = quotationsIn(book).filter((one) => skeleton(one.words).includes(skeleton(words)));
    expect(found).toContainEqual(expect.objectContaining({ kind: 'differs', places: [{ surah, first, last: first }] }));
  });

  referenceTest("an editor's words in Bukhari's braces are not Qur'an, and no book keeps the Qur'an's brackets", () => {
    const marked = quotationsIn('bukhari').map(({ words }) => skeleton(words));
    expect(
      ['المدينة', 'الجنة', 'عن أبيه', 'سنة الفجر', 'قال'].map(skeleton).filter((words) => marked.includes(words)),
    ).toEqual([]);
    expect(BOOKS.flatMap(items).filter(({ title, lead, body }) => /[{}﴿﴾]/.test(title + lead + body))).toEqual([]);
    expect(column("SELECT id FROM category WHERE name || ifnull(note, '') GLOB '*[{}]*'")).toEqual([]);
  });
});

referenceTest('no text holds markup, English, an invisible mark or a presentation form', () => {
  const texts = [
    ...rows('SELECT title, lead, body, remark, source FROM item'),
    ...rows('SELECT name, note FROM category'),
  ].flatMap(Object.values);
  const unwanted = /[a-z<>#|~&?‘\ufffc\ufffd\ufe70-\ufeff\p{Co}\p{Cf}\t]|^$|^\s|\s$|\s\s/iu;
  const left = texts.filter((text) => text !== null && unwanted.test(text.replaceAll('\u06dd', '*')));
  expect(left.map((text) => text.slice(0, 80))).toEqual([]);
});

referenceTest('no category is empty, and each counts all the items below it', () => {
  const wrong = rows(`SELECT id FROM category AS here WHERE item_count = 0 OR item_count !=
    (SELECT count(*) FROM item WHERE category_id = here.id) +
    (SELECT total(item_count) FROM category WHERE parent_id = here.id)`);
  expect(wrong).toEqual([]);
});

describe('favourites and counters stay on their items', () => {
  const fingerprint = (db) =>
    db
      .prepare('SELECT id, category_id, body FROM item ORDER BY id')
      .raw()
      .all()
      .map((row) => sha256(row.join()));

  referenceTest('when every list in a source, and the chapters of a book, are reversed', () => {
    const reverse = (_, value) => (Array.isArray(value) && typeof value[0] === 'object' ? value.reverse() : value);
    const readReversed = (file) => {
      if (file.endsWith('.lzma')) return readSource(file);
      if (/\.(json|db|gz)$/.test(file)) return JSON.stringify(JSON.parse(readSource(file), reverse));
      const [opening, introduction, ...books] = readSource(file).split(
        file === UMDA ? /(?=^### \| كتاب|^### \| مقدمة)/m : /(?=^### \|)/m,
      );
      return [opening, introduction, ...books.reverse()].map((text) => `${text.trimEnd()}\n`).join('');
    };
    const { db } = importAll(readReversed);
    const order = (from) => from.prepare("SELECT id FROM item WHERE section = 'dream'").pluck().all();
    expect(order(db)).not.toEqual(order(built().db));
    expect(fingerprint(db)).toEqual(fingerprint(built().db));
  });

  referenceTest('from one release to the next', () => {
    // Users store these ids. If this fails, keep the old ids or migrate the user's tables.
    const ids = column('SELECT id FROM item UNION ALL SELECT id FROM category ORDER BY id');
    expect(new Set(ids).size).toBe(ids.length);
    // The tafsir's own test holds its ids, and nobody stores a heading. The evening's copies came with 0.7.0.
    const stored = ids.filter(
      (id) => !/^(tafsir:\d+:|tafsir:(mukhtasar|saadi):|fatwa:heading:|fortress:(group:|.*:evening))/.test(id),
    );
    expect(sha256(stored.join()).slice(0, 16)).toBe('f2c108075b55d85f');
  });
});
