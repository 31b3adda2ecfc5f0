// The library's screens over a few made-up rows, so that they need none of the books.
import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform, Share, Vibration } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { passageAt } from '../../scripts/content/texts/quotations';
import { openDatabaseAsync } from '../../test/expoSqlite';
import { launch } from '../../test/phone';
import { settle } from '../../test/screens';
import { List } from '../components/ui/List';
import { addFavourite, FAVOURITES, listFavourites } from '../utils/favourites/sql';
import { App } from './App';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 5, 23, 50)));

// id, parent, name, items
const CATEGORIES = [
  ['dhikr:morning', null, 'باب التجربة', 2],
  ['bukhari:b', null, 'الكتاب الأول', 3],
  ['bukhari:c1', 'bukhari:b', 'الباب الأول', 2],
  ['bukhari:c2', 'bukhari:b', 'الباب الثاني', 1],
  ['fiqh:w1', null, 'المتن الأول', 2],
  ['fiqh:w2', null, 'المتن الثاني', 2],
  ['tafsir:2', null, 'البقرة', 3],
];
// id, category, repeat, number
const ITEMS = [
  ['dhikr:a', 'dhikr:morning', 100],
  ['dhikr:b', 'dhikr:morning', 3],
  ['bukhari:1:1', 'bukhari:c1', null, 1],
  ['bukhari:1:2', 'bukhari:c1', null, 3],
  ['bukhari:1:3', 'bukhari:c2', null, 3],
  ['fiqh:أ', 'fiqh:w1'],
  ['fiqh:ب', 'fiqh:w1'],
  ['fiqh:ج', 'fiqh:w2'],
  ['fiqh:د', 'fiqh:w2'],
  ['tafsir:2:3', 'tafsir:2'],
  ['tafsir:2:4', 'tafsir:2'],
  ['tafsir:2:5', 'tafsir:2'],
  ['tafsir:2:3:saadi', 'tafsir:2'],
  ['tafsir:2:4:saadi', 'tafsir:2'],
];

async function fill({ content }, items) {
  const fillTables = async (db) => {
    await db.execAsync('PRAGMA foreign_keys = off; DELETE FROM item; DELETE FROM category');
    for (const [position, [id, ...rest]] of CATEGORIES.entries()) {
      await db.runAsync(
        'INSERT INTO category (id, section, position, parent_id, name, item_count) VALUES (?, ?, ?, ?, ?, ?)',
        [id, id.split(':')[0], position, ...rest],
      );
    }
    for (const [id, category, repeat = null, number = null] of items) {
      await db.runAsync(
        'INSERT INTO item (id, section, category_id, title, body, source, repeat, number) VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
        [id, id.split(':')[0], category, `عنوان ${id}`, `نص ${id}`, 'مرجع', repeat, number],
      );
    }
  };
  await content.read('catalog', fillTables);
  await content.read('library', async (db) => {
    await fillTables(db);
    await db.execAsync(`DELETE FROM hadith_number; DELETE FROM tafsir_ayah;
      INSERT INTO hadith_number (number, item_id)
      VALUES (1, 'bukhari:1:1'), (2, 'bukhari:1:1'), (3, 'bukhari:1:2'), (3, 'bukhari:1:3');
      UPDATE item SET last_number = (SELECT max(number) FROM hadith_number WHERE item_id = id);
      INSERT INTO tafsir_ayah (work, surah, ayah, first, doc)
      SELECT column1, 2, column2, column3, doc FROM item JOIN (VALUES
        ('muyassar', 3, 3, 'tafsir:2:3'), ('muyassar', 4, 3, 'tafsir:2:4'), ('muyassar', 5, 5, 'tafsir:2:5'),
        ('saadi', 3, 3, 'tafsir:2:3:saadi'), ('saadi', 4, 4, 'tafsir:2:4:saadi'), ('saadi', 5, 4, 'tafsir:2:4:saadi')
      ) ON id = column4`);
  });
}

