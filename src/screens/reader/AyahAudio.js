import { StyleSheet, View } from 'react-native';
import { ReciterRow } from '../../components/audio/ReciterRow';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { Text } from '../../components/ui/Text';
import { useListeningChoices, useRecitation } from '../../utils/audio/hooks/ayah';
import { useLazyPlayer } from '../../utils/audio/hooks/player';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { AyahTafsir } from './AyahTafsir';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/audio/sql/queues').Queued} Queued */

/**
 * What can be heard from an ayah.
 * @param {{ ayah: AyahRef, onRepeat: () => void, onDone: () => void }} props
 */
export function AyahAudio({ ayah, onRepeat, onDone }) {
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const { recordingId, tafsirId, prefer } = useListeningChoices();
  const { recitation, error, isUntimed, isStandIn } = useRecitation(recordingId, ayah.surah);

  /** @type {(queued: Queued | null | undefined, cue?: import('../../utils/audio/playerOutput').StartOptions) => void} */
  function play(queued, cue) {
    if (queued) player().play(queued.track, { queue: queued.queue, ...cue });
    onDone();
  }

  if (error) return <ErrorText>{t.noCatalog}</ErrorText>;
  return (
    <>
      <ReciterRow surah={ayah.surah} track={recitation?.track} onChoose={(id) => prefer('recording', id)} />
      {isStandIn && <Text variant="caption">{t.standIn}</Text>}
      <View style={styles.buttons}>
        <Button
          grow
          icon="play"
          label={isUntimed ? t.playSurah : t.playFromHere}
          disabled={!recitation}
          onPress={() => play(recitation, isUntimed ? { seconds: 0, isIrreplaceable: true } : { ayah: ayah.ayah })}
        />
        {!isUntimed && (
          <Button grow kind="outlined" icon="repeat" label={t.drill.open} disabled={!recitation} onPress={onRepeat} />
        )}
      </View>
      {isUntimed && <Text variant="caption">{t.untimed}</Text>}
      <AyahTafsir
        ayah={ayah}
        chosenId={tafsirId}
        onChoose={(id) => prefer('tafsir', id)}
        onPlay={(queued) => play(queued, { isIrreplaceable: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
