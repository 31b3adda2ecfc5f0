import { useRef, useState } from 'react';
import { View } from 'react-native';
import { row, TARGET, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { useNowPlaying, usePlayer, useProgress } from '../../utils/audio/hooks/player';
import { SKIP_SEC } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';

/** @typedef {import('react-native').GestureResponderEvent} Touch */

const THUMB = 16;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** @type {Record<string, number | undefined>} Time runs leftwards. */
const KEY_SKIPS = {
  ArrowLeft: SKIP_SEC,
  ArrowUp: SKIP_SEC,
  ArrowRight: -SKIP_SEC,
  ArrowDown: -SKIP_SEC,
  PageUp: 60,
  PageDown: -60,
  Home: -Infinity,
  End: Infinity,
};

/** It fills from the right. The sound moves only when the finger lifts. */
export function SeekBar() {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const player = usePlayer();
  const { position: played, duration } = useProgress();
  const [dragged, setDragged] = useState(/** @type {number | null} */ (null));
  const frame = useRef({ left: 0, width: 1 });
  const position = dragged ?? played;
  // A screen reader says each new value of a focused slider, so under the keyboard's focus only a move gives one.
  const [held, setHeld] = useState(/** @type {number | null} */ (null));
  const spoken = Math.min(held ?? played, duration);
  const { progress } = useNowPlaying();

  /** @type {(move: (seconds: number) => void) => (seconds: number) => void} */
  const spokenAfter = (move) => (seconds) => {
    move(seconds);
    if (held !== null) setHeld(Math.floor(progress.get().position));
  };
  const seek = spokenAfter(player.seek);
  const skip = spokenAfter(player.skip);

  /** @param {Touch} touch */
  function secondsAt({ nativeEvent: { pageX } }) {
    const { left, width } = frame.current;
    return duration * Math.min(Math.max(1 - (pageX - left) / width, 0), 1);
  }
  /** @param {Touch} touch */
  function grab(touch) {
    // Once a finger leaves the bar, Android measures `locationX` from whatever it is over.
    frame.current.left = touch.nativeEvent.pageX - touch.nativeEvent.locationX;
    setDragged(secondsAt(touch));
    // Keeps Android's scroll view from taking the drag.
    return true;
  }
  /** @param {Touch} touch */
  function release(touch) {
    seek(secondsAt(touch));
    setDragged(null);
  }
  /** @param {{ nativeEvent: { key: string }, preventDefault: () => void }} event */
  function onKeyDown(event) {
    const seconds = KEY_SKIPS[event.nativeEvent.key];
    if (!seconds) return;
    event.preventDefault();
    skip(seconds);
  }

  return (
    <View>
      <View
        accessible
        // iOS makes nothing of role="slider". This is a slider everywhere.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t.position}
        aria-disabled={duration === 0}
        aria-valuemin={0}
        aria-valuemax={duration}
        aria-valuenow={spoken}
        aria-valuetext={t.spokenProgress({ position: spoken, duration })}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)}
        {...{ onKeyDown }}
        onFocus={() => setHeld(played)}
        onBlur={() => setHeld(null)}
        onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => duration > 0}
        onResponderGrant={grab}
        onResponderMove={(touch) => setDragged(secondsAt(touch))}
        onResponderRelease={release}
        onResponderTerminationRequest={() => false}
        onResponderTerminate={() => setDragged(null)}
        style={styles.slider}
      >
        <View style={styles.rail}>
          <View style={[styles.played, { width: `${duration && (100 * position) / duration}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <View aria-hidden style={styles.times}>
        <Text variant="caption">{t.clock(position)}</Text>
        <Text variant="caption">{duration > 0 && t.clock(duration)}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: { height: TARGET, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  rail: { ...row, height: 4, backgroundColor: colors.line, pointerEvents: 'none' },
  played: { height: 4, backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: -THUMB / 2,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
  times: { ...row, justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
}));
