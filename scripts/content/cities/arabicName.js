// GeoNames does not say which alternate is Arabic. Among them are Persian, Urdu, Uyghur and dialect spellings, slips,
// old names and the names of provinces.

export const ARAB_COUNTRIES = 'AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' ');

const VOWEL_MARKS = /[\u064b-\u0652\u0640\u200b-\u200f\u202a-\u202e]/g;
const ONLY_ARABIC = /^[ء-غف-ي]+( [ء-غف-ي]+)*$/;
/** Spellings that Arabic does not have: a doubled long vowel, a seat or a final letter out of place, a letter by itself. */
const NOT_ARABIC = /اا|وو|(^| )[ئؤء]|[ىة][^ ]|[^ ]أ.*أ|(^| )[^ ]( |$)/;
const NOT_A_TOWN = /^(محافظة|ولاية|والاية|إمارة|شعبية|ناحية|قضاء|بلدية|استان|مقاطعة) /;
/** Persian and Urdu seldom write these. */
const SURELY_ARABIC = /[يكةأإ]|^ال/;

/** @type {[string, RegExp][]} Consonants that stand for one another between the scripts. Vowels and "h" are left out. */
const SOUNDS = [
  ['b', /[bpvfبف]/g],
  ['t', /[tdتدطضثذظ]/g],
  ['s', /[szcxسصزش]/g],
  ['k', /[kqgjكقغخج]/g],
  ['l', /ل/g],
  ['m', /م/g],
  ['n', /ن/g],
  ['r', /ر/g],
];

/** @type {(name: string) => string} */
const consonantsOf = (name) =>
  SOUNDS.reduce(
    (text, [sound, letters]) => text.replace(letters, sound),
    name
      .toLowerCase()
      .replace(/(^|[ -])([ae]([ldnrstz]|[sdt]h)[ -]|ال)/g, ' ')
      .replace(/c(?![eihy])/g, 'k'),
  )
    .replace(/[^btsklmnr]/g, '')
    .replace(/(.)\1+/g, '$1');

/** @type {(a: string, b: string) => number} The fewest edits from one to the other. */
function editsBetween(a, b) {
  let row = [...Array(b.length + 1).keys()];
  for (const [i, letter] of [...a].entries()) {
    const next = [i + 1];
    for (const [j, other] of [...b].entries()) {
      next.push(Math.min(next[j] + 1, row[j + 1] + 1, row[j] + Number(letter !== other)));
    }
    row = next;
  }
  return row[b.length];
}

/** @type {(name: string) => number} Of two spellings of one name, the more careful scores higher. */
const careOf = (name) =>
  4 * Number(name.startsWith('ال')) +
  2 * Number(/[أإآ]/.test(name)) +
  2 * Number(name.includes('ة')) +
  Number(/[غعطصق]/.test(name)) -
  3 * Number(/ى( |$)/.test(name));

/**
 * The alternate that is spelt as Arabic and sounds like the Latin name. Where there is doubt there is none.
 * @param {{ ascii: string, alternates: string[], country: string }} city
 * @returns {string | undefined}
 */
export function arabicNameOf({ ascii, alternates, country }) {
  const isArab = ARAB_COUNTRIES.includes(country);
  const sounds = consonantsOf(ascii);
  const candidates = [...new Set(alternates.map((name) => name.replace(VOWEL_MARKS, '').trim()))]
    .filter((name) => ONLY_ARABIC.test(name) && !NOT_ARABIC.test(name) && !NOT_A_TOWN.test(name))
    .filter((name) => isArab || (SURELY_ARABIC.test(name) && !/ى|ئي/.test(name)))
    .map((name) => ({ name, edits: editsBetween(consonantsOf(name), sounds) }))
    .filter(({ edits }) => edits <= Math.floor(sounds.length / 4))
    .sort((a, b) => a.edits - b.edits || careOf(b.name) - careOf(a.name) || a.name.length - b.name.length);
  return candidates[0]?.name;
}
