import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { row, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { usePlayer } from '../../utils/audio/hooks/player';
import { REPEAT_TIMES } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { getSurah } from '../../utils/quran/rules/quran';

const USUAL_TIMES = 3;

/**
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, recitation: import('../../utils/audio/sql/queues').Queued,
 *   onDone: () => void,
 * }} props
 */
export function RepeatForm({ ayah: { surah, ayah }, recitation: { track, queue }, onDone }) {
  const t = useStringsOf(playerStrings).repeat;
  const player = usePlayer();
  const [repeat, setRepeat] = useState({ from: ayah, to: ayah, times: USUAL_TIMES });
  const { from, to, times } = repeat;
  const ayahs = { min: 1, max: getSurah(surah).ayahCount, step: 1 };

  function start() {
    player.play(track, { queue, repeat });
    onDone();
  }

  return (
    <>
      <Count
        label={t.from}
        value={from}
        range={ayahs}
        onChange={(first) => setRepeat({ times, from: first, to: Math.max(first, to) })}
      />
      <Count
        label={t.to}
        value={to}
        range={ayahs}
        onChange={(last) => setRepeat({ times, from: Math.min(from, last), to: last })}
      />
      <Count
        label={t.count}
        value={times}
        range={REPEAT_TIMES}
        onChange={(count) => setRepeat({ from, to, times: count })}
      />
      <Button icon="repeat" label={t.start} onPress={start} />
    </>
  );
}

/** @param {Pick<Parameters<typeof Stepper>[0], 'value' | 'range' | 'onChange'> & { label: string }} props */
function Count({ label, ...props }) {
  const t = useStringsOf(playerStrings).repeat;
  const shown = useStrings().number(props.value);
  return (
    <View style={styles.count}>
      <Text style={styles.label}>{label}</Text>
      <Stepper {...props} shown={shown} lessLabel={t.less(label)} moreLabel={t.more(label)} />
    </View>
  );
}

const styles = StyleSheet.create({ count: { ...row, flexWrap: 'wrap', gap: space.md }, label: { flexGrow: 1 } });
