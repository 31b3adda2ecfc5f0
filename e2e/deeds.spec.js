import { expectAccessible } from './access.js';
import { button, expect, killAndReopen, shownText, test } from './app.js';

const MONDAY = '2027-01-04';
const percent = (page) => page.getByTestId('deeds-percent');
const period = (page) => page.getByTestId('deeds-period');
const textbox = (page, name) => page.getByRole('textbox', { name });
const managed = (page, title) => page.getByTestId('managed-deed').filter({ hasText: title });

async function save(page) {
  await button(page, 'احفظ').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addDeed(page, title, target) {
  await button(page, /^أضف عمل/).click();
  await textbox(page, 'اسم العمل').fill(title);
  if (target) {
    await page.getByRole('radio', { name: 'عدد' }).click();
    await textbox(page, 'الهدف اليومي').fill(target);
  }
  await save(page);
  // The sheet closes a moment before the list shows the deed, which moves the buttons.
  await expect(page.getByTestId(/^(managed-)?deed$/).filter({ hasText: title, visible: true })).toBeVisible();
}

async function enter(page, title, value) {
  await page.getByTestId('deed').filter({ hasText: title }).click();
  await textbox(page, 'العدد المنجز').fill(value);
  await save(page);
}

async function reach75(page) {
  await page.goto('/deeds');
  await expect(button(page, 'أضف عملًا')).toBeVisible();
  await addDeed(page, 'A');
  await addDeed(page, 'B', '10');
  await expect(percent(page)).toHaveText('صفر٪');
  await page.getByRole('checkbox', { name: 'A' }).click();
  await enter(page, 'B', '5');
  await expect(percent(page)).toHaveText('٧٥٪');
}

test.use({ timezoneId: 'UTC' });

test('check 7: one deed ticked and 5 of 10 in another make 75%', async ({ page }) => {
  await reach75(page);
  const reopened = await killAndReopen(page);
  await reopened.goto('/deeds');
  await expect(percent(reopened)).toHaveText('٧٥٪');
});

test("the day turns at midnight, and Tuesday's edits leave Monday at 75%", async ({ page }) => {
  await page.clock.install({ time: `${MONDAY}T23:30:00Z` });
  await reach75(page);
  await page.clock.fastForward('31:00');
  await expect(period(page)).toContainText('اليوم، الثلاثاء');
  await expect(percent(page)).toHaveText('صفر٪');

  await button(page, 'إدارة الأعمال').click();
  await managed(page, 'B').click();
  await textbox(page, 'الهدف اليومي').fill('٢٠');
  await save(page);
  await addDeed(page, 'C');
  await managed(page, 'A').click();
  await button(page, 'انقله إلى الأرشيف').click();
  await button(page, 'رتّب').click();
  await button(page, 'قدّم: C').click();
  await button(page, 'رجوع').click();
  await expect(page.getByTestId('deed')).toHaveText([/C$/, /Bصفر من ٢٠$/]);

  await page.getByRole('radio', { name: 'الأسبوع' }).click();
  await expect(button(page, 'الأحد ٣ يناير ٢٠٢٧ م: لا أعمال')).toBeVisible();
  await expect(button(page, /^الأربعاء/)).toBeDisabled();
  await button(page, 'الاثنين ٤ يناير ٢٠٢٧ م: ٧٥٪').click();
  await enter(page, 'B', '۱۰');
  await expect(percent(page)).toHaveText('١٠٠٪');
  await button(page, 'عُد إلى اليوم').click();
  await expect(percent(page)).toHaveText('صفر٪');
});

test('a number typed across midnight goes to the day that was open', async ({ page }) => {
  // A Friday, so the week turns too.
  await page.clock.install({ time: '2027-01-08T23:30:00Z' });
  await reach75(page);
  await page.getByTestId('deed').filter({ hasText: 'B' }).click();
  await textbox(page, 'العدد المنجز').fill('10');
  await page.clock.fastForward('31:00');
  await save(page);
  await expect(percent(page)).toHaveText('صفر٪');
  await button(page, 'اليوم السابق').click();
  await expect(percent(page)).toHaveText('١٠٠٪');
});

test.describe('travelling', () => {
  // Chromium lets one session at a time set the zone.
  test.use({ timezoneId: undefined });

  test('today follows the time zone, and entries stay on their day', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    async function flyTo(timezoneId) {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.clock.fastForward('01:00');
    }
    await page.clock.install({ time: `${MONDAY}T20:00:00Z` });
    await flyTo('America/New_York');
    await reach75(page);
    await flyTo('Asia/Jakarta');
    await expect(period(page)).toContainText('اليوم، الثلاثاء');
    await expect(percent(page)).toHaveText('صفر٪');
    await flyTo('America/New_York');
    await expect(period(page)).toContainText('اليوم، الاثنين');
    await expect(percent(page)).toHaveText('٧٥٪');
  });
});

