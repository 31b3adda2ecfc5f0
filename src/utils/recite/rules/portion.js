import { holds } from '../../hifz/rules/known.js';
import { pageOf, parseAyahRef } from '../../quran/rules/quran.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */

/** @param {string} [id] As in "2:6". */
function parseId(id = '') {
  const [surah, ayah] = id.split(':');
  return ayah ? parseAyahRef(surah, ayah).ref : undefined;
}

/**
 * What a link asks for of a page. Its range may run over several pages. An end that cannot be read is the page's own,
 * and a range that misses the page means all of it.
 * @param {import('../../quran/rules/page.js').Page} page
 * @param {{ from?: string, to?: string }} link
 */
export function portionOf(page, link) {
  const all = page.ayahs.map(({ ayah }) => ayah);
  const [from = all[0], to = all[all.length - 1]] = [parseId(link.from), parseId(link.to)];
  const asked = all.filter((ayah) => holds({ from, to }, ayah));
  const ayahs = asked.length > 0 ? asked : all;
  const words = page.lines.flatMap((line) => (line.kind === 'text' ? line.words : []));
  return {
    ayahs,
    range: { from: ayahs[0], to: ayahs[ayahs.length - 1] },
    others: all.filter((ayah) => !ayahs.includes(ayah)),
    words: words.filter(({ ayah, isNumber }) => !isNumber && ayahs.includes(ayah)),
    runsOn: asked.length > 0 && pageOf(to) > page.number,
  };
}

/** @typedef {ReturnType<typeof portionOf>} Portion */
