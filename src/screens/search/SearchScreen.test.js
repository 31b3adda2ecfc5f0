// The screen with the phone's adapters, which the browser tests never load.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, settle } from '../../../test/screens';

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
