import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { logError, logged } from '../core/log';
import { watchForeground } from './system';

/** @typedef {{ pause: () => void }} VideoControl */

/**
 * Fills its parent, starts by itself, and has the system's own controls. Times are in seconds.
 * @param {{
 *   ref: import('react').Ref<VideoControl>, url: string, startAt: number, speed: number,
 *   onPlay: () => void, onPause: () => void, onWaiting: (isWaiting: boolean) => void,
 *   onDuration: (duration: number) => void, onPosition: (position: number) => void, onEnd: () => void,
 *   onError: () => void,
 * }} props
 */
export function VideoSurface({ ref, url, startAt, speed, ...handlers }) {
  const { onPlay, onPause, onWaiting, onDuration, onPosition, onEnd, onError } = handlers;
  const video = useRef(/** @type {import('react-native-video').VideoRef | null} */ (null));
  const pause = () => video.current?.pause();
  useImperativeHandle(ref, () => ({ pause }), []);
  // On returning to the app, Android would start even a video that the user had paused.
  useEffect(() => watchForeground((isInFront) => !isInFront && Platform.OS === 'android' && pause()), []);
  const source = { uri: url, startPosition: Math.round(startAt * 1000) };

  const hasLoaded = useRef(false);

  /** @param {{ duration: number }} file */
  function onLoad({ duration }) {
    onDuration(duration);
    // A browser reports it again whenever it corrects the duration.
    if (hasLoaded.current) return;
    hasLoaded.current = true;
    onWaiting(false);
    // A browser that wants a tap first shows its play button.
    video.current?.nativeHtmlVideoRef?.current?.play().catch(logged('start a video'));
  }
  return (
    <>
      <StatusBar hidden />
      <Video
        ref={video}
        source={source}
        // In a browser, the library's own start leaves a refusal unhandled.
        paused={Platform.OS === 'web'}
        rate={speed}
        controls
        controlsStyles={{ hideNext: true, hidePrevious: true }}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        onLoad={onLoad}
        onBuffer={({ isBuffering }) => onWaiting(isBuffering)}
        onProgress={({ currentTime }) => onPosition(currentTime)}
        onPlaybackStateChanged={({ isPlaying }) => (isPlaying ? onPlay() : onPause())}
        onEnd={onEnd}
        // Android only reports a call or unplugged headphones, and plays on.
        onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || pause()}
        onAudioBecomingNoisy={pause}
        onError={({ error }) => {
          logError('play a video', error?.errorString ?? error?.code);
          onError();
        }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
