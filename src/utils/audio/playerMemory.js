import { logged } from '../core/log';
import { EVERYTHING } from '../core/queryClient';
import { createEvents } from '../core/store';
import { resumePoint } from './rules/playback';
import {
  markLatest,
  PLAYER_PREFERENCES,
  POSITIONS,
  putPosition,
  putPreference,
  putUnfinishedDrill,
  readRemembered,
  UNFINISHED_DRILL,
} from './sql/playback';

/** @typedef {import('./rules/playback').Progress} Progress */
/** @typedef {{ id: string }} Played A track or a video. */

/**
 * What the players remember between launches. It is read once, so that a tap waits for no database.
 * @param {import('../services').Services} services
 */
export function createPlayerMemory({ user, now, reportFailedSave }) {
  /** @type {Map<string, Progress>} The latest is last. */
  let places;
  let speeds = { speed: 1, videoSpeed: 1 };
  /** @type {Promise<void> | undefined} */
  let reading;
  let warnedOf = '';
  const { emit: announce, subscribe } = /** @type {import('../core/store').Events<void>} */ (createEvents());

  function read() {
    const meanwhile = (places = new Map());
    reading = user
      .read(readRemembered)
      // With nothing remembered, tracks still play.
      .catch(logged('read playback positions', { positions: [], ...speeds }))
      .then(({ positions, ...stored }) => {
        if (places !== meanwhile) return;
        speeds = stored;
        // Whatever was saved meanwhile is newer.
        places = new Map(positions.map(({ trackId, ...progress }) => [trackId, progress]));
        meanwhile.forEach((progress, id) => keep(id, progress));
        reading = undefined;
        announce();
      });
  }
  read();
  user.watch(EVERYTHING, read);

  /** @type {(id: string, progress: Progress) => void} */
  function keep(id, progress) {
    places.delete(id);
    places.set(id, progress);
  }

  /** @type {(played: Played, ...args: Parameters<typeof user.write>) => void} A full disk is mentioned once a track. */
  function write({ id }, topic, task) {
    user.write(topic, task).catch((error) => {
      if (warnedOf !== id) reportFailedSave(error);
      warnedOf = id;
    });
  }

  /** @type {(played: Played, position: (duration: number) => number, length: number) => void} */
  function save(played, position, length) {
    const duration = Math.max(Math.floor(length), 1);
    const whole = { position: position(duration), duration };
    const time = now().getTime();
    keep(played.id, whole);
    write(played, POSITIONS, (db) => putPosition(db, played.id, whole, time));
    announce();
  }

  return {
    subscribe,
    /** Undefined once it has been read. */
    reading: () => reading,
    speed: (/** @type {keyof typeof speeds} */ name = 'speed') => speeds[name],
    progressOf: (/** @type {Played} */ { id }) => places.get(id),
    resumePoint: (/** @type {Played} */ { id }) => resumePoint(places.get(id) ?? { position: 0, duration: 0 }),
    /** @type {<T extends Played>(list: T[]) => T | undefined} The one that was played last. */
    latestOf(list) {
      const byId = new Map(list.map((played) => [played.id, played]));
      return byId.get([...places.keys()].filter((id) => byId.has(id)).pop() ?? '');
    },
    /** @type {(played: Played, progress: Progress) => void} */
    savePosition: (played, { position, duration }) =>
      save(played, (end) => Math.min(Math.floor(position), end - 1), duration),
    /** @type {(played: Played, duration: number) => void} It keeps its duration, and next begins from its start. */
    saveFinished: (played, duration) => save(played, (end) => end, duration),
    /** @param {Played} track */
    markLatest(track) {
      const time = now().getTime();
      write(track, POSITIONS, (db) => markLatest(db, track.id, time));
    },
    saveRecording: (/** @type {import('./rules/track').Track} */ track) =>
      write(track, PLAYER_PREFERENCES, (db) => putPreference(db, 'recording', track.collectionId)),
    /** @type {(track: Played, drill: import('./rules/drill').Drill | null) => void} null forgets it. */
    saveDrill: (track, drill) => write(track, UNFINISHED_DRILL, (db) => putUnfinishedDrill(db, drill)),
    /** @type {(chosen: number, name?: keyof typeof speeds) => void} */
    saveSpeed(chosen, name = 'speed') {
      speeds = { ...speeds, [name]: chosen };
      user.write(PLAYER_PREFERENCES, (db) => putPreference(db, name, String(chosen))).catch(reportFailedSave);
      announce();
    },
  };
}
