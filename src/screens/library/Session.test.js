import { act, fireEvent, screen } from '@testing-library/react-native';
import { launch } from '../../../test/phone';
import { referenceTest } from '../../../test/reference';
import { openApp, press, settle } from '../../../test/screens';
import { fold } from '../../utils/core/rules/arabic';
import { isDone, plannedOn } from '../../utils/deeds/rules/deeds';
import { addSuggested, DEEDS, readDeedRecords } from '../../utils/deeds/sql';
import { createAdhkar } from '../../utils/library/adhkarService';
import { BY_PRAYER } from '../../utils/library/rules/afterPrayer';
import { stepsOf } from '../../utils/library/rules/dhikrSteps';
import { readChapter } from '../../utils/library/sql/texts';
import { restorePrayerSettings } from '../../utils/prayer/rules/settings';

const MAKKAH = { name: 'مكة', latitude: 21.43, longitude: 39.83, country: 'SA', zone: 'Asia/Riyadh' };
const AFTER_PRAYER = 'dhikr:after-prayer';

const inMakkah = (time) => jest.setSystemTime(new Date(`2027-01-05T${time}+03:00`));
const chapter = ({ content }, id) => content.read('catalog', (db) => readChapter(db, id.split(':')[0], id));
const counter = () => screen.getByTestId(/^count-/);

async function open(category, settings) {
  if (!screen.isDetached) screen.unmount();
  await (await launch()).changeSettings(settings);
  return openApp(category && `library/${category.split(':')[0]}?category=${category}`);
}

async function tapCard(times, wait = 1000) {
  for (let done = 0; done < times; done += 1) fireEvent.press(screen.getByTestId('dhikr-card'));
  // The first lets the count be saved and drawn.
  await settle(10);
  await settle(wait);
}

/** Says every dhikr of a chapter but for the last `short` taps. */
async function recite(services, chapterId, short = 0) {
  const steps = (await chapter(services, chapterId)).flatMap(stepsOf).filter(({ repeat }) => repeat);
  const taps = steps.flatMap(({ id, repeat }) => Array(repeat).fill({ id, chapterId, target: repeat }));
  await act(async () => taps.slice(0, taps.length - short).forEach(services.get(createAdhkar).tap));
  await settle();
}

describe('one at a time', () => {
  const CARDS = { adhkarView: 'cards' };

  referenceTest('taps too many stay on their dhikr, and undo, skip and back all work', async () => {
    await open(AFTER_PRAYER, CARDS);
    await tapCard(3, 100);
    expect(counter()).toHaveAccessibleName('تمّ، ٣ من ٣: الذكر ١ من ٨');
    await tapCard(2);
    expect(counter()).toHaveAccessibleName('عُدّ، صفر من ١: الذكر ١ من ٨');
    await press('أنقص واحدة');
    expect(counter()).toHaveAccessibleName('عُدّ، ٢ من ٣: الذكر ١ من ٨');
    await tapCard(1);
    await press('التالي');
    expect(counter()).toHaveAccessibleName('عُدّ، صفر من ٣: الذكر ٢ من ٨');
    await press('السابق');
    await press('السابق');
    await settle();
    expect(counter()).toHaveAccessibleName('تمّ، ٣ من ٣: الذكر ١ من ٨');
  });

  referenceTest('it resumes, leads back to what was skipped, and starts again after a reset', async () => {
    await recite(await open(AFTER_PRAYER, CARDS), AFTER_PRAYER, 2);
    await open(AFTER_PRAYER, CARDS);
    expect(counter()).toHaveAccessibleName('عُدّ، ٩ من ١٠: الذكر ٧ من ٨');
    await press('التالي');
    await tapCard(1);
    await press('أكمل ما بقي');
    await tapCard(1);
    expect(screen.getByText('تقبّل الله منك')).toBeOnTheScreen();
    await press('تصفير');
    await press('صفّر العدّادات');
    expect(counter()).toHaveAccessibleName('عُدّ، صفر من ٣: الذكر ١ من ٨');
  });
});

