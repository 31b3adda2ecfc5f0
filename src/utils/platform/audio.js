import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { isAtEnd } from '../audio/rules/playback';
import { logError, logged } from '../core/log';
import { createPlaylist, NEXT, TRACK } from './audioPlaylist';

/**
 * `waiting` is for bytes. `paused` includes a call, the lock screen and unplugged headphones.
 * @typedef {import('../audio/rules/playback').Progress & {
 *   state: 'playing' | 'waiting' | 'paused' | 'ended' | 'failed',
 * }} Report
 */
/** @typedef {{ title: string, artist: string }} Metadata For the lock screen. */

// The end of a track also moves to NEXT. This near to the end, that is taken to be the cause.
const NEAR_END_SEC = 2;
const SAME_PLACE_SEC = 0.5;
// Between two items, iOS's playlist is empty for less time than this.
const EMPTY_MS = 500;

// With plain `doNotMix`, an app that we interrupted would resume at our every pause.
const setMode = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  }).catch(logged('set the audio mode'));

const newFile = (uri = '', /** @type {Metadata} */ metadata = { title: '', artist: '' }) => ({
  uri,
  metadata,
  position: 0,
  duration: 0,
  /** While it is `closed`, a third silence has its place in the playlist. */
  stage: /** @type {'closed' | 'loading' | 'loaded'} */ ('closed'),
  onLoad: /** @type {((duration: number) => void)[]} */ ([]),
  pendingSeeks: 0,
  wantsSound: false,
  /** It has yet to be told to play, so its silence is not a pause. */
  isStarting: true,
  lastLeftAt: -Infinity,
});

/**
 * Plays one file at a time. Reports come from the native player, so they go on while JavaScript's timers are frozen.
 * @param {(report: Report) => void} onReport Called once a file has loaded, or failed to.
 * @param {(button: 'play' | 'next' | 'previous') => Promise<unknown>} onButton For the lock screen and headsets.
 */
