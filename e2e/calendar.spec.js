import { button, expect, shownText, tab, test } from './app.js';

test.use({ timezoneId: 'Asia/Riyadh' });
test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2025-03-29T10:00+03:00')));

const today = (page) => page.getByRole('gridcell', { name: /^اليوم/ });

test('check 11: an offset of +1 moves Home and the calendar by one day', async ({ page }) => {
  await page.goto('/calendar');
  await expect(today(page)).toHaveAccessibleName('اليوم، ٢٩ رمضان، السبت ٢٩ مارس، العشر الأواخر');
  await button(page, 'زد يومًا').click();
  await expect(today(page)).toHaveAccessibleName('اليوم، ١ شوال، السبت ٢٩ مارس، عيد الفطر');
  await button(page, 'رجوع').click();
  await expect(tab(page, 'الرئيسية')).toBeVisible();
  await expect(page.getByTestId('hijri-date')).toHaveText('١ شوال ١٤٤٦ هـ');
});

test('months turn, list their notable days, and come back to today', async ({ page }) => {
  await page.goto('/calendar');
  await button(page, 'الشهر التالي').click();
  await expect(shownText(page, 'شوال ١٤٤٦ هـ')).toBeVisible();
  await expect(shownText(page, 'من الجمعة ١١ أبريل إلى الأحد ١٣ أبريل')).toBeVisible();
  await expect(today(page)).toHaveCount(0);
  await button(page, 'اليوم').click();
  await expect(today(page)).toBeVisible();
});
