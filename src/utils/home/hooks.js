import { useEffect } from 'react';
import { useLazyPlayer } from '../audio/hooks/player';
import { POSITIONS, readLatestPosition } from '../audio/sql/playback';
import { readQueued } from '../audio/sql/queues';
import { useData, useUserData } from '../core/hooks/queries';
import { useServices, useStore } from '../core/hooks/services';
import { logged } from '../core/log';
import { useLatestKhatmah } from '../khatmah/hooks';
import { useSurahText } from '../quran/hooks';
import { ayahId, BASMALA, FIRST_AYAH } from '../quran/rules/quran';

/** @typedef {import('../audio/rules/track').Track} Track */
/**
 * What Home last showed from the databases, which it shows at launch until they have opened.
 * @typedef {object} Snapshot
 * @property {{ id: string, text: string } | null} [ayah]
 * @property {{ saved: import('../audio/rules/playback').Progress, track: Track } | null} [unfinished]
 * @property {import('../khatmah/rules/plan').Khatmah | null} [khatmah]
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

export function useRunningKhatmah() {
  const { data, error } = useLatestKhatmah();
  return useSnapshot('khatmah', error || data?.closedOn ? null : data);
}
