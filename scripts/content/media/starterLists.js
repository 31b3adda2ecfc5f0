// The sermons and videos that ship with the app. What is left out, and the series that a source does not name, are
// model-labelled.
import { keyOfFile, oneLine, sermonsOf, videosOf } from './islamHouseItems.js';
import { addRecordings, RECORDING_SCHEMA } from './tables.js';

/** @typedef {import('./tables.js').Recording} Recording */
/** @typedef {import('./islamHouseApi.js').Item} Item */

const IMAMS = [
  ...['sudais', 'shuraim', 'budair', 'hudhaifi', 'qasim'],
  ...['thubaiti', 'khayyat', 'humaid', 'husainalshaikh'],
];

/** IslamHouse's items whose titles are about a particular war or about politics, or are aimed at a sect. */
const LEFT_OUT = [
  ...[55549, 2804102, 2804103, 2804876, 2805247, 2805950, 2806811, 2807926, 2808204, 2809372],
  ...[2837971, 2837981, 2837984],
];
const LEFT_OUT_SERIES = 'sharh-zad-jihad-audio';
/** Its parts are labelled with the book's words at which they begin: unverified Qur'an, and the names of sects. */
const NUMBERED_ITEM = 2837970;

/** Runs of ids. The source lists the newest first, and these are heard from their beginning. */
const IMAMS_SERIES = [
  { series: 'تفسير جزء عمّ', first: 423914, last: 423951 },
  { series: 'متون علمية', first: 2842929, last: 2842945 },
];

/** The last of these credits the author of its book, and names nobody who speaks. */
const VIDEO_FILES = /** @type {const} */ ([
  { file: 'islamhouse/moslim_kids.json', section: 'teaching' },
  { file: 'islamhouse/fqh_elhaj.json', section: 'lesson' },
  { file: 'islamhouse/hayat_alsahaba.json', section: 'advice', isFromBook: true },
]);

/**
 * No hash guards this file, so its shape is checked.
 * @param {string} json
 * @returns {Recording[]}
 */
export function importImams(json) {
  /** @type {{ speakers: { id: string, name: string, count: number }[], items: Record<string, { id: number, t: string, u: string[] }[]> }} */
  const { speakers, items } = JSON.parse(json);
  return IMAMS.flatMap((imam) => {
    const { name, count } = speakers?.find(({ id }) => id === imam) ?? {};
    if (!name || !count || items?.[imam]?.length !== count) throw new Error(`the sermons of ${imam} are not all there`);
    const sermons = items[imam].map(({ id, t: title, u: urls }) => {
      const isOneFile = urls?.length === 1 && /^https:\/\/\w+\.islamhouse\.com\/\S+\.mp3$/.test(urls[0]);
      if (!Number.isInteger(id) || !oneLine(title) || !isOneFile) throw new Error(`item ${id} is not one titled MP3`);
      const series = IMAMS_SERIES.find(({ first, last }) => id >= first && id <= last)?.series;
      return { id, title: oneLine(title), url: urls[0], series };
    });
    return [...sermons.filter(({ series }) => !series), ...sermons.filter(({ series }) => series).reverse()]
      .filter(({ id }) => !LEFT_OUT.includes(id))
      .map(({ id, title, url, series = 'خطب مختارة' }) => ({
        key: keyOfFile(id, url),
        section: 'sermon',
        speaker: name,
        series,
        title,
        url,
      }));
  });
}

/** @type {(json: string) => Recording[]} */
function importUsaymi(json) {
  /** @type {(item: Item) => Item} */
  const unlabelled = (item) => ({
    ...item,
    attachments: item.attachments?.map((file) => ({ ...file, description: null })),
  });
  return /** @type {Item[]} */ (JSON.parse(json).data)
    .filter(({ id }) => !LEFT_OUT.includes(id))
    .flatMap((item) => sermonsOf(item.id === NUMBERED_ITEM ? unlabelled(item) : item))
    .map((lesson) => ({ ...lesson, series: lesson.series ?? 'تقريرات وتعليقات' }));
}

/** @type {(json: string) => Recording[]} The series are in the order of the source's courses, then those that none has. */
function importUthaymeen(json) {
  /**
   * @typedef {{ youtube_video_id: string, title_ar: string, status: string, audio_url?: string, duration_seconds?: number }} Lesson
   * @type {{
   *   scholars: { name_ar: string }[], series: { slug: string, title_ar: string, lessons: Lesson[] }[],
   *   journeys: { stages: { items: { series: string }[] }[] }[],
   * }}
   */
  const { scholars, series, journeys } = JSON.parse(json);
  const course = journeys.flatMap(({ stages }) => stages.flatMap(({ items }) => items.map((item) => item.series)));
  const placeOf = (/** @type {string} */ slug) => course.indexOf(slug.replace(/-audio$/, '')) + 1 || course.length + 1;
  return series
    .filter(({ slug }) => slug !== LEFT_OUT_SERIES)
    .sort((a, b) => placeOf(a.slug) - placeOf(b.slug))
    .flatMap(({ title_ar: name, lessons }) =>
      lessons.flatMap(({ youtube_video_id: key, title_ar: title, status, audio_url: url, duration_seconds }) =>
        url && status === 'active'
          ? {
              key,
              section: 'sermon',
              speaker: scholars[0].name_ar.replace(/^الشيخ /, ''),
              series: name.replace(' (صوتي)', ''),
              title: oneLine(title.replace('تفسيرسورة', 'تفسير سورة').replace(/-(?=\d)/, '- ')),
              url,
              durationSec: duration_seconds,
            }
          : [],
      ),
    );
}

/** @type {(read: import('../database.js').Read) => Recording[]} */
const importVideos = (read) =>
  VIDEO_FILES.flatMap((list) =>
    videosOf(JSON.parse(read(list.file)), list.section).map((video) =>
      'isFromBook' in list ? { ...video, speaker: `عن كتاب ${video.speaker}` } : video,
    ),
  );

/** @type {(sources: string[], list: (read: import('../database.js').Read) => Recording[]) => import('../database.js').Part} */
const starterPart = (sources, list) => ({
  database: 'catalog',
  sources,
  tables: RECORDING_SCHEMA,
  write: (db, read) => addRecordings(db, 'starter', list(read)),
});

/** @type {(file: string, list: (json: string) => Recording[]) => import('../database.js').Part} */
const partOfFile = (file, list) => starterPart([file], (read) => list(read(file)));

/** Each is listed before those above it. */
export const starterParts = [
  partOfFile('islamhouse/audios.json', importUsaymi),
  partOfFile('uthaymeen/catalog.json', importUthaymeen),
  partOfFile('islamhouse/lectures.json', importImams),
  starterPart(
    VIDEO_FILES.map(({ file }) => file),
    importVideos,
  ),
];
