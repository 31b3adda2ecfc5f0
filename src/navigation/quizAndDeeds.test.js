// Both features on a phone's components, with a disk that fills up.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launch } from '../../test/phone';
import { listAttempts } from '../utils/data/quiz';
import { App } from './App';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const SAVE_FAILED = /^تعذّر الحفظ/;

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function open(link) {
  const services = await launch();
  Linking.getInitialURL.mockResolvedValue(`qurancompanion://${link}`);
  render(<App services={services} />);
  const refuseWrites = (isRefusing) => services.user.read((db) => db.execAsync(`PRAGMA query_only = ${isRefusing}`));
  return { user: services.user, refuseWrites };
}

test('a result that could not be saved says so, and is saved by "try again"', async () => {
  const { user, refuseWrites } = await open('quiz');
  fireEvent.changeText(await screen.findByLabelText('إلى الآية'), '1');
  fireEvent.press(screen.getByRole('radio', { name: 'الكلمة الناقصة' }));
  await press('ابدأ الاختبار');
  const [choice] = await screen.findAllByTestId('quiz-choice');
  await refuseWrites(true);
  fireEvent.press(choice);
  await screen.findByText(SAVE_FAILED);
  await refuseWrites(false);
  await press('أعد المحاولة');
  await waitFor(async () => expect(await user.read((db) => listAttempts(db, 9))).toMatchObject([{ total: 1 }]));
});

test('a deed that could not be saved stays in its form', async () => {
  const { refuseWrites } = await open('deeds');
  await press('أضف عملك الأول');
  fireEvent.changeText(screen.getByLabelText('اسم العمل'), 'ورد');
  await refuseWrites(true);
  await press('احفظ');
  await screen.findByText(SAVE_FAILED);
  await refuseWrites(false);
  await press('احفظ');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'ورد' }));
  await screen.findByText('١٠٠٪');
});
