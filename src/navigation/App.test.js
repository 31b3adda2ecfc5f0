// The screens with the phone's adapters, which the browser tests never load.
import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Share } from 'react-native';
import { importDatabaseFromAssetAsync, openDatabaseAsync, pathOf } from '../../test/expoSqlite';
import { launch } from '../../test/phone';
import { layOutLists, openApp, press, settle } from '../../test/screens';
import { TAB_ROLE } from '../utils/platform/access';
import { MIGRATIONS } from '../utils/storage/migrations';

async function openSheetAt112() {
  const services = await openApp('quran/112');
  fireEvent(screen.getByTestId('ayah-112-1'), 'longPress');
  await settle();
  return services;
}

test('the date turns at local midnight', async () => {
  await openApp();
  expect(screen.getByTestId('hijri-date')).toHaveTextContent('٢٩ رمضان ١٤٤٦ هـ');
  await settle(60_000);
  expect(screen.getByTestId('hijri-date')).toHaveTextContent('١ شوال ١٤٤٦ هـ');
});

test('the screen stays awake in the Reader, and only there', async () => {
  await openApp();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press(/ابدأ القراءة/);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('رجوع');
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
});

test("copy and share send Tanzil's encoding with the reference", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { quran } = await openSheetAt112();
  const [portable] = await quran.load(112, 'tanzil');
  expect(portable).not.toBe((await quran.load(112))[0]);

  await press('نسخ');
  expect(Clipboard.setString).toHaveBeenCalledWith(`﴿${portable}﴾ [الإخلاص: ١]`);
  fireEvent.press(screen.getByTestId('ayah-112-1'));
  await press('مشاركة');
  expect(share).toHaveBeenCalledWith({ message: `﴿${portable}﴾ [الإخلاص: ١]` });
});

test('a note that cannot be saved stays in its field, and saves on the next try', async () => {
  const { bookmarks } = await openSheetAt112();
  const db = await openDatabaseAsync('user.db');
  await db.execAsync('PRAGMA query_only = on');
  await press('ضع علامة');
  fireEvent.changeText(screen.getByLabelText('ملاحظة (اختيارية)'), 'مراجعة');
  await press('احفظ العلامة');
  expect(screen.getByText(/تعذّر الحفظ/)).toBeOnTheScreen();

  await db.execAsync('PRAGMA query_only = off');
  await press('احفظ العلامة');
  expect(bookmarks.get().items).toMatchObject([{ surah: 112, ayah: 1, note: 'مراجعة' }]);
});

test('a note that failed to load at first is shown before it can be replaced', async () => {
  await (await launch()).bookmarks.save({ surah: 112, ayah: 1 }, 'قديمة');
  const other = new Database(pathOf('user.db')).exec('PRAGMA user_version = 99');
  await openSheetAt112();
  other.exec(`PRAGMA user_version = ${MIGRATIONS.length}`).close();
  await press('ضع علامة');
  expect(screen.getByLabelText('ملاحظة (اختيارية)')).toHaveDisplayValue('قديمة');
});

test('text that cannot be installed gets a message and a retry', async () => {
  importDatabaseFromAssetAsync.mockRejectedValueOnce(new Error('disk full'));
  await openApp('quran/112');
  expect(screen.getByText('تعذّر فتح المصحف')).toBeOnTheScreen();
  await press('أعد المحاولة');
  await layOutLists();
  expect(screen.getByTestId('ayah-112-1')).toBeOnTheScreen();
});

test('a link opened over the Reader moves it', async () => {
  const { place } = await openApp('quran/112');
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  act(() => onLink({ url: 'qurancompanion://quran/18/10' }));
  await settle();
  expect(screen.getByText('الجزء ١٥، صفحة ٢٩٤')).toBeOnTheScreen();
  expect(place.get()).toMatchObject({ surah: 18, ayah: 10 });
});

test('an ayah is spoken as its number, its state and its plain text', async () => {
  const { bookmarks, quran } = await openApp('quran/112');
  await act(() => bookmarks.save({ surah: 112, ayah: 2 }, ''));
  const plain = quran.plainText.get()({ surah: 112, ayah: 2 });
  expect(plain).toMatch(/^[ء-ي ]+$/);
  expect(screen.getByRole('button', { name: `الآية ٢، عليها علامة: ${plain}` })).toBeOnTheScreen();

  await press('أخفِ الآيات للتسميع');
  expect(screen.queryByLabelText(new RegExp(plain))).toBeNull();
  expect(screen.getAllByRole('button', { name: 'أظهر الآية ٢' })).not.toEqual([]);
  fireEvent.press(screen.getByTestId('ayah-112-2', { includeHiddenElements: true }));
  expect(screen.getByLabelText(new RegExp(plain))).toBeOnTheScreen();
});

test('a surah that has been read opens again with no read', async () => {
  const { content } = await openApp('quran/4');
  await press('رجوع');
  await press('القرآن', TAB_ROLE);
  const read = jest.spyOn(content, 'read');
  fireEvent.press(screen.getByTestId('surah-4'));
  await layOutLists();
  expect(screen.getByTestId('ayah-4-1')).toBeOnTheScreen();
  expect(read).not.toHaveBeenCalled();
});

test.each([
  ['quran', 'القرآن الكريم'],
  ['bookmarks', 'لا توجد علامات بعد'],
  ['me', 'تعديل التاريخ الهجري'],
  ['sources', 'افتح tanzil.net'],
  ['quran/2/999', 'آيات سورة البقرة من ١ إلى ٢٨٦.'],
  ['nowhere', 'لم نجد هذه الصفحة'],
])('the link %s shows %s', async (link, text) => {
  await openApp(link);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
