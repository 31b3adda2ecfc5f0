import { View } from 'react-native';
import { filled, layout, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { minutesAheadOfDevice } from '../../utils/prayer/rules/zones';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';

/** @param {{ icon: import('../../components/ui/Icon').IconName, children: string, testID?: string }} props */
export function Note({ icon, children, testID }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color="gold" />
      <Text testID={testID} variant="caption" color="ink" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}

/** Says so where the city's clock is not the device's. @param {{ city: import('./CityPage').Place['city'], at: number }} props */
export function ZoneNote({ city, at }) {
  const t = useStringsOf(prayerScreenStrings);
  const ahead = minutesAheadOfDevice(at, city.zone);
  return ahead === 0 ? null : (
    <Note testID="zone-note" icon="clock-outline">
      {t.otherZone(city.name, ahead)}
    </Note>
  );
}

const useStyles = themedStyles((colors) => ({
  note: { flexDirection: 'row', gap: space.sm, padding: space.md, ...filled(colors.tint) },
}));
