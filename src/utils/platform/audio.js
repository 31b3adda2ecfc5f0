import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { isAtEnd } from '../domain/playback';
import { startSound } from './startSound';

/**
 * `waiting` is for bytes. `paused` includes a call, the lock screen and unplugged headphones.
 * @typedef {import('../domain/playback').Progress & {
 *   state: 'playing' | 'waiting' | 'paused' | 'ended' | 'failed',
 * }} Report
 */

/** Reports come from the native player, so they keep coming while JavaScript's timers are frozen. */
const REPORT_MS = 200;

/**
 * One file at a time, with the same reports on both phones and in a browser.
 * @param {(report: Report) => void} onReport Hears of a file once it has loaded, or failed to.
 */
export function createAudio(onReport) {
  // Without `doNotMix` there are no lock-screen controls, and a call only lowers the volume.
  const modeIsSet = setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch(() => {});
  /** @type {import('expo-audio').AudioPlayer | undefined} */
  let player;
  /** @type {{ onLoad?: (duration: number) => void, seeks: number, wantsSound?: boolean, endedInSeek?: boolean }} */
  let file = { seeks: 0 };

  /** @param {import('expo-audio').AudioStatus} event */
  function report(event) {
    if (!player) return;
    // Until this file has loaded, an event may still be about the one before it.
    const status = file.onLoad ? player.currentStatus : event;
    const progress = { position: Math.max(status.currentTime, 0), duration: status.duration };
    if (event.error) {
      onReport({ ...progress, state: 'failed' });
    } else if (file.seeks > 0) {
      // Its position may be from before the seek.
      file.endedInSeek ||= status.didJustFinish;
    } else if (status.duration > 0) {
      file.onLoad?.(status.duration);
      file.onLoad = undefined;
      onReport({ ...progress, state: stateOf(status, player) });
    }
  }

  return {
    /**
     * @param {string} uri
     * @param {{ title: string, artist: string }} metadata For the lock screen.
     * @returns {Promise<number>} The duration. It stays pending if the file fails or is replaced.
     */
    load: (uri, metadata) =>
      new Promise((onLoad) => {
        file = { onLoad, seeks: 0 };
        if (player) {
          // One player serves every track: Android cannot start another's service from the background.
          player.pause();
          player.replace({ uri });
          player.updateLockScreenMetadata(metadata);
          return;
        }
        // Otherwise iOS gives up the session, and suspends the app, while the next track loads.
        player = createAudioPlayer({ uri }, { updateInterval: REPORT_MS, keepAudioSessionActive: true });
        player.addListener('playbackStatusUpdate', report);
        player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
      }),
    /** Rejects if the system allows no sound now, as during a call. */
    async play() {
      const asked = Object.assign(file, { wantsSound: true });
      await modeIsSet;
      if (player && asked === file && file.wantsSound) await startSound(player);
    },
    pause() {
      file.wantsSound = false;
      player?.pause();
    },
    /** @param {number} seconds */
    async seek(seconds) {
      const sought = file;
      sought.seeks += 1;
      // With no tolerances, iOS lands wherever is quickest.
      await player?.seekTo(seconds, 0, 0).catch(() => {});
      sought.seeks -= 1;
      if (!player || sought !== file || !file.endedInSeek) return;
      file.endedInSeek = false;
      const status = player.currentStatus;
      report({ ...status, didJustFinish: isAtEnd({ position: status.currentTime, duration: status.duration }) });
    },
    /** @param {number} speed A browser keeps the voice's pitch only at the `high` quality. */
    setSpeed: (speed) => player?.setPlaybackRate(speed, 'high'),
    unload() {
      player?.removeAllListeners('playbackStatusUpdate');
      player?.pause();
      player?.clearLockScreenControls();
      player?.remove();
      player?.release();
      player = undefined;
    },
  };
}

/**
 * @param {import('expo-audio').AudioStatus} status
 * @param {import('expo-audio').AudioPlayer} player
 * @returns {Report['state']}
 */
function stateOf({ didJustFinish, isBuffering, playing, currentTime, duration }, player) {
  if (didJustFinish) return 'ended';
  if (isBuffering) return 'waiting';
  if (playing) return 'playing';
  // iOS may report that it has stopped before it says why.
  if (isAtEnd({ position: currentTime, duration })) return 'waiting';
  // A browser never says that it is buffering: it is then neither playing nor paused.
  return player.paused ? 'paused' : 'waiting';
}
