import { createAudioPlayer } from 'expo-audio';
import { isAtEnd } from '../audio/rules/playback';
import { logError } from '../core/log';

// Measured in the file's time. It is short enough to pass on every one of the browser's reports at the slowest speed.
const REPORT_MS = 100;

const BUTTONS = /** @type {const} */ ([
  ['play', 'play'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
]);

/** @type {typeof import('./audio').createAudio} */
export function createAudio(onReport, onButton) {
  /** @type {import('expo-audio').AudioPlayer | undefined} */
  let player;
  /** @type {((duration: number) => void) | undefined} */
  let onLoad;
  /** It has yet to be told to play, so its silence is not a pause. */
  let isStarting = false;
  let isMuted = false;

  /** @param {import('expo-audio').AudioStatus} status */
  function report({ error, currentTime: position, duration, playing, didJustFinish }) {
    if (error) {
      logError('play audio', error);
      return onReport({ position: 0, duration: 0, state: 'failed' });
    }
    if (duration === 0) return;
    onLoad?.(duration);
    const isPaused = player?.paused && !isStarting && !isAtEnd({ position, duration });
    const state = didJustFinish ? 'ended' : playing ? 'playing' : isPaused ? 'paused' : 'waiting';
    if (state !== 'waiting') isStarting = state === 'ended';
    onReport({ position, duration, state });
  }

  const pause = () => player?.pause();

  return {
    load(uri, metadata) {
      isStarting = true;
      pause();
      if (player) player.replace({ uri });
      else
        (player = createAudioPlayer({ uri }, { updateInterval: REPORT_MS })).addListener(
          'playbackStatusUpdate',
          report,
        );
      player.muted = isMuted;
      player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
      BUTTONS.forEach(([action, button]) => navigator.mediaSession?.setActionHandler(action, () => onButton(button)));
      return new Promise((resolve) => (onLoad = resolve));
    },
    close: pause,
    /** Rejects if the browser allows no sound yet. expo-audio's own `play` would report that as a broken file. */
    async play() {
      /** @type {HTMLAudioElement | undefined} */
      const element = player && Reflect.get(player, 'media');
      isStarting = false;
      await element?.play().catch((error) => (error.name === 'NotAllowedError' ? Promise.reject(error) : undefined));
    },
    pause,
    seek: async (seconds) => player?.seekTo(seconds),
    // A browser keeps the voice's pitch only at the `high` quality.
    setSpeed: (speed) => player?.setPlaybackRate(speed, 'high'),
    setMuted(muted) {
      isMuted = muted;
      if (player) player.muted = muted;
    },
    unload() {
      player?.removeAllListeners('playbackStatusUpdate');
      player?.release();
      player = undefined;
    },
  };
}
