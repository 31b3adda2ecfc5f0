import { View } from 'react-native';
import { useRemembered } from '../../utils/audio/hooks/player';
import { isFinished, knownDuration, resumePoint } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useNetwork, useStore, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { downloadStrings } from '../../utils/downloads/strings';
import { useFontScale } from '../../utils/platform/access';
import { watchStrings } from '../../utils/video/strings';
import { filled, layout, row, ruled, space, themedStyles } from '../theme';
import { FavouriteButton } from '../ui/FavouriteButton';
import { Picture } from '../ui/Picture';
import { NumberStar, Star } from '../ui/Star';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const VIDEO_ROW_HEIGHT = 89;
/** With less room than this at the usual text size, the title goes under the picture. */
const TEXTS_WIDTH = 100;

/** @param {unknown[]} facts */
const joined = (...facts) => facts.filter(Boolean).join('، ');

/**
 * @param {{ item: import('../../utils/video/sql').Video & { part?: number }, action?: import('react').ReactNode }} props
 * With a `part`, it is listed under its series, which it then does not name.
 */
export function VideoRow({ item: video, action }) {
  const styles = useStyles();
  const { number } = useStrings();
  const t = useStringsOf(watchStrings);
  const { clock, spokenDuration } = useStringsOf(playerStrings);
  const { size } = useStringsOf(downloadStrings);
  const { isOnline } = useStore(useNetwork());
  const saved = useRemembered((memory) => memory.progressOf(video));

  const byline = video.part ? '' : number(t.byline(video));
  const duration = video.durationSec ?? knownDuration(saved);
  const bytes = video.sizeBytes && size(video.sizeBytes);
  const place = saved ? resumePoint(saved) : 0;
  const watched = isFinished(saved) && t.watched;
  const detail = joined(duration && clock(duration), bytes, watched, place && t.stoppedAt(clock(place)));
  return (
    <View testID={video.id} style={styles.row}>
      <Touchable
        aria-label={joined(
          t.open(video.title),
          byline,
          duration && spokenDuration(duration),
          bytes,
          watched,
          place && t.unfinished,
        )}
        to={['Video', { id: video.id }]}
        style={styles.body}
      >
        {video.part && !video.thumbUrl ? (
          <NumberStar number={video.part} />
        ) : (
          <Thumbnail url={video.thumbUrl} icon="play" />
        )}
        <View style={[layout.stretch, { flexBasis: TEXTS_WIDTH * useFontScale() }]}>
          <Text color={isOnline ? 'ink' : 'muted'}>{number(video.title)}</Text>
          {byline !== '' && <Text variant="caption">{byline}</Text>}
          {detail !== '' && <Text variant="caption">{detail}</Text>}
        </View>
      </Touchable>
      {action ?? <FavouriteButton type="video" id={video.id} name={number(video.title)} />}
    </View>
  );
}

/** @param {{ url: string | null, icon: import('../ui/Icon').IconName, isLarge?: boolean }} props The icon stands in for the picture. */
export function Thumbnail({ url, icon, isLarge }) {
  const styles = useStyles();
  const { isOnline } = useStore(useNetwork());
  return (
    // A picture that failed offline is asked for again.
    <Picture key={String(isOnline)} url={url} style={[styles.picture, isLarge ? styles.large : styles.small]}>
      <Star icon={isOnline ? icon : 'cloud-off-outline'} {...(isLarge && { size: 84, iconSize: 32 })} />
    </Picture>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, ...ruled(colors) },
  body: { ...row, flex: 1, flexWrap: 'wrap', gap: space.md, paddingVertical: space.sm },
  picture: filled(colors.tint),
  small: { width: 120, height: 72 },
  large: { width: '100%', maxWidth: 400, aspectRatio: 16 / 9 },
}));
