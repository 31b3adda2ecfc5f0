import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Speeds } from '../../components/audio/Speeds';
import { centered, filled, layout, row, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePlayer } from '../../utils/audio/hooks/player';
import { SLEEP_MINUTES } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';

/** @typedef {import('../../utils/audio/nowPlaying').Playback} Playback */

/** Speed, repeat and the sleep timer. @param {{ playback: Playback }} props */
export function Options({ playback: { speed, repeatsTrack, sleepAt } }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const player = usePlayer();
  const [isChoosingSleep, setChoosingSleep] = useState(false);
  const minutesLeft = useMinutesUntil(sleepAt);
  const sleep = sleepAt === 'trackEnd' ? t.sleepAtTrackEnd : minutesLeft > 0 && t.sleepAfter(minutesLeft);

  /** @param {Parameters<typeof player.setSleep>[0]} choice */
  function chooseSleep(choice) {
    player.setSleep(choice);
    setChoosingSleep(false);
  }

  return (
    <View style={styles.options}>
      <Speeds value={speed} onChange={player.setSpeed} />
      <View style={layout.buttons}>
        <Option
          role="switch"
          aria-checked={repeatsTrack}
          icon="repeat-once"
          text={t.repeatTrack}
          isOn={repeatsTrack}
          onPress={() => player.setRepeatsTrack(!repeatsTrack)}
        />
        <Option
          aria-label={sleep ? `${t.sleep}: ${sleep}` : t.sleep}
          icon="weather-night"
          text={sleep || t.sleep}
          isOn={Boolean(sleep)}
          onPress={() => setChoosingSleep(true)}
        />
      </View>
      {isChoosingSleep && (
        <Sheet title={t.sleep} onClose={() => setChoosingSleep(false)}>
          {SLEEP_MINUTES.map((minutes) => (
            <Button key={minutes} kind="outlined" label={t.sleepAfter(minutes)} onPress={() => chooseSleep(minutes)} />
          ))}
          <Button kind="outlined" label={t.sleepAtTrackEnd} onPress={() => chooseSleep('trackEnd')} />
          {sleep && <Button kind="danger" label={t.cancelSleep} onPress={() => chooseSleep(null)} />}
        </Sheet>
      )}
    </View>
  );
}

/**
 * @param {Parameters<typeof Touchable>[0] & {
 *   icon: import('../../components/ui/Icon').IconName, text: string, isOn: boolean,
 * }} props
 */
function Option({ icon, text, isOn, ...props }) {
  const styles = useStyles();
  const color = isOn ? 'onAccent' : 'accent';
  return (
    <Touchable aria-label={text} {...props} style={[styles.option, isOn && styles.on]}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} center style={layout.shrink}>
        {text}
      </Text>
    </Touchable>
  );
}

/** @param {Playback['sleepAt']} time */
function useMinutesUntil(time) {
  const { now } = useServices();
  const [{ moment, timed }, setClock] = useState(() => ({ moment: now(), timed: time }));
  if (timed !== time) setClock({ moment: now(), timed: time });
  useEffect(() => {
    if (typeof time !== 'number') return undefined;
    const timer = setInterval(() => setClock({ moment: now(), timed: time }), 5000);
    return () => clearInterval(timer);
  }, [now, time]);
  return typeof time === 'number' ? Math.ceil((time - moment.getTime()) / 60_000) : 0;
}

const useStyles = themedStyles((colors) => ({
  options: { gap: space.md },
  option: { ...row, ...centered, flexGrow: 1, gap: space.sm, padding: space.sm, ...filled(colors.tint) },
  on: { backgroundColor: colors.accent },
}));
