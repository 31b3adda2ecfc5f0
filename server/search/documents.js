import Database from 'better-sqlite3';
import { sha256 } from '../../scripts/content/sha256.js';
import { InputError } from '../../scripts/lib/inputError.js';
import { GAP } from '../../src/utils/library/rules/markedText.js';
import { readWordsOfAyahs } from '../../src/utils/quran/sql.js';
import { spell, splitWords } from '../../src/utils/search/rules/words.js';
import { PACKED, parsePack } from '../../src/utils/storage/packs/rules.js';
import { readBundled } from '../packs.js';

/** @typedef {{ type: string, id: string, title: string, body: string }} Document */

const DOWNLOAD_TIMEOUT_MS = 600_000;

// A passage of tafsir is titled with its surah's name, which says nothing of the passage.
const ITEMS = `SELECT section AS type, id, iif(section = 'tafsir', '', title) AS title,
  replace(coalesce(lead || ' ', '') || body, '${GAP}', '') AS body FROM item`;
// A collection without a position only holds the recordings of texts, which are found as texts.
const TRACKS = `SELECT 'track' AS type, t.id, t.title, s.name || iif(c.kind = 'sermon', ' ' || c.title, '') AS body
  FROM track t JOIN collection c ON c.id = t.collection_id JOIN speaker s ON s.id = c.speaker_id WHERE c.position NOT NULL`;
const VIDEOS = "SELECT 'video' AS type, id, title, concat_ws(' ', speaker, series) AS body FROM video";
const QUERIES = { catalog: [ITEMS, TRACKS, VIDEOS], library: [ITEMS] };

/** @returns {Promise<Document[]>} */
async function readAyahs() {
  const db = new Database(await readBundled('quran'));
  const content = /** @type {any} */ ({ getAllAsync: async (/** @type {string} */ sql) => db.prepare(sql).all() });
  const { ayahStarts, spellings, text } = await readWordsOfAyahs(content);
  const rows = /** @type {{ id: string, uthmani: string }[]} */ (
    db
      .prepare(
        "SELECT surah || ':' || ayah AS id, group_concat(text, ' ') AS uthmani FROM ayah GROUP BY surah, ayah ORDER BY surah, ayah",
      )
      .all()
  );
  db.close();
  return rows.map(({ id, uthmani }, at) => ({
    type: 'ayah',
    id,
    title: Array.from(text.subarray(ayahStarts[at], ayahStarts[at + 1]), (word) => spellings[word]).join(' '),
    // Small alefs are written out, as they are in a pasted query. Dropped, they would make كِتَٰب another word.
    body: splitWords(uthmani).map(spell).join(' '),
  }));
}

/** @param {string} url */
async function download(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return response.status === 204 ? null : Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new InputError(`${url} could not be read: ${/** @type {Error} */ (error).message}`);
  }
}

/** @param {string} backend */
async function downloadPack(backend) {
  const root = backend.replace(/\/$/, '');
  const json = await download(`${root}/catalog?since=0`);
  if (!json) throw new InputError(`${root} has published no pack.`);
  const pack = parsePack(await new Response(json).json().catch(() => null));
  if (!pack) throw new InputError(`${root}/catalog does not describe a pack.`);
  return Promise.all(
    pack.databases.map(async ({ name, key, sha256: expected }) => {
      const bytes = await download(`${root}/media/${key}`);
      if (!bytes || sha256(bytes) !== expected) throw new InputError(`${key} is not the file that the pack names.`);
      return { name, bytes };
    }),
  );
}

/**
 * Everything that can be found. The Qur'an is always this checkout's, since no pack carries it.
 * @param {string} [backend] Its current pack stands in for the built catalog and library.
 * @returns {AsyncGenerator<Document>}
 */
export async function* readDocuments(backend) {
  const databases = await (backend
    ? downloadPack(backend)
    : Promise.all(PACKED.map(async (name) => ({ name, bytes: await readBundled(name) }))));
  yield* await readAyahs();
  for (const { name, bytes } of databases) {
    const db = new Database(bytes);
    for (const sql of QUERIES[name]) yield* /** @type {Iterable<Document>} */ (db.prepare(sql).iterate());
    db.close();
  }
}
