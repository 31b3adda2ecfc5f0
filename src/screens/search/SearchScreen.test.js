// The screen with the phone's adapters, which the browser tests never load.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { layOutLists, openApp, settle } from '../../../test/screens';

const linkTo = (text) => `search?q=${encodeURIComponent(text)}`;

test('follows a link, then typing, then another link', async () => {
  await openApp(linkTo('الصمد'));
  await settle();
  expect(screen.getByTestId('result-112:2')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue('الصمد'), 'الكوثر');
  await settle();
  expect(screen.getByTestId('result-108:1')).toBeOnTheScreen();
  expect(screen.queryByTestId('result-112:2')).toBeNull();

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: `qurancompanion://${linkTo('الصمد')}` }));
  await settle();
  expect(screen.getByDisplayValue('الصمد')).toBeOnTheScreen();
  expect(screen.getByTestId('result-112:2')).toBeOnTheScreen();
});

const box = () => screen.getByLabelText('ابحث في القرآن والكتب');
const recent = () =>
  screen.queryAllByTestId('recent-search').map((row) => within(row).getByText(/[ء-ي]/).props.children);

async function type(text) {
  fireEvent.changeText(box(), text);
  await settle();
}

async function press(target) {
  fireEvent.press(typeof target === 'string' ? screen.getByRole('button', { name: target }) : target);
  await settle();
}

test('a search that was used is offered after a kill, until it is cleared', async () => {
  await openApp('search');
  await type('الكوثر');
  fireEvent(box(), 'submitEditing');
  await type('لم يفتح منها شيء');
  await type('الصمد');
  await press(screen.getByTestId('result-112:2'));

  screen.unmount();
  const services = await openApp('search');
  expect(recent()).toEqual(['الصمد', 'الكوثر']);
  await press('امسح السجل');
  expect([recent(), await AsyncStorage.getItem('recentSearches')]).toEqual([[], null]);
  await act(services.undo.undoLatest);
  await press('الكوثر');
  expect(screen.getByTestId('result-108:1')).toBeOnTheScreen();
});

test('"clear all my data" forgets the searches, also where search was not opened', async () => {
  await AsyncStorage.setItem('recentSearches', '["الصمد"]');
  const services = await openApp();
  await act(services.clearAllData);
  expect(await AsyncStorage.getItem('recentSearches')).toBeNull();
});

test.each([
  ['{"a":1}', []],
  ['[1, null, "", "الصمد", "الصمد"]', ['الصمد']],
])('stored searches %s are read as %j', async (stored, offered) => {
  await AsyncStorage.setItem('recentSearches', stored);
  await openApp('search');
  expect(recent()).toEqual(offered);
});

test('Enter goes to a numbered place, and one out of range is explained', async () => {
  await openApp('search');
  await type('الجزء 31');
  expect(screen.getByText('أجزاء المصحف من ١ إلى ٣٠.')).toBeOnTheScreen();
  await type('الجزء ٣٠');
  expect(screen.getByTestId('go-to-juz:30')).toHaveTextContent(/سورة النبأ/);
  fireEvent(box(), 'submitEditing');
  await settle();
  await layOutLists();
  expect(screen.getByTestId('ayah-78-1')).toBeOnTheScreen();
});
