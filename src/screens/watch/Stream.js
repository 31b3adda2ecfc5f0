import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading, Message } from '../../components/Message';
import { useLazyPlayer } from '../../utils/hooks/player';
import { useService, useStore, useStrings, useStringsOf } from '../../utils/hooks/services';
import { watchStrings } from '../../utils/i18n/watch';
import { VideoSurface } from '../../utils/platform/video';
import { mediaAddress } from '../../utils/services/backend';
import { createNetwork } from '../../utils/services/network';
import { createNowPlaying, wantsSound } from '../../utils/services/nowPlaying';

const LONGEST_WAIT_MS = 20_000;

/** Plays a video, or says why it cannot. Another try goes on from where it stopped. @param {{ url: string }} props */
export function Stream({ url }) {
  const t = useStringsOf(watchStrings);
  const { retry } = useStrings();
  const network = useService(createNetwork);
  const { isOnline } = useStore(network);
  const [{ hasFailed, startAt }, setAttempt] = useState({ hasFailed: !isOnline, startAt: 0 });
  const tryAgain = () => setAttempt((last) => ({ ...last, hasFailed: false }));
  useEffect(() => network.subscribe(() => network.get().isOnline && tryAgain()), [network]);

  if (!hasFailed) {
    return <Attempt url={url} startAt={startAt} onFail={(at) => setAttempt({ hasFailed: true, startAt: at })} />;
  }
  if (!isOnline) return <Message icon="cloud-off-outline" title={t.offline} help={t.offlineHelp} />;
  return (
    <Message icon="alert-outline" title={t.failed} help={t.failedHelp} action={{ label: retry, onPress: tryAgain }} />
  );
}

/** @param {{ url: string, startAt: number, onFail: (position: number) => void }} props */
function Attempt({ url, startAt, onFail }) {
  const { playback } = useService(createNowPlaying);
  const player = useLazyPlayer();
  const surface = useRef(/** @type {import('../../utils/platform/video').VideoControl | null} */ (null));
  const position = useRef(startAt);
  const [isWaiting, setWaiting] = useState(true);
  const [hasLoaded, setLoaded] = useState(false);
  if (!isWaiting && !hasLoaded) setLoaded(true);

  const fail = () => onFail(position.current);
  const giveUp = useEffectEvent(fail);
  useEffect(() => {
    const timer = isWaiting ? setTimeout(giveUp, LONGEST_WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isWaiting]);

  // One sound at a time, also when the lock screen starts the audio again.
  const pauseAudio = () => void (playback.get() && player().pause());
  const onOpen = useEffectEvent(pauseAudio);
  useEffect(() => {
    onOpen();
    return playback.subscribe(() => wantsSound(playback.get()?.status) && surface.current?.pause());
  }, [playback]);

  return (
    <>
      <VideoSurface
        ref={surface}
        url={mediaAddress(url)}
        startAt={startAt}
        onPlay={pauseAudio}
        onWaiting={setWaiting}
        onPosition={(seconds) => (position.current = seconds)}
        onError={fail}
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
