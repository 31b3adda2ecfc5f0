import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, PixelRatio, Platform } from 'react-native';
import { exportOf, importInto } from '../../../test/backups';
import { deliver, handler, permissions, scheduler, system, tap, waiting } from '../../../test/expoNotifications';
import { launch } from '../../../test/phone';
import { CITIES } from '../../../scripts/lib/prayerCities';
import { layOutLists, openApp, press, settle } from '../../../test/screens';
import { addSuggested, DEEDS, listDeeds, setEntry } from '../../utils/deeds/sql';
import { pageRange } from '../../utils/hifz/rules/known';
import { GRADES } from '../../utils/hifz/rules/record';
import { createHifz } from '../../utils/hifz/service';
import { moveTo, newKhatmah } from '../../utils/khatmah/rules/plan';
import { changeRunning, KHATMAH, putKhatmah } from '../../utils/khatmah/sql';
import { stepsOf } from '../../utils/library/rules/dhikrSteps';
import { addTaps, DHIKR_COUNTS, resetCounts } from '../../utils/library/sql/dhikrCounts';
import { readChapter } from '../../utils/library/sql/texts';
import { PRAYERS } from '../../utils/prayer/rules/settings';
import { prayerDay } from '../../utils/prayer/rules/times';
import { PRACTICES } from '../../utils/reminders/rules/settings';
import { restoreSettings } from '../../utils/settings/rules/settings';

const settingsWith = (stored) => restoreSettings(stored, 'EG');

jest.mock('expo-notifications', () => {
  throw new Error("The library's index registers for push tokens");
});
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => {
  throw new Error('This registers for push tokens');
});

const onAndroid = Platform.OS === 'android' ? test : () => {};
const [TODAY, TOMORROW] = ['2027-01-08', '2027-01-09'];

// A Friday, before any reminder that goes by the clock.
beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 6)));

const ids = () => waiting().map(({ identifier }) => identifier);
const firstOf = (kind) => waiting().find(({ identifier }) => identifier.startsWith(kind));

async function comeToFront() {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
  await settle();
}

async function change(task) {
  await act(async () => void (await task()));
  await settle();
}

/** Launches as someone who has allowed notifications and turned these on. */
async function openWith(on, { link, city = null } = {}) {
  system.permission = 'granted';
  await (await launch()).settings.save(settingsWith({ prayer: { city }, reminders: { on } }));
  const services = await openApp(link);
  await settle(2000);
  return services;
}

const startKhatmah = ({ user, now }) =>
  change(() => user.write(KHATMAH, (db) => putKhatmah(db, newKhatmah('k', 1, TODAY, { dailyPages: 2 }), now())));

describe('permission', () => {
  test('is asked for when the first reminder is turned on, and only then', async () => {
    await openApp('me');
    await press('التذكيرات');
    await settle(2000);
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
    await press('سورة الكهف', 'switch');
    expect(ids()[0]).toBe(`kahf-${TODAY}`);
    await press('محاسبة النفس', 'switch');
    expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
    await press('سورة الكهف', 'switch');
    await press('محاسبة النفس', 'switch');
    expect(ids()).toEqual([]);
  });

  test('that is refused keeps the choice and says what to do, and reminders start once it is given', async () => {
    system.answer = 'denied';
    Linking.openSettings.mockResolvedValue();
    await openApp('reminders');
    await press('سورة الكهف', 'switch');
    expect(screen.getByRole('alert')).toHaveTextContent(/الإشعارات ممنوعة/);
    expect(screen.getByRole('switch', { name: 'سورة الكهف' })).toBeChecked();
    expect(ids()).toEqual([]);
    await press('افتح الإعدادات');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    system.permission = 'granted';
    await comeToFront();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(ids()[0]).toBe(`kahf-${TODAY}`);
  });

  onAndroid('for exact alarms is offered, and those that were set without it are set again', async () => {
    system.mayBeExact = false;
    await openWith(['kahf'], { link: 'reminders' });
    expect(screen.getByRole('alert')).toHaveTextContent(/قد تتأخر/);
    expect(new Set(system.alarms.values())).toEqual(new Set([false]));
    await press('اسمح بالمنبّهات');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(new Set(system.alarms.values())).toEqual(new Set([true]));
  });
});

