import { View } from 'react-native';
import { AyahExcerpt } from '../../components/quran/AyahExcerpt';
import { card, centered, filled, layout, row, space, TARGET, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { NumberStar } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useTextAtPlace } from '../../utils/home/hooks';
import { homeStrings } from '../../utils/home/strings';
import { hasAds } from '../../utils/platform/ads';
import { useOpenReader } from '../../utils/quran/hooks';
import { FIRST_AYAH } from '../../utils/quran/rules/quran';

export function ContinueReading() {
  const styles = useStyles();
  const t = useStringsOf(homeStrings);
  const openReader = useOpenReader();
  const place = useStore(useServices().place);
  const at = place ?? FIRST_AYAH;
  const text = useTextAtPlace(place);
  return (
    <Touchable testID="continue-reading" onPress={() => openReader(at)} style={styles.card}>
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
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, padding: space.lg, ...card(colors) },
  heading: { ...row, gap: space.md },
  action: { ...row, ...centered, gap: space.sm, minHeight: TARGET, ...filled(colors.accent) },
}));
