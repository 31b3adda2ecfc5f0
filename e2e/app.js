import { test as base, expect } from '@playwright/test';
import Database from 'better-sqlite3';
import { serveWeb } from '../scripts/lib/webServer.js';

export { expect };

const LOOPBACK = /^(data:|(blob:)?http:\/\/(localhost|127\.0\.0\.1):)/;

// Watch shows these. The test's browser resolves no outside name, so it finds them missing.
const PICTURES = new Database('content/catalog.db', { readonly: true })
  .prepare('SELECT thumb_url FROM video')
  .pluck()
  .all();

/** Each test has its own server for the build, and fails on any uncaught error or outside request. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, provide) {
    const server = await serveWeb('dist');
    await provide(server);
    server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async context({ context }, provide) {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().message));
    // React logs what a screen threw, which the app then survives.
    context.on(
      'console',
      (log) => log.type() === 'error' && /\n +at .*_expo/.test(log.text()) && faults.push(log.text()),
    );
    context.on(
      'request',
      (request) => LOOPBACK.test(request.url()) || PICTURES.includes(request.url()) || faults.push(request.url()),
    );
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole('button', { name });
export const tab = (page, name) => page.getByRole('tab', { name });
export const shownText = (page, text) => page.getByText(text).filter({ visible: true });
export const ayah = (page, id) => page.getByTestId(`ayah-${id.replace(':', '-')}`);

export const storeSettings = (page, settings) =>
  page
    .context()
    .addInitScript((json) => origin === 'null' || (localStorage.settings ??= json), JSON.stringify(settings));

/** Runs `action(list, ayahElement, argument)` in the page, on the list that holds an ayah. */
const inList = (locator, action, argument) =>
  locator.evaluate(
    (element, [source, value]) => {
      let list = element;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      return new Function(`return ${source}`)()(list, element, value);
    },
    [String(action), argument],
  );

const distanceFromTop = (page, id) =>
  inList(ayah(page, id), (list, element) => element.getBoundingClientRect().top - list.getBoundingClientRect().top);

/** The ayah's first line is the first thing in the Reader, and stays there. */
export async function expectOnTop(page, id) {
  await expect(async () => {
    for (const wait of [0, 400]) {
      await page.waitForTimeout(wait);
      const distance = await distanceFromTop(page, id);
      expect(distance).toBeGreaterThanOrEqual(-1);
      expect(distance).toBeLessThanOrEqual(8);
    }
    expect(await ayah(page, id).evaluate((element) => element.checkVisibility({ opacityProperty: true }))).toBe(true);
  }).toPass({ timeout: 15_000 });
}

/** Scrolls down with the wheel until an ayah is on top. */
export async function scrollTo(page, id) {
  await expect(page.getByTestId(/^ayah-/).first()).toBeVisible();
  await page.mouse.move(195, 400);
  await expect(async () => {
    const distance = (await ayah(page, id).count()) > 0 ? await distanceFromTop(page, id) : 600;
    if (Math.abs(distance) > 2) await page.mouse.wheel(0, distance);
    expect(Math.abs(distance)).toBeLessThanOrEqual(2);
  }).toPass({ intervals: [150], timeout: 45_000 });
}

/** Taps an ayah's first line. The box around all its lines may hold other ayahs too. */
export async function tapAyah(page, id) {
  await expect(ayah(page, id)).toBeVisible();
  const position = await ayah(page, id).evaluate((element) => {
    const [whole, [line]] = [element.getBoundingClientRect(), element.getClientRects()];
    return { x: line.x - whole.x + line.width / 2, y: line.height / 2 };
  });
  await ayah(page, id).click({ position });
}

export async function addBookmark(page, id, note = '') {
  await page.goto(`/quran/${id.replace(':', '/')}`);
  await tapAyah(page, id);
  await button(page, 'ضع علامة').click();
  await page.getByRole('textbox').fill(note);
  await button(page, 'احفظ العلامة').click();
  await expect(page.getByRole('alert')).toHaveText('حُفظت العلامة');
}

/** Ends the page's process with no chance to save, and launches again. */
export async function killAndReopen(page) {
  const session = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => {});
  await crashed;
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  return reopened;
}

/** A finger down at the first point, held, then dragged through the others. */
export async function touch(page, points, holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [points[0]]);
  await page.waitForTimeout(holdMs);
  for (const point of points.slice(1)) await send('touchMove', [point]);
  await send('touchEnd', []);
}
