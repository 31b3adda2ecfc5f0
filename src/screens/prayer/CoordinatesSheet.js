import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { LiveText } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { deviceZone } from '../../utils/platform/location';
import { useMinute } from '../../utils/prayer/hooks';
import { NEAR_KM, nearestCity } from '../../utils/prayer/rules/cities';
import { parseDegrees, parsePoint } from '../../utils/prayer/rules/coordinates';
import { isKnownZone, minutesAheadOfDevice } from '../../utils/prayer/rules/zones';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';

const AXES = /** @type {const} */ (['latitude', 'longitude']);

/**
 * A place that is in no list. It takes the country of the nearest city, and that city's clock or the device's.
 * @param {{
 *   cities: import('../../utils/prayer/rules/cities').Cities, typed: Record<(typeof AXES)[number], string>,
 *   onType: (typed: Record<(typeof AXES)[number], string>) => void,
 *   onChoose: (city: import('../../utils/prayer/rules/settings').City) => void, onClose: () => void,
 * }} props
 */
export function CoordinatesSheet({ cities, typed, onType, onChoose, onClose }) {
  const t = useStringsOf(prayerScreenStrings).city;
  const now = useMinute();
  const [hasTried, setTried] = useState(false);
  const [clock, setClock] = useState(/** @type {'city' | 'device'} */ ('city'));
  const point = parsePoint(typed);
  const nearest = point && nearestCity(cities, point);
  const hasTwoClocks = nearest && isKnownZone(nearest.city.zone) && minutesAheadOfDevice(now, nearest.city.zone) !== 0;

  function save() {
    if (!nearest) return setTried(true);
    const { name, country, zone } = nearest.city;
    onChoose({
      id: null,
      name: nearest.km <= NEAR_KM ? t.near(name) : t.ownPlace,
      ...point,
      country,
      zone: hasTwoClocks && clock === 'device' ? deviceZone() : zone,
    });
  }

  return (
    <Sheet title={t.coordinates} onClose={onClose}>
      {AXES.map((axis) => (
        <Field
          key={axis}
          label={t.axes[axis]}
          hint={t.hints[axis]}
          error={hasTried && !point && parseDegrees(typed[axis], axis) === null ? t.errors[axis] : undefined}
          value={typed[axis]}
          maxLength={60}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          onChangeText={(text) => onType({ ...typed, [axis]: text })}
          onSubmitEditing={save}
        />
      ))}
      {nearest && <LiveText variant="emphasis">{t.placed(point, nearest)}</LiveText>}
      {hasTwoClocks && (
        <Segments
          label={t.zone}
          options={{ city: t.cityZone(nearest.city.name), device: t.deviceZone }}
          value={clock}
          onChange={setClock}
        />
      )}
      <Button label={t.save} onPress={save} />
    </Sheet>
  );
}
