import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading, Message } from '../../components/ui/Message';
import { isDeadAddress } from '../../utils/audio/deadAddress';
import { useLazyPlayer, useNowPlaying, usePlayerMemory, useRemembered } from '../../utils/audio/hooks/player';
import { mediaAddress } from '../../utils/core/backend';
import { useNetwork, useStore, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { VideoSurface } from '../../utils/platform/video';
import { watchStrings } from '../../utils/video/strings';
import { usePlaceKeeper } from './usePlaceKeeper';

/** @typedef {import('../../utils/video/sql').Video} Video */

const LONGEST_WAIT_MS = 20_000;

/** Plays a video from its saved place, or says why it cannot. Another try goes on from where it stopped. @param {{ video: Video }} props */
export function Stream({ video }) {
  const t = useStringsOf(watchStrings);
  const { retry } = useStrings();
  const network = useNetwork();
  const memory = usePlayerMemory();
  const { isOnline } = useStore(network);
  const [{ hasFailed, startAt, isDead }, setAttempt] = useState(() => ({
    hasFailed: !isOnline,
    startAt: memory.resumePoint(video),
    isDead: false,
  }));
  const tryAgain = () => setAttempt((last) => ({ ...last, hasFailed: false }));
  useEffect(() => network.subscribe(() => network.get().isOnline && tryAgain()), [network]);

  /** @type {(position: number, wasRefused: boolean) => Promise<void>} */
  async function fail(position, wasRefused) {
    const failure = { hasFailed: true, startAt: position, isDead: false };
    setAttempt(failure);
    if (!wasRefused || !isOnline || !(await isDeadAddress(video.url))) return;
    setAttempt((last) => (last === failure ? { ...last, isDead: true } : last));
  }

  if (!hasFailed) return <Attempt video={video} startAt={startAt} onFail={fail} />;
  if (!isOnline) return <Message icon="cloud-off-outline" title={t.offline} help={t.offlineHelp} />;
  const action = { label: retry, onPress: tryAgain };
  if (isDead) return <Message icon="link-variant-off" title={t.dead} help={t.deadHelp} action={action} />;
  return <Message icon="alert-outline" title={t.failed} help={t.failedHelp} action={action} />;
}

/** @param {{ video: Video, startAt: number, onFail: (position: number, wasRefused: boolean) => void }} props */
function Attempt({ video, startAt, onFail }) {
  const { playback, isOn: isAudioOn } = useNowPlaying();
  const player = useLazyPlayer();
  const surface = useRef(/** @type {import('../../utils/platform/video').VideoControl | null} */ (null));
  const place = usePlaceKeeper(video, startAt);
  const speed = useRemembered((memory) => memory.speed('videoSpeed'));
  const [isWaiting, setWaiting] = useState(true);
  const [hasLoaded, setLoaded] = useState(false);
  if (!isWaiting && !hasLoaded) setLoaded(true);

  const giveUp = useEffectEvent(() => onFail(place.position(), false));
  useEffect(() => {
    const timer = isWaiting ? setTimeout(giveUp, LONGEST_WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isWaiting]);

  // One sound at a time, also when the lock screen starts the audio again.
  const pauseAudio = () => void (playback.get() && player().pause());
  const onOpen = useEffectEvent(pauseAudio);
  useEffect(() => {
    onOpen();
    return playback.subscribe(() => isAudioOn() && surface.current?.pause());
  }, [playback, isAudioOn]);

  return (
    <>
      <VideoSurface
        ref={surface}
        url={mediaAddress(video.url)}
        startAt={startAt}
        speed={speed}
        onPlay={pauseAudio}
        onPause={place.save}
        onWaiting={setWaiting}
        onDuration={place.setDuration}
        onPosition={place.moveTo}
        onEnd={place.finish}
        onError={() => onFail(place.position(), !hasLoaded)}
      />
      {!hasLoaded && (
        <View style={styles.cover}>
          <Loading />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
