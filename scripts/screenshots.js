import { chromium } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './lib/chromium.js';
import { serveWeb } from './lib/webServer.js';

// In this order, since Home shows where the Reader was last.
const SHOTS = /** @type {const} */ ([
  { name: 'page-dark', link: '/page/1', shown: 'page-1', colorScheme: 'dark' },
  { name: 'page', link: '/page/293', shown: 'page-293', colorScheme: 'light' },
  { name: 'garden', link: '/paradise', shown: 'garden', colorScheme: 'light' },
  { name: 'home', link: '/', shown: 'hijri-date', colorScheme: 'light' },
]);

const server = await serveWeb('dist');
const browser = await chromium.launch(chromiumOptions);
const page = await browser.newPage({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 1.5 });
// A first visit to the page would show its hint.
await page.addInitScript(() => localStorage.setItem('settings', '{"view":"page"}'));
for (const { name, link, shown, colorScheme } of SHOTS) {
  await page.emulateMedia({ colorScheme });
  await page.goto(server.url + link);
  await page.getByTestId(shown).waitFor();
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await browser.close();
server.close();
