import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Speeds } from '../../components/audio/Speeds';
import { column, layout, row, SchemeContext, space } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { FavouriteButton } from '../../components/ui/FavouriteButton';
import { Loaded } from '../../components/ui/Loaded';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { usePlayerMemory, useRemembered } from '../../utils/audio/hooks/player';
import { isFinished } from '../../utils/audio/rules/playback';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useNextPart, useVideo } from '../../utils/video/hooks';
import { watchStrings } from '../../utils/video/strings';
import { Stream } from './Stream';

/** Dark in either theme. @param {{ route: { params: { id: string } } }} props */
export function VideoScreen({ route }) {
  const navigation = useAppNavigation();
  const { back, number } = useStrings();
  const t = useStringsOf(watchStrings);
  const query = useVideo(route.params.id);
  const video = query.data;
  const isShown = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const byline = video && t.byline(video);
  const isRemembered = useRemembered((memory) => !memory.reading());
  return (
    <SchemeContext value="dark">
      <Screen isPlayer>
        <View style={styles.bar}>
          <IconButton icon="arrow-right" label={back} onPress={navigation.goBack} />
          <View style={layout.fill}>
            {video && (
              <Heading variant="strong" numberOfLines={isSideways ? 1 : 2}>
                {number(video.title)}
              </Heading>
            )}
            {byline && !isSideways ? (
              <Text variant="caption" numberOfLines={1}>
                {number(byline)}
              </Text>
            ) : null}
          </View>
          {video && <FavouriteButton type="video" id={video.id} />}
        </View>
        <View style={[layout.fill, { marginBottom: useSafeAreaInsets().bottom }]}>
          <View style={layout.fill}>
            <Loaded query={query}>
              {(found) =>
                found ? (
                  isShown && isRemembered && <Stream key={`${found.id} ${found.url}`} video={found} />
                ) : (
                  <Message icon="link-variant-off" title={t.missing} help={t.missingHelp} />
                )
              }
            </Loaded>
          </View>
          {video && <Controls video={video} isSideways={isSideways} />}
        </View>
      </Screen>
    </SchemeContext>
  );
}

/** @param {{ video: import('../../utils/video/sql').Video, isSideways: boolean }} props */
function Controls({ video, isSideways }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(watchStrings);
  const memory = usePlayerMemory();
  const speed = useRemembered((remembered) => remembered.speed('videoSpeed'));
  const hasEnded = useRemembered((remembered) => isFinished(remembered.progressOf(video)));
  const next = useNextPart(video.id);
  return (
    <View style={[styles.controls, isSideways && styles.sideways]}>
      {next && (
        <View style={isSideways && layout.fill}>
          <Button
            kind={hasEnded ? 'filled' : 'outlined'}
            icon="skip-previous"
            label={isSideways ? t.nextPart : t.next(next.title)}
            onPress={() => navigation.setParams({ id: next.id })}
          />
        </View>
      )}
      <View style={isSideways && layout.fill}>
        <Speeds value={speed} onChange={(chosen) => memory.saveSpeed(chosen, 'videoSpeed')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...row, gap: space.xs, padding: space.xs },
  controls: { ...column, gap: space.md, padding: space.lg },
  sideways: { ...row, paddingVertical: space.xs },
});