describe('a tap', () => {
  test.each([
    ['fajr', 'مواقيت الصلاة'],
    ['morning', 'أذكار الصباح'],
    ['evening', 'أذكار المساء'],
    ['portion', /ختمة/],
    ['accounting', 'محاسبة النفس'],
    ['fast', /التقويم/],
  ])('on %s opens its screen, with the app open or closed, and only once', async (kind, name) => {
    const services = await openWith([kind], { link: 'privacy', city: CITIES.cairo });
    if (kind === 'portion') await startKhatmah(services);
    const isShown = () => screen.queryAllByRole('heading', { name }).length > 0;
    await change(() => tap(firstOf(kind)));
    await layOutLists();
    expect([isShown(), screen.queryByText('الموقع')]).toEqual([true, null]);

    screen.unmount();
    tap(firstOf(kind));
    await openApp();
    expect([isShown(), screen.queryByTestId('continue-reading')]).toEqual([true, null]);
    await press('رجوع');
    expect(screen.getByTestId('continue-reading')).toBeOnTheScreen();

    screen.unmount();
    await openApp();
    expect(screen.getByTestId('continue-reading')).toBeOnTheScreen();
  });

  test("on al-Kahf opens it in the reader's own view, though none was ever chosen", async () => {
    const scale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
    const { changeSettings } = await openWith(['kahf']);
    scale.mockRestore();
    expect(firstOf('kahf').content.data.link).toBe('page/293?ayah=18:1');
    await change(() => changeSettings({ view: 'flow' }));
    await change(() => tap(firstOf('kahf')));
    await layOutLists();
    expect(screen.getByTestId('ayah-18-1')).toBeOnTheScreen();
  });

  test('is kept if it comes while the navigators start, even where Android never gives a launch link', async () => {
    await openWith(['accounting']);
    screen.unmount();
    Linking.getInitialURL.mockImplementationOnce(() => {
      setTimeout(() => tap(firstOf('accounting')), 50);
      return new Promise(() => {});
    });
    await openApp();
    await settle();
    expect(screen.getByRole('heading', { name: 'محاسبة النفس' })).toBeOnTheScreen();
  });
});

