import { loadOnce } from '../../core/rules/loadOnce.js';
import { ayahId, firstAyahOf, SURAHS } from '../../quran/rules/quran.js';
import { readAllAyahs, readWordsOfAyahs } from '../../quran/sql.js';
import { quranStrings } from '../../quran/strings.js';
import { matchAyahs } from '../rules/ayahMatches.js';
import { listPlaces } from '../rules/ayahPlaces.js';
import { excerptAyah } from '../rules/excerpts.js';
import { matchNearAyahs } from '../rules/nearAyahs.js';
import { MISTAKE } from '../rules/nearness.js';
import { FIT, nearFit } from '../rules/ranking.js';
import { COST } from '../rules/readings.js';

/** @typedef {import('../rules/ayahMatches.js').AyahIndex} AyahIndex */
/** @typedef {import('../rules/ayahMatches.js').AyahMatch} AyahMatch */

/** A book that comes only a little nearer than an ayah is quoting it, or has borrowed its words. */
const ADVANTAGE = 5;

/**
 * @param {import('../../storage/sql/database.js').Database} db
 * @returns {Promise<AyahIndex>}
 */
async function readIndex(db) {
  /** @type {{ keys: string, word_of_key: Uint8Array }[]} */
  const [row] = await db.getAllAsync('SELECT keys, word_of_key FROM ayah_index', []);
  const words = await readWordsOfAyahs(db);
  return {
    ...words,
    ...listPlaces(words),
    keys: row.keys.split(' '),
    wordOfKey: new Uint16Array(new Uint8Array(row.word_of_key).buffer),
  };
}

/**
 * The displayed words that a match covers. One everyday word, such as بعدما, may be two there.
 * @param {AyahIndex} index
 * @param {AyahMatch} match
 */
function shownWords({ shownAt, ayahStarts }, { ayah, places }) {
  const covered = places.flatMap((place) => {
    const isTwo = place + 1 < ayahStarts[ayah + 1] && shownAt[place + 1] === shownAt[place] + 2;
    return isTwo ? [shownAt[place], shownAt[place] + 1] : [shownAt[place]];
  });
  return covered.sort((a, b) => a - b);
}

/**
 * Once prepared it needs no database, so installing another one cannot hold it up.
 * @param {import('./sources.js').Read} read
 * @returns {import('./sources.js').Source}
 */
export function createAyahSource(read) {
  const loadIndex = loadOnce(() => read('quran', readIndex));
  const loadTexts = loadOnce(() => read('quran', readAllAyahs));
  /** @type {import('../../quran/rules/quran.js').AyahRef[]} */
  const refs = [];
  for (const { number: surah, ayahCount } of SURAHS) {
    for (let ayah = 1; ayah <= ayahCount; ayah += 1) refs.push({ surah, ayah });
  }
  /** @param {AyahMatch} match */
  const identify = (match) => {
    const ref = refs[match.ayah];
    return { id: ayahId(ref), ref };
  };

  /** @type {(index: AyahIndex, matches: AyahMatch[]) => Omit<import('./sources.js').Group, 'isCorrected'>} */
  const groupOf = (index, matches) => ({
    type: 'ayah',
    total: matches.length,
    list: async () =>
      matches.map(identify).map(({ id, ref }) => ({ type: 'ayah', id, title: quranStrings('arabic').reference(ref) })),
    async page(start, end) {
      const texts = await loadTexts();
      return matches.slice(start, end).map((match) => ({
        ...identify(match),
        ...excerptAyah(texts[match.ayah], shownWords(index, match)),
      }));
    },
  });

  /** @type {WeakMap<object, AyahMatch[]>} What holds every word of a query, to follow its nearest wordings. */
  const holders = new WeakMap();

  return {
    types: ['ayah'],
    prepare: () => loadIndex().then(loadTexts),
    async find(query) {
      if (query.kind === 'noWords') return [];
      const index = await loadIndex();
      const matches =
        query.kind === 'reference'
          ? [{ ayah: firstAyahOf(query.ref.surah) + query.ref.ayah - 1, cost: 0, places: [] }]
          : matchAyahs(index, query.words);
      if (matches.length === 0) return [];
      const [{ cost, isScattered }] = matches;
      holders.set(query, matches);
      const isCorrected = cost >= COST.typo;
      const inOrder = isCorrected && query.kind === 'words' ? nearFit(MISTAKE.typo, query.words.length) : FIT.quoted;
      return [{ ...groupOf(index, matches), isCorrected, fit: isScattered ? FIT.scattered : inOrder }];
    },
    async findNear(query, _wanted, _turn, limit) {
      const { words } = query;
      const index = await loadIndex();
      const matches = matchNearAyahs(index, words, limit + ADVANTAGE);
      if (matches.length === 0) return [];
      const fit = Math.max(nearFit(matches[0].cost, words.length) - ADVANTAGE, 1);
      const others = holders.get(query)?.filter(({ ayah }) => matches.every((near) => near.ayah !== ayah)) ?? [];
      return [{ ...groupOf(index, [...matches, ...others]), isCorrected: false, isNear: true, fit }];
    },
  };
}
