import { createContext, use } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { centered, row, ruled, space, themedStyles, useColors } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { List } from '../../components/ui/List';
import { Sheet } from '../../components/ui/Sheet';
import { NumberStar } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useJuzPlayer } from '../../utils/audio/hooks/juz';
import { useLazyPlayer, usePlayback } from '../../utils/audio/hooks/player';
import { wantsSound } from '../../utils/audio/nowPlaying';
import { DEFAULT_RECORDING_ID } from '../../utils/audio/rules/track';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useOpenReader } from '../../utils/quran/hooks';
import { JUZ_STARTS } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { RowHeading } from './rows';

const JUZS = JUZ_STARTS.map((start, index) => ({ id: `juz-${index + 1}`, number: index + 1, start }));
const JuzPlayer = createContext(/** @type {ReturnType<typeof useJuzPlayer> | null} */ (null));

export function JuzList() {
  const t = useStringsOf(playerStrings);
  const { retry } = useStrings();
  const juzPlayer = useJuzPlayer();
  const { untimed, play, playWhole, dismiss } = juzPlayer;
  return (
    <JuzPlayer value={juzPlayer}>
      <List items={JUZS} Row={JuzRow} rowHeight={79} />
      {untimed && (
        <Sheet title={t.juz.name(untimed)} onClose={dismiss}>
          <Text>{t.juz.untimed(untimed.queue[0])}</Text>
          <Button
            icon="play"
            label={untimed.queue[0].collectionId === DEFAULT_RECORDING_ID ? retry : t.juz.byDefault}
            onPress={() => play(untimed.number, DEFAULT_RECORDING_ID)}
          />
          <Button kind="outlined" label={t.juz.playWhole(untimed.queue)} onPress={() => playWhole(untimed)} />
        </Sheet>
      )}
    </JuzPlayer>
  );
}

/** @param {{ item: (typeof JUZS)[number] }} props */
function JuzRow({ item: { id, number, start } }) {
  const styles = useStyles();
  const t = useStringsOf(quranStrings);
  const openReader = useOpenReader();
  return (
    <View style={styles.row}>
      <Touchable testID={id} onPress={() => openReader(start)} style={styles.body}>
        <RowHeading
          at={start}
          title={t.juz(number)}
          detail={t.reference(start)}
          leading={<NumberStar number={number} />}
        />
      </Touchable>
      <PlayJuz number={number} />
    </View>
  );
}

/** Starts a juz, and pauses or resumes the one in the player. @param {{ number: number }} props */
function PlayJuz({ number }) {
  const t = useStringsOf(playerStrings);
  const colors = useColors();
  const juzPlayer = use(JuzPlayer);
  const player = useLazyPlayer();
  const status = usePlayback((playback) => (playback?.juz?.number === number ? playback.status : undefined));
  const isOn = wantsSound(status);
  const isWaiting = juzPlayer?.waitingFor === number || status === 'loading';
  return (
    <Touchable
      testID={`play-juz-${number}`}
      aria-label={`${isOn ? t.pause : t.play}: ${t.juz.name({ number })}`}
      aria-busy={isWaiting}
      onPress={() => (isOn ? player().pause() : status ? player().resume() : juzPlayer?.play(number))}
      style={centered}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={isOn ? 'pause-circle' : 'play-circle-outline'} size={28} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.xs, ...ruled(colors) },
  body: { flex: 1, paddingVertical: space.sm },
}));