describe("a task that is done loses today's reminder, and keeps tomorrow's:", () => {
  test.each([
    ['morning', 6],
    ['evening', 16],
  ])('the %s adhkar', async (kind, hour) => {
    jest.setSystemTime(new Date(2027, 0, 8, hour));
    const { user, content, now } = await openWith([kind]);
    const chapterId = `dhikr:${kind}`;
    const items = await content.read('catalog', (db) => readChapter(db, 'dhikr', chapterId));
    const steps = items.flatMap(stepsOf).filter(({ repeat }) => repeat);
    const finish = (some) =>
      change(() =>
        user.write(DHIKR_COUNTS, async (db) => {
          for (const { id, repeat } of some) await addTaps(db, { id, chapterId, taps: repeat, target: repeat }, now());
        }),
      );
    scheduler.getAllScheduledNotificationsAsync.mockClear();
    await finish(steps.slice(1));
    expect(scheduler.getAllScheduledNotificationsAsync).not.toHaveBeenCalled();
    await finish([steps[0]]);
    expect(ids()[0]).toBe(`${kind}-${TOMORROW}`);
    await change(() => user.write(DHIKR_COUNTS, (db) => resetCounts(db, [steps[0].id])));
    expect(ids()[0]).toBe(`${kind}-${TODAY}`);
  });

  test('the portion, which has none without a khatmah', async () => {
    const services = await openWith(['portion']);
    const readTo = (page) =>
      change(() => services.user.write(KHATMAH, (db) => changeRunning(db, (k) => moveTo(k, page), services.now())));
    expect(ids()).toEqual([]);
    await startKhatmah(services);
    await readTo(2);
    expect(ids()[0]).toBe(`portion-${TODAY}`);
    await readTo(3);
    expect(ids()[0]).toBe(`portion-${TOMORROW}`);
    await readTo(605);
    expect(ids()).toEqual([]);
  });

  test("the revision, which has none until a page is memorized, and which Home's card follows", async () => {
    const { get, settings, changeSettings } = await openWith(['revision']);
    const setPortion = (portion) => change(() => changeSettings({ hifz: { ...settings.get().hifz, portion } }));
    const row = () => screen.queryByTestId('due-revision');
    expect([ids(), row()]).toEqual([[], null]);
    await change(() => get(createHifz).mark(pageRange(604), true));
    expect(row()).toHaveTextContent(/بقيت صفحتان/);
    await change(() => get(createHifz).rate(604, GRADES.good));
    expect(ids()[0]).toBe(`revision-${TODAY}`);
    await setPortion(0);
    expect(ids()[0]).toBe(`revision-${TOMORROW}`);
    expect(row()).toHaveTextContent(/تمّ/);
    await change(() => tap(firstOf('revision')));
    expect(screen.getByRole('heading', { name: 'الحفظ' })).toBeOnTheScreen();
  });

  test('the accounting', async () => {
    const { user, newId, now } = await openWith(['accounting']);
    await change(() => user.write(DEEDS, (db) => addSuggested(db, ['fajr', 'witr'], newId, now())));
    for (const { id } of await user.read(listDeeds)) {
      expect(ids()[0]).toBe(`accounting-${TODAY}`);
      await change(() => user.write(DEEDS, (db) => setEntry(db, id, TODAY, 1, now())));
    }
    expect(ids()[0]).toBe(`accounting-${TOMORROW}`);
  });

  test.each([
    ['on Thursday morning does not count', 10, 110, TODAY],
    ['on Thursday night counts', 21, 110, '2027-01-15'],
    ['only halfway does not count', 21, 50, TODAY],
  ])('al-Kahf, where reading it %s', async (_, hour, ayah, day) => {
    jest.setSystemTime(new Date(2027, 0, 7, hour));
    const { savePlace } = await openWith(['kahf']);
    await change(() => savePlace({ surah: 18, ayah }, { readSince: { surah: 18, ayah: 1 } }));
    expect(ids()[0]).toBe(`kahf-${day}`);
  });
});

