import { Asset } from 'expo-asset';
import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

/** @typedef {import('expo-audio').AudioPlaylist} Playlist */
/** @typedef {import('expo-audio').AudioPlaylistStatus} Status */

// expo-audio gives next and previous only to a playlist, and reports no press: it just moves to another item.
// So the playlist is a loop of two silences and the track, and the silence that it moves to shows which was pressed.
export const NEXT = 0;
export const TRACK = 2;
// Unless told otherwise, iOS shows a file that is still loading as a live stream.
const CONTROLS = { showNextTrack: true, showPreviousTrack: true, isLiveStream: false };

/** @param {Playlist | undefined} playlist */
function release(playlist) {
  playlist?.removeAllListeners('playlistStatusUpdate');
  playlist?.pause();
  playlist?.destroy();
  playlist?.release();
}

/**
 * Owns the phone's native playlist, and with it the lock screen.
 * @param {(status: Status) => void} onStatus
 * @param {(message: string) => void} onError
 */
export function createPlaylist(onStatus, onError) {
  const asset = Asset.fromModule(require('../../../assets/silence.mp3'));
  const silence = { uri: asset.localUri ?? asset.uri };
  /** @type {Playlist | undefined} */
  let playlist;
  /** @type {Playlist | undefined} Releasing it before the next one has the lock screen would end Android's service. */
  let replaced;
  /** After an error, Android's playlist cannot be made to load anything. */
  let isBroken = false;
  /** @type {import('expo-audio').AudioPlayer | undefined} iOS's playlist reports no errors, so this opens the file too. */
  let errorProbe;

  function closeProbe() {
    errorProbe?.removeAllListeners('playbackStatusUpdate');
    errorProbe?.remove();
    errorProbe?.release();
    errorProbe = undefined;
  }

  /** @param {Status & { error?: { message: string } }} event */
  function onEvent(event) {
    isBroken ||= Boolean(event.error);
    if (event.error) onError(event.error.message);
    else onStatus(event);
  }

  return {
    native: () => playlist,
    /** To be called once the file has loaded. */
    closeProbe,
    /** @type {(uri: string | null, metadata: import('./audio').Metadata) => void} Paused. Null is a third silence. */
    setTrack(uri, metadata) {
      closeProbe();
      playlist?.pause();
      if (playlist && !isBroken) {
        playlist.remove(TRACK);
        playlist.updateLockScreenMetadata(metadata);
      } else {
        release(replaced);
        replaced = playlist;
        replaced?.removeAllListeners('playlistStatusUpdate');
        isBroken = false;
        playlist = createAudioPlaylist({ sources: [silence, silence], loop: 'all', updateInterval: 200 });
        playlist.addListener('playlistStatusUpdate', onEvent);
        playlist.setActiveForLockScreen(true, metadata, CONTROLS);
      }
      playlist.add(uri ? { uri } : silence);
      playlist.skipTo(TRACK);
      if (!uri || Platform.OS !== 'ios') return;
      errorProbe = createAudioPlayer({ uri });
      errorProbe.addListener('playbackStatusUpdate', ({ error }) => error && onError(error));
    },
    release() {
      closeProbe();
      [playlist, replaced].forEach(release);
      playlist = replaced = undefined;
    },
  };
}
