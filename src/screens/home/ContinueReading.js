import { View } from 'react-native';
import { AyahExcerpt } from '../../components/quran/AyahExcerpt';
import { card, centered, filled, layout, row, ruledAbove, space, TARGET, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { NumberStar } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useTextAtPlace } from '../../utils/home/hooks';
import { homeStrings } from '../../utils/home/strings';
import { hasAds } from '../../utils/platform/ads';
import { useOpenReader } from '../../utils/quran/hooks';
import { ayahId, FIRST_AYAH, getSurah, isSameAyah } from '../../utils/quran/rules/quran';
import { recentPlaces } from '../../utils/quran/rules/readingPlace';

export function ContinueReading() {
  const styles = useStyles();
  const t = useStringsOf(homeStrings);
  const openReader = useOpenReader();
  const place = useStore(useServices().place);
  const at = place ?? FIRST_AYAH;
  const text = useTextAtPlace(place);
  const earlier = recentPlaces(place).filter((other) => !isSameAyah(other, at));
  return (
    <View style={styles.card}>
      <Touchable testID="continue-reading" onPress={() => openReader(at)} style={styles.latest}>
        <View style={styles.heading}>
          <NumberStar number={at.surah} />
          <View style={layout.fill}>
            <Text variant="title">{t.reference(at)}</Text>
            <Text variant="caption">{t.position(at)}</Text>
          </View>
        </View>
        {/* Home may have a banner, and no ayah is shown beside one. */}
        {!hasAds && <AyahExcerpt at={at} text={text} size={22} center />}
        <View style={styles.action}>
          <Text variant="strong" color="onAccent">
            {place ? t.home.continueReading : t.home.startReading}
          </Text>
          <Icon name="arrow-left" size={20} color="onAccent" />
        </View>
      </Touchable>
      {earlier.length > 0 && (
        <View role="group" aria-label={t.places.earlier} style={styles.earlier}>
          {earlier.map((other) => (
            <Touchable
              key={ayahId(other)}
              testID={`place-${other.surah}-${other.ayah}`}
              aria-label={`${t.home.continueReading}: ${t.reference(other)}`}
              onPress={() => openReader(other)}
              style={styles.place}
            >
              <Text variant="label" color="accent" center>
                {getSurah(other.surah).name}
              </Text>
              <Text variant="caption" center>
                {t.places.ayah(other)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: card(colors),
  latest: { gap: space.md, padding: space.lg },
  // The first rule of each row lies on the card's own edge.
  earlier: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -1 },
  place: { ...centered, flexGrow: 1, padding: space.xs, borderStartWidth: 1, ...ruledAbove(colors) },
  heading: { ...row, gap: space.md },
  action: { ...row, ...centered, gap: space.sm, minHeight: TARGET, ...filled(colors.accent) },
}));