/** A launch at a link, as after a kill. */
async function open(link, items = ITEMS, change = '') {
  if (!screen.isDetached) screen.unmount();
  Linking.getInitialURL.mockResolvedValue(`qurancompanion://${link}`);
  const services = await launch();
  await fill(services, items);
  await services.content.read('library', (db) => db.execAsync(change));
  render(<App services={services} />);
  await settle();
  return services;
}

const button = (name) => screen.getByRole('button', { name });
const shown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const counter = (id) => screen.getByTestId(`count-${id}`);

async function press(target, times = 1) {
  const element = target.props ? target : button(target);
  for (let done = 0; done < times; done += 1) fireEvent.press(element);
  await settle();
}

describe('a session', () => {
  const MORNING = 'library/dhikr?category=dhikr:morning';

  test('keeps 40 quick taps through a kill and a reordering, lasts through midnight, and is at 0 in the morning', async () => {
    await open(MORNING);
    await press(counter('dhikr:a'), 40);
    await open(MORNING, [...ITEMS].reverse());
    expect(counter('dhikr:a')).toHaveAccessibleName(/^عُدّ، ٤٠ من ١٠٠/);
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، صفر من ٣/);
    await settle(11 * 60_000);
    expect(counter('dhikr:a')).toHaveAccessibleName(/^عُدّ، ٤٠ من ١٠٠/);
    await settle(30 * 60_000);
    expect(counter('dhikr:a')).toHaveAccessibleName(/^عُدّ، صفر من ١٠٠/);
    await press(counter('dhikr:a'));
    expect(counter('dhikr:a')).toHaveAccessibleName(/^عُدّ، ١ من ١٠٠/);
  });

  test('vibrates once at the target and stops there; undo and reset go back', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
    await open(MORNING);
    await press(counter('dhikr:b'), 2);
    expect(vibrate).not.toHaveBeenCalled();
    await press(counter('dhikr:b'), 4);
    await press(counter('dhikr:b'));
    expect(vibrate).toHaveBeenCalledTimes(1);
    shown('أتممت ١ من ٢');
    await press('أنقص واحدة: الذكر ٢');
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، ٢ من ٣/);
    await press('تصفير');
    await press('صفّر العدّادات');
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، صفر من ٣/);
  });

  test('says when a tap was not saved, and does not show it as counted', async () => {
    await open(MORNING);
    const db = await openDatabaseAsync('user.db');
    await db.execAsync('PRAGMA query_only = on');
    await press(counter('dhikr:b'));
    shown(/تعذّر الحفظ/);
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، صفر من ٣/);
    await db.execAsync('PRAGMA query_only = off');
    await press(counter('dhikr:b'));
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، ١ من ٣/);
  });

  test('goes on from its first unfinished item, and shows the rest on request or on a new day', async () => {
    const items = [ITEMS[1], ITEMS[0]];
    await open(MORNING, items);
    await press(counter('dhikr:b'), 3);
    for (const reveal of [() => press('اعرض الباب من أوله'), () => settle(41 * 60_000)]) {
      await open(MORNING, items);
      expect(screen.queryByTestId('dhikr:b')).toBeNull();
      expect(counter('dhikr:a')).toHaveAccessibleName('عُدّ، صفر من ١٠٠: الذكر ٢');
      await reveal();
      shown('نص dhikr:b');
    }
  });

  test('has no two controls with one name, and speaks each count', async () => {
    await open(MORNING);
    const names = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(names).toContain('نسخ: الذكر ٢');
    expect(new Set(names).size).toBe(names.length);
    await press(counter('dhikr:b'));
    // Android speaks a live region by itself.
    const [announced] = AccessibilityInfo.announceForAccessibility.mock.lastCall ?? [];
    if (Platform.OS === 'ios') expect(announced).toBe('عُدّ، ١ من ٣');
    else expect(counter('dhikr:b').props.accessibilityLiveRegion).toBe('polite');
  });

  test("shares its counts with the item's own page, and loses them when all data is cleared", async () => {
    const services = await open('library/dhikr/dhikr:b');
    await press(counter('dhikr:b'));
    await press('افتح الباب كاملًا');
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، ١ من ٣/);
    await act(services.clearAllData);
    await settle();
    expect(counter('dhikr:b')).toHaveAccessibleName(/^عُدّ، صفر من ٣/);
  });
});

