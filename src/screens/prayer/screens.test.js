import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { importDatabaseFromAssetAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { CITIES } from '../../../scripts/lib/prayerCities';
import { launch } from '../../../test/phone';
import { referenceTest } from '../../../test/reference';
import { openApp, press, settle } from '../../../test/screens';

const installed = () => importDatabaseFromAssetAsync.mock.calls.map(([name]) => name);

async function openIn(city, link) {
  const services = await launch();
  await services.changeSettings(services.settings.restore({ prayer: { city } }));
  return openApp(link);
}

test('launch and the times load no city list, and the screen follows the clock into the next day', async () => {
  jest.setSystemTime(new Date('2016-01-04T23:59+03:00'));
  await openIn(CITIES.makkah, 'prayer');
  expect(screen.getByTestId('prayer-dhuhr')).toHaveTextContent('١٢:٢٥ م');
  expect(screen.getByTestId('time-left')).toHaveTextContent('بعد ٥ ساعات و٣٩ دقيقة');
  await settle(60_000);
  expect(screen.getByTestId('prayer-dhuhr')).toHaveTextContent('١٢:٢٦ م');
  expect(screen.getByTestId('time-left')).toHaveTextContent('بعد ٥ ساعات و٣٨ دقيقة');
  await press('رجوع');
  await settle(5000);
  expect(installed()).not.toContain('cities.db');
});

referenceTest('a refused location says what to do, and a typed city is kept', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_found, refuse) => refuse({ code: 1, message: 'Denied' }));
  await openApp('prayer');
  await press('اختر مدينتك');
  expect(installed()).toContain('cities.db');
  await press('أقرب مدينة إليّ');
  expect(screen.getByText(/^تعذّر تحديد موقعك/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText(/^اسم المدينة/), 'لندن');
  await settle();
  fireEvent.press(screen.getByTestId(`city-${CITIES.london.id}`));
  await settle();
  expect(screen.getByText('لجنة رؤية الهلال')).toBeOnTheScreen();
  expect((await launch()).settings.get().prayer.city).toEqual(CITIES.london);
});

test("the phone's compass finds the qibla from true north, and stops with its screen", async () => {
  const capeTown = {
    name: 'Cape Town',
    latitude: -33.93,
    longitude: 18.42,
    country: 'ZA',
    zone: 'Africa/Johannesburg',
  };
  await openIn(capeTown, 'qibla');
  const send = (sensor, reading) => act(() => sensor.addListener.mock.lastCall[0](reading));
  send(Accelerometer, { x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1 });
  // The qibla is at 23°, and a needle there points 27° west of north.
  const turn = ((23 + 27) * Math.PI) / 180;
  send(Magnetometer, { x: -30 * Math.sin(turn), y: 30 * Math.cos(turn), z: -30 });
  expect(screen.getByTestId('qibla-guidance')).toHaveTextContent(/^القبلة أمامك/);
  await press('رجوع');
  for (const { addListener } of [Accelerometer, Magnetometer]) {
    expect(addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  }
});
