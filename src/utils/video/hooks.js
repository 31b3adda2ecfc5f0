import { useContent, useData, usePaged } from '../core/hooks/queries';
import { listSection, readNextPart, readSeries, readVideo } from './sql';

/** @typedef {import('./sql').Series} Series */
/** @typedef {import('./sql').FullSeries} FullSeries */
/** @typedef {Series | FullSeries | import('./sql').Video & { part?: number }} Entry A row of Watch, or of a series' page. */

/** @type {(series: FullSeries) => Entry[]} Its head, then its parts. One with no picture of its own has its number. */
const entriesOf = (series) => [
  series,
  ...series.parts.map((video, at) => ({
    ...video,
    part: at + 1,
    thumbUrl: video.thumbUrl === series.thumbUrl ? null : video.thumbUrl,
  })),
];

/**
 * Series and single videos, or the parts of the only series: the first level that offers a choice.
 * @type {(...args: Parameters<typeof listSection>) => Promise<Entry[]>}
 */
async function readEntries(db, section, limit) {
  const listed = await listSection(db, section, limit);
  const only = listed.length === 1 && 'partCount' in listed[0] && (await readSeries(db, listed[0].id));
  return only ? entriesOf(only) : listed;
}

/** @param {import('./sql').VideoSection} section */
export const useVideoSection = (section) =>
  usePaged(['video section', section], ['catalog'], ({ content }, limit) =>
    content.read('catalog', (db) => readEntries(db, section, limit)),
  );

/** @param {string} id Its entries, or null if there is no such series. */
export const useSeries = (id) =>
  useData(['series', id], ['catalog'], async ({ content }) => {
    const series = await content.read('catalog', (db) => readSeries(db, id));
    return series && entriesOf(series);
  });

/** @param {string} id */
export const useVideo = (id) => useContent('video', 'catalog', readVideo, id);

/** @param {string} id */
export const useNextPart = (id) => useContent('next part', 'catalog', readNextPart, id).data;