export function createAudio(onReport, onButton) {
  const modeIsSet = setMode();
  const playlist = createPlaylist(onStatus, fail);
  let file = newFile();
  let isMuted = false;

  /** Until a seek ends, the place before it may still be playing, so the sound does not return before then. */
  function applyMute() {
    const native = playlist.native();
    if (native && (isMuted || file.pendingSeeks === 0)) native.muted = isMuted;
  }

  /** @param {'closed' | 'loading'} stage Puts the file in the playlist, or takes it out. */
  function setStage(stage) {
    Object.assign(file, { stage, isStarting: true });
    playlist.setTrack(stage === 'loading' ? file.uri : null, file.metadata);
    applyMute();
  }

  /** @param {string} error */
  function fail(error) {
    logError('play audio', error);
    onReport({ position: 0, duration: 0, state: 'failed' });
  }

  /** @param {import('expo-audio').AudioPlaylistStatus} event */
  function onStatus(event) {
    const native = playlist.native();
    if (!native) return;
    // An event arrives late, and may no longer be true. Asking costs more, so an ordinary tick is believed.
    const isTick = event.playing && event.currentIndex === TRACK && file.wantsSound && file.stage === 'loaded';
    const status = isTick ? event : native.currentStatus;
    if (status.currentIndex !== TRACK) {
      if (event.currentIndex !== TRACK) onLeave(status.currentIndex);
    } else if (file.stage === 'closed') {
      if (!status.playing) return;
      native.pause();
      onButton('play');
    } else if (status.duration > 0) {
      report(status);
    } else if (file.stage === 'loaded') {
      // iOS drops a file that breaks, and says nothing.
      const isDropped = () => file.stage === 'loaded' && playlist.native()?.duration === 0;
      setTimeout(() => isDropped() && fail('The file was dropped'), EMPTY_MS);
    }
  }

  /** @param {import('expo-audio').AudioPlaylistStatus} status */
  function report({ currentTime, duration, playing, isBuffering }) {
    playlist.closeProbe();
    Object.assign(file, { stage: 'loaded', duration });
    file.onLoad.splice(0).forEach((resolve) => resolve(duration));
    // Until a seek ends, the position may be the one from before it.
    if (file.pendingSeeks > 0) return;
    file.position = Math.max(currentTime, 0);
    // iOS may stop at the end before it moves on.
    const isWaiting = isBuffering || (!playing && (file.isStarting || isAtEnd(file)));
    if (!isWaiting) Object.assign(file, { wantsSound: playing, isStarting: false });
    onReport({ position: file.position, duration, state: isWaiting ? 'waiting' : playing ? 'playing' : 'paused' });
  }

  /** @param {number} index The silence that the playlist has moved to. */
  async function onLeave(index) {
    const left = file;
    const { position, duration, stage, lastLeftAt } = left;
    setStage('closed');
    if (index === NEXT && stage === 'loaded' && duration - position < NEAR_END_SEC) {
      Object.assign(left, { wantsSound: false, position: duration });
      return onReport({ position: duration, duration, state: 'ended' });
    }
    await onButton(index === NEXT ? 'next' : 'previous');
    if (left !== file || stage === 'closed' || left.stage !== 'closed') return;
    // The press led to no other track, so this one goes on. But a file that is shorter than it claims would
    // end again at once, for ever, so leaving twice at one place pauses it.
    left.lastLeftAt = position;
    if (stage === 'loaded' && Math.abs(position - lastLeftAt) < SAME_PLACE_SEC) {
      left.wantsSound = false;
      onReport({ position, duration, state: 'paused' });
    }
    await seek(position);
  }

  /** @type {() => Promise<number>} */
  function open() {
    setStage('loading');
    return new Promise((resolve) => file.onLoad.push(resolve));
  }

  /** A phone that refuses to play, as during a call, says nothing. The report shows it as a pause. */
  function startAndReport() {
    const native = playlist.native();
    if (!native || file.stage === 'closed' || file.pendingSeeks > 0) return;
    if (file.wantsSound && file.isStarting) {
      native.play();
      file.isStarting = false;
    }
    onStatus(native.currentStatus);
  }

  /** @param {number} seconds */
  async function seek(seconds) {
    const sought = Object.assign(file, { position: seconds, pendingSeeks: file.pendingSeeks + 1 });
    // iOS may drop a seek in a file that has not loaded.
    if (file.stage === 'closed') await open();
    else if (file.stage === 'loading') await new Promise((resolve) => file.onLoad.push(resolve));
    if (sought === file) await playlist.native()?.seekTo(seconds).catch(logged('seek'));
    sought.pendingSeeks -= 1;
    applyMute();
    if (sought === file) startAndReport();
  }

  return {
    /** @type {(uri: string, metadata: Metadata) => Promise<number>} The duration. Pending if it fails or is replaced. */
    load(uri, metadata) {
      file = newFile(uri, metadata);
      return open();
    },
    /** @param {Metadata} metadata Drops the file, and keeps the lock screen's buttons working. */
    close(metadata) {
      file = newFile('', metadata);
      setStage('closed');
    },
    async play() {
      const asked = Object.assign(file, { wantsSound: true, isStarting: true });
      // On iOS a video shares the session, and leaves it mixing with other apps.
      await (Platform.OS === 'ios' ? setMode() : modeIsSet);
      if (asked === file) startAndReport();
    },
    pause() {
      file.wantsSound = false;
      playlist.native()?.pause();
    },
    seek,
    /** @param {number} speed It may not outlast the next `load`. */
    setSpeed(speed) {
      const native = playlist.native();
      if (native) native.playbackRate = speed;
    },
    /** @param {boolean} muted It outlasts the file. The player runs on, so the phone does not suspend the app. */
    setMuted(muted) {
      if (muted === isMuted) return;
      isMuted = muted;
      applyMute();
    },
    unload() {
      playlist.release();
      file = newFile();
    },
  };
}
