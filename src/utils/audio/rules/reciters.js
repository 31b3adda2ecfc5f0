/** @typedef {'recent' | 'favourite' | 'known' | 'other'} ReciterGroup */

export const MOST_RECENT = 3;

/** Model-labelled: Abd al-Basit, Minshawi, Husary, Afasy, Sudais, Shuraim, Muaiqly, Ghamdi, Dosari and Hudhaifi. */
export const WIDELY_KNOWN = [51, 112, 118, 123, 54, 31, 102, 30, 92, 74].map((id) => `reciter:${id}`);

/** @type {Record<string, number[] | undefined>} Recordings whose timings have been checked, with the surahs that fail. */
const CHECKED_TIMINGS = { 'recitation:118': [], 'recitation:31': [9, 12, 65, 78, 91] };

/**
 * That a recording has an address for timings says nothing: some are wrong in nearly every surah.
 * @type {(recordingId: string, surah: number) => boolean}
 */
export const hasCheckedTimings = (recordingId, surah) => CHECKED_TIMINGS[recordingId]?.includes(surah) === false;

/**
 * Puts reciters, or their recordings, in groups. Each comes once, in the first group that takes it.
 * @template T
 * @param {T[]} items
 * @param {{ recent: string[], favourites: string[] }} user Ids of recordings, the latest first, and of speakers.
 * @param {(item: T) => import('./track.js').Collection[]} recordingsOf
 * @returns {(T & { group: ReciterGroup })[]}
 */
export function groupReciters(items, { recent, favourites }, recordingsOf) {
  const speakerOf = (/** @type {T} */ item) => recordingsOf(item)[0].speakerId;
  /** @type {[ReciterGroup, T[]][]} */
  const groups = [
    ['recent', recent.flatMap((id) => items.find((item) => recordingsOf(item).some((one) => one.id === id)) ?? [])],
    ['favourite', items.filter((item) => favourites.includes(speakerOf(item)))],
    // Only his first recording, which keeps this group short.
    ['known', WIDELY_KNOWN.flatMap((id) => items.find((item) => speakerOf(item) === id) ?? [])],
    ['other', items],
  ];
  /** @type {Map<T, T & { group: ReciterGroup }>} */
  const placed = new Map();
  for (const [group, members] of groups) {
    for (const item of members) if (!placed.has(item)) placed.set(item, { ...item, group });
  }
  return [...placed.values()];
}
