import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launch } from '../../test/phone';
import { layOutLists, openApp, press, settle } from '../../test/screens';
import { logError } from '../utils/core/log';
import { listDeeds, saveDeed } from '../utils/deeds/sql';
import { listEntries } from '../utils/garden/sql';
import { createTasbih } from '../utils/tasbih/service';

let clock = 0;
/** A finger's press, as a phone reports it. */
async function tap(name, afterMs, pageY = 700) {
  const touch = { pageX: 200, pageY, timestamp: (clock += afterMs) };
  fireEvent.press(screen.getAllByRole('button', { name })[0], { nativeEvent: { ...touch, changedTouches: [touch] } });
  await settle();
}

async function openBookmarks() {
  const { bookmarks } = await launch();
  for (const ayah of [1, 2, 3]) await bookmarks.save({ surah: 2, ayah }, '');
  const services = await openApp('bookmarks');
  return { ...services, left: () => services.bookmarks.get().items.length };
}

test('the second tap of a double tap presses nothing, however long the first took to draw', async () => {
  const { left } = await openBookmarks();
  await tap(/احذف علامة/, 1000);
  await tap(/احذف علامة/, 250);
  expect(left()).toBe(2);
  await tap(/احذف علامة/, 10, 600);
  await tap(/احذف علامة/, 400, 600);
  expect(left()).toBe(0);
});

test('a stepper takes every fast tap', async () => {
  const { settings } = await openApp('me');
  for (const afterMs of [1000, 60, 120]) await tap('كبّر الخط', afterMs);
  expect(settings.get().fontSize).toBe(32);
});

test('every deletion can be undone for ten seconds, whatever is said meanwhile', async () => {
  const { left, notice } = await openBookmarks();
  await tap(/احذف علامة/, 1000);
  await tap(/احذف علامة/, 1000);
  act(() => notice.set({ message: 'رسالة أخرى' }));
  await settle(8000);
  await press('تراجع');
  await press('تراجع');
  expect(left()).toBe(3);
  await tap(/احذف علامة/, 1000);
  await settle(9500);
  expect(screen.queryByRole('button', { name: 'تراجع' })).toBeNull();
});

test('the month that the calendar was turned to stays when the offset moves today into it', async () => {
  jest.setSystemTime(new Date(2027, 1, 7, 12));
  await openApp('calendar');
  await press('الشهر التالي');
  await press('زد يومًا');
  expect(screen.getByRole('heading', { name: /رمضان/ })).toBeOnTheScreen();
});

test('archiving a deed instead of deleting it keeps what was edited', async () => {
  await (
    await launch()
  ).user.write('test', (db) => saveDeed(db, { id: 'a', title: 'ورد', target: null, archived: false }, new Date()));
  const { user } = await openApp('deeds/manage');
  await press(/عدّل: ورد/);
  fireEvent.changeText(screen.getByLabelText('اسم العمل'), 'ورد الليل');
  await press('احذف العمل');
  await press('انقله إلى الأرشيف');
  expect(await user.read(listDeeds)).toMatchObject([{ title: 'ورد الليل', archived: true }]);
});

test('a fully vowelled phrase is taken, and its session goes to the garden from the history', async () => {
  const { get, user } = await openApp('tasbih');
  await press(/غيّر الذكر/);
  const phrase = [...'سبحان الله والحمد لله ولا إله إلا الله والله أكبر'].map((letter) =>
    letter === ' ' ? letter : `${letter}\u064e`,
  );
  fireEvent.changeText(screen.getByLabelText('أو اكتب ذكرًا آخر'), phrase.join(''));
  await press('ابدأ بهذا الذكر');
  act(() => {
    Array.from({ length: 33 }).forEach(get(createTasbih).tap);
    get(createTasbih).choose({ phrase: 'أستغفر الله' });
  });
  await press('سجل التسبيح');
  await layOutLists();
  await press(/سجّلها في جنتك/);
  expect(await user.read((db) => listEntries(db, 9))).toMatchObject([{ units: 132 }]);
  expect(screen.queryByRole('button', { name: /سجّلها في جنتك/ })).toBeNull();
});

test('a missing-word question on a first ayah of one word asks how its surah begins', async () => {
  await (await launch()).savePlace({ surah: 55, ayah: 1 });
  await openApp('quiz');
  fireEvent.changeText(screen.getByLabelText('إلى الآية'), '1');
  await press('الكلمة الناقصة', 'radio');
  await press('ابدأ الاختبار');
  expect(screen.getByText('بِمَ تبدأ سورة الرحمن بعد البسملة؟')).toBeOnTheScreen();
});

test('Me copies the log', async () => {
  await openApp('me');
  logError('try', new TypeError('x is not a function'));
  await press(/انسخ تفاصيل الأعطال/);
  expect(Clipboard.setString).toHaveBeenCalledWith(
    expect.stringMatching(/^\d+\.\d+\.\d+ (ios|android).*\n.* try \(1x\): TypeError: x is not/),
  );
});
