import { Asset } from 'expo-asset';
import { createAudioPlayer, createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { isAtEnd } from '../audio/rules/playback';
import { logError, logged } from '../core/log';

/**
 * `waiting` is for bytes. `paused` includes a call, the lock screen and unplugged headphones.
 * @typedef {import('../audio/rules/playback').Progress & {
 *   state: 'playing' | 'waiting' | 'paused' | 'ended' | 'failed',
 * }} Report
 */
/** @typedef {{ title: string, artist: string }} Metadata For the lock screen. */
/** @typedef {import('expo-audio').AudioPlaylist} Playlist */

// expo-audio gives next and previous only to a playlist, and reports no press: it just moves to another item.
// So the playlist is a loop of two silences and the track, and the silence that it moves to shows which was pressed.
const [NEXT, TRACK] = [0, 2];
// The end of a track also moves to NEXT. This near to the end, that is taken to be the cause.
const NEAR_END_SEC = 2;
const SAME_PLACE_SEC = 0.5;
const REPORT_MS = 200;
// Between two items, iOS's playlist is empty for less time than this.
const EMPTY_MS = 500;
// Unless told otherwise, iOS shows a file that is still loading as a live stream.
const CONTROLS = { showNextTrack: true, showPreviousTrack: true, isLiveStream: false };

const silence = Asset.fromModule(require('../../../assets/silence.mp3'));
const SILENCE = { uri: silence.localUri ?? silence.uri };

// With plain `doNotMix`, an app that we interrupted would resume at our every pause.
const setMode = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  }).catch(logged('set the audio mode'));

/** @type {(playlist?: Playlist) => void} */
function release(playlist) {
  playlist?.destroy();
  playlist?.release();
}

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
  /** @type {Playlist | undefined} */
  let playlist;
  /** @type {Playlist | undefined} Releasing it before its successor has the lock screen would end Android's service. */
  let replaced;
  /** @type {import('expo-audio').AudioPlayer | undefined} */
  let errorProbe;
  let needsNewPlaylist = false;
  let file = newFile();
  let speed = 1;

  function closeProbe() {
    errorProbe?.remove();
    errorProbe?.release();
    errorProbe = undefined;
  }

  /** @param {'closed' | 'loading'} stage Puts the file in the playlist, or takes it out. Either way it is paused. */
  function enter(stage) {
    Object.assign(file, { stage, isStarting: true });
    closeProbe();
    playlist?.pause();
    if (playlist && !needsNewPlaylist) {
      playlist.remove(TRACK);
      playlist.updateLockScreenMetadata(file.metadata);
    } else {
      release(replaced);
      replaced = playlist;
      replaced?.removeAllListeners('playlistStatusUpdate');
      needsNewPlaylist = false;
      playlist = createAudioPlaylist({ sources: [SILENCE, SILENCE], loop: 'all', updateInterval: REPORT_MS });
      playlist.playbackRate = speed;
      playlist.addListener('playlistStatusUpdate', onStatus);
      playlist.setActiveForLockScreen(true, file.metadata, CONTROLS);
    }
    playlist.add(stage === 'closed' ? SILENCE : { uri: file.uri });
    playlist.skipTo(TRACK);
    if (stage === 'loading' && Platform.OS === 'ios') {
      // iOS's playlist reports no errors, so a plain player opens the file too, until it has loaded.
      const probe = (errorProbe = createAudioPlayer({ uri: file.uri }));
      probe.addListener('playbackStatusUpdate', ({ error }) => error && probe === errorProbe && fail(error));
    }
  }

  /** @param {string} error */
  function fail(error) {
    logError('play audio', error);
    onReport({ position: 0, duration: 0, state: 'failed' });
  }

  /** @param {import('expo-audio').AudioPlaylistStatus & { error?: { message: string } }} event */
  function onStatus(event) {
    if (!playlist) return;
    // Android's playlist cannot be made to load anything after an error.
    needsNewPlaylist ||= Boolean(event.error);
    if (event.error) return void fail(event.error.message);
    // An event arrives late, and may no longer be true. Asking costs more, so an ordinary tick is believed.
    const isTick = event.playing && event.currentIndex === TRACK && file.wantsSound && file.stage === 'loaded';
    const status = isTick ? event : playlist.currentStatus;
    if (status.currentIndex !== TRACK) {
      if (event.currentIndex !== TRACK) onLeave(status.currentIndex);
    } else if (file.stage === 'closed') {
      if (!status.playing) return;
      playlist.pause();
      onButton('play');
    } else if (status.duration > 0) {
      report(status);
    } else if (file.stage === 'loaded') {
      setTimeout(() => file.stage === 'loaded' && playlist?.duration === 0 && fail('iOS dropped the file'), EMPTY_MS);
    }
  }

  /** @param {import('expo-audio').AudioPlaylistStatus} status */
  function report({ currentTime, duration, playing, isBuffering }) {
    closeProbe();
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
    enter('closed');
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
    enter('loading');
    return new Promise((resolve) => file.onLoad.push(resolve));
  }

  /** A phone that refuses to play, as during a call, says nothing. The report shows it as a pause. */
  function startAndReport() {
    if (!playlist || file.stage === 'closed' || file.pendingSeeks > 0) return;
    if (file.wantsSound && file.isStarting) {
      playlist.play();
      file.isStarting = false;
    }
    onStatus(playlist.currentStatus);
  }

  /** @param {number} seconds */
  async function seek(seconds) {
    const sought = Object.assign(file, { position: seconds, pendingSeeks: file.pendingSeeks + 1 });
    // iOS may drop a seek in a file that has not loaded.
    if (file.stage === 'closed') await open();
    else if (file.stage === 'loading') await new Promise((resolve) => file.onLoad.push(resolve));
    if (sought === file) await playlist?.seekTo(seconds).catch(logged('seek'));
    sought.pendingSeeks -= 1;
    if (sought === file) startAndReport();
  }

  return {
    /** @type {(uri: string, metadata: Metadata) => Promise<number>} The duration. Pending if it fails or is replaced. */
    load(uri, metadata) {
      file = newFile(uri, metadata);
      return open();
    },
    /** @param {Metadata} metadata After a failure, keeps the lock screen's buttons working with no file loaded. */
    offerRetry(metadata) {
      file = newFile('', metadata);
      enter('closed');
    },
    async play() {
      const asked = Object.assign(file, { wantsSound: true, isStarting: true });
      // On iOS a video shares the session, and leaves it mixing with other apps.
      await (Platform.OS === 'ios' ? setMode() : modeIsSet);
      if (asked === file) startAndReport();
    },
    pause() {
      file.wantsSound = false;
      playlist?.pause();
    },
    seek,
    /** @param {number} wanted */
    setSpeed(wanted) {
      speed = wanted;
      if (playlist) playlist.playbackRate = speed;
    },
    unload() {
      closeProbe();
      playlist?.removeAllListeners('playlistStatusUpdate');
      playlist?.pause();
      [playlist, replaced].forEach(release);
      playlist = replaced = undefined;
      file = newFile();
    },
  };
}
