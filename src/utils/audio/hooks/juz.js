import { useRef, useState } from 'react';
import { useServices, useStringsOf } from '../../core/hooks/services';
import { logged } from '../../core/log';
import { createNetwork } from '../../core/network';
import { findRecitation, reportUnfound } from '../findRecitation';
import { createNowPlaying } from '../nowPlaying';
import { createPlayer } from '../player';
import { isCut, surahsOfJuz } from '../rules/juz';
import { readPreferences } from '../sql/playback';
import { playerStrings } from '../strings/player';

/** @typedef {import('../rules/track').Track} Track */
/** @typedef {{ number: number, queue: Track[] }} QueuedJuz */

/** @type {(services: import('../../services').Services, number: number, recordingId?: string) => ReturnType<typeof findRecitation>} */
async function findJuz(services, number, recordingId) {
  const preferred = () => services.user.read(readPreferences).catch(logged('read the reciter', null));
  const chosenId = recordingId ?? (await preferred())?.recording;
  // Both ends are checked now, so that nobody learns after half an hour that it cannot stop.
  return findRecitation(services, chosenId, surahsOfJuz(number), (track) => isCut({ number }, track));
}

/** Plays a juz with the user's reciter. One whose timings are missing is not played, and becomes `untimed`. */
export function useJuzPlayer() {
  const services = useServices();
  const { get, notice } = services;
  const t = useStringsOf(playerStrings);
  const [waitingFor, setWaitingFor] = useState(0);
  const [untimed, setUntimed] = useState(/** @type {QueuedJuz | null} */ (null));
  const requests = useRef(0);

  /** @type {(juz: QueuedJuz, isWhole?: boolean) => void} */
  function start({ number, queue }, isWhole) {
    setUntimed(null);
    get(createPlayer).play(queue[0], { queue, juz: { number, isWhole } });
  }

  /** @type {(number: number, recordingId?: string) => Promise<void>} */
  async function play(number, recordingId) {
    requests.current += 1;
    const request = requests.current;
    const { playback } = get(createNowPlaying);
    const before = playback.get()?.queue;
    setUntimed(null);
    setWaitingFor(number);
    const found = await findJuz(services, number, recordingId).catch(reportUnfound(services, 'play a juz'));
    if (request !== requests.current) return;
    setWaitingFor(0);
    // Whatever the listener has started meanwhile is their later wish.
    if (found === undefined || playback.get()?.queue !== before) return;
    if (!found) return notice.set({ message: get(createNetwork).get().isOnline ? t.noCatalog : t.juz.offline });
    if (!found.isTimed) return setUntimed({ number, queue: found.queue });
    if (found.isStandIn) notice.set({ message: t.juz.standIn(found.queue[0]) });
    start({ number, queue: found.queue });
  }

  return {
    play,
    /** The number of the juz that is being looked for, or 0. */
    waitingFor,
    untimed,
    playWhole: (/** @type {QueuedJuz} */ juz) => start(juz, true),
    dismiss: () => setUntimed(null),
  };
}