test('a short chapter of Bukhari opens at once, and "next" crosses into the next chapter', async () => {
  await open('library/bukhari');
  await press(/الكتاب الأول/);
  await press(/الباب الأول/);
  shown('نص bukhari:1:1');
  expect(button('السابق')).toBeDisabled();
  await press('التالي');
  await press('التالي');
  shown('نص bukhari:1:3');
  expect(button('التالي')).toBeDisabled();
});

test('go to number opens the covering record, offers a choice of several, and refuses the rest', async () => {
  const goTo = async (typed) => {
    fireEvent.changeText(screen.getByLabelText('رقم الحديث'), typed);
    await press('انتقل');
  };
  await open('library/bukhari');
  await press('انتقل إلى…');
  for (const typed of ['', '0', '4', '1.5', '9'.repeat(400)]) {
    await goTo(typed);
    shown('اكتب عددًا من ١ إلى ٣.');
  }
  await goTo('3');
  expect(screen.getAllByRole('button', { name: /عنوان bukhari/ })).toHaveLength(2);
  await goTo(' ۲ ');
  shown('نص bukhari:1:1');
  shown('الحديث ١–٢');
});

test('each work keeps its own place, which a visit leaves alone', async () => {
  await open('library/fiqh?category=fiqh:w1');
  await press(/عنوان fiqh:أ/);
  await press('التالي');
  expect(button('التالي')).toBeDisabled();
  await open('library/fiqh?category=fiqh:w2');
  await press(/عنوان fiqh:ج/);
  await open(`library/fiqh/${encodeURIComponent('fiqh:أ')}`);
  shown('نص fiqh:أ');

  await open('library/fiqh');
  expect(screen.getByTestId('resume-book')).toHaveTextContent(/fiqh:ج/);
  await press(screen.getByTestId('fiqh:w1'));
  await press(/تابع القراءة/);
  shown('نص fiqh:ب');
});

test('copy and share send a hadith with its source and its numbers', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const message = 'عنوان bukhari:1:1\n\nنص bukhari:1:1\n\nمرجع، الحديث ١–٢';
  await open('library/bukhari/bukhari:1:1');
  await press('نسخ');
  await press('مشاركة');
  expect(Clipboard.setString).toHaveBeenCalledWith(message);
  expect(share).toHaveBeenCalledWith({ message });
});

test('favourites list the newest first, skip what is gone, and undo a removal in place', async () => {
  const listed = () => screen.getAllByText(/^عنوان/).map((text) => text.props.children);
  await open('library/dhikr/dhikr:b');
  await press('أضف إلى المفضلة');
  await open('library/bukhari/bukhari:1:2');
  await press('أضف إلى المفضلة');
  const { user } = await open('favourites', [...ITEMS].reverse());
  for (const id of ['fatwa:gone', 'unknown'])
    await act(() => user.write(FAVOURITES, (db) => addFavourite(db, 'content', id, 1)));
  await settle();
  expect(listed()).toEqual(['عنوان bukhari:1:2', 'عنوان dhikr:b']);
  await press('أزل من المفضلة: نص dhikr:b');
  expect(listed()).toEqual(['عنوان bukhari:1:2']);
  await press('تراجع');
  expect(listed()).toEqual(['عنوان bukhari:1:2', 'عنوان dhikr:b']);
  expect(await user.read((db) => listFavourites(db, 'content'))).toContain('fatwa:gone');
});

test.each([3, 12])('favourites are all listed though the newest %i are gone', async (gone) => {
  const { user } = await open('me');
  const ids = [...Array.from({ length: gone }, (_, at) => `fatwa:${at}`), ...ITEMS.map(([id]) => id)];
  for (const [at, id] of ids.entries()) await user.write(FAVOURITES, (db) => addFavourite(db, 'content', id, 99 - at));
  await open('favourites');
  const { items } = screen.UNSAFE_getByType(List).props;
  expect(items.map(({ id }) => id)).toEqual(ids.slice(gone));
});

