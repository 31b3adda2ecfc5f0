import { selectValue } from '../storage/sql/select.js';

/**
 * Words of one ayah, and what another has in their place. They slice `text.split(' ')`, and either side may be empty.
 * @typedef {[from: number, to: number, otherFrom: number, otherTo: number]} Difference
 */
/**
 * The other ayah of a pair. With no `differences` the two are identical. `gaps` are what a test can ask.
 * @typedef {import('../quran/rules/quran.js').AyahRef & { differences: Difference[], gaps: Difference[] }} LookAlike
 */
/** @typedef {Record<string, LookAlike[] | undefined>} LookAlikes By id, in the mushaf's order. */
/** @typedef {[surah: number, ayah: number, otherSurah: number, otherAyah: number, Difference[], Difference[]]} StoredPair */

/** @type {(difference: Difference) => Difference} */
const turned = ([from, to, otherFrom, otherTo]) => [otherFrom, otherTo, from, to];

/**
 * The whole list, which is small. Each pair is stored once, and holds both ways.
 * @type {(db: import('../storage/sql/database.js').Database) => Promise<LookAlikes | null>} null in a build without it.
 */
export async function readLookAlikes(db) {
  const stored = await selectValue(db, 'SELECT pairs FROM look_alike');
  if (!stored) return null;
  /** @type {LookAlikes} */
  const lookAlikes = {};
  for (const [surah, ayah, otherSurah, otherAyah, differences, gaps] of JSON.parse(stored)) {
    (lookAlikes[`${surah}:${ayah}`] ??= []).push({ surah: otherSurah, ayah: otherAyah, differences, gaps });
    (lookAlikes[`${otherSurah}:${otherAyah}`] ??= []).push({
      surah,
      ayah,
      differences: differences.map(turned),
      gaps: gaps.map(turned),
    });
  }
  return lookAlikes;
}
