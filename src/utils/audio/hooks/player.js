import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useService, useServices } from '../../core/hooks/services';
import { createNowPlaying } from '../nowPlaying';
import { createPlayer } from '../player';
import { createPlayerMemory } from '../playerMemory';
import { ayahAt, shareOf } from '../rules/timings';
import { createTimings } from '../timings';

/** @typedef {import('../nowPlaying').Playback} Playback */

const AFTER_OPENING_MS = 250;

export const useTimings = () => useService(createTimings);
export const usePlayerMemory = () => useService(createPlayerMemory);
export const useNowPlaying = () => useService(createNowPlaying);
export const usePlayer = () => useService(createPlayer);

/**
 * Renders again only when the selected value changes, and never on a tick.
 * @template T
 * @param {(playback: Playback | null) => T} select
 */
export function usePlayback(select) {
  const { shown } = useNowPlaying();
  return useSyncExternalStore(shown.subscribe, () => select(shown.get()));
}

/** @param {import('../../quran/rules/quran').AyahRef} ref */
export const useIsRecited = ({ surah, ayah }) =>
  usePlayback((playback) => playback?.track.surah === surah && playback.ayah === ayah);

/** Whether a drill stands in a silence, which is the listener's turn to recite. */
export const useIsDrillSilent = () => usePlayback((playback) => Boolean(playback?.drill?.step.isSilent));

/**
 * A track that failed is `paused`: playing it tries again.
 * @param {string} trackId
 */
export const useTrackState = (trackId) =>
  usePlayback((playback) => {
    if (playback?.track.id !== trackId) return 'idle';
    return playback.status === 'loading' || playback.status === 'playing' ? playback.status : 'paused';
  });

/**
 * Renders again only when the selected value changes.
 * @template T
 * @param {(memory: ReturnType<typeof createPlayerMemory>) => T} select
 */
export function useRemembered(select) {
  const memory = usePlayerMemory();
  return useSyncExternalStore(memory.subscribe, () => select(memory));
}

/** In whole seconds, so that it renders once a second. */
export function useProgress() {
  const { progress } = useNowPlaying();
  const position = useSyncExternalStore(progress.subscribe, () => Math.floor(progress.get().position));
  const duration = useSyncExternalStore(progress.subscribe, () => Math.floor(progress.get().duration));
  return { position, duration };
}

/** @param {ReturnType<typeof createNowPlaying>} nowPlaying */
function readRecited({ playback, progress }) {
  const { timings } = playback.get() ?? {};
  const { position } = progress.get();
  const ayah = timings ? ayahAt(timings, position) : 0;
  return { ayah, share: timings && ayah > 0 ? shareOf(timings[ayah - 1], position) : 0 };
}

/**
 * Follows how much of the recited ayah has passed, from 0 to 1, and renders nothing.
 * @param {(share: number, before: number) => void} onTick Not called at the tick that brings another ayah.
 * @returns {() => number} The share now.
 */
export function useAyahShare(onTick) {
  const nowPlaying = useNowPlaying();
  const tick = useEffectEvent(onTick);
  useEffect(() => {
    let last = readRecited(nowPlaying);
    return nowPlaying.progress.subscribe(() => {
      const before = last;
      last = readRecited(nowPlaying);
      if (last.ayah > 0 && last.ayah === before.ayah) tick(last.share, before.share);
    });
  }, [nowPlaying]);
  return () => readRecited(nowPlaying).share;
}

/** For a screen that must not pay for the player before it is used: call the result in a handler. */
export function useLazyPlayer() {
  const services = useServices();
  return () => services.get(createPlayer);
}

/** For a list of tracks: makes the player once the screen has opened, so that the first tap is as quick as any other. */
export function useWarmPlayer() {
  const { get } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => get(createPlayer), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [get]);
}