describe('the tafsir', () => {
  const text = () => screen.getByTestId('tafsir-text');

  test('shows a whole passage under all its ayahs, and turns a passage at a time', async () => {
    await open('tafsir/2/4');
    shown('تفسير الآيتين ٣ و٤ من سورة البقرة');
    expect(text()).toHaveTextContent('نص tafsir:2:3 نص tafsir:2:4');
    expect(screen.getAllByTestId(/^tafsir-ayah-/)).toHaveLength(2);
    expect(button('السابق')).toBeDisabled();
    await press('التالي', 2);
    expect(text()).toHaveTextContent('نص tafsir:2:5');
    expect(button('التالي')).toBeDisabled();
    await press('السابق');
    await press('نسخ');
    expect(Clipboard.setString).toHaveBeenLastCalledWith(
      'تفسير الآيتين ٣ و٤ من سورة البقرة\n\nنص tafsir:2:3 نص tafsir:2:4\n\nمرجع',
    );
  });

  test('keeps the chosen book through a kill, with its own passages, and says when one is not installed', async () => {
    await open('tafsir/2/5');
    await press(screen.getByRole('radio', { name: 'السعدي' }));
    shown('تفسير الآيتين ٤ و٥ من سورة البقرة');
    expect(text()).toHaveTextContent('نص tafsir:2:4:saadi');
    await open('tafsir/2/3');
    expect(text()).toHaveTextContent('نص tafsir:2:3:saadi');
    await press(screen.getByRole('radio', { name: 'المختصر' }));
    shown('التفسير غير مثبّت في هذه النسخة من التطبيق.');
  });

  test("an item's link opens its own book, through turns, and leaves the choice alone", async () => {
    const { settings } = await open('library/tafsir/tafsir:2:3:saadi');
    await press('التالي');
    expect(text()).toHaveTextContent('نص tafsir:2:4:saadi');
    expect(settings.get().tafsir).toBe('muyassar');
  });

  test('a swipe to the right brings the next passage, and a short or cancelled one does nothing', async () => {
    async function swipe(translationX, ending = State.END) {
      const steps = [State.BEGAN, State.ACTIVE, ending].map((state) => ({ state, translationX }));
      await act(async () => fireGestureHandler(getByGestureTestId('swipe-to-turn'), steps));
      await settle();
    }
    await open('tafsir/2/3');
    for (const still of [[30], [150, State.CANCELLED], [-150]]) {
      await swipe(...still);
      expect(text()).toHaveTextContent(/tafsir:2:3/);
    }
    await swipe(150);
    expect(text()).toHaveTextContent('نص tafsir:2:5');
    await swipe(-150);
    expect(text()).toHaveTextContent(/tafsir:2:3/);
  });

  test('gives once a text that the source repeats, and a note on damage from any of its ayahs', async () => {
    await open(
      'tafsir/2/3',
      ITEMS,
      "UPDATE item SET body = 'مكرر'; UPDATE item SET remark = 'تنبيه' WHERE id = 'tafsir:2:4'",
    );
    expect(text()).toHaveTextContent('مكرر');
    shown('تنبيه');
  });

  test("opens from a stored favourite, which stays one, and offers the ayah's actions", async () => {
    const { user } = await open('me');
    await user.write(FAVOURITES, (db) => addFavourite(db, 'content', 'tafsir:2:4', 1));
    await open('favourites');
    await press(/التفسير الميسر، الآية ٤/);
    expect(button('أزل من المفضلة')).toBeOnTheScreen();
    await press('خيارات الآية');
    shown('سورة البقرة، الآية ٤');
    expect(button('ضع علامة')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^التفسير$/ })).toBeNull();
  });
});