describe('after a prayer', () => {
  const IN_CITY = { adhkarView: 'cards', prayer: restorePrayerSettings({ city: MAKKAH }) };

  referenceTest("the labels are just what the book's notes say", async () => {
    const WORDS = { fajr: /الفجر|الصبح/, maghrib: /المغرب/ };
    const said = (await chapter(await launch(), AFTER_PRAYER)).flatMap(({ id, remark }) => {
      const note = fold(remark ?? '');
      const prayers = Object.keys(WORDS).filter((name) => WORDS[name].test(note));
      const otherwise = note.includes(fold('بعد كل صلاة مرة واحدة')) ? 1 : 0;
      return prayers.length > 0 ? [[id, { prayers, otherwise }]] : [];
    });
    expect(BY_PRAYER).toEqual(Object.fromEntries(said));
  });

  referenceTest('each prayer has its own items, while the Fortress and a user with no city have all', async () => {
    for (const [time, category, settings, total] of [
      ['06:00', AFTER_PRAYER, IN_CITY, '٨'],
      ['18:10', AFTER_PRAYER, IN_CITY, '٧'],
      ['12:50', AFTER_PRAYER, IN_CITY, '٦'],
      ['12:50', 'fortress:chapter:66', IN_CITY, '٨'],
      ['12:50', AFTER_PRAYER, { prayer: { ...IN_CITY.prayer, city: null } }, '٨'],
    ]) {
      inMakkah(time);
      await open(category, settings);
      expect(screen.getByText(`أمامك ${total} أذكار`)).toBeOnTheScreen();
    }
  });

  referenceTest(
    "counts last until the next prayer, and a recitation that runs past it is still the last one's",
    async () => {
      inMakkah('18:05');
      await open(AFTER_PRAYER, IN_CITY);
      await tapCard(1);
      // Isha is at 19:22.
      inMakkah('19:18');
      await settle(60_000);
      await tapCard(1);
      await settle(6 * 60_000);
      await tapCard(1);
      expect(screen.getByText('بعد صلاة المغرب')).toBeOnTheScreen();
      expect(counter()).toHaveAccessibleName('عُدّ، صفر من ١: الذكر ١ من ٧');
      await settle(12 * 60_000);
      expect(screen.getByText('بعد صلاة العشاء')).toBeOnTheScreen();
      expect(counter()).toHaveAccessibleName('عُدّ، صفر من ٣: الذكر ١ من ٦');
    },
  );
});

for (const id of ['dhikr:morning', 'fortress:chapter:75'])
  referenceTest(`finishing ${id} shows on Home and ticks its deed`, async () => {
    jest.setSystemTime(new Date(2027, 0, 5, 7));
    const services = await open(null, {});
    const { user, newId, now } = services;
    await act(() => user.write(DEEDS, (db) => addSuggested(db, ['morningAdhkar', 'eveningAdhkar'], newId, now())));
    async function ticked() {
      const records = await user.read((db) => readDeedRecords(db, '2027-01-05', '2027-01-05', '2027-01-05'));
      return plannedOn(records, '2027-01-05').map(isDone);
    }
    await press('أذكار الصباح');
    await recite(services, id, 1);
    await press('رجوع');
    expect(screen.getByTestId('due-morning')).not.toHaveTextContent(/تمّت/);
    expect(await ticked()).toEqual([false, false]);
    await press('أذكار الصباح');
    await recite(services, id);
    await press('رجوع');
    expect(screen.getByTestId('due-morning')).toHaveTextContent(/تمّت/);
    expect(await ticked()).toEqual([true, false]);
  });

referenceTest("the font size enlarges a book's list", async () => {
  await (await launch()).changeSettings({ fontSize: 40 });
  await openApp('library/dhikr');
  expect(screen.getByText('أذكار الصباح')).toHaveStyle({ fontSize: 33 });
});
