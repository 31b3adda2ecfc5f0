import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { isAtEnd } from '../audio/rules/playback';
import { logError, logged } from '../core/log';
import { startSound } from './startSound';

/**
 * `waiting` is for bytes. `paused` includes a call, the lock screen and unplugged headphones.
 * @typedef {import('../audio/rules/playback').Progress & {
 *   state: 'playing' | 'waiting' | 'paused' | 'ended' | 'failed',
 * }} Report
 */

/** @typedef {import('expo-audio').AudioStatus} Status */

/**
 * @typedef {object} File
 * @property {(duration: number) => void} [onLoad] Until it has loaded.
 * @property {number} seeks Under way. Events may then hold the position from before.
 * @property {boolean} [endedInSeek]
 * @property {boolean} [wantsSound]
 * @property {boolean} [isStarting] Its silence is no pause: it has yet to be told to play.
 */

/** Reports come from the native player, so they keep coming while JavaScript's timers are frozen. */
const REPORT_MS = 200;

// Lock-screen controls need `doNotMix`.
const setMode = () =>
  setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }).catch(
    logged('set the audio mode'),
  );

/**
 * One file at a time, with the same reports on both phones and in a browser.
 * @param {(report: Report) => void} onReport Hears of a file once it has loaded, or failed to.
 */
export function createAudio(onReport) {
  const modeIsSet = setMode();
  /** @type {import('expo-audio').AudioPlayer | undefined} */
  let player;
  /** @type {File} */
  let file = { seeks: 0 };
  let speed = 1;
  let wasSounding = false;

  /** @param {number} wanted A browser keeps the voice's pitch only at the `high` quality. */
  function setSpeed(wanted) {
    speed = wanted;
    player?.setPlaybackRate(speed, 'high');
  }

  /** @param {Status} event Restores what the library forgets when the sound goes on by itself. */
  function afterSilence({ playing, isBuffering }) {
    const isSounding = playing && !isBuffering;
    const hasResumed = isSounding && !wasSounding;
    wasSounding = isSounding;
    if (!hasResumed) return;
    // After a call, iOS goes on at the usual speed.
    if (Platform.OS === 'ios') setSpeed(speed);
    // Android gives up the audio focus at every seek, wait and pause, and only `play` takes it again.
    // Without it, a call does not pause the recitation and other apps play over it.
    if (Platform.OS === 'android' && player?.playing) player.play();
  }

  /** @param {Pick<Status, 'error' | 'didJustFinish' | 'playing'> & Partial<Status>} event */
  function report(event) {
    if (!player) return;
    if (event.error) {
      logError('play audio', event.error);
      onReport({ position: 0, duration: 0, state: 'failed' });
      return;
    }
    if (file.seeks > 0) {
      file.endedInSeek ||= event.didJustFinish;
      return;
    }
    // An event arrives late: it may be about the file before, or a silence that is over. Asking costs more,
    // so an ordinary tick is believed.
    const status = event.playing && !file.onLoad ? /** @type {Status} */ (event) : player.currentStatus;
    const progress = { position: Math.max(status.currentTime, 0), duration: status.duration };
    if (progress.duration === 0) return;
    const isNew = Boolean(file.onLoad);
    file.onLoad?.(progress.duration);
    file.onLoad = undefined;

    /** @type {Report['state']} */
    let state = 'waiting';
    if (event.didJustFinish && !isNew) state = 'ended';
    else if (status.playing && !status.isBuffering) state = 'playing';
    // A browser never says that it is buffering, and iOS may stop at the end before it says why.
    else if (!status.isBuffering && player.paused && !file.isStarting && !isAtEnd(progress)) state = 'paused';
    if (state !== 'waiting') file.isStarting = state === 'ended';
    onReport({ ...progress, state });
  }

  return {
    /**
     * @param {string} uri
     * @param {{ title: string, artist: string }} metadata For the lock screen.
     * @returns {Promise<number>} The duration. It stays pending if the file fails or is replaced.
     */
    load: (uri, metadata) =>
      new Promise((onLoad) => {
        file = { onLoad, seeks: 0, isStarting: true };
        if (player) {
          // One player serves every track: Android cannot start another's service from the background.
          player.pause();
          player.replace({ uri });
          player.updateLockScreenMetadata(metadata);
          return;
        }
        // Otherwise iOS gives up the session, and suspends the app, while the next track loads.
        player = createAudioPlayer({ uri }, { updateInterval: REPORT_MS, keepAudioSessionActive: true });
        player.addListener('playbackStatusUpdate', afterSilence);
        player.addListener('playbackStatusUpdate', report);
        player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
      }),
    /** Rejects if the system allows no sound now, as during a call. */
    async play() {
      const asked = Object.assign(file, { wantsSound: true, isStarting: true });
      // On iOS a video shares the session, and leaves it mixing with other apps.
      await (Platform.OS === 'ios' ? setMode() : modeIsSet);
      if (player && asked === file && file.wantsSound) await startSound(player);
      asked.isStarting = false;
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
      await player?.seekTo(seconds, 0, 0).catch(logged('seek'));
      sought.seeks -= 1;
      if (!player || sought !== file || file.seeks > 0) return;
      // Makes up for the events that were held back.
      const didJustFinish =
        Boolean(file.endedInSeek) && isAtEnd({ position: player.currentTime, duration: player.duration });
      file.endedInSeek = false;
      report({ error: null, playing: false, didJustFinish });
    },
    setSpeed,
    unload() {
      player?.removeAllListeners('playbackStatusUpdate');
      player?.pause();
      player?.clearLockScreenControls();
      player?.remove();
      player?.release();
      player = undefined;
      wasSounding = false;
    },
  };
}
