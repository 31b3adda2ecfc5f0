import { parseAyahRef } from './quran.js';

/** @typedef {import('./quran.js').AyahRef & { updatedAt: number }} ReadingPlace */

/**
 * @param {any} stored
 * @returns {ReadingPlace | null} null unless it names a real ayah.
 */
export function restoreReadingPlace(stored) {
  if (typeof stored?.surah !== 'number' || typeof stored.ayah !== 'number') return null;
  const { ref } = parseAyahRef(stored.surah, stored.ayah);
  return ref ? { ...ref, updatedAt: Number.isFinite(stored.updatedAt) ? stored.updatedAt : 0 } : null;
}
