import { renderCount } from '../../../test/renders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import { openApp, press, settle } from '../../../test/screens';
import { pageRange } from '../../utils/hifz/rules/known';
import { WHOLE_AYAH } from '../../utils/hifz/rules/slips';
import { createHifz } from '../../utils/hifz/service';

const UNSEEN_TOO = { includeHiddenElements: true };
const button = (name) => screen.getByRole('button', { name });
const marks = (kind) => screen.queryAllByTestId(kind, UNSEEN_TOO).length;
const said = () => screen.getAllByRole('status').map(({ props }) => props.children);
const rows = ({ user }, sql) => user.read((db) => db.getAllAsync(sql, []));
const words = () => screen.UNSAFE_root.findAll(({ type, props }) => type === 'Text' && props.onStartShouldSetResponder);
const hiddenCount = () => words().filter(({ props }) => StyleSheet.flatten(props.style).color === 'transparent').length;

async function tapWord(at) {
  words()[at].props.onStartShouldSetResponder();
  const spread = screen.getByTestId('spread', UNSEEN_TOO);
  for (const event of ['pressIn', 'press']) fireEvent(spread, event, { nativeEvent: {} });
  await settle();
}

test('only what has been revealed is drawn or spoken, and taps in one frame all count', async () => {
  await openApp('hifz/page/604?mode=revise');
  expect(hiddenCount()).toBe(58);
  expect(screen.queryByLabelText(/قل|الصمد/)).toBeNull();

  const word = button('اكشف كلمة');
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(word)));
  expect(hiddenCount()).toBe(55);
  expect(said()).toContain('الله');
  expect(button('الآية ١: قل هو الله، والباقي مخفي')).toBeOnTheScreen();

  await press('اكشف آية');
  await press('اكشف آية');
  expect(said()).toContain('الله الصمد');
  await press('تراجع');
  expect(hiddenCount()).toBe(54);
  await press(/^الأوائل/, 'switch');
  expect(hiddenCount()).toBe(54 - 14);
  expect(button('الآية ٢: الله، والباقي مخفي')).toBeOnTheScreen();
});

test('a word draws its own line again, and not the page', async () => {
  await openApp('hifz/page/3?mode=revise');
  await press('اكشف كلمة');
  const before = renderCount();
  await press('اكشف كلمة');
  const renders = renderCount() - before;
  expect(renders).toBeGreaterThan(0);
  expect(renders).toBeLessThanOrEqual(40);
});

test('a tap reveals a hidden word, marks a shown one, and takes the mark back', async () => {
  const services = await openApp('hifz/page/604?mode=revise');
  const slips = () => rows(services, 'SELECT surah, ayah, word FROM hifz_slip');
  await tapWord(2);
  expect([hiddenCount(), await slips()]).toEqual([55, []]);
  await tapWord(1);
  expect([marks('slip'), await slips()]).toEqual([1, [{ surah: 112, ayah: 1, word: 2 }]]);
  expect(said()).toContain('سُجّل خطأ في: هو');
  await tapWord(1);
  expect([marks('slip'), await slips()]).toEqual([0, []]);

  await press(/^الآية ١: قل/);
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await press('قل', 'checkbox');
  expect(await slips()).toEqual([{ surah: 112, ayah: 1, word: 1 }]);
});

test('a slip or a rating that cannot be saved says so, and can be tried again', async () => {
  const { user } = await openApp('hifz/page/604?mode=revise');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const write = jest.spyOn(user, 'write').mockRejectedValue(new Error('disk I/O error'));
  await press('اكشف كلمة');
  await press('أخطأت في آخر كلمة');
  expect(marks('slip')).toBe(0);
  expect(screen.getByText('تعذّر الحفظ. أعد المحاولة.')).toBeVisible();
  await press('أنهيت');
  await press('جيد');
  write.mockRestore();
  await press('جيد');
  expect(screen.getAllByText(/^سُجّلت/)).not.toEqual([]);
});

test('a rating can be taken back, and leads to the next page that is due', async () => {
  const services = await openApp('hifz/page/603?mode=revise');
  const hifz = services.get(createHifz);
  await act(() => hifz.learn(pageRange(603, 604)));
  await act(() => hifz.setSlip({ surah: 112, ayah: 1, word: 2 }, true));
  await act(() => hifz.setSlip({ surah: 113, ayah: 3, word: WHOLE_AYAH }, true));
  await press('اكشف كلمة');
  const hidden = hiddenCount();
  // Past midnight, the recital stands where it was.
  await settle(120_000);
  expect(hiddenCount()).toBe(hidden);

  const grades = async () => (await rows(services, 'SELECT grade FROM hifz_page ORDER BY page')).map(Object.values);
  await press('أنهيت');
  expect(hiddenCount()).toBe(0);
  await press('ضعيف');
  expect(await grades()).toEqual([[1], [null]]);
  await press('تراجع');
  expect(await grades()).toEqual([[null], [null]]);
  await press('متقن');
  expect(await grades()).toEqual([[4], [null]]);

  await press(/^إلى صفحة\s٦٠٤/);
  expect([hiddenCount(), marks('earlierSlip'), marks('wrongAnswer')]).toEqual([58, 1, 1]);
  expect(button('الآية ١، خطأ سابق في التسميع أو الاختبار: مخفية')).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  expect(services.place.get()).toBeNull();
});

test('a new range starts shown, hides only itself, and runs on to its next page', async () => {
  const services = await openApp('hifz/page/603?from=111:5&to=112:2');
  expect(hiddenCount()).toBe(0);
  await press(/^سمِّع/);
  expect(hiddenCount()).toBe(5);
  expect(said()).toContain('اقرأ من حفظك، ثم اكشف');
  await press(/^الأوائل/, 'switch');
  await press('أنهيت');
  await press('حفظتها');
  await press(/^إلى صفحة\s٦٠٤/);
  await press(/^سمِّع/);
  // The first words still show.
  expect(hiddenCount()).toBe(6 - 2);
  await press('أنهيت');
  await press('حفظتها');
  expect(await rows(services, 'SELECT known FROM hifz_page ORDER BY page')).toEqual([
    { known: '00000000000001' },
    { known: '110000000000000' },
  ]);
});

test('rating a page that was not marked makes it memorized, and undoing forgets it', async () => {
  const services = await openApp('hifz/page/1?mode=revise');
  await press('أنهيت');
  await press('جيد');
  expect(await rows(services, 'SELECT known, grade FROM hifz_page')).toEqual([{ known: '1111111', grade: 3 }]);
  await press('تراجع');
  expect(await rows(services, 'SELECT * FROM hifz_page')).toEqual([]);
});

test.each(['0', '605', 'x'])('page %s is not found', async (page) => {
  await openApp(`hifz/page/${page}`);
  expect(screen.getByText('لا توجد هذه الصفحة')).toBeVisible();
});
