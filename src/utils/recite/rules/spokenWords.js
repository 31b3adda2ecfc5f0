import { spokenQuran } from '../../library/rules/markedText.js';
import { wordsOf } from '../../quran/rules/words.js';

/**
 * What a screen reader says for each of an ayah's `wordsOf`: its everyday spelling, once that has loaded.
 * @param {{ ayah: import('../../quran/rules/quran.js').AyahRef, text: string }} ayah
 * @param {import('../../quran/sql.js').PlainText} [plainText]
 */
export function spokenWords({ ayah, text }, plainText) {
  if (!plainText) return wordsOf(text).map(spokenQuran);
  // The plain text counts ordinary spaces, and eight ayahs have a no-break space between two words.
  return text.split(' ').flatMap((part, at) => {
    const said = plainText(ayah, at, at + 1);
    return wordsOf(part).length > 1 ? said.split(' ') : said;
  });
}
