// The whole mushaf is stored as a run of 16-bit numbers: each word's form, or 0 if it has no root, and a mark after
// each ayah and each surah. It takes half the room of a list of places for each form.

/** @typedef {{ surah: number, ayah: number, word: number }} Place A word, by its index in `wordsOf` its ayah. */

const [AYAH_END, SURAH_END, SAME_WORD] = [0xffff, 0xfffe, 0xfffd];

/** @type {(words: (Place & { forms: number[] })[]) => Uint8Array} Every word, in order. */
export function packForms(words) {
  const numbers = words.flatMap(({ surah, ayah, forms: [first = 0, ...others] }, at) => {
    const next = words[at + 1];
    const end = next?.surah !== surah ? [SURAH_END] : next.ayah !== ayah ? [AYAH_END] : [];
    return [first, ...others.flatMap((form) => [SAME_WORD, form]), ...end];
  });
  return new Uint8Array(Uint16Array.from(numbers).buffer);
}

/**
 * Visits each word that has a root, in order, and twice if it has two.
 * @type {(bytes: Uint8Array, visit: (form: number, surah: number, ayah: number, word: number) => void) => void}
 */
export function eachForm(bytes, visit) {
  const numbers = new Uint16Array(new Uint8Array(bytes).buffer);
  let [surah, ayah, word] = [1, 1, 0];
  for (let at = 0, end = numbers.length; at < end; at += 1) {
    const number = numbers[at];
    if (number < SAME_WORD) {
      if (number > 0) visit(number, surah, ayah, word);
      word += 1;
    } else if (number === SAME_WORD) word -= 1;
    else {
      word = 0;
      ayah = number === AYAH_END ? ayah + 1 : 1;
      if (number === SURAH_END) surah += 1;
    }
  }
}
