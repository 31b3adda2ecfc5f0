import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { connectTo } from '../../test/netInfo';
import { layOutLists, openApp, press, settle } from '../../test/screens';
import { ayahId } from '../utils/quran/rules/quran';
import { recentPlaces } from '../utils/quran/rules/readingPlace';

const idsIn = (place) => recentPlaces(place.get()).map(ayahId);

async function follow(link) {
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  act(() => onLink({ url: `qurancompanion://${link}` }));
  await settle();
}
const turnTo = (state) =>
  act(() => AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener(state)));

test('half a minute in front makes a place, and time in the background or on a visit does not', async () => {
  const { place } = await openApp('quran/2/100');
  await settle(30_000);
  await follow('quran/36/5?visit=1');
  await settle(60_000);
  await follow('quran/18/10');
  await turnTo('background');
  await settle(60_000);
  expect([ayahId(place.get()), idsIn(place)]).toEqual(['18:10', ['2:100']]);
  await turnTo('active');
  await settle(30_000);
  expect(idsIn(place)).toEqual(['18:10', '2:100']);
});

test('"continue from here" makes a place at once, and Home leads back to the one before', async () => {
  await AsyncStorage.setItem('readingPlace', '{"surah":2,"ayah":100,"updatedAt":1}');
  const { place } = await openApp('quran/112/2?visit=1');
  await press('تابع من هنا');
  await press('رجوع');
  await press('تابع القراءة: سورة البقرة، الآية ١٠٠');
  expect(screen.getByText('الجزء ١، صفحة ١٥')).toBeOnTheScreen();
  expect(idsIn(place)).toEqual(['2:100', '112:2']);
});

test('offline, a juz that is not downloaded says so', async () => {
  await openApp('quran');
  await act(() => connectTo('none'));
  await press('الأجزاء', 'radio');
  await layOutLists();
  fireEvent.press(screen.getByTestId('play-juz-2'));
  await settle();
  expect(await screen.findByText(/هذا الجزء غير متاح دون اتصال/)).toBeOnTheScreen();
});
