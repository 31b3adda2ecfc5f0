// From what a person types to what the table of spellings may hold.
import { keyOf, spell, splitWords } from '../../search/rules/words.js';

const PREFIXES = ['', 'و', 'ف'].flatMap((conjunction) =>
  ['', 'ال', 'ب', 'بال', 'ك', 'كال', 'ل', 'لل', 'س'].map((particle) => conjunction + particle),
);
const PRONOUNS = ['', 'ه', 'ها', 'هم', 'هما', 'هن', 'ك', 'كم', 'كما', 'نا', 'ني', 'ي'];
const ENDINGS = ['', 'ون', 'ين', 'ان', 'ات', 'وا', 'و', 'ت', 'تم', 'ن', 'نا', 'ا', 'ي'];
const SUFFIXES = [...new Set(ENDINGS.flatMap((ending) => PRONOUNS.map((pronoun) => ending + pronoun)))];
const PERSONS = ['ي', 'ت', 'ن'];

/** The commonest shapes of derived words, around their three root letters. */
const SHAPES = [
  /^[ايتنم]ست(.)(.)ا?(.)$/,
  /^[ايتنم](?!ست.ا.$)(.)ت(.)ا?(.)$/,
  /^[يتنم]?ت(.)ا?(.)ي?(.)$/,
  /^[ايتنم](.)ا?(.)[او]?(.)$/,
  /^(.)ا(.)(.)$/,
  /^(.)(.)[اوي](.)$/,
];
const LONGEST_WORD = 14;

/**
 * The one word of a text, or nothing. A root may be typed with spaces between its letters.
 * @param {string} text
 */
export function soleWordOf(text) {
  const words = splitWords(text).map(spell);
  const word = words.length === 1 || words.every(({ length }) => length === 1) ? words.join('') : '';
  return word.length > LONGEST_WORD ? '' : word;
}

/**
 * A root as it is stored, if these letters are one. Every hamza in it is أ.
 * @param {string} spelling
 */
export const asRoot = (spelling) =>
  spelling
    .replace(/^ا|[ءؤئ]/g, 'أ')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك');

/**
 * A word and its key, and then what it may be formed from, likeliest first: without its affixes, as another person of the
 * verb, and as three bare letters.
 * @param {string} word
 */
export function basesOf(word) {
  const key = keyOf(word);
  const stems = PREFIXES.filter((prefix) => key.startsWith(prefix))
    .flatMap((prefix) =>
      SUFFIXES.filter((suffix) => key.endsWith(suffix)).map((suffix) =>
        key.slice(prefix.length, key.length - suffix.length),
      ),
    )
    .filter((stem) => stem.length >= 3)
    .sort((a, b) => b.length - a.length);
  const conjugated = stems.flatMap((stem) =>
    /^[ايتن].../.test(stem) ? [stem, ...PERSONS.map((person) => person + stem.slice(1))] : stem,
  );
  const bare = stems.flatMap((stem) => SHAPES.flatMap((shape) => shape.exec(stem)?.slice(1).join('') ?? []));
  return [...new Set([word, key, key.replace(/ا$/, 'ي'), ...conjugated, ...bare])];
}
