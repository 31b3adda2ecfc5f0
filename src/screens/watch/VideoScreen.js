import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { FavouriteButton } from '../../components/FavouriteButton';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { row, SchemeContext, space } from '../../components/theme';
import { readVideo } from '../../utils/data/videos';
import { useContent } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { watchStrings } from '../../utils/i18n/watch';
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
            {video?.speaker && !isSideways ? (
              <Text variant="caption" numberOfLines={1}>
                {video.speaker}
              </Text>
            ) : null}
          </View>
          {video && <FavouriteButton type="video" id={video.id} />}
        </View>
        <View style={[styles.fill, { marginBottom: useSafeAreaInsets().bottom }]}>
          <Loaded query={query}>
            {(found) =>
              found ? (
                isShown && <Stream key={found.url} url={found.url} />
              ) : (
                <Message icon="link-variant-off" title={t.missing} help={t.missingHelp} />
              )
            }
          </Loaded>
        </View>
      </Screen>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ bar: { ...row, gap: space.xs, padding: space.xs }, fill: { flex: 1 } });
