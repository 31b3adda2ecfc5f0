import { View } from 'react-native';
import { useAppNavigation } from '../utils/hooks/routes';
import { useService, useStore, useStrings, useStringsOf } from '../utils/hooks/services';
import { playerStrings } from '../utils/i18n/player';
import { watchStrings } from '../utils/i18n/watch';
import { useFontScale } from '../utils/platform/access';
import { createNetwork } from '../utils/services/network';
import { FavouriteButton } from './FavouriteButton';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Star } from './Star';
import { Text } from './Text';
import { RADIUS, row, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

export const VIDEO_ROW_HEIGHT = 97;
/** With less room than this at the usual text size, the title goes under the picture. */
const TEXTS_WIDTH = 100;

/** @param {{ item: import('../utils/data/videos').Video, action?: import('react').ReactNode }} props */
export function VideoRow({ item: video, action }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { number } = useStrings();
  const t = useStringsOf(watchStrings);
  const { clock, spokenDuration } = useStringsOf(playerStrings);
  const { isOnline } = useStore(useService(createNetwork));
  return (
    <View testID={video.id} style={styles.row}>
      <Touchable
        aria-label={[t.open(video.title), video.speaker, video.durationSec && spokenDuration(video.durationSec)]
          .filter(Boolean)
          .join('، ')}
        onPress={() => navigation.navigate('Video', { id: video.id })}
        style={styles.body}
      >
        <View>
          {/* A picture that failed offline is asked for again. */}
          <Picture key={String(isOnline)} url={video.thumbUrl} style={styles.thumbnail}>
            <Star>
              <Icon name={isOnline ? 'play' : 'cloud-off-outline'} size={20} />
            </Star>
          </Picture>
          {video.durationSec ? (
            <Text variant="label" color="onBinding" maxFontSizeMultiplier={1.4} style={styles.duration}>
              {clock(video.durationSec)}
            </Text>
          ) : null}
        </View>
        <View style={[styles.texts, { flexBasis: TEXTS_WIDTH * useFontScale() }]}>
          <Text color={isOnline ? 'ink' : 'muted'}>{number(video.title)}</Text>
          {video.speaker ? <Text variant="caption">{video.speaker}</Text> : null}
        </View>
      </Touchable>
      {action ?? <FavouriteButton type="video" id={video.id} name={number(video.title)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, borderBottomWidth: 1, borderColor: colors.line },
  body: { ...row, flex: 1, flexWrap: 'wrap', gap: space.md, paddingVertical: space.md },
  thumbnail: { width: 120, height: 72, borderRadius: RADIUS, backgroundColor: colors.tint },
  duration: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    paddingHorizontal: space.xs,
    borderTopStartRadius: RADIUS,
    borderBottomEndRadius: RADIUS,
    backgroundColor: colors.binding,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
