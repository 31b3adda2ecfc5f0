import { readdirSync } from 'node:fs';
import { startSearchStandIn } from '../test/searchStandIn.js';
import { addBookmark } from './app.js';
import { button, expect, test } from './backend.js';

function expectNothingPersonal(requests, backend) {
  // Whatever is not one of the app's own files, or a link that the test itself typed.
  const files = readdirSync('dist', { recursive: true }).map((file) => `/${file}`);
  const others = requests
    .filter((request) => !request.isNavigationRequest() && !request.url().startsWith('blob:'))
    .map((request) => new URL(request.url().replace(/\?__WB_REVISION__=\w+$/, '')))
    .filter((url) => url.search || !files.includes(decodeURIComponent(url.pathname)));
  expect([...new Set(others.map(String))]).toEqual([`${backend.url}/catalog?since=0`]);
  for (const request of requests) {
    expect([request.method(), request.postData()]).toEqual(['GET', null]);
    const { cookie, authorization, referer = '' } = request.headers();
    expect([cookie, authorization]).toEqual([undefined, undefined]);
    // The address bar holds the ayah being read. Fonts name the link that their own host has just served.
    if (!request.url().endsWith('.ttf'))
      expect(referer, request.url()).not.toMatch(/quran\/|tasbih|deeds|prayer|qibla|reminders/);
  }
}

test('no request of a session that reads, bookmarks, counts and logs deeds carries personal data', async ({
  page,
  context,
  backend,
}) => {
  const search = await startSearchStandIn(() => [200, {}]);
  await context.addInitScript((config) => (window.appConfig = { ...window.appConfig, ...config }), search.config);
  const requests = [];
  context.on('request', (request) => requests.push(request));

  await addBookmark(page, '18:10', 'ملاحظة خاصة');
  await page.goto('/');
  await expect.poll(() => requests.some((request) => request.url().includes('/catalog?'))).toBe(true);
  await page.getByTestId('continue-reading').click();
  await page.mouse.wheel(0, 2000);
  await button(page, 'رجوع').click();
  await button(page, 'المسبحة').click();
  await page.getByTestId('tasbih-tap').click({ clickCount: 3 });
  await expect(page.getByTestId('tasbih-count')).toHaveText('٣');
  await button(page, 'رجوع').click();
  await button(page, 'محاسبة النفس').click();
  await button(page, /^أضف عمل/).click();
  await page.getByRole('textbox', { name: 'اسم العمل' }).fill('عمل خاص');
  await button(page, 'احفظ').click();
  await page.getByTestId('deed').click();
  await expect(page.getByTestId('deeds-percent')).toContainText('١٠٠');
  search.close();

  expectNothingPersonal(requests, backend);
});

test('choosing a city, the prayer times, the qibla and the reminders make no request of their own', async ({
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 33.9716, longitude: -6.8498 });
  const requests = [];
  context.on('request', (request) => requests.push(request));

  await page.goto('/prayer');
  await expect.poll(() => requests.some((request) => request.url().includes('/catalog?'))).toBe(true);
  await button(page, 'اختر مدينتك').click();
  await button(page, 'أقرب مدينة إليّ').click();
  await expect(page.getByTestId('prayer-fajr')).toBeVisible();
  await button(page, /غيّر المدينة/).click();
  await page.getByRole('textbox').fill('Cairo');
  await page.getByTestId('city-360630').click();
  await button(page, 'القبلة').click();
  await expect(page.getByTestId('qibla-bearing')).toBeVisible();
  await button(page, 'رجوع').click();
  await button(page, 'جدول الشهر').click();
  await Promise.all([page.waitForEvent('download'), button(page, 'نزّل ملف التقويم').click()]);
  await button(page, 'رجوع').click();
  await button(page, 'التذكيرات').click();
  await page.getByRole('switch', { name: 'الفجر' }).click();
  await Promise.all([page.waitForEvent('download'), button(page, 'نزّل ملف التقويم').click()]);

  expectNothingPersonal(requests, backend);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/33\.9716|6\.8498/);
});
