import { keyOf, spell, splitWords } from '../../src/utils/search/rules/words.js';

/** How many words of each spelling may stand for one another, as يا أيها does for يَٰٓأَيُّهَا. */
const PAIRINGS = [
  [1, 1],
  [2, 1],
  [1, 2],
  [3, 1],
];

/** @param {string} word */
const fullKey = (word) => keyOf(spell(word));

/**
 * The letters on which the two spellings agree.
 * @param {string[]} words
 */
const skeleton = (words) => keyOf(words.join('')).replace(/[اويء]/g, '');

/**
 * Pairs runs of an ayah's everyday words with runs of its Uthmani words, with as few mismatches as can be.
 * @param {string[]} plain
 * @param {string[]} uthmani
 * @returns {number[][]} The length of each pair's two runs.
 */
function align(plain, uthmani) {
  if (plain.length === uthmani.length && plain.every((word, at) => skeleton([word]) === skeleton([uthmani[at]]))) {
    return plain.map(() => PAIRINGS[0]);
  }
  for (let allowed = 0; allowed <= 3; allowed += 1) {
    const pairs = alignFrom(0, 0, allowed);
    if (pairs) return pairs;
  }
  throw new Error(`The two spellings of this ayah differ too much: ${plain.join(' ')}`);

  /** @type {(p: number, u: number, mismatches: number) => number[][] | undefined} */
  function alignFrom(p, u, mismatches) {
    if (p >= plain.length || u >= uthmani.length) return p === plain.length && u === uthmani.length ? [] : undefined;
    for (const pairing of PAIRINGS) {
      const [ours, theirs] = [plain.slice(p, p + pairing[0]), uthmani.slice(u, u + pairing[1])];
      // يا and أو have no skeleton, and would otherwise join the word before them as readily as the next.
      const agrees = skeleton(ours) === skeleton(theirs) && (ours.length === 1 || skeleton(ours.slice(-1)) !== '');
      const left = mismatches - (agrees ? 0 : 1);
      const rest = left >= 0 && alignFrom(p + pairing[0], u + pairing[1], left);
      if (rest) return [pairing, ...rest];
    }
    return undefined;
  }
}

/**
 * Cuts one Uthmani word into a part for each everyday word: يبنوم into ي, بن and وم.
 * @param {string} key
 * @param {string[]} words
 * @returns {string[]}
 */
function divide(key, [first, ...others]) {
  if (others.length === 0) return [key];
  const length = [...keyOf(first)].reduce((taken, letter) => taken + Number(key[taken] === letter), 0);
  return [key.slice(0, length), ...divide(key.slice(length), others)];
}

/**
 * For each everyday word of an ayah, where it is in the Uthmani text and how it is written there.
 * @param {string[]} plain
 * @param {string} text
 */
export function locate(plain, text) {
  const uthmani = text.split(' ').flatMap((shown, at) => splitWords(shown).map((word) => ({ word, at })));
  const words = uthmani.map(({ word }) => word);
  let p = 0;
  let u = 0;
  return align(plain, words).flatMap(([ourCount, theirCount]) => {
    const { at } = uthmani[u];
    const written = words.slice(u, (u += theirCount)).join('');
    const ours = plain.slice(p, (p += ourCount));
    return (ourCount === 1 ? [written] : divide(fullKey(written), ours)).map((part) => ({ at, written: part }));
  });
}

/**
 * A word with each choice of its small alefs left out, as in السموات and السموت.
 * @param {string} word
 * @returns {string[]}
 */
function withFewerAlefs(word) {
  const at = word.indexOf('\u0670');
  if (at === -1) return [word];
  return withFewerAlefs(word.slice(at + 1)).flatMap((rest) => [word.slice(0, at + 1) + rest, word.slice(0, at) + rest]);
}

/**
 * Writes the index that src/utils/search/rules/ayahMatches.js describes.
 * @param {import('better-sqlite3').Database} db
 * @param {{ plain: string, shown: string, copied: string }[]} ayahs
 */
export function indexAyahs(db, ayahs) {
  const plainWords = ayahs.map(({ plain }) => splitWords(plain.replace(/[\u06d6-\u06ed]/g, '')));
  const spellings = [...new Set(plainWords.flat())].sort();
  const numbers = new Map(spellings.map((word, number) => [word, number]));
  const text = plainWords.flat().map((word) => Number(numbers.get(word)));

  /** @param {'shown' | 'copied'} encoding */
  const locateAll = (encoding) => ayahs.flatMap((ayah, at) => locate(plainWords[at], ayah[encoding]));
  const shown = locateAll('shown');
  const uthmani = spellings.map(() => new Set());
  [shown, locateAll('copied')].forEach((all) => all.forEach(({ written }, at) => uthmani[text[at]].add(written)));

  const plainKeys = new Set(spellings.map(keyOf));
  const entries = spellings
    .flatMap((spelling, word) => {
      const written = [...uthmani[word]];
      // Without its small alef, كِتَٰب would be another word.
      const shorter = written.flatMap(withFewerAlefs).map(fullKey);
      const keys = [keyOf(spelling), ...written.map(fullKey), ...shorter.filter((key) => !plainKeys.has(key))];
      return [...new Set(keys)].map((key) => ({ key, word }));
    })
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));

  db.exec(`CREATE TABLE ayah_index (
    ayah_lengths BLOB NOT NULL, spellings TEXT NOT NULL, text BLOB NOT NULL,
    keys TEXT NOT NULL, word_of_key BLOB NOT NULL, shown_at BLOB NOT NULL
  )`);
  db.prepare('INSERT INTO ayah_index VALUES (?, ?, ?, ?, ?, ?)').run(
    Buffer.from(plainWords.map((words) => words.length)),
    spellings.join(' '),
    Buffer.from(Uint16Array.from(text).buffer),
    entries.map(({ key }) => key).join(' '),
    Buffer.from(Uint16Array.from(entries, ({ word }) => word).buffer),
    Buffer.from(shown.map(({ at }) => at)),
  );
}
