import { createNetwork } from '../core/network';
import { findRecitation } from './findRecitation';
import { createNowPlaying } from './nowPlaying';
import { createPlayer } from './player';
import { takeUp } from './rules/drill';
import { readPreferences } from './sql/playback';
import { drillStrings } from './strings/drill';
import { playerStrings } from './strings/player';

/** @typedef {import('../services').Services} Services */
/** @typedef {import('./rules/drill').Drill} Drill */

/** @type {(services: Services, recordingId: string | undefined, drill: Drill) => ReturnType<typeof findRecitation>} */
const findFor = (services, recordingId, { from, to }) =>
  findRecitation(services, recordingId, { first: from.surah, last: to.surah }, () => true);

/** @type {(services: Services, recording: import('./rules/track').Track[], drill: Drill, keepsPause: boolean) => unknown} */
function playOn({ get }, recording, left, keepsPause) {
  const drill = takeUp(left);
  const track = recording.find(({ surah }) => surah === drill.step.surah);
  return track && get(createPlayer).play(track, { queue: recording, drill, keepsPause });
}

/** @type {(services: Services, recordingId: string, drill: Drill) => Promise<void>} One who cannot recite it does not end it. */
export async function changeDrillReciter(services, recordingId, asked) {
  const { get, notice, settings } = services;
  const found = await findFor(services, recordingId, asked);
  // It may have moved on meanwhile, or have given way to another.
  const drill = get(createNowPlaying).playback.get()?.drill;
  if (drill?.from !== asked.from) return;
  if (found?.isTimed && !found.isStandIn) await playOn(services, found.recording, drill, true);
  else notice.set({ message: playerStrings(settings.get().digits).drill.keepsReciter });
}

/** @type {(services: Services, drill: Drill) => Promise<void>} One that was left unfinished, in the user's reciter's voice. */
export async function resumeDrill(services, drill) {
  const { get, notice, settings, user } = services;
  const { playback } = get(createNowPlaying);
  const before = playback.get()?.queue;
  const found = await findFor(services, (await user.read(readPreferences)).recording, drill);
  // Whatever the listener has started meanwhile is their later wish.
  if (playback.get()?.queue !== before) return;
  const { digits } = settings.get();
  const t = drillStrings(digits);
  if (found?.isTimed) await playOn(services, found.recording, drill, false);
  else if (found) notice.set({ message: t.untimed });
  else notice.set({ message: get(createNetwork).get().isOnline ? playerStrings(digits).noCatalog : t.offline });
}
