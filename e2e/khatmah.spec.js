import { expectAccessible } from './access.js';
import { button, expect, shownText, storeSettings, test } from './app.js';
import { expectPage } from './page.js';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const portion = (page) => page.getByTestId('khatmah-portion');
const card = (page) => page.getByTestId('today-portion');
const portionEnd = (page) => page.getByTestId('portion-end');

test.use({ timezoneId: 'UTC' });
test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-05T12:00Z') }));

async function begin(page, from, pagesADay) {
  await page.goto('/khatmah');
  await radio(page, 'بالصفحات').click();
  await page.getByRole('textbox', { name: 'الصفحات في اليوم' }).fill(pagesADay);
  await radio(page, 'صفحة').click();
  await page.getByRole('textbox', { name: 'رقم الصفحة' }).fill(from);
  await button(page, 'ابدأ الختمة').click();
  await expect(portion(page)).toBeVisible();
}

/** Lets the Reader's seconds pass until something has come of them. */
const readUntil = (page, check) =>
  expect(async () => {
    await page.clock.runFor(5000);
    await check();
  }).toPass({ intervals: [0], timeout: 45_000 });

test('a plan to the end of Ramadan ticks a deed, and offers two ways on after missed days', async ({ page }) => {
  await page.goto('/');
  await button(page, 'الختمة').click();
  await page.getByRole('textbox').fill('۶۰۵');
  await expect(page.getByRole('alert')).toHaveText('اكتب عددًا من ١ إلى ٦٠٤.');
  await expect(button(page, 'ابدأ الختمة')).toBeDisabled();
  await button(page, 'آخر رمضان').click();
  await expect(page.getByTestId('khatmah-preview')).toContainText('٢٩ رمضان ١٤٤٨');
  await expectAccessible(page);
  await button(page, 'ابدأ الختمة').click();
  await expect(portion(page)).toContainText('من صفحة ١ إلى ١٠');

  await button(page, 'سجّل وردك').click();
  await button(page, 'أضف عملًا').click();
  await expect(button(page, 'سجّل وردك')).toContainText('ورد الختمة');
  await button(page, 'قرأته من مصحفي').dblclick();
  await expect(portion(page)).toContainText('أتممت ورد اليوم');
  await page.goto('/deeds');
  await expect(page.getByRole('checkbox', { name: 'ورد الختمة' })).toBeChecked();

  await page.clock.setSystemTime(new Date('2027-01-20T12:00Z'));
  await page.goto('/');
  await expect(card(page)).toContainText('من صفحة ١١ إلى ٢٠');
  await expectAccessible(page);
  await button(page, 'وزّع ما بقي').click();
  await expect(button(page, 'أخّر موعد الختم').last()).toContainText('١٤ شوال');
  await expectAccessible(page);
  await button(page, 'وزّع الباقي').click();
  await expect(portion(page)).toContainText('من صفحة ١١ إلى ٢٣');
  await expect(page.getByTestId('khatmah-catch-up')).toHaveCount(0);
});

test('one tap from Home opens the portion, whose pages count when read, and its last without turning', async ({
  page,
}) => {
  await begin(page, '10', '2');
  await page.goto('/');
  await card(page).click();
  await expectPage(page, 10);
  await expect(portionEnd(page)).toHaveCount(0);
  // The first seconds may pass before the khatmah has been read from the database.
  for (let second = 0; second < 20; second += 1) await page.clock.runFor(1000);
  await page.keyboard.press('ArrowLeft');
  await expectPage(page, 11);
  await expect(portionEnd(page)).toContainText('نهاية ورد اليوم');
  expect((await portionEnd(page).boundingBox()).height).toBeLessThanOrEqual(22);
  await readUntil(page, () => expect(portionEnd(page)).toContainText('أتممت ورد اليوم', { timeout: 100 }));
  await button(page, 'رجوع').click();
  await expect(card(page)).toContainText('أتممت ورد اليوم');
});

test('in flowing text a last page counts from below the top, and the khatmah goes to the history', async ({ page }) => {
  await page.setViewportSize({ width: 800, height: 1600 });
  await storeSettings(page, { fontSize: 18, view: 'flow' });
  await begin(page, '48', '2');
  await page.goto('/quran/2/282');
  await expect(portionEnd(page)).toBeInViewport();
  await readUntil(page, () => expect(portionEnd(page)).toContainText('أتممت ورد اليوم', { timeout: 100 }));

  await page.goto('/khatmah');
  await button(page, 'صحّح موضعك').click();
  await page.getByRole('textbox').fill('٦٠٤');
  await button(page, 'احفظ').click();
  await button(page, /^تابع من صفحة\s٦٠٤/).click();
  await readUntil(page, () => expect(shownText(page, 'تمّت ختمتك').first()).toBeVisible({ timeout: 100 }));
  await page.goto('/khatmah/history');
  await expect(page.getByTestId('past-khatmah')).toContainText('تمّت في يوم واحد');
  await expectAccessible(page);
});