describe('what waits', () => {
  const expectFull = () => {
    expect(waiting()).toHaveLength(64);
    expect(waiting().filter(({ content }) => content.body.includes('آخر تذكير'))).toEqual([waiting()[63]]);
    expect(waiting()[0].at).toBeGreaterThan(Date.now());
  };

  test('is 64 at most, and a later launch moves on the one that says it is the last', async () => {
    await openWith([...PRAYERS, ...PRACTICES], { city: CITIES.cairo });
    expectFull();
    screen.unmount();
    jest.setSystemTime(new Date(2027, 0, 11, 6));
    await openApp();
    await settle(2000);
    expectFull();
  });

  test('follows the city, the method and the minutes before, and is not written again for nothing', async () => {
    const { settings, changeSettings } = await openWith(['fajr'], { link: 'reminders', city: CITIES.cairo });
    const fajr = () => system.requests.get('fajr-2027-01-10').at;
    for (const changed of [{ city: CITIES.london }, { method: 'egypt' }]) {
      const before = fajr();
      await change(() => changeSettings({ prayer: { ...settings.get().prayer, ...changed } }));
      expect(fajr()).not.toBe(before);
      expect(fajr()).toBe(prayerDay('2027-01-10', settings.get()).fajr);
    }
    await press('قدّمه على وقت الصلاة');
    expect(fajr()).toBe(prayerDay('2027-01-10', settings.get()).fajr - 5 * 60_000);
    scheduler.scheduleNotificationAsync.mockClear();
    await comeToFront();
    expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("keeps the clock's hour in a new time zone, while a prayer keeps its moment", async () => {
    await openWith(['fajr', 'accounting'], { city: CITIES.cairo });
    const moments = () => ['fajr', 'accounting'].map((kind) => system.requests.get(`${kind}-2027-01-10`).at);
    const [fajr, accounting] = moments();
    // A test cannot change its own process's time zone, so dates that are made from their parts come two hours later.
    const Clock = Date;
    global.Date = new Proxy(Clock, {
      construct: (_, parts) => (parts.length > 1 ? new Clock(+new Clock(...parts) + 7_200_000) : new Clock(...parts)),
    });
    const readHours = Clock.prototype.getHours;
    const hours = jest.spyOn(Clock.prototype, 'getHours').mockImplementation(function () {
      return readHours.call(new Clock(+this - 7_200_000));
    });
    const readDate = Clock.prototype.getDate;
    const dates = jest.spyOn(Clock.prototype, 'getDate').mockImplementation(function () {
      return readDate.call(new Clock(+this - 7_200_000));
    });
    await comeToFront().finally(() => {
      global.Date = Clock;
      [hours, dates].forEach((spy) => spy.mockRestore());
    });
    expect(moments()).toEqual([fajr, accounting + 7_200_000]);
  });

  test('takes the time that is chosen', async () => {
    await openWith(['accounting'], { link: 'reminders' });
    await press(/^وقت التذكير: محاسبة النفس/);
    await press('أنقص ساعة');
    await press('زد خمس دقائق');
    expect(waiting()[0].at).toBe(new Date(2027, 0, 8, 21, 5).getTime());
  });

  test('that could not be written is reported, and a retry completes it', async () => {
    await openApp('reminders');
    await settle(2000);
    system.permission = 'granted';
    const write = scheduler.scheduleNotificationAsync.getMockImplementation();
    scheduler.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));
    await press('سورة الكهف', 'switch');
    scheduler.scheduleNotificationAsync.mockImplementation(write);
    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر ضبط/);
    await press('أعد المحاولة');
    expect([screen.queryByRole('alert'), ids().length]).toEqual([null, 9]);
  });

  test('goes with "clear all my data", and comes back with a backup, which asks for permission on a new phone', async () => {
    const services = await openWith(['fajr', 'kahf'], { link: 'reminders', city: CITIES.cairo });
    const [backup, before] = [await exportOf(services), ids()];
    await change(services.clearAllData);
    expect([ids(), services.settings.get().prayer.city]).toEqual([[], null]);
    system.permission = 'undetermined';
    await change(() => importInto(services, backup));
    expect(screen.getByRole('alert')).toHaveTextContent(/حتى تسمح/);
    await press('اسمح بالإشعارات');
    expect(ids()).toEqual(before);
  });

  test('is shown even while the app is open', async () => {
    await openWith(['kahf']);
    await change(() => deliver(firstOf('kahf')));
    expect(handler.handleNotificationAsync.mock.calls).toEqual([
      [`kahf-${TODAY}`, expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true })],
    ]);
  });

  onAndroid('has a channel for the prayers and one for the rest, and is set again after a force-stop', async () => {
    await openWith(['fajr', 'kahf'], { city: CITIES.cairo });
    const channelOf = (kind) => system.channels.get(firstOf(kind).trigger.channelId).name;
    expect([channelOf('fajr'), channelOf('kahf')]).toEqual(['الصلوات', 'الأذكار والأعمال']);
    system.alarms.clear();
    screen.unmount();
    await openApp();
    await settle(2000);
    expect([...system.alarms.keys()].sort()).toEqual(ids().sort());
  });
});
