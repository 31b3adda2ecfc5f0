import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReciterPicker } from '../../components/audio/ReciterPicker';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useLazyPlayer } from '../../utils/audio/hooks/player';
import { DEFAULT_RECORDING_ID } from '../../utils/audio/rules/track';
import { PLAYER_PREFERENCES, putPreference, readPreferences } from '../../utils/audio/sql/playback';
import { readRecitation } from '../../utils/audio/sql/queues';
import { playerStrings } from '../../utils/audio/strings/player';
import { createTimings } from '../../utils/audio/timings';
import { useQuery, useUserData } from '../../utils/core/hooks/queries';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useOfflineRecordings } from '../../utils/downloads/hooks';
import { AyahTafsir } from './AyahTafsir';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/audio/sql/queues').Queued} Queued */

/**
 * What can be heard from an ayah.
 * @param {{ ayah: AyahRef, onRepeat: (recitation: Queued) => void, onDone: () => void }} props
 */
export function AyahAudio({ ayah, onRepeat, onDone }) {
  const { content, get, user, reportFailedSave } = useServices();
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const [isChoosing, setChoosing] = useState(false);
  const stored = useUserData(PLAYER_PREFERENCES, readPreferences);
  const preferences = stored.error ? {} : stored.value;
  const chosenId = preferences && (preferences.recording ?? null);
  const playable = useOfflineRecordings(ayah.surah);
  const standInId = playable?.includes(chosenId ?? DEFAULT_RECORDING_ID) ? undefined : playable?.[0];
  const recordingId = chosenId === undefined ? undefined : (standInId ?? chosenId);
  const found = useQuery(`${recordingId} ${ayah.surah}`, async () =>
    recordingId === undefined ? null : content.read('catalog', (db) => readRecitation(db, recordingId, ayah.surah)),
  );
  const recitation = found.value;
  // For someone who only reads, opening an ayah must not reach the network: their first tap finds out instead.
  const isUntimed = useQuery(`${recitation?.track.id} ${playable}`, async () =>
    Boolean(recitation && recordingId && !(await get(createTimings).load(recitation.track))),
  ).value;

  /** @type {(queued: Queued | null | undefined, cue?: import('../../utils/audio/player').Cue) => void} */
  function play(queued, cue) {
    if (queued) player().play(queued.track, { queue: queued.queue, ...cue });
    onDone();
  }
  /** @type {(name: 'recording' | 'tafsir', id: string) => unknown} */
  const prefer = (name, id) =>
    user.write(PLAYER_PREFERENCES, (db) => putPreference(db, name, id)).catch(reportFailedSave);
  /** @param {{ id: string }} recording */
  function choose({ id }) {
    setChoosing(false);
    prefer('recording', id);
  }

  if (found.error) return <ErrorText>{t.noCatalog}</ErrorText>;
  const speaker = recitation?.track.speaker ?? '\u00a0';
  return (
    <>
      <ListRow
        testID="reciter"
        title={speaker}
        leading={<Icon name="account-voice" />}
        detail={t.changeReciter}
        trailing={<Icon name="chevron-left" color="muted" />}
        onPress={() => setChoosing(true)}
      />
      {standInId && <Text variant="caption">{t.standIn}</Text>}
      <View style={styles.buttons}>
        <Button
          grow
          icon="play"
          label={isUntimed ? t.playSurah : t.playFromHere}
          disabled={!recitation}
          onPress={() => play(recitation, isUntimed ? { seconds: 0, isIrreplaceable: true } : { ayah: ayah.ayah })}
        />
        {!isUntimed && (
          <Button
            grow
            kind="outlined"
            icon="repeat"
            label={t.repeat.open}
            disabled={!recitation}
            onPress={() => recitation && onRepeat(recitation)}
          />
        )}
      </View>
      {isUntimed && <Text variant="caption">{t.untimed}</Text>}
      <AyahTafsir
        ayah={ayah}
        chosenId={preferences && (preferences.tafsir ?? null)}
        onChoose={(id) => prefer('tafsir', id)}
        onPlay={(queued) => play(queued, { isIrreplaceable: true })}
      />
      {isChoosing && (
        <ReciterPicker
          surah={ayah.surah}
          chosenId={recitation?.track.collectionId}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
