import { refusal, replyWith, SEARCH_KEY, startSearchStandIn } from '../test/searchStandIn.js';
import { test as base, button, expect, expectOnTop, shownText, storeSettings } from './app.js';

const UNAVAILABLE = 'النتائج عبر الإنترنت غير متاحة';
const ANSWERED = 'النتائج من جهازك وعبر الإنترنت';
// The device finds the first by itself, lacks the last two, and needs the service for 2:153.
const HITS = [
  ['ayah', '39:10'],
  ['ayah', '2:153'],
  ['ayah', '2:999'],
  ['video', 'video:own:gone'],
];

const test = base.extend({
  async service({ context }, provide) {
    const standIn = await startSearchStandIn(() => [200, replyWith(HITS)]);
    await context.addInitScript((config) => (window.appConfig = config), standIn.config);
    await provide(standIn);
    standIn.close();
  },
});

const box = (page) => page.getByRole('textbox', { name: 'ابحث في القرآن والكتب' });
const note = (page) => page.getByTestId('online-note');
const result = (page, id) => page.getByTestId(`result-${id}`);

async function type(page, text = 'الصابرون', found = '39:10') {
  await page.goto('/search');
  await box(page).fill(text);
  await expect(result(page, found)).toBeVisible();
}

test('check 10: offline, a search finds ayahs and says that online results are unavailable', async ({
  page,
  context,
  service,
}) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await type(page, 'الرحمن', '1:1');
  await expect(note(page)).toHaveText(UNAVAILABLE);
  await box(page).press('Enter');

  await context.setOffline(false);
  await expect(button(page, 'ابحث عبر الإنترنت')).toBeVisible();
  expect(service.requests).toEqual([]);
  await context.setOffline(true);
  await expect(note(page)).toHaveText(UNAVAILABLE);
});

test('only a submit asks, with the words alone, and the hits join their group', async ({ page, context, service }) => {
  await storeSettings(page, { view: 'flow' });
  await context.addCookies([{ name: 'visitor', value: '1', url: service.config.searchUrl }]);
  await type(page, 'الصَّابرون 0501234567');
  await page.getByRole('radio', { name: 'القرآن الكريم، نتيجتان' }).click();
  expect(service.requests).toEqual([]);

  await box(page).press('Enter');
  await expect(result(page, '2:153')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'القرآن الكريم، ٣ نتائج' })).toBeChecked();
  await expect(page.getByTestId(/^result-/)).toHaveCount(3);
  await expect(page.getByTestId(/^result-/).last()).toHaveAttribute('data-testid', 'result-2:153');
  await expect(note(page)).toHaveText(ANSWERED);
  await expect(page.getByText('نص الخدمة')).toHaveCount(0);

  await box(page).press('Enter');
  await result(page, '2:153').click();
  await expectOnTop(page, '2:153');
  expect(service.requests).toHaveLength(1);
  const [{ method, url, headers, body }] = service.requests;
  expect([method, url, headers.authorization]).toEqual(['POST', '/companion/_search', `ApiKey ${SEARCH_KEY}`]);
  expect([headers.cookie, headers.referer]).toEqual([undefined, undefined]);
  expect(JSON.parse(body).query.multi_match.query).toBe('الصابرون');
});

test('each kind of failure keeps the local results and shows the note, and trying again recovers', async ({
  page,
  service,
}) => {
  const failures = [
    refusal(401, 'unable to authenticate'),
    refusal(429, 'too many requests'),
    [200, replyWith(HITS, { timed_out: true })],
    [200, replyWith(HITS, { _shards: { total: 2, successful: 1, failed: 1 } })],
    [200, '<html>'],
    [200, {}],
  ];
  await type(page);
  for (const [at, failure] of failures.entries()) {
    service.answer = () => failure;
    await box(page).press('Enter');
    await expect.poll(() => service.requests.length).toBe(at + 1);
    await expect(note(page)).toHaveText(UNAVAILABLE);
    await expect(result(page, '39:10')).toBeVisible();
    await expect(result(page, '2:153')).toHaveCount(0);
  }
  service.answer = () => [200, replyWith(HITS)];
  await button(page, 'أعد المحاولة').click();
  await expect(result(page, '2:153')).toBeVisible();
});

test('a service that stalls is given up after five seconds', async ({ page, service }) => {
  service.answer = () => undefined;
  await page.clock.install();
  await type(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await box(page).press('Enter');
  await expect.poll(() => service.requests.length).toBe(1);
  await page.clock.runFor(4900);
  await expect(note(page)).toHaveText('جارٍ البحث عبر الإنترنت');
  await page.clock.runFor(100);
  await expect(note(page)).toHaveText(UNAVAILABLE);
  await expect(result(page, '39:10')).toBeVisible();
});

test('a late answer does not join another query', async ({ page, service }) => {
  let answer;
  service.answer = () => new Promise((resolve) => (answer = resolve));
  await type(page);
  await button(page, 'ابحث عبر الإنترنت').click();
  await expect.poll(() => service.requests.length).toBe(1);
  service.answer = () => [200, replyWith([['ayah', '112:1']])];
  await box(page).fill('الصمد');
  await box(page).press('Enter');
  answer([200, replyWith(HITS)]);
  await expect(result(page, '112:1')).toBeVisible();
  await expect(result(page, '2:153')).toHaveCount(0);
});

test('switched off, nothing is asked and nothing is said', async ({ page, context, service }) => {
  await storeSettings(page, { onlineSearch: false });
  await type(page);
  await box(page).press('Enter');
  await context.setOffline(true);
  await box(page).fill('الصمد');
  await expect(result(page, '112:2')).toBeVisible();
  await expect(note(page)).toHaveCount(0);
  expect(service.requests).toEqual([]);
});

test('the switch in Me turns it off for good', async ({ page, service }) => {
  await page.goto('/me');
  await page.getByRole('switch', { name: 'البحث عبر الإنترنت', checked: true }).click();
  await expect.poll(() => page.evaluate(() => localStorage.settings)).toContain('"onlineSearch":false');
  await type(page);
  await expect(note(page)).toHaveCount(0);
  expect(service.requests).toEqual([]);
});

test('a build that names no service has neither note nor switch', async ({ page }) => {
  await type(page);
  await expect(note(page)).toHaveCount(0);
  await page.goto('/me');
  await expect(shownText(page, 'المفضلة')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'البحث عبر الإنترنت' })).toHaveCount(0);
});
