import { parseWholeNumber } from '../src/utils/core/rules/arabic.js';
import { doubleTextSize, expectAccessible } from './access.js';
import { addBookmark, button, expect, shownText, storeSettings, test } from './app.js';
import { expectPage } from './page.js';

const MAKKAH = { name: 'مكة', latitude: 21.43, longitude: 39.83, country: 'SA', zone: 'Asia/Riyadh' };
const IN_MAKKAH = { prayer: { city: MAKKAH } };
const AFTER_PRAYER = '/library/dhikr?category=dhikr:after-prayer';
const ROW_HEIGHT = 48;
const METHOD = 'تقويم أم القرى';

const card = (page) => page.getByTestId('due-now');
const rows = (page) => card(page).getByTestId(/^due-/);
const counter = (page) => page.getByTestId(/^count-/);
const momentOf = (time) => new Date(`${time}+03:00`);

async function openAt(page, time, link = '/') {
  await page.clock.setFixedTime(momentOf(time));
  await page.goto(link);
}

test.use({ timezoneId: MAKKAH.zone });

test('with no city Home goes by the clock, and never offers a fast on an Eid or a day of tashriq', async ({ page }) => {
  for (const [time, due] of [
    ['2027-01-05T07:00', ['أذكار الصباح']],
    ['2027-01-05T23:00', ['أذكار النوم', 'سورة الملك']],
    ['2027-05-14T19:00', ['أذكار المساء', /يوم التروية/, /صيام يوم عرفة.*غدًا/]],
    ['2027-05-15T12:40', [/يوم عرفة.*اليوم/]],
    // A Sunday, whose Monday is a day of tashriq.
    ['2027-05-16T19:00', ['أذكار المساء', /عيد الأضحى/]],
  ]) {
    await openAt(page, time);
    await expect(rows(page)).toContainText(due);
    await expect(rows(page)).toHaveCount(due.length);
  }
  await expect(card(page)).toContainText(METHOD);
  await expectAccessible(page);
  await button(page, 'اختر مدينتك').click();
  await expect(page).toHaveURL('/prayer/city');
});

test("a busy Friday fits the screen with a row to spare, and al-Kahf's row opens it", async ({ page }) => {
  await storeSettings(page, { ...IN_MAKKAH, view: 'page' });
  await page.clock.setFixedTime(momentOf('2027-01-08T06:00'));
  await addBookmark(page, '2:255');
  await addBookmark(page, '36:1');
  await page.goto('/khatmah');
  await button(page, 'ابدأ الختمة').click();
  await expect(page.getByTestId('khatmah-portion')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('next-prayer-row')).toContainText('الجمعة');
  await expect(rows(page)).toContainText(['أذكار بعد الصلاة', 'أذكار الصباح', 'سورة الكهف']);
  await expect(page.getByTestId('today-portion')).toBeVisible();
  await expect(page.getByTestId(/^(marked|place)-/)).toHaveText([/البقرة/]);
  const [tile, tabs] = [
    await button(page, 'التقويم الهجري').boundingBox(),
    await page.getByRole('tablist').boundingBox(),
  ];
  expect(tile.y + tile.height + ROW_HEIGHT).toBeLessThanOrEqual(tabs.y);
  await expectAccessible(page);
  await page.getByTestId('due-kahf').click();
  await expectPage(page, 293);
});

test('at Maghrib an open Home moves on, and turns the Hijri date for a user who asks', async ({ page }) => {
  await storeSettings(page, { prayer: { city: MAKKAH, hijriTurnsAtMaghrib: true } });
  await page.clock.install({ time: momentOf('2027-01-05T17:00') });
  await page.goto('/');
  await expect(page.getByTestId('hijri-date')).toContainText('٢٧ رجب');
  await expect(page.getByTestId('next-prayer-row')).toContainText('المغرب');
  await page.clock.fastForward('01:00:00');
  await expect(page.getByTestId('hijri-date')).toContainText('٢٨ رجب');
  await expect(page.getByTestId('next-prayer-row')).toContainText('العشاء');
  await button(page, 'التقويم الهجري').click();
  await expect(page.getByLabel(/^اليوم، ٢٨ رجب/)).toBeVisible();
});

test('after Dhuhr the adhkar are said one at a time to their end, and start afresh at Asr', async ({ page }) => {
  await storeSettings(page, IN_MAKKAH);
  await openAt(page, '2027-01-05T12:50');
  await page.getByTestId('due-afterPrayer').click();
  await expect(shownText(page, 'بعد صلاة الظهر')).toBeVisible();
  await expect(shownText(page, 'أمامك ٦ أذكار')).toBeVisible();
  await button(page, 'اعرض الأذكار واحدًا واحدًا').click();
  await expectAccessible(page);
  await button(page, 'المصدر والخيارات').click();
  await expect(button(page, 'المفضلة')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'المصدر والخيارات').click();
  await page.getByTestId('dhikr-card').click({ position: { x: 8, y: 8 } });
  await expect(counter(page)).toHaveAccessibleName(/^عُدّ، ١ من ٣/);

  while ((await counter(page).count()) > 0) {
    const [id, label] = await counter(page).evaluate(({ dataset, ariaLabel }) => [dataset.testid, ariaLabel]);
    const [said, target] = label.match(/صفر|[٠-٩]+/g).map((number) => parseWholeNumber(number) || 0);
    await page.getByTestId('dhikr-card').click({ clickCount: target - said });
    await expect(page.getByTestId(id)).toHaveCount(0);
  }
  await expect(shownText(page, 'وصلت إلى آخر الباب')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/');
  await expect(page.getByTestId('due-afterPrayer')).toContainText('تمّت');

  await openAt(page, '2027-01-05T15:50', AFTER_PRAYER);
  await expect(shownText(page, 'بعد صلاة العصر')).toBeVisible();
  await expect(counter(page)).toHaveAccessibleName('عُدّ، صفر من ٣: الذكر ١ من ٦');
  await openAt(page, '2027-01-06T06:00', AFTER_PRAYER);
  await expect(shownText(page, 'أمامك ٨ أذكار')).toBeVisible();
});

test('at 200% text on a narrow screen, Home and a card keep within its width', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  await storeSettings(page, { ...IN_MAKKAH, adhkarView: 'cards' });
  for (const [link, shown] of [
    ['/', card(page)],
    [AFTER_PRAYER, counter(page)],
  ]) {
    await openAt(page, '2027-05-14T17:00', link);
    await expect(shown).toBeVisible();
    const cutOff = await page.locator('#root [dir=auto]:visible').evaluateAll((texts) =>
      texts
        .filter((text) => !text.closest('[aria-hidden=true]'))
        .filter((text) => text.getBoundingClientRect().left < 0 || text.getBoundingClientRect().right > innerWidth)
        .map((text) => text.textContent),
    );
    expect(cutOff).toEqual([]);
  }
});
