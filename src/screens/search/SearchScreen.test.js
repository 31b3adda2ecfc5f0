// The screen with the phone's adapters, which the browser tests never load.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launch } from '../../../test/phone';
import { layOutLists } from '../../../test/screens';
import { App } from '../../navigation/App';

async function settle() {
  for (let step = 0; step < 3; step += 1) await layOutLists();
}

const linkTo = (text) => `qurancompanion://search?q=${encodeURIComponent(text)}`;

test('follows a link, then typing, then another link', async () => {
  Linking.getInitialURL.mockResolvedValue(linkTo('الصمد'));
  render(<App services={await launch()} />);
  await settle();
  expect(screen.getByTestId('result-112:2')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue('الصمد'), 'الكوثر');
  await settle();
  expect(screen.getByTestId('result-108:1')).toBeOnTheScreen();
  expect(screen.queryByTestId('result-112:2')).toBeNull();

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: linkTo('الصمد') }));
  await settle();
  expect(screen.getByDisplayValue('الصمد')).toBeOnTheScreen();
  expect(screen.getByTestId('result-112:2')).toBeOnTheScreen();
});
