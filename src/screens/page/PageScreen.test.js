import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { PixelRatio } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp, press, settle } from '../../../test/screens';

const UNSEEN_TOO = { includeHiddenElements: true };
const isOnPage = () => screen.queryByLabelText('الصفحة التالية') !== null;

test('a swipe to the right turns on, and the page becomes the place', async () => {
  const { place } = await openApp('page/42');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('line-42-1', UNSEEN_TOO)).toHaveTextContent(/^۞/);
  const swipe = [{ translationX: 0 }, { translationX: 120, velocityX: 0 }];
  await act(async () => fireGestureHandler(getByGestureTestId('turn-page'), swipe));
  await settle();
  expect(screen.getByText('الجزء ٣، صفحة ٤٣')).toBeOnTheScreen();
  expect(place.get()).toMatchObject({ surah: 2, ayah: 257 });
});

test("a screen reader gets the open page's ayahs whole and in order, and opens one", async () => {
  await openApp('page/604');
  const spoken = screen
    .getAllByLabelText(/^(الآية|سورة)/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  expect(spoken).toHaveLength(3 + 4 + 5 + 6);
  expect(spoken.slice(0, 3)).toEqual(['سورة الإخلاص', 'الآية ١: قل هو الله أحد', 'الآية ٢: الله الصمد']);
  fireEvent(screen.getByLabelText('الآية ٢: الله الصمد'), 'accessibilityTap');
  await settle();
  expect(screen.getByText('سورة الإخلاص، الآية ٢')).toBeVisible();
});

test('a finger on a number opens its ayah, and on a word hides the bars', async () => {
  await openApp('page/1');
  async function tap(text) {
    const [word] = screen.getAllByText(text, UNSEEN_TOO);
    expect(word.props.onStartShouldSetResponder()).toBe(false);
    const [spread] = screen.getAllByTestId('spread', UNSEEN_TOO);
    for (const event of ['pressIn', 'press']) fireEvent(spread, event, { nativeEvent: {} });
    await settle();
  }
  await tap('ٱلۡحَمۡدُ');
  expect(isOnPage()).toBe(false);
  await press('أظهر الأزرار');
  await tap('٥');
  expect(screen.getByText('سورة الفاتحة، الآية ٥')).toBeVisible();
});

test.each([
  [1, true],
  [1.5, false],
])('with system text at %d times its size, a new install starts on the page: %s', async (scale, startsOnPage) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
  await openApp();
  await press(/ابدأ القراءة/);
  expect(isOnPage()).toBe(startsOnPage);
});
