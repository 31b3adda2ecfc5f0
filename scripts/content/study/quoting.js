import { QUOTING } from '../../../src/utils/study/rules/quoting.js';
import { range } from '../texts/text.js';

/** @typedef {import('../../../src/utils/library/rules/markedText.js').Quotation} Quotation */

/** @type {(quotation: Quotation, isInChapterName: boolean) => (typeof QUOTING)[number]} */
function mannerOf({ kind, places }, isInChapterName) {
  if (kind === 'differs') return 'differs';
  if (places.length > 1) return 'shared';
  return isInChapterName ? 'chapter' : 'text';
}

/**
 * Each ayah's hadiths and fatwas, from the quotations that the library's build has checked.
 * @param {import('better-sqlite3').Database} library
 * @returns {Map<string, Record<string, number>>} By ayah and then by item, in reading order: its surest place in QUOTING.
 */
export function quotingByAyah(library) {
  const items = /** @type {{ id: string, section: string, marks: string }[]} */ (
    library.prepare("SELECT * FROM item WHERE section IN ('bukhari', 'fatwa') AND marks NOT NULL ORDER BY doc").all()
  );
  const byAyah = new Map();
  for (const { id, section, marks } of items) {
    for (const [field, own] of Object.entries(JSON.parse(marks))) {
      for (const quotation of /** @type {Quotation[]} */ (own).filter(({ places }) => places)) {
        const manner = QUOTING.indexOf(mannerOf(quotation, section === 'bukhari' && field === 'title'));
        const ayahs = quotation.places.flatMap(({ surah, first, last }) =>
          range(first, last).map((ayah) => `${surah}:${ayah}`),
        );
        for (const ayah of ayahs) {
          byAyah.set(ayah, { ...byAyah.get(ayah), [id]: Math.min(manner, byAyah.get(ayah)?.[id] ?? manner) });
        }
      }
    }
  }
  return byAyah;
}
