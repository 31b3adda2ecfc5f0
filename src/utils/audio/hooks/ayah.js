import { useData, useUserData } from '../../core/hooks/queries';
import { useServices, useStringsOf } from '../../core/hooks/services';
import { useOfflineRecordings } from '../../downloads/hooks';
import { changeDrillReciter } from '../continueDrill';
import { reportUnfound } from '../findRecitation';
import { tracksOfJuz } from '../rules/juz';
import { DEFAULT_RECORDING_ID } from '../rules/track';
import { PLAYER_PREFERENCES, putPreference, readPreferences } from '../sql/playback';
import { readRecitation, readTafsir } from '../sql/queues';
import { playerStrings } from '../strings/player';
import { createTimings } from '../timings';
import { usePlayer } from './player';

/** @typedef {import('../../quran/rules/quran').AyahRef} AyahRef */

/** The chosen recording and tafsir, each null for "none" and undefined while it loads, and a way to choose. */
export function useListeningChoices() {
  const { user, reportFailedSave } = useServices();
  const { data, error } = useUserData('player preferences', PLAYER_PREFERENCES, readPreferences);
  const stored = error ? {} : data;
  return {
    recordingId: stored && (stored.recording ?? null),
    tafsirId: stored && (stored.tafsir ?? null),
    /** @type {(name: 'recording' | 'tafsir', id: string) => unknown} */
    prefer: (name, id) => user.write(PLAYER_PREFERENCES, (db) => putPreference(db, name, id)).catch(reportFailedSave),
  };
}

/**
 * A surah by the chosen reciter or, offline, by one who is downloaded.
 * @param {string | null | undefined} chosenId
 * @param {number} surah
 */
export function useRecitation(chosenId, surah) {
  const playable = useOfflineRecordings(surah);
  const standInId = playable?.includes(chosenId ?? DEFAULT_RECORDING_ID) ? undefined : playable?.[0];
  const recordingId = chosenId === undefined ? undefined : (standInId ?? chosenId);
  const { data: recitation, error } = useData(
    ['recitation', String(recordingId), surah],
    ['catalog'],
    async ({ content }) =>
      recordingId === undefined ? null : content.read('catalog', (db) => readRecitation(db, recordingId, surah)),
  );
  // For someone who only reads, opening an ayah must not reach the network: their first tap finds out instead.
  const isUntimed = useData(
    ['untimed', recitation?.track.id, playable],
    [],
    async ({ get }) => Boolean(recitation && recordingId && !(await get(createTimings).load(recitation.track))),
    { gcTime: 0 },
  ).data;
  return { recitation, error, isUntimed, isStandIn: Boolean(standInId) };
}

/**
 * @param {AyahRef} ref
 * @param {string | null | undefined} chosenId
 */
export const useAudioTafsir = ({ surah, ayah }, chosenId) =>
  useData(['audio tafsir', String(chosenId), surah, ayah], ['catalog'], async ({ content }) =>
    chosenId === undefined ? null : content.read('catalog', (db) => readTafsir(db, { surah, ayah }, chosenId)),
  ).data;

/** Returns a function that goes on from the same ayah in another voice. */
export function useChangeReciter() {
  const services = useServices();
  const { content, notice } = services;
  const t = useStringsOf(playerStrings);
  const player = usePlayer();
  /** @type {(recordingId: string, surah: number, cue: import('../playerOutput').StartOptions) => Promise<void>} */
  async function change(recordingId, surah, cue) {
    const chosen = await content.read('catalog', (db) => readRecitation(db, recordingId, surah));
    if (!chosen) throw new Error('The catalog lacks a recording that it listed');
    const ofJuz = cue.juz && tracksOfJuz(chosen.queue, cue.juz.number);
    if (cue.juz && !ofJuz) notice.set({ message: t.juz.incomplete });
    player.play(chosen.track, {
      ...cue,
      queue: ofJuz ?? chosen.queue,
      juz: ofJuz ? cue.juz : undefined,
      keepsPause: true,
    });
  }
  /** @type {typeof change} */
  return (recordingId, surah, cue) =>
    (cue.drill ? changeDrillReciter(services, recordingId, cue.drill) : change(recordingId, surah, cue)).catch(
      reportUnfound(services, 'change the reciter'),
    );
}
