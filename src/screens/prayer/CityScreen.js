import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { FilterBox } from '../../components/ui/FilterBox';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { logged } from '../../utils/core/log';
import { scrollerProps } from '../../utils/platform/access';
import { locate } from '../../utils/platform/location';
import { useChangePrayer, useCities, useNearestCity } from '../../utils/prayer/hooks';
import { findCities, keysOf, largestIn, NEAR_KM } from '../../utils/prayer/rules/cities';
import { parsePair } from '../../utils/prayer/rules/coordinates';
import { isKnownZone } from '../../utils/prayer/rules/zones';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';
import { CoordinatesSheet } from './CoordinatesSheet';

/** @typedef {import('../../utils/prayer/rules/cities').Found} Found */

const LONGEST_NAME = 100;

export function CityScreen() {
  const { city: t, chooseCity } = useStringsOf(prayerScreenStrings);
  const navigation = useAppNavigation();
  const country = useServices().country();
  const { bottom } = useSafeAreaInsets();
  const chosen = useSetting('prayer').city;
  const change = useChangePrayer();
  const query = useCities();
  const findNearest = useNearestCity();
  const [text, setText] = useState('');
  const searched = useDeferredValue(text).trim();
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState(/** @type {{ message: string, offered?: Found } | null} */ (null));
  // Kept here, so that closing the sheet loses nothing.
  const [coordinates, setCoordinates] = useState(
    chosen?.id === null
      ? { latitude: String(chosen.latitude), longitude: String(chosen.longitude) }
      : { latitude: '', longitude: '' },
  );
  const [isTypingCoordinates, setTypingCoordinates] = useState(false);

  /** @param {Found['city']} city */
  function choose(city) {
    setTypingCoordinates(false);
    if (!isKnownZone(city.zone)) return setProblem({ message: t.unknownZone });
    change({ city });
    navigation.goBack();
  }

  async function chooseNearest() {
    // Not `disabled`, which would drop the focus.
    if (isLocating) return;
    setLocating(true);
    setProblem(null);
    const nearest = await locate().then(findNearest).catch(logged('find the nearest city', null));
    setLocating(false);
    // The user may have chosen another, or left, while the device was looking.
    if (!navigation.isFocused()) return;
    if (!nearest) setProblem({ message: t.notLocated });
    else if (nearest.km <= NEAR_KM) choose(nearest.city);
    else setProblem({ message: t.tooFar(nearest.city.name, nearest.km), offered: nearest });
  }

  function typeCoordinates() {
    if (parsePair(text)) setCoordinates({ latitude: text, longitude: '' });
    setTypingCoordinates(true);
  }

  return (
    <Screen title={chooseCity}>
      <View style={[layout.gutters, styles.search]}>
        <FilterBox
          label={t.search}
          value={text}
          maxLength={LONGEST_NAME}
          // Readies the search while the keyboard opens.
          onFocus={() => query.data && keysOf(query.data)}
          onChange={(typed) => {
            setText(typed);
            setProblem(null);
          }}
        />
      </View>
      <ScrollView
        {...scrollerProps}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[layout.gutters, { paddingBottom: bottom + space.lg }]}
      >
        {searched === '' && (
          <View style={[layout.buttons, styles.ways]}>
            <Button grow icon="crosshairs-gps" label={isLocating ? t.locating : t.nearest} onPress={chooseNearest} />
            <Button grow kind="outlined" label={t.coordinates} onPress={typeCoordinates} />
          </View>
        )}
        {problem && <ErrorText>{problem.message}</ErrorText>}
        <Loaded inline query={query}>
          {(cities) => {
            const listed = searched ? findCities(cities, searched) : largestIn(cities, chosen?.country || country);
            const found = problem?.offered ? [problem.offered] : listed;
            return found.length === 0 && searched ? (
              <Message
                inline
                icon="map-marker-outline"
                title={t.none}
                help={t.noneHelp}
                action={{ label: t.coordinates, onPress: typeCoordinates }}
              />
            ) : (
              found.map((each) => (
                <ListRow
                  key={each.city.id}
                  testID={`city-${each.city.id}`}
                  title={each.city.name}
                  detail={t.detail(each)}
                  trailing={each.city.id === chosen?.id && <Icon name="check" />}
                  onPress={() => choose(each.city)}
                />
              ))
            );
          }}
        </Loaded>
      </ScrollView>
      {isTypingCoordinates && query.data && (
        <CoordinatesSheet
          cities={query.data}
          typed={coordinates}
          onType={setCoordinates}
          onChoose={choose}
          onClose={() => setTypingCoordinates(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.md }, ways: { paddingBottom: space.sm } });
