// Queries of every kind that search forgives, with the ayahs that each should find. They are cut from
// texts that the caller gives, and use none of the search's own code.

/** @typedef {{ id: string, plain: string, vocalised: string, tanzil: string, kingFahd: string, imlai: string }} Ayah */
/** @typedef {{ kind: string, query: string, expect: string[] }} Case */

const ALPHABET = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const CLITIC = /^(وال|فال|بال|كال|لل|ال|و|ف|ب|ل)(?=...)/;

/**
 * The same numbers for the same seed.
 * @param {number} seed
 */
export function createRandom(seed) {
  const next = () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  /** @param {number} count */
  const below = (count) => Math.floor(next() * count);
  /** @type {<T>(options: T[]) => T} */
  const pick = (options) => options[below(options.length)];
  return { below, pick };
}

/** @param {string} text */
const wordsOf = (text) => text.split(/\s+/).filter((word) => /[ء-ي]/.test(word));

/** @param {string} text */
const withoutMarks = (text) => text.replace(/[^ء-غف-ي\s]/g, (other) => (/[\p{M}\p{Cf}ـ]/u.test(other) ? '' : ' '));

/**
 * A text's words as someone would type them: without vowels or punctuation.
 * @param {string} text
 */
export const plainWords = (text) => wordsOf(withoutMarks(text));

/** @typedef {ReturnType<typeof createRandom>} Random */

/** @type {(random: Random, pattern: RegExp, replace: (found: string) => string) => (text: string) => string} */
const replacingOne = (random, pattern, replace) => (text) => {
  const found = random.pick([...text.matchAll(pattern)]);
  return found ? text.slice(0, found.index) + replace(found[0]) + text.slice(found.index + found[0].length) : text;
};

/** @type {(text: string, random: Random) => string} Drops, changes or adds one letter, or swaps two. */
export const misspell = (text, random) =>
  random.pick([
    replacingOne(random, /\S/g, () => ''),
    replacingOne(random, /\S/g, () => random.pick(ALPHABET)),
    replacingOne(random, /\S/g, (letter) => random.pick(ALPHABET) + letter),
    replacingOne(random, /\S\S/g, ([first, second]) => second + first),
  ])(text);

/**
 * Consecutive words from anywhere in a text.
 * @param {string} text
 * @param {number} count
 * @param {Random} random
 */
export function typedWords(text, count, { below }) {
  const words = plainWords(text);
  const start = below(Math.max(1, words.length - count + 1));
  return words.slice(start, start + count).join(' ');
}

/** For each letter, one of its presentation forms. */
const PRESENTATION_FORMS = new Map(
  Array.from({ length: 0xfef5 - 0xfe80 }, (_, at) => String.fromCharCode(0xfe80 + at)).map((form) => [
    form.normalize('NFKC'),
    form,
  ]),
);

/**
 * @param {Ayah[]} ayahs
 * @param {number} seed
 * @param {number} perKind
 * @param {string[]} [skipped] Kinds to leave out.
 * @returns {Case[]}
 */
