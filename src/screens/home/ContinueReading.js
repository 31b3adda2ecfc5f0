import { View } from 'react-native';
import { AyahExcerpt } from '../../components/quran/AyahExcerpt';
import { card, centered, filled, layout, row, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useTextAtPlace } from '../../utils/home/hooks';
import { homeStrings } from '../../utils/home/strings';
import { hasAds } from '../../utils/platform/ads';
import { useOpenReader } from '../../utils/quran/hooks';
import { FIRST_AYAH } from '../../utils/quran/rules/quran';
import { ContinueListening } from './ContinueListening';
import { OtherPlaces } from './OtherPlaces';

/** Whatever the user may go on with: the latest place, the other ones, and a track. */
export function ContinueReading() {
  const styles = useStyles();
  const t = useStringsOf(homeStrings);
  const openReader = useOpenReader();
  const place = useStore(useServices().place);
  const at = place ?? FIRST_AYAH;
  const text = useTextAtPlace(place);
  return (
    <View style={styles.card}>
      <Touchable testID="continue-reading" onPress={() => openReader(at)} style={styles.latest}>
        <View style={styles.heading}>
          <View style={layout.stretch}>
            <Text variant="title" style={styles.reference}>
              {t.reference(at)}
            </Text>
            <Text variant="caption">{t.position(at)}</Text>
          </View>
          <View style={styles.action}>
            <Text variant="label" color="onAccent">
              {place ? t.home.continueReading : t.home.startReading}
            </Text>
          </View>
        </View>
        {/* Home may have a banner, and no ayah is shown beside one. */}
        {!hasAds && <AyahExcerpt at={at} text={text} size={20} center />}
      </Touchable>
      <OtherPlaces place={place} />
      <ContinueListening />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: card(colors),
  latest: { paddingHorizontal: space.md, paddingVertical: space.sm },
  heading: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  reference: { fontSize: 20, lineHeight: 36 },
  action: { ...centered, minHeight: 40, paddingHorizontal: space.lg, ...filled(colors.accent) },
}));
