import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { LiveText, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { logged } from '../../utils/core/log';
import { allowCompass } from '../../utils/platform/compass';
import { useHeading } from '../../utils/prayer/hooks';
import { guidanceFor, qiblaFrom } from '../../utils/prayer/rules/qibla';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';
import { CityPage } from './CityPage';
import { Note } from './Notes';
import { QiblaDial } from './QiblaDial';

export const QiblaScreen = () => (
  <CityPage scrolls title={useStringsOf(prayerScreenStrings).qibla.title} Body={Qibla} />
);

/** @param {import('./CityPage').Place} props */
function Qibla({ city }) {
  const t = useStringsOf(prayerScreenStrings).qibla;
  const { bearing, km } = qiblaFrom(city);
  if (bearing === null) return <Message inline icon="compass-outline" title={t.inMakkah} help={t.inMakkahHelp} />;
  return (
    <View style={styles.page}>
      <View accessible>
        <Text testID="qibla-bearing" variant="display" center>
          {`${t.degrees(Math.round(bearing) % 360)} ${t.towards(bearing)}`}
        </Text>
        <Text variant="caption" center>{`${t.measured}. ${t.distance(km)}.`}</Text>
      </View>
      <Compass {...{ bearing, city }} />
    </View>
  );
}

/** @param {{ bearing: number, city: import('../../utils/prayer/rules/settings').City }} props */
function Compass({ bearing, city }) {
  const t = useStringsOf(prayerScreenStrings).qibla;
  const { width, height } = useWindowDimensions();
  const reading = useHeading(city);
  const [hasAsked, setAsked] = useState(false);
  const mayAsk = reading === null && allowCompass !== undefined && !hasAsked;
  // The sensors give the heading of the device's top, which is then not the screen's.
  const heading = reading !== null && width > height ? 'sideways' : reading;
  const state = typeof heading === 'number' ? guidanceFor(heading, bearing) : (heading ?? 'none');
  const isLive = typeof heading === 'number';

  async function ask() {
    await allowCompass?.().catch(logged('allow the compass'));
    setAsked(true);
  }

  return (
    <>
      <View style={heading !== null && !isLive && styles.stopped}>
        <QiblaDial bearing={bearing} heading={isLive ? heading : 0} isFacing={state === 'facing'} north={t.north} />
      </View>
      <LiveText testID="qibla-guidance" variant={isLive ? 'title' : 'body'} center>
        {mayAsk ? t.notAllowedYet : t.states[state]}
      </LiveText>
      {reading !== null && <Note icon="information-outline">{t.caution}</Note>}
      {mayAsk && <Button kind="outlined" label={t.allow} onPress={ask} />}
    </>
  );
}

const styles = StyleSheet.create({ page: { gap: space.lg, paddingTop: space.lg }, stopped: { opacity: 0.3 } });
