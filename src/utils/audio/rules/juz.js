import { JUZ_STARTS, SURAHS } from '../../quran/rules/quran.js';
import { tracksOfSurahs } from './track.js';

/** @typedef {import('./track.js').Track} Track */
/** @typedef {{ number: number, isWhole?: boolean }} PlayedJuz `isWhole`: for want of timings, its surahs play uncut. */

/**
 * Where a juz starts and ends inside a surah. An end that the two share is 0, and needs no timings.
 * @type {(juz: PlayedJuz | null | undefined, track: Pick<Track, 'surah'>) => { from: number, to: number }}
 */
export function cutsOf(juz, { surah }) {
  /** The number of a juz's first ayah, if that lies inside this surah. @param {number} number */
  function startInside(number) {
    const start = JUZ_STARTS.at(number - 1);
    return start && start.surah === surah && start.ayah > 1 ? start.ayah : 0;
  }
  if (!juz || juz.isWhole) return { from: 0, to: 0 };
  return { from: startInside(juz.number), to: Math.max(startInside(juz.number + 1) - 1, 0) };
}

/** @type {(...args: Parameters<typeof cutsOf>) => boolean} */
export const isCut = (juz, track) => Object.values(cutsOf(juz, track)).some(Boolean);

/**
 * The seconds of the playing file that belong to its juz: all of them, unless the juz cuts it.
 * @param {Pick<import('../nowPlaying.js').Playback, 'juz' | 'track' | 'timings'>} playback
 */
export function spanOf({ juz, track, timings }) {
  const { from, to } = cutsOf(juz, track);
  return { start: timings?.[from - 1]?.start ?? 0, end: timings?.[to - 1]?.end ?? Infinity };
}

/** @type {(number: number) => import('./track.js').Surahs} */
export function surahsOfJuz(number) {
  const next = JUZ_STARTS.at(number) ?? { surah: SURAHS.length + 1, ayah: 1 };
  return { first: JUZ_STARTS[number - 1].surah, last: next.ayah > 1 ? next.surah : next.surah - 1 };
}

/** @type {(recording: Track[], number: number) => Track[] | null} null if the recording lacks one of the surahs. */
export const tracksOfJuz = (recording, number) => tracksOfSurahs(recording, surahsOfJuz(number));
