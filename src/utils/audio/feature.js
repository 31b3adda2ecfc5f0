import { keepFile, keepLater } from '../storage/backup/rules/choices';
import { createPlayer } from './player';
import { isFinished, knownDuration, resumePoint } from './rules/playback';

/** @typedef {import('../storage/backup/rules/choices').Join} Join */
/** @typedef {import('../storage/backup/rules/choices').Row} Row */

/** @type {Join} A track that was only begun never outranks a place further in, and a known duration is never lost. */
function joinPositions(device, file, context) {
  const progressOf = (/** @type {Row} */ row) => ({ position: row.position_sec, duration: row.duration_sec });
  const sides = [device, file].map(progressOf);
  const [mine, theirs] = sides.map(({ position }) => resumePoint({ position, duration: Infinity }) > 0);
  const kept = mine === theirs || sides.some(isFinished) ? keepLater(device, file, context) : theirs ? file : device;
  if (knownDuration(progressOf(kept)) || isFinished(progressOf(kept))) return kept;
  return { ...kept, duration_sec: Math.max(device.duration_sec, file.duration_sec) };
}

/** @type {import('../services').Feature} */
export const audio = {
  clear: ({ running }) => running(createPlayer)?.stop(),
  backup: { tables: { playback_position: [['track_id'], joinPositions], player_preference: [['name'], keepFile] } },
};
