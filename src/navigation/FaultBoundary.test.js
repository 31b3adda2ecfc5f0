import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { faults, openApp, press } from '../../test/screens';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { IndexScreen } from '../screens/quran/IndexScreen';

jest.mock('../screens/calendar/CalendarScreen');
jest.mock('../screens/quran/IndexScreen');

const FAILED = 'تعذّر عرض هذه الصفحة';
const fail = () => {
  throw new Error('A fault while drawing');
};

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a screen that throws shows a way back, and its details can be copied', async () => {
  CalendarScreen.mockImplementation(fail);
  await openApp('calendar');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  await press(/انسخ تفاصيل الأعطال/);
  expect(Clipboard.setString).toHaveBeenCalledWith(expect.stringContaining('draw a screen (1x): Error: A fault while'));
  await press('رجوع');
  expect(screen.getByTestId('hijri-date')).toBeOnTheScreen();
  faults.mockClear();
});

test('a tab that throws keeps the other tabs, and can be tried again', async () => {
  IndexScreen.mockImplementation(fail);
  await openApp('quran');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(screen.getByLabelText('الرئيسية')).toBeOnTheScreen();
  IndexScreen.mockImplementation(jest.requireActual('../screens/quran/IndexScreen').IndexScreen);
  await press('أعد المحاولة');
  expect(screen.getByText('القرآن الكريم')).toBeOnTheScreen();
  faults.mockClear();
});
