import { importFortress } from './fortress.js';
import { GAP, keyOf, tidy, withGuillemets } from './text.js';

/** @typedef {{ order: number, type: number, content: string, count: number, fadl: string, source: string, audio: string }} Row */

export const DHIKR = 'dhikr/ar.json';

const [BOTH, MORNING, EVENING] = [0, 1, 2];
const TIMES = [
  { id: 'dhikr:morning', name: 'أذكار الصباح', type: MORNING },
  { id: 'dhikr:evening', name: 'أذكار المساء', type: EVENING },
];

const FROM_FORTRESS = [
  { id: 'dhikr:waking', name: 'أذكار الاستيقاظ', chapter: 'fortress:chapter:1' },
  { id: 'dhikr:sleep', name: 'أذكار النوم', chapter: 'fortress:chapter:99' },
  { id: 'dhikr:after-prayer', name: 'أذكار بعد الصلاة', chapter: 'fortress:chapter:66' },
];

/** @param {string} text A lone ‘ is what remains of a symbol in the book's own font. */
const clean = (text) => tidy(withGuillemets(text).replaceAll('‘', GAP));

/** @type {import('./tables.js').Importer} */
export function importDailyDhikr(read, drop) {
  const rows = /** @type {Row[]} */ (JSON.parse(read(DHIKR))).sort((a, b) => a.order - b.order);
  const morningAudio = rows.filter(({ type }) => type === MORNING).map(({ audio }) => audio);

  /** @param {Row} row */
  function audioOf({ type, audio, order }) {
    const isMorningWording = type === EVENING && morningAudio.includes(audio);
    if (isMorningWording) drop('audio address of the morning wording', order);
    return audio && !isMorningWording ? audio : undefined;
  }

  return TIMES.map(({ id, name, type }) => ({
    id,
    name,
    items: rows
      .filter((row) => row.type === type || row.type === BOTH)
      .map((row) => ({
        // One wording is said both ten and a hundred times.
        id: `${id}:${keyOf(row.content)}-${row.count}`,
        title: name,
        body: clean(row.content),
        remark: clean(row.fadl) || undefined,
        source: clean(row.source),
        repeat: row.count,
        audioUrl: audioOf(row),
      })),
  }));
}

/** @type {import('./tables.js').Importer} */
export function importFortressDhikr(read) {
  // The Fortress accounts for its own rows.
  const chapters = importFortress(read, () => {});
  return FROM_FORTRESS.map(({ id, name, chapter }) => ({
    id,
    name,
    items: chapters
      .find((category) => category.id === chapter)
      ?.items?.map((item) => ({ ...item, id: `${id}:${item.number}`, title: name })),
  }));
}
