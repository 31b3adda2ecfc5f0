// The practice screens on a phone's components: with a disk that fills up, and with a screen reader.
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { openApp, press, settle } from '../../test/screens';
import { listAttempts } from '../utils/quiz/sql';

const SAVE_FAILED = /^تعذّر الحفظ/;

const refuseWrites = (user, isRefusing) => user.read((db) => db.execAsync(`PRAGMA query_only = ${isRefusing}`));

/** iOS is told to say a change, and Android says that of a live region by itself. */
function expectSaid(text) {
  expect(screen.getByText(text).props.accessibilityLiveRegion).toBe('polite');
  if (Platform.OS === 'ios') expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(text);
}

async function startOneQuestion() {
  const services = await openApp('quiz');
  fireEvent.changeText(await screen.findByLabelText('إلى الآية'), '1');
  await press('الكلمة الناقصة', 'radio');
  await press('ابدأ الاختبار');
  return services;
}

test('a result that could not be saved says so, and is saved by "try again"', async () => {
  const { user } = await startOneQuestion();
  const [choice] = await screen.findAllByTestId('quiz-choice');
  await refuseWrites(user, true);
  fireEvent.press(choice);
  await screen.findByText(SAVE_FAILED);
  await refuseWrites(user, false);
  await press('أعد المحاولة');
  expect(await user.read((db) => listAttempts(db, 9))).toMatchObject([{ total: 1 }]);
});

test('a deed that could not be saved stays in its form', async () => {
  const { user } = await openApp('deeds');
  await press('أضف عملًا');
  fireEvent.changeText(screen.getByLabelText('اسم العمل'), 'ورد');
  await refuseWrites(user, true);
  await press('احفظ');
  await screen.findByText(SAVE_FAILED);
  await refuseWrites(user, false);
  await press('احفظ');
  await press('ورد', 'checkbox');
  await screen.findByText('١٠٠٪');
});

test('a screen reader is taken to the question, hears its gap, and hears the verdict', async () => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await startOneQuestion();
  await settle();
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([view]) => view.props.testID)).toContain(
    'quiz-prompt',
  );
  expect(screen.getByTestId('asked-ayah').props['aria-label']).toMatch(/^الآية ١: [ء-ي ،]*كلمة ناقصة[ء-ي ،]*$/);
  fireEvent.press(screen.getAllByTestId('quiz-choice')[0]);
  await settle();
  expectSaid(screen.getByText(/^إجابة (غير )?صحيحة$/).props.children);
});

test("a screen reader's tap counts once and says the count", async () => {
  await openApp('tasbih');
  fireEvent.press(screen.getByTestId('tasbih-tap'), { nativeEvent: {} });
  await settle();
  expectSaid('١');
});
