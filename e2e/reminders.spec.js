import { readFileSync } from 'node:fs';
import { CITIES } from '../scripts/lib/prayerCities.js';
import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { button, expect, shownText, storeSettings, test } from './app.js';

test.use({ locale: 'ar-EG', timezoneId: 'Africa/Cairo' });
// Cairo's clocks go forward on Friday 30 April.
test.beforeEach(({ page }) => page.clock.setSystemTime(new Date('2027-04-20T08:00+02:00')));

const toggle = (page, name) => page.getByRole('switch', { name });

async function saveEvents(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'نزّل ملف التقويم').click()]);
  expect(download.suggestedFilename()).toBe('reminders-2027-04-20.ics');
  const text = readFileSync(await download.path(), 'utf8').replaceAll('\r\n ', '');
  return [...text.matchAll(/DTSTART:(\w+).*?SUMMARY:(.*?)\r\n.*?TRIGGER:([\w-]+)/gs)].map((found) => found.slice(1));
}

test('a month of the chosen reminders is saved as a calendar file, across the change to summer time', async ({
  page,
}) => {
  await storeSettings(page, { prayer: { city: CITIES.cairo } });
  await page.goto('/me');
  await button(page, 'التذكيرات').click();
  await expect(shownText(page, /لا يستطيع المتصفح تذكيرك/)).toBeVisible();
  await button(page, 'نزّل ملف التقويم').click();
  await expect(page.getByRole('alert')).toHaveText('اختر تذكيرًا واحدًا على الأقل.');

  await toggle(page, 'المغرب').click();
  await button(page, 'قدّمه على وقت الصلاة').click();
  await toggle(page, 'سورة الكهف').click();
  await button(page, /^وقت التذكير: سورة الكهف/).click();
  await button(page, 'زد ساعة').click();
  await button(page, /^تم$/).click();
  await page.reload();

  const events = await saveEvents(page);
  const maghribs = events.filter(([, name]) => name === 'صلاة المغرب');
  expect(maghribs).toHaveLength(31);
  expect(maghribs[0]).toEqual([expect.stringMatching(/^20270420T162[4-6]00Z$/), 'صلاة المغرب', '-PT5M']);
  expect(events.filter((event) => !maghribs.includes(event))).toEqual(
    ['0423T08', '0430T07', '0507T07', '0514T07'].map((start) => [`2027${start}0000Z`, 'سورة الكهف', '-PT0M']),
  );
});

test('with no city the adhkar go by the clock, and the prayers ask for one', async ({ page }) => {
  await page.goto('/reminders');
  await toggle(page, 'أذكار الصباح').click();
  await expect(toggle(page, 'الفجر')).toHaveCount(0);
  await expectAccessible(page);
  expect((await saveEvents(page))[0]).toEqual(['20270420T050000Z', 'أذكار الصباح', '-PT0M']);
  await button(page, /^اختر مدينتك/).click();
  await expect(page).toHaveURL(/\/prayer\/city$/);
});

test('the reminders are accessible, and work by keyboard at double text size on a small screen', async ({ page }) => {
  await storeSettings(page, {
    prayer: { city: CITIES.cairo },
    reminders: { on: ['fajr', 'morning'], minutesBefore: 55 },
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await page.goto('/reminders');
  await tabTo(page, toggle(page, 'صيام الغد'));
  await page.keyboard.press('Space');
  await expect(toggle(page, 'صيام الغد')).toBeChecked();
  await expectAccessible(page);
  await tabTo(page, button(page, /^وقت التذكير: صيام الغد/));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
});

test('the privacy page says what the prayer times and the calendar file hold', async ({ page }) => {
  await page.goto('/privacy');
  await expect(shownText(page, /يُحفظ فيه اسم مدينتك/)).toBeVisible();
  await expect(shownText(page, /في الملف اسم مدينتك/)).toBeVisible();
});
