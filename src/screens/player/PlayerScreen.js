import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DownloadButton } from '../../components/audio/DownloadButton';
import { UnfinishedDrill } from '../../components/audio/UnfinishedDrill';
import { column, layout, row, space } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { FavouriteButton } from '../../components/ui/FavouriteButton';
import { ErrorText } from '../../components/ui/Field';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { useLazyPlayer, usePlayback } from '../../utils/audio/hooks/player';
import { hasFailed } from '../../utils/audio/nowPlaying';
import { playerStrings } from '../../utils/audio/strings/player';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { useFontScale } from '../../utils/platform/access';
import { useOpenReader } from '../../utils/quran/hooks';
import { ContinueListening } from '../home/ContinueListening';
import { ChangeReciter } from './ChangeReciter';
import { Cover } from './Cover';
import { DrillPlace } from './DrillPlace';
import { Options } from './Options';
import { SeekBar } from './SeekBar';
import { Transport } from './Transport';

/** @typedef {import('../../utils/audio/nowPlaying').Playback} Playback */

const LARGE_TEXT_SCALE = 1.4;
/** With less room than this at the usual text size, the buttons go under the titles. */
const TITLES_WIDTH = 136;

export function PlayerScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(playerStrings);
  const playback = usePlayback((current) => current);
  if (playback) return <Player playback={playback} />;

  const browse = { label: t.browse, onPress: () => navigation.popTo('Tabs', { screen: 'Listen' }) };
  return (
    <Screen scrolls title={t.title}>
      <Message inline icon="headphones" title={t.empty} help={t.emptyHelp} action={browse} />
      <UnfinishedDrill />
      <ContinueListening />
    </Screen>
  );
}

/** @param {{ playback: Playback }} props */
function Player({ playback }) {
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const openReader = useOpenReader();
  const { bottom } = useSafeAreaInsets();
  const { track, status, ayah, drill, juz, savedPlace } = playback;
  const { surah } = track;
  const isLarge = useFontScale() > LARGE_TEXT_SCALE;

  const actions = surah && (
    <IconButton
      icon="book-open-page-variant-outline"
      label={t.openInReader}
      onPress={() => openReader({ surah, ayah: ayah || track.firstAyah || 1 }, { visit: true })}
    />
  );
  return (
    <Screen isPlayer title={t.title} actions={actions}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
        <Cover playback={playback} />
        {!isLarge && <About playback={playback} />}
        {hasFailed(status) && <ErrorText>{t[status]}</ErrorText>}
        {drill && <DrillPlace drill={drill} />}
        {juz && (
          <View>
            <View style={row}>
              <Text variant="overline" style={layout.fill}>
                {t.juz.playing(juz)}
              </Text>
              {!juz.isWhole && <Button kind="plain" label={t.juz.end} onPress={() => player().endJuz()} />}
            </View>
            {juz.isWhole && <Text variant="caption">{t.juz.wholeHelp}</Text>}
          </View>
        )}
        {savedPlace > 0 && !juz && !drill && (
          <Button
            kind="outlined"
            icon="history"
            label={t.toSavedPlace(savedPlace)}
            onPress={() => player().seek(savedPlace)}
          />
        )}
        <View>
          <SeekBar />
          <Transport playback={playback} />
        </View>
        {/* Large titles would push the pause button off a small screen. */}
        {isLarge && <About playback={playback} />}
        <Options playback={playback} />
      </ScrollView>
    </Screen>
  );
}

/** @param {{ playback: Playback }} props */
function About({ playback }) {
  const { track } = playback;
  const title = useStringsOf(playerStrings).titleOf(track);
  const live = useLive(`${title}، ${track.speaker}`);
  return (
    <View style={styles.about}>
      <View {...live} style={[layout.stretch, { flexBasis: TITLES_WIDTH * useFontScale() }]}>
        <Heading>{title}</Heading>
        <Text color="muted">{track.speaker}</Text>
      </View>
      <View style={row}>
        {track.kind === 'recitation' && track.surah && <ChangeReciter playback={playback} surah={track.surah} />}
        <DownloadButton track={track} />
        <FavouriteButton type="track" id={track.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg },
  about: { ...row, flexWrap: 'wrap' },
});
