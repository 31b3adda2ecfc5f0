import { selectValue } from '../storage/sql/select.js';

/** @typedef {Record<string, import('../quran/rules/quran.js').AyahRef[] | undefined>} LookAlikes By id, in the mushaf's order. */

/**
 * The whole list, which is small. Each pair is stored once, and holds both ways.
 * @type {(db: import('../storage/sql/database.js').Database) => Promise<LookAlikes | null>} null in a build without it.
 */
export async function readLookAlikes(db) {
  const stored = await selectValue(db, 'SELECT pairs FROM look_alike');
  if (!stored) return null;
  /** @type {LookAlikes} */
  const lookAlikes = {};
  for (const [surah, ayah, otherSurah, otherAyah] of JSON.parse(stored)) {
    (lookAlikes[`${surah}:${ayah}`] ??= []).push({ surah: otherSurah, ayah: otherAyah });
    (lookAlikes[`${otherSurah}:${otherAyah}`] ??= []).push({ surah, ayah });
  }
  return lookAlikes;
}