export function generateCases(ayahs, seed, perKind, skipped = []) {
  const random = createRandom(seed);
  const { below, pick } = random;
  const padded = ayahs.map(({ plain }) => ` ${wordsOf(plain).join(' ')} `);
  /** @param {string[]} phrases */
  const holding = (...phrases) =>
    ayahs.filter((_, at) => phrases.some((phrase) => padded[at].includes(` ${phrase} `))).map(({ id }) => id);

  /**
   * A few words from anywhere, in everyday spelling and in another.
   * @param {number} fewest
   * @param {number} most
   * @param {Exclude<keyof Ayah, 'id'>} [spelling]
   */
  function cut(fewest, most, spelling = 'plain') {
    for (;;) {
      const ayah = pick(ayahs);
      const [plain, other] = [wordsOf(ayah.plain), wordsOf(ayah[spelling])];
      const length = fewest + below(most - fewest + 1);
      if (plain.length !== other.length || plain.length < length) continue;
      const start = below(plain.length - length + 1);
      const [phrase, written] = [plain, other].map((words) => words.slice(start, start + length).join(' '));
      if (phrase.length >= 4) return { phrase, written };
    }
  }

  /** @typedef {() => { query: string, phrases: string[] } | undefined} Maker */

  /** @type {(fewest: number, most: number, spelling?: Exclude<keyof Ayah, 'id'>) => Maker} */
  const copied = (fewest, most, spelling) => () => {
    const { phrase, written } = cut(fewest, most, spelling);
    return spelling && written === phrase ? undefined : { query: written, phrases: [phrase] };
  };

  /** @type {(fewest: number, most: number, changes: ((text: string) => string)[]) => Maker} */
  const changed = (fewest, most, changes) => () => {
    const { phrase } = cut(fewest, most);
    const query = pick(changes)(phrase);
    return query === phrase ? undefined : { query, phrases: [phrase] };
  };

  /** @type {(pairs: string) => (text: string) => string} */
  const swapping = (pairs) => (text) =>
    pairs.split(' ').reduce((result, [from, to]) => result.replaceAll(from, to), text);

  /** @type {(pattern: RegExp, replace: (found: string) => string) => (text: string) => string} */
  const somewhere = (pattern, replace) => replacingOne(random, pattern, replace);

  /** @type {Record<string, Maker>} */
  const makers = {
    word: copied(1, 1),
    phrase: copied(2, 4),
    casual: changed(1, 3, [
      swapping('أا إا آا'),
      swapping('ةه'),
      swapping('ىي'),
      swapping('ؤو ئي'),
      swapping('أا إا آا ةه ىي'),
      (text) => text.replace(/ي(?= |$)/g, 'ى'),
    ]),
    vocalised: copied(1, 4, 'vocalised'),
    uthmani_tanzil: copied(1, 5, 'tanzil'),
    uthmani_kfgqpc: copied(1, 5, 'kingFahd'),
    persian_urdu: changed(1, 4, [swapping('يی ىی كک'), swapping('يی ىی كک هہ ةۃ')]),
    unicode_noise: changed(1, 4, [
      (text) => text.replace(/./g, (letter) => PRESENTATION_FORMS.get(letter) ?? letter),
      somewhere(/\S(?=\S)/g, (letter) => `${letter}ـــ`),
      (text) => `\u202b${text.replaceAll(' ', '\u00a0')}\u202c`,
      (text) => `\ufeff${text}\u200e`,
    ]),
    joined_split: changed(2, 4, [
      somewhere(/(?<=(^| )و?(يا|ما|لا|من)) /g, () => ''),
      somewhere(/(?<=^| )و(?=\S\S)/g, () => 'و '),
      somewhere(/ /g, () => ''),
    ]),
    no_clitic() {
      const { phrase } = cut(1, 1);
      const query = pick([
        phrase.replace(CLITIC, ''),
        phrase.replace(/^[وفب](?=ال..)/, '').replace(/^لل(?=...)/, 'ال'),
      ]);
      const forms = ['', 'و', 'ف', 'ب', 'ل', 'ال', 'وال', 'بال', 'لل'].map((clitic) => clitic + query);
      return query === phrase ? undefined : { query, phrases: [phrase, ...forms] };
    },
    typo: changed(4, 6, [(text) => misspell(text, random)]),
    imlai_variant: copied(1, 4, 'imlai'),
  };

  return Object.entries(makers).flatMap(([kind, make]) => {
    const cases = [];
    while (cases.length < perKind && !skipped.includes(kind)) {
      const made = make();
      if (made) cases.push({ kind, query: made.query, expect: holding(...made.phrases) });
    }
    return cases;
  });
}

/**
 * @param {Case[]} cases
 * @param {(query: string) => Promise<string[]>} findIds
 */
export async function scoreCases(cases, findIds) {
  const sums = { allFound: 0, precision: 0, rightFirst: 0 };
  for (const { query, expect } of cases) {
    const found = await findIds(query);
    const right = found.filter((id) => expect.includes(id)).length;
    sums.allFound += Number(right === expect.length);
    sums.precision += right / (found.length || 1);
    sums.rightFirst += Number(expect.includes(found[0]));
  }
  const { length } = cases;
  return { allFound: sums.allFound / length, precision: sums.precision / length, rightFirst: sums.rightFirst / length };
}

/**
 * The reference files as one list of ayahs.
 * @param {(name: string) => string} read
 * @returns {Ayah[]}
 */
export function readReferenceAyahs(read) {
  /** @param {string} name */
  const tanzil = (name) => [...read(name).matchAll(/^\d+\|\d+\|(.*)$/gm)].map(([, text]) => text);
  const [plain, vocalised, uthmani] = ['simple-clean', 'simple', 'uthmani'].map((name) => tanzil(`tanzil-${name}.txt`));
  /** @type {{ sora: number, aya_no: number, aya_text: string, aya_text_emlaey: string }[]} */
  const kingFahd = JSON.parse(read('kfgqpc-hafsData_v18.json'));
  return kingFahd.map((row, at) => ({
    id: `${row.sora}:${row.aya_no}`,
    plain: plain[at],
    vocalised: vocalised[at],
    tanzil: uthmani[at],
    kingFahd: row.aya_text,
    imlai: row.aya_text_emlaey,
  }));
}
