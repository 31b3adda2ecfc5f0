import { ayahId, isSameAyah } from '../quran/rules/quran.js';
import { QUOTING } from './rules/quoting.js';
import { asRoot, basesOf } from './rules/roots.js';
import { eachForm } from './rules/wordForms.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {import('./rules/wordForms.js').Place} Place */
/** @typedef {{ wordCount: number, ayahs: (AyahRef & { words: number[] })[] }} Uses In the mushaf's order. */
/** @typedef {Uses & { name: string }} Form The words of one lemma, named by one of them. */
/** @typedef {Uses & { root: string, forms: Form[] }} Root */
/** @typedef {[text: string, first: number, last: number, recurs?: 1]} StoredMeaning */
/**
 * @typedef {{ text: string, first: number, last: number, recurs: boolean }} Meaning Of the words from `first` to `last`.
 *   If they recur in the ayah, the book does not say which it means.
 */
/** @typedef {{ id: string, manner: (typeof QUOTING)[number] }} Quoting A hadith or a fatwa. */

/**
 * An ayah's explained words, or null in a build without the book, and what quotes it, surest first.
 * @type {(db: Database, ref: AyahRef) => Promise<{ meanings: Meaning[] | null, quoting: Quoting[] }>}
 */
export async function readAyahStudy(db, ref) {
  /** @type {{ meanings: string | null, items: string | null }[]} */
  const [{ meanings, items }] = await db.getAllAsync(
    `SELECT (SELECT ifnull(by_ayah -> ?, '[]') FROM meaning WHERE surah = ?) AS meanings,
      (SELECT items FROM quoting WHERE ayah = ?) AS items`,
    [`$."${ref.ayah}"`, ref.surah, ayahId(ref)],
  );
  /** @type {StoredMeaning[] | null} */
  const stored = JSON.parse(String(meanings));
  return {
    meanings: stored && stored.map(([text, first, last, recurs]) => ({ text, first, last, recurs: Boolean(recurs) })),
    quoting: Object.entries(JSON.parse(items ?? '{}'))
      .sort((a, b) => a[1] - b[1])
      .map(([id, manner]) => ({ id, manner: QUOTING[manner] })),
  };
}

/** @type {(db: Database) => Promise<Uint8Array | undefined>} Nothing in a build without the roots. */
async function readWordForms(db) {
  /** @type {{ numbers: Uint8Array }[]} */
  const [row] = await db.getAllAsync('SELECT numbers FROM word_forms', []);
  return row?.numbers;
}

/** @type {(db: Database, root: string) => Promise<Root | null>} Its forms come commonest first. */
async function readRoot(db, root) {
  /** @type {{ number: number, name: string }[]} */
  const rows = await db.getAllAsync('SELECT number, name FROM form WHERE root = ? ORDER BY number', [root]);
  const wordForms = rows.length > 0 && (await readWordForms(db));
  if (!wordForms) return null;

  /** @type {Map<number, Form>} */
  const forms = new Map(rows.map(({ number, name }) => [number, { name, wordCount: 0, ayahs: [] }]));
  /** @type {Root} */
  const found = { root, forms: [...forms.values()], wordCount: 0, ayahs: [] };
  eachForm(wordForms, (number, surah, ayah, word) => {
    const form = forms.get(number);
    if (!form) return;
    for (const whole of [form, found]) {
      const last = whole.ayahs[whole.ayahs.length - 1];
      if (last && isSameAyah(last, { surah, ayah })) last.words.push(word);
      else whole.ayahs.push({ surah, ayah, words: [word] });
      whole.wordCount += 1;
    }
  });
  return found;
}

/** @type {(db: Database, roots: string[]) => Promise<Root[]>} */
const readRoots = async (db, roots) =>
  (await Promise.all(roots.map((root) => readRoot(db, root)))).filter((root) => root !== null);

/**
 * A word's root. Particles and some names have none, and one word has two.
 * @type {(db: Database, place: Place) => Promise<Root[] | null>} null in a build without the roots.
 */
export async function readRootsAt(db, place) {
  const wordForms = await readWordForms(db);
  if (!wordForms) return null;
  /** @type {number[]} */
  const forms = [];
  eachForm(wordForms, (form, surah, ayah, word) => {
    if (ayah === place.ayah && surah === place.surah && word === place.word) forms.push(form);
  });
  /** @type {{ root: string }[]} */
  const rows = await db.getAllAsync('SELECT form.root FROM json_each(?) CROSS JOIN form WHERE number = value', [
    JSON.stringify(forms),
  ]);
  return readRoots(
    db,
    rows.map(({ root }) => root),
  );
}

/** @type {(db: Database, word: string) => Promise<Root[]>} The root that a word spells, then its own, likeliest first. */
export async function findRoots(db, word) {
  /** @type {{ roots: string }[]} */
  const [known] = await db.getAllAsync(
    `SELECT spelling.roots ->> ('$.' || value) AS roots FROM json_each(?) CROSS JOIN spelling
     WHERE start = substr(value, 1, 2) AND spelling.roots ->> ('$.' || value) NOT NULL ORDER BY key LIMIT 1`,
    [JSON.stringify(basesOf(word))],
  );
  return readRoots(db, [...new Set([asRoot(word), ...(known?.roots.split(' ') ?? [])])]);
}
