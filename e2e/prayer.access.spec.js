import { CITIES } from '../scripts/lib/prayerCities.js';
import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { button, expect, storeSettings, test } from './app.js';

test.use({ timezoneId: 'Africa/Cairo', locale: 'ar-EG' });
test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2026-05-26T13:00+03:00')));

async function choose(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

test('the keyboard alone chooses a city', async ({ page }) => {
  await page.goto('/prayer');
  await expect(button(page, 'اختر مدينتك')).toBeVisible();
  await expectAccessible(page);
  await choose(page, button(page, 'اختر مدينتك'));
  await expect(page.getByTestId(`city-${CITIES.cairo.id}`)).toBeVisible();
  await expectAccessible(page);
  await choose(page, button(page, 'الإحداثيات'));
  await page.getByLabel('خط العرض').fill('24, 46');
  await expect(page.getByRole('radio', { name: 'توقيت جهازي' })).toHaveCount(0);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await choose(page, page.getByTestId(`city-${CITIES.cairo.id}`));
  await expect(page.getByTestId('prayer-fajr')).toBeVisible();
});

const SCREENS = {
  '/prayer': (page) => page.getByTestId('estimate-note'),
  '/prayer/month': (page) => page.getByTestId('month-2026-05-26'),
  '/qibla': (page) => page.getByTestId('qibla-bearing'),
  '/prayer/settings': (page) => button(page, 'طريقة الحساب'),
};

for (const isLarge of [false, true]) {
  test(`each prayer screen is accessible on a small phone${isLarge ? ', with large text' : ''}`, async ({ page }) => {
    await storeSettings(page, { prayer: { city: CITIES.london, method: 'league', adjustments: { isha: -12 } } });
    await page.setViewportSize({ width: 320, height: 568 });
    if (isLarge) await doubleTextSize(page);
    for (const [link, part] of Object.entries(SCREENS)) {
      await page.goto(link);
      await expect(part(page)).toBeVisible();
      const boxes = await page
        .locator('[data-page] [dir=auto]')
        .evaluateAll((texts) =>
          texts.map((text) => text.checkVisibility() && text.getBoundingClientRect()).filter(Boolean),
        );
      expect(boxes.length).toBeGreaterThan(3);
      expect(boxes.filter(({ left, right }) => left < 0 || right > 320)).toEqual([]);
      if (!isLarge) await expectAccessible(page);
    }
    await button(page, 'طريقة الحساب').click();
    await expect(page.getByRole('radio', { name: /^رابطة/ })).toBeChecked();
    await expectAccessible(page);
  });
}
