import { useRoute } from '@react-navigation/native';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { usePrayerSettings } from '../../utils/prayer/hooks';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';

/**
 * @typedef {object} Place
 * @property {import('../../utils/prayer/rules/settings').City} city
 * @property {import('../../utils/prayer/rules/times').Settings} settings
 * @property {{ city: string }} [link] The route's params, where the city is a link's and not the user's.
 */

/**
 * A screen about the user's city, or the one that its link names. With neither, it asks for one.
 * @param {{ title: string, scrolls?: boolean, Body: import('react').ComponentType<Place> }} props
 */
export function CityPage({ title, scrolls, Body }) {
  const t = useStringsOf(prayerScreenStrings);
  const navigation = useAppNavigation();
  const linkedId = /** @type {{ city?: string } | undefined} */ (useRoute().params)?.city;
  const link = linkedId === undefined ? undefined : { city: linkedId };
  const query = usePrayerSettings(linkedId);
  const hijriOffset = useSetting('hijriOffset');
  function chooseCity() {
    if (link) navigation.setParams({ city: undefined });
    navigation.navigate('City');
  }
  return (
    <Screen title={title} subtitle={query.data?.city?.name} scrolls={scrolls} query={query}>
      {(prayer) =>
        prayer.city ? (
          <Body city={prayer.city} settings={{ prayer, hijriOffset }} link={link} />
        ) : (
          <Message
            inline={scrolls}
            icon="map-marker-outline"
            title={link ? t.unknownCity : t.noCity}
            help={link ? t.unknownCityHelp : t.noCityHelp}
            action={{ label: t.chooseCity, onPress: chooseCity }}
          />
        )
      }
    </Screen>
  );
}
