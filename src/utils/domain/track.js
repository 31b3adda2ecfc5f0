/**
 * Everything that playing or downloading one file needs, as plain JSON.
 * @typedef {object} Track
 * @property {string} id
 * @property {'recitation' | 'sermon' | 'tafsir' | 'supplication' | 'ruling'} kind
 * @property {string} collectionId Its recording, or the series that it is part of.
 * @property {string} title
 * @property {string} speaker
 * @property {string} url
 * @property {number} [surah]
 * @property {string} [timingsUrl] Where a recitation's ayah timings may be.
 * @property {number} [sizeBytes]
 * @property {number} [durationSec]
 */

export {};