test('deleting says what history goes, and offers the archive', async ({ page }) => {
  await reach75(page);
  await button(page, 'إدارة الأعمال').click();
  await managed(page, 'B').click();
  await button(page, 'احذف العمل').click();
  await expect(shownText(page, 'سيُحذف «B» مع ما سجّلته في يوم واحد')).toBeVisible();
  await button(page, 'انقله إلى الأرشيف').click();
  await expect(shownText(page, 'الأعمال المؤرشفة')).toBeVisible();
  await managed(page, 'B').click();
  await button(page, 'أعده من الأرشيف').click();
  await managed(page, 'A').click();
  await button(page, 'احذف العمل').click();
  await button(page, 'احذف نهائيًا').click();
  await button(page, 'رجوع').click();
  await expect(percent(page)).toHaveText('٥٠٪');
});

test('bad input is refused with its cause, and typed text is not dropped unasked', async ({ page }) => {
  await page.goto('/deeds');
  await button(page, 'أضف عملًا').click();
  await button(page, 'احفظ').click();
  await expect(page.getByRole('alert')).toHaveText('اكتب اسم العمل.');
  await textbox(page, 'اسم العمل').fill('ص'.repeat(61));
  await expect(page.getByRole('alert')).toContainText('الحد الأقصى ٦٠ حرفًا');
  await textbox(page, 'اسم العمل').fill('ورد');
  await page.getByRole('radio', { name: 'عدد' }).click();
  for (const target of ['0', '10001']) {
    await textbox(page, 'الهدف اليومي').fill(target);
    await button(page, 'احفظ').click();
    await expect(page.getByRole('alert')).toHaveText('اكتب عددًا من ١ إلى ١٠٠٠٠.');
  }
  await button(page, 'إغلاق').click();
  await button(page, 'تابع الكتابة').click();
  await textbox(page, 'الهدف اليومي').fill('٣٣');
  await save(page);
  await button(page, 'زد واحدًا: ورد').click({ clickCount: 5 });
  await expect(page.getByTestId('deed')).toContainText('٥ من ٣٣');
});

test('suggestions are added in a tap each, and a fast counts only on its own days', async ({ page }) => {
  const deeds = page.getByTestId('deed');
  const weekday = (name) => page.getByRole('dialog').getByRole('checkbox', { name });
  await page.clock.install({ time: `${MONDAY}T23:30:00Z` });
  await page.goto('/deeds');
  await button(page, 'صلاة الوتر').click();
  await expect(deeds).toHaveCount(1);
  await button(page, 'صيام التطوع').click();
  await expect(deeds).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'صلاة الوتر' }).click();
  await expect(percent(page)).toHaveText('٥٠٪');

  await page.clock.fastForward('31:00');
  await expect(deeds.last()).toHaveAccessibleName('صيام التطوع، موعده الاثنين والخميس');
  await page.getByRole('checkbox', { name: 'صلاة الوتر' }).click();
  await expect(percent(page)).toHaveText('١٠٠٪');
  await expectAccessible(page);

  await button(page, 'إدارة الأعمال').click();
  await managed(page, 'صيام').click();
  for (const name of ['الاثنين', 'الخميس']) await weekday(name).click();
  await button(page, 'احفظ').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('اختر يومًا واحدًا على الأقل.');
  await weekday('الثلاثاء').click();
  await expectAccessible(page);
  await save(page);
  await button(page, 'رجوع').click();
  await expect(percent(page)).toHaveText('٥٠٪');
  await button(page, 'أعمال مقترحة').click();
  await button(page, 'الصلوات الخمس').click();
  await expect(deeds).toHaveCount(7);
  await button(page, 'اليوم السابق').click();
  await expect(deeds).toHaveCount(2);
  await expect(percent(page)).toHaveText('٥٠٪');
});
