import { useEffect, useSyncExternalStore } from 'react';
import { createNowPlaying } from '../services/nowPlaying';
import { createPlayer } from '../services/player';
import { useService, useServices } from './services';

/** @typedef {import('../services/nowPlaying').Playback} Playback */

const AFTER_OPENING_MS = 250;

/**
 * Renders again only when the selected value changes, and never on a tick.
 * @template T
 * @param {(playback: Playback | null) => T} select
 */
export function usePlayback(select) {
  const { shown } = useService(createNowPlaying);
  return useSyncExternalStore(shown.subscribe, () => select(shown.get()));
}

/**
 * A track that failed is `paused`: playing it tries again.
 * @param {string} trackId
 */
export const useTrackState = (trackId) =>
  usePlayback((playback) => {
    if (playback?.track.id !== trackId) return 'idle';
    return playback.status === 'loading' || playback.status === 'playing' ? playback.status : 'paused';
  });

/** In whole seconds, so that it renders once a second. */
export function useProgress() {
  const { progress } = useService(createNowPlaying);
  const position = useSyncExternalStore(progress.subscribe, () => Math.floor(progress.get().position));
  const duration = useSyncExternalStore(progress.subscribe, () => Math.floor(progress.get().duration));
  return { position, duration };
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
