import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useLazyPlayer } from '../audio/hooks/player';
import { POSITIONS, readLatestPosition } from '../audio/sql/playback';
import { readQueued } from '../audio/sql/queues';
import { useData, useUserData } from '../core/hooks/queries';
import { useServices, useSetting, useStore } from '../core/hooks/services';
import { useMinute } from '../core/hooks/useToday';
import { logged } from '../core/log';
import { dayKey } from '../core/rules/dayKeys';
import { useHifzProgress } from '../hifz/hooks';
import { useLatestKhatmah } from '../khatmah/hooks';
import { onDay, portionOf } from '../khatmah/rules/plan';
import { adhkarDoneUntil } from '../library/adhkarDone';
import { DHIKR_COUNTS } from '../library/sql/dhikrCounts';
import { useSurahText } from '../quran/hooks';
import { ayahId, BASMALA, FIRST_AYAH } from '../quran/rules/quran';
import { recentPlaces } from '../quran/rules/readingPlace';
import { adhkarDue, dueNow, timeOfDay } from './rules/due';

const MOST_BOOKMARKS = 3;
const ignoreChanges = () => () => {};

/** @typedef {import('../audio/rules/track').Track} Track */
/**
 * What Home last showed from the databases, which it shows at launch until they have opened.
 * @typedef {object} Snapshot
 * @property {{ id: string, text: string } | null} [ayah]
 * @property {{ saved: import('../audio/rules/playback').Progress, track: Track } | null} [unfinished]
 * @property {import('../khatmah/rules/plan').Khatmah | null} [khatmah]
 * @property {{ day: string, left: number } | null} [revision]
 * @property {Record<string, number> | null} [adhkarDone]
 * @property {import('../quran/rules/quran').AyahRef[] | null} [bookmarks]
 */

/**
 * @template {keyof Snapshot} Name
 * @param {Name} name
 * @param {Snapshot[Name]} live Undefined while it loads.
 * @returns {Snapshot[Name]}
 */
function useSnapshot(name, live) {
  const { homeSnapshot } = useServices();
  const stored = useStore(homeSnapshot)[name];
  useEffect(() => {
    const kept = homeSnapshot.get();
    const isNew = live !== undefined && JSON.stringify(live) !== JSON.stringify(kept[name] ?? null);
    if (isNew) homeSnapshot.save({ ...kept, [name]: live });
  }, [homeSnapshot, name, live]);
  return live === undefined ? stored : live;
}

/** @param {import('../quran/rules/quran').AyahRef | null} place With none, reading starts at the basmala. */
export function useTextAtPlace(place) {
  const { surah, ayah } = place ?? FIRST_AYAH;
  const id = ayahId({ surah, ayah });
  const text = useSurahText(surah).ayahs?.[ayah - 1];
  const shown = useSnapshot('ayah', place && (text ? { id, text } : undefined));
  if (!place) return BASMALA;
  return shown?.id === id ? shown.text : undefined;
}

/** The last track left unfinished. Someone who has never listened opens no catalog for it. */
export function useUnfinishedTrack() {
  const player = useLazyPlayer();
  const { data: saved, error } = useUserData('latest position', POSITIONS, readLatestPosition);
  const queued = useData(['queued', saved?.trackId], ['catalog'], async ({ content }) =>
    saved ? content.read('catalog', (db) => readQueued(db, saved.trackId)) : null,
  );
  const live = error || queued.error ? null : saved && queued.data && { saved, track: queued.data.track };
  const shown = useSnapshot('unfinished', live);
  const { content } = useServices();
  /** @param {Track} track */
  async function play(track) {
    const found =
      queued.data ?? (await content.read('catalog', (db) => readQueued(db, track.id)).catch(logged('read a queue')));
    player().play(track, { queue: found?.queue });
  }
  return shown && { ...shown, play };
}

export function useLatestBookmarks() {
  const { status, items } = useStore(useServices().bookmarks);
  const latest = items.length > 0 ? items.slice(0, MOST_BOOKMARKS).map(({ surah, ayah }) => ({ surah, ayah })) : null;
  return useSnapshot('bookmarks', status === 'loading' ? undefined : latest) ?? [];
}

function useRunningKhatmah() {
  const { data, error } = useLatestKhatmah();
  return useSnapshot('khatmah', error || data?.closedOn ? null : data);
}

/** The pages left of a day's memorization. At a new day's first launch they are unknown for a moment. @param {string} day */
function useRevision(day) {
  const { data, error } = useHifzProgress(day);
  const shown = useSnapshot('revision', error ? null : data && { day, left: data.left });
  return shown ? { left: shown.day === day ? shown.left : undefined } : null;
}

/** Until when each of the adhkar that are due is done. @param {import('./rules/due').TimeOfDay} time */
function useAdhkarDone(time) {
  const names = adhkarDue(time);
  const prayer = time.prayers?.previous.name;
  const { data } = useData(
    ['adhkar done', names, prayer],
    [DHIKR_COUNTS, 'catalog'],
    async (services) => {
      const ends = await Promise.all(names.map((name) => adhkarDoneUntil(services, name, prayer)));
      return ends.some(Boolean) ? Object.fromEntries(names.map((name, index) => [name, ends[index]])) : null;
    },
    // Or else each tap on a dhikr, on the screen above, would read its chapter again.
    { enabled: useIsFocused() },
  );
  return useSnapshot('adhkarDone', data) ?? {};
}

export function useDueNow() {
  const moment = useMinute();
  const time = timeOfDay(moment, { prayer: useSetting('prayer'), hijriOffset: useSetting('hijriOffset') });
  const { place } = useServices();
  // Or else each page that is turned, on the screen above, would draw the card again.
  const places = recentPlaces(useSyncExternalStore(useIsFocused() ? place.subscribe : ignoreChanges, place.get));
  const khatmah = useRunningKhatmah();
  const portion = khatmah ? { ...portionOf(onDay(khatmah, dayKey(moment))), nextPage: khatmah.nextPage } : null;
  const revision = useRevision(dayKey(moment));
  const adhkarDone = useAdhkarDone(time);
  return { time, due: dueNow(time, { adhkarDone, places, portion, revision }) };
}