describe('a text with marks', () => {
  const openWith = ({ text, marks }) =>
    open(
      'library/bukhari/bukhari:1:1',
      ITEMS,
      `UPDATE item SET body = '${text}', marks = '${JSON.stringify({ body: marks })}'`,
    );

  test("draws a passage given by reference in the mushaf's font, copies it for other fonts, and opens it", async () => {
    const passage = passageAt('112:1-4');
    await openWith(passage);
    expect(screen.getByText(`﴿${passage.marks[0].shown}﴾`)).toHaveStyle({ fontFamily: 'Hafs' });
    expect(screen.getByLabelText(/^قل هو الله أحد الله الصمد[^،]*$/)).toBeOnTheScreen();
    await press('نسخ');
    expect(Clipboard.setString.mock.lastCall[0]).toContain(`﴿${passage.marks[0].copied}﴾`);
    await press(screen.getByTestId('quoted-quran'));
    shown('موضع قراءتك لم يتغير');
    expect(screen.getByTestId('ayah-112-1')).toBeOnTheScreen();
  });

  test('leaves words that differ as they are, and shows the ayah beside them', async () => {
    await openWith({
      text: 'قبل «كلمات» بعد',
      marks: [{ kind: 'differs', start: 4, end: 11, places: [{ surah: 19, first: 25, last: 25 }] }],
    });
    expect(screen.queryByTestId('quoted-quran')).toBeNull();
    await press(screen.getByRole('link', { name: 'قارن بالآية' }));
    ['«كلمات»', 'الآية ٢٥ من سورة مريم'].forEach(shown);
  });

  test('offers each place of words that the mushaf has twice', async () => {
    const places = [58, 161].map((first, at) => ({ surah: [2, 7][at], first, last: first }));
    await openWith({ text: '«كلمات»', marks: [{ kind: 'quran', start: 0, end: 7, places, shown: 'كلمات' }] });
    await press(screen.getByTestId('quoted-quran'));
    ['الآية ٥٨ من سورة البقرة', 'الآية ١٦١ من سورة الأعراف'].forEach(shown);
  });

  test('sets a saying in bold', async () => {
    await openWith({ text: 'سند "متن"', marks: [{ kind: 'saying', start: 4, end: 9 }] });
    expect(screen.getByText('"متن"')).toHaveStyle({ fontFamily: 'Title' });
  });
});

test('the filter finds titles at every level below its list, and says where each is', async () => {
  const many = 'UPDATE category SET item_count = 20';
  await open('library/fiqh', ITEMS, many);
  fireEvent.changeText(screen.getByLabelText('ابحث في العناوين'), 'fiqh:د');
  await settle();
  expect(screen.getByTestId('fiqh:د')).toHaveTextContent(/^المتن الثاني/);
  await press(/عنوان fiqh:د/);
  shown('نص fiqh:د');

  await open('library/bukhari', ITEMS, many);
  fireEvent.changeText(screen.getByLabelText('ابحث في العناوين'), '2');
  await settle();
  expect(screen.getAllByTestId(/^bukhari:/).map(({ props }) => props.testID)).toEqual(['bukhari:c1']);
});

test.each([
  ['library/fatwa', 'هذا القسم غير مثبّت'],
  ['library/nowhere', 'لم نجد هذه الصفحة'],
  ['library/fiqh?category=bukhari:b', 'لم نجد هذا النص'],
  ['library/dhikr?category=none', 'لم نجد هذا النص'],
  ['library/fiqh/bukhari:1:1', 'لم نجد هذا النص'],
  ['library/tafsir/tafsir:2:3', 'تفسير الآيتين ٣ و٤ من سورة البقرة'],
  ['tafsir/2/6', 'التفسير غير مثبّت في هذه النسخة من التطبيق.'],
  ['tafsir/2/287', 'لم نجد هذه الآية'],
  ['library/tafsir/other', 'لم نجد هذه الآية'],
  ['favourites', 'لا شيء في المفضلة بعد'],
])('the link %s shows %s', async (link, text) => {
  await open(link);
  shown(text);
});
