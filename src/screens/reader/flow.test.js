// Flowing text with the phone's adapters, which the browser tests never load.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { layOutLists, openApp, press, settle } from '../../../test/screens';
import { createSpanRuler } from '../../utils/platform/spans';

const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.find(([name]) => name === 'screenReaderChanged');

/** The host Texts that hold an ayah, from the innermost out. A phone draws the last, and speaks it as one thing. */
function textsAround(id) {
  const texts = [];
  for (let node = screen.getByTestId(id); node; node = node.parent) if (node.type === 'Text') texts.push(node);
  return texts;
}

test('ayahs share a justified paragraph, and a press on each opens its own sheet', async () => {
  await openApp('quran/112');
  const paragraph = textsAround('ayah-112-1').at(-1);
  expect(within(paragraph).getAllByTestId(/^ayah-/)).toHaveLength(4);
  // A phone aligns a paragraph by its first letter's style.
  expect(screen.getByTestId('ayah-112-1')).toHaveStyle({ textAlign: 'justify' });
  fireEvent.press(screen.getByTestId('ayah-112-3'));
  await settle();
  expect(screen.getByText('سورة الإخلاص، الآية ٣')).toBeOnTheScreen();
});

test('while a screen reader is on, each ayah is a button of its own', async () => {
  await openApp('quran/112');
  act(() => onChange(true));
  await layOutLists();
  const buttons = screen
    .getAllByRole('button', { name: /^الآية/ })
    .filter((one) => within(one).queryByTestId(/^ayah-112/));
  expect(buttons.map(({ type }) => type)).toEqual(['View', 'View', 'View', 'View']);
  expect(textsAround('ayah-112-2')).toHaveLength(1);
  act(() => onChange(false));
  await layOutLists();
  expect(textsAround('ayah-112-2').length).toBeGreaterThan(1);
});

test('a surah shows without waiting for the next, and offers a way on if that cannot be read', async () => {
  const { quran } = await openApp();
  const load = quran.load;
  const next = {};
  jest
    .spyOn(quran, 'load')
    .mockImplementation((surah, ...rest) =>
      surah === 2 ? new Promise((_, reject) => (next.fail = reject)) : load(surah, ...rest),
    );
  fireEvent.press(screen.getByTestId('continue-reading'));
  await settle();
  await layOutLists();
  await settle();
  expect(screen.getByTestId('ayah-1-7')).toBeOnTheScreen();
  expect(screen.queryByText(/السورة التالية/)).toBeNull();

  await act(async () => next.fail(new Error('busy')));
  await press('السورة التالية: البقرة');
  await layOutLists();
  expect(screen.getByTestId('ayah-2-1')).toBeOnTheScreen();
});

test('the lines that a phone reports say where each span lies', () => {
  const ruler = createSpanRuler();
  expect(ruler.measure('text')).toBeUndefined();
  const lines = ['aa bb ', 'bb bb ', 'ccc d ', 'ddd'].map((text) => ({ text }));
  ruler.textProps('text', [2, 8, 3, 5]).onTextLayout({ nativeEvent: { lines } });
  expect(ruler.measure('text')).toEqual([
    { top: 0, bottom: 0.25 },
    { top: 0, bottom: 0.5 },
    { top: 0.5, bottom: 0.75 },
    { top: 0.5, bottom: 1 },
  ]);
});
