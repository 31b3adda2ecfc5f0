import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button';
import { FavouriteButton } from '../../components/FavouriteButton';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { Speeds } from '../../components/Speeds';
import { Heading, Text } from '../../components/Text';
import { column, row, SchemeContext, space } from '../../components/theme';
import { readNextPart, readVideo } from '../../utils/data/videos';
import { isFinished } from '../../utils/domain/playback';
import { useRemembered } from '../../utils/hooks/player';
import { useContent } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useService, useStrings, useStringsOf } from '../../utils/hooks/services';
import { watchStrings } from '../../utils/i18n/watch';
import { createPlayerMemory } from '../../utils/services/playerMemory';
import { Stream } from './Stream';

/** Dark in either theme. @param {{ route: { params: { id: string } } }} props */
export function VideoScreen({ route }) {
  const navigation = useAppNavigation();
  const { back, number } = useStrings();
  const t = useStringsOf(watchStrings);
  const query = useContent('catalog', readVideo, route.params.id);
  const video = query.value;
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
          <View style={styles.fill}>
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
        <View style={[styles.fill, { marginBottom: useSafeAreaInsets().bottom }]}>
          <View style={styles.fill}>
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

/** @param {{ video: import('../../utils/data/videos').Video, isSideways: boolean }} props */
function Controls({ video, isSideways }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(watchStrings);
  const memory = useService(createPlayerMemory);
  const speed = useRemembered((remembered) => remembered.speed('videoSpeed'));
  const hasEnded = useRemembered((remembered) => isFinished(remembered.progressOf(video)));
  const next = useContent('catalog', readNextPart, video.id).value;
  return (
    <View style={[styles.controls, isSideways && styles.sideways]}>
      {next && (
        <View style={isSideways && styles.fill}>
          <Button
            kind={hasEnded ? 'filled' : 'outlined'}
            icon="skip-previous"
            label={isSideways ? t.nextPart : t.next(next.title)}
            onPress={() => navigation.setParams({ id: next.id })}
          />
        </View>
      )}
      <View style={isSideways && styles.fill}>
        <Speeds value={speed} onChange={(chosen) => memory.saveSpeed(chosen, 'videoSpeed')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...row, gap: space.xs, padding: space.xs },
  fill: { flex: 1 },
  controls: { ...column, gap: space.md, padding: space.lg },
  sideways: { ...row, paddingVertical: space.xs },
});
