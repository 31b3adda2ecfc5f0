import {
  deletePosition,
  markLatest,
  PLAYER_PREFERENCES,
  POSITIONS,
  putPosition,
  putPreference,
  readRemembered,
} from '../data/playback';
import { resumePoint } from '../domain/playback';
import { logged } from './log';
import { EVERYTHING } from './userData';

/** @typedef {import('../domain/track').Track} Track */

/**
 * What the player remembers between launches. It is read once, so that a tap waits for no database.
 * @param {import('./index').Services} services
 */
export function createPlayerMemory({ user, now, reportFailedSave }) {
  /** @type {Map<string, number>} */
  let resumePoints;
  let speed = 1;
  /** @type {Promise<void> | undefined} */
  let reading;
  let warnedOf = '';

  function read() {
    const points = (resumePoints = new Map());
    reading = user
      .read(readRemembered)
      .then((stored) => {
        speed = stored.speed;
        // Whatever was saved meanwhile is newer.
        for (const saved of stored.positions) {
          if (!points.has(saved.trackId)) points.set(saved.trackId, resumePoint(saved));
        }
      })
      // With nothing remembered, tracks still play.
      .catch(logged('read playback positions'))
      .then(() => void (points === resumePoints && (reading = undefined)));
  }
  read();
  user.watch(EVERYTHING, read);

  /** @type {(track: Track, ...args: Parameters<typeof user.write>) => void} A full disk is mentioned once a track. */
  function write({ id }, topic, task) {
    user.write(topic, task).catch((error) => {
      if (warnedOf !== id) reportFailedSave(error);
      warnedOf = id;
    });
  }

  return {
    /** Undefined once it has been read. */
    reading: () => reading,
    speed: () => speed,
    resumePoint: (/** @type {Track} */ { id }) => resumePoints.get(id) ?? 0,
    /** @type {(track: Track, progress: import('../domain/playback').Progress) => void} */
    savePosition(track, { position, duration }) {
      const whole = { position: Math.floor(position), duration: Math.floor(duration) };
      const time = now().getTime();
      resumePoints.set(track.id, resumePoint(whole));
      write(track, POSITIONS, (db) => putPosition(db, track.id, whole, time));
    },
    /** @param {Track} track */
    markLatest(track) {
      const time = now().getTime();
      write(track, POSITIONS, (db) => markLatest(db, track.id, time));
    },
    /** @param {Track} track */
    dropPosition(track) {
      resumePoints.set(track.id, 0);
      write(track, POSITIONS, (db) => deletePosition(db, track.id));
    },
    saveRecording: (/** @type {Track} */ track) =>
      write(track, PLAYER_PREFERENCES, (db) => putPreference(db, 'recording', track.collectionId)),
    /** @param {number} chosen */
    saveSpeed(chosen) {
      speed = chosen;
      user.write(PLAYER_PREFERENCES, (db) => putPreference(db, 'speed', String(chosen))).catch(reportFailedSave);
    },
  };
}
