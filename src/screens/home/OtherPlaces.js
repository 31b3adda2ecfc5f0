import { View } from 'react-native';
import { centered, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useLatestBookmarks } from '../../utils/home/hooks';
import { homeStrings } from '../../utils/home/strings';
import { useOpenReader } from '../../utils/quran/hooks';
import { getSurah, isSameAyah } from '../../utils/quran/rules/quran';
import { recentPlaces } from '../../utils/quran/rules/readingPlace';

/** As many as fit one line of a phone. */
const MOST_SHOWN = 5;

/**
 * The earlier places, and the newest bookmarks in the room that they leave.
 * @param {{ place: import('../../utils/quran/rules/readingPlace').ReadingPlace | null }} props
 */
export function OtherPlaces({ place }) {
  const styles = useStyles();
  const t = useStringsOf(homeStrings);
  const openReader = useOpenReader();
  const earlier = recentPlaces(place).filter((other) => place && !isSameAyah(other, place));
  const marked = useLatestBookmarks().filter((at) => ![place, ...earlier].some((one) => one && isSameAyah(one, at)));
  const shown = [...earlier, ...marked].slice(0, MOST_SHOWN);
  if (shown.length === 0) return null;
  return (
    <View role="group" aria-label={t.home.otherPlaces} style={styles.places}>
      {shown.map((at, index) => {
        const isBookmark = index >= earlier.length;
        const id = `${isBookmark ? 'marked' : 'place'}-${at.surah}-${at.ayah}`;
        return (
          <Touchable
            key={id}
            testID={id}
            aria-label={`${isBookmark ? t.home.openBookmark : t.home.continueReading}: ${t.reference(at)}`}
            onPress={() => openReader(at, { visit: isBookmark })}
            style={styles.place}
          >
            {isBookmark && <Icon name="bookmark" size={14} color="ornament" />}
            <View>
              <Text variant="label" color="accent" center>
                {getSurah(at.surah).name}
              </Text>
              <Text variant="caption" center style={styles.ayah}>
                {t.places.ayah(at)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The first rule of each row lies on the card's own edge.
  places: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -1 },
  place: {
    ...row,
    ...centered,
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: space.xs,
    borderStartWidth: 1,
    ...ruledAbove(colors),
  },
  ayah: { fontSize: 12, lineHeight: 18 },
}));
