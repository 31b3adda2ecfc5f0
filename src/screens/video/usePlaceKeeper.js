import { useEffect, useState } from 'react';
import { usePlayerMemory } from '../../utils/audio/hooks/player';

const SAVE_EVERY_SEC = 5;

/** @type {(memory: ReturnType<typeof usePlayerMemory>, video: { id: string }, startAt: number) => PlaceKeeper} */
function createPlaceKeeper(memory, video, startAt) {
  let [position, duration] = [startAt, 0];
  // Until it has moved there is nothing to save, so a video that is only opened keeps its place.
  let savedAt = startAt;
  function save() {
    if (position === savedAt || !(duration > 0 && duration < Infinity)) return;
    savedAt = position;
    memory.savePosition(video, { position, duration });
  }
  return {
    save,
    position: () => position,
    setDuration: (seconds) => (duration = seconds),
    moveTo(seconds) {
      // A player may report its last moment after its end.
      if (savedAt === duration && duration - seconds < 1) return;
      position = seconds;
      if (Math.abs(position - savedAt) >= SAVE_EVERY_SEC) save();
    },
    finish() {
      position = savedAt = duration;
      memory.saveFinished(video, duration);
    },
  };
}

/**
 * @typedef {{
 *   save: () => void, finish: () => void, position: () => number,
 *   setDuration: (seconds: number) => void, moveTo: (seconds: number) => void,
 * }} PlaceKeeper
 */

/**
 * Saves a video's place as it plays, and when it is closed.
 * @type {(video: { id: string }, startAt: number) => PlaceKeeper}
 */
export function usePlaceKeeper(video, startAt) {
  const memory = usePlayerMemory();
  const [keeper] = useState(() => createPlaceKeeper(memory, video, startAt));
  useEffect(() => keeper.save, [keeper]);
  return keeper;
}
