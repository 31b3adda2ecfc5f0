import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, View } from 'react-native';
import { column, row, ruledAbove, space, TARGET, themedStyles } from '../../components/theme';
import { Button, EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { useListeningChoices, useRecitation } from '../../utils/audio/hooks/ayah';
import { useLazyPlayer } from '../../utils/audio/hooks/player';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { playerStrings } from '../../utils/audio/strings/player';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';
import { GoToSheet } from '../quran/GoToSheet';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/** This bar and the title bar, at the usual text size. */
export const BARS_HEIGHT = TARGET + 1 + 66;

/**
 * @param {{
 *   at: AyahRef, spread: number, last: number, isVisit: boolean,
 *   onTurn: (step: number) => void, onJump: (ref: AyahRef) => void,
 * }} props A visit's bar stands under this one.
 */
export function PageBar({ at, spread, last, isVisit, onTurn, onJump }) {
  const styles = useStyles();
  const t = useStringsOf(quranStrings);
  const { listen } = useStringsOf(playerStrings);
  const bottom = useFootInset();
  const [isJumping, setJumping] = useState(false);
  const [toPlay, setToPlay] = useState(/** @type {AyahRef | null} */ (null));
  return (
    <View style={[styles.bar, !isVisit && { paddingBottom: bottom }]}>
      <View style={styles.buttons}>
        <IconButton {...EARLIER} label={t.mushaf.previous} disabled={spread === 0} onPress={() => onTurn(-1)} />
        <Button grow kind="plain" icon="play" label={listen} onPress={() => setToPlay(at)} />
        <Button
          grow
          kind="plain"
          icon="book-arrow-left-outline"
          label={t.goTo.submit}
          onPress={() => setJumping(true)}
        />
        <IconButton {...LATER} label={t.mushaf.next} disabled={spread === last} onPress={() => onTurn(1)} />
      </View>
      {toPlay && <Play ayah={toPlay} onDone={() => setToPlay(null)} />}
      {isJumping && <GoToSheet opensAt="page" onGo={onJump} onClose={() => setJumping(false)} />}
    </View>
  );
}

/**
 * Plays as soon as the reciter is known. Someone who only reads never pays for finding that out.
 * @param {{ ayah: AyahRef, onDone: () => void }} props
 */
function Play({ ayah, onDone }) {
  const { notice } = useServices();
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const { recordingId } = useListeningChoices();
  const { recitation, error } = useRecitation(recordingId, ayah.surah);
  const start = useEffectEvent(() => {
    if (recitation) player().play(recitation.track, { queue: recitation.queue, ayah: ayah.ayah });
    else notice.set({ message: t.noCatalog });
    onDone();
  });
  const isKnown = Boolean(error) || (recordingId !== undefined && recitation !== undefined);
  useEffect(() => {
    if (isKnown) start();
  }, [isKnown]);
  return null;
}

/** @param {{ onPress: () => void }} props While the bars are hidden, a screen reader or a keyboard needs a way back. */
export function ShowBars({ onPress }) {
  const t = useStringsOf(quranStrings);
  const height = Math.max(useFootInset(), space.xs);
  return <Pressable role="button" aria-label={t.mushaf.showBars} onPress={onPress} style={{ height }} />;
}

const useStyles = themedStyles((colors) => ({
  bar: ruledAbove(colors),
  buttons: { ...column, ...row, paddingHorizontal: space.xs },
}));
