import { chromium } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './lib/chromium.js';
import { CITIES } from './lib/prayerCities.js';
import { serveWeb } from './lib/webServer.js';

const REVEALS = ['الأوائل', 'اكشف آية', 'اكشف آية'];

// In this order, since Home shows where the Reader was last.
/** @type {{ name: string, link: string, shown: string, colorScheme: 'light' | 'dark', presses?: string[] }[]} */
const SHOTS = [
  { name: 'page-dark', link: '/page/1', shown: 'page-1', colorScheme: 'dark' },
  { name: 'page', link: '/page/293', shown: 'page-293', colorScheme: 'light' },
  { name: 'prayer', link: '/prayer', shown: 'prayer-fajr', colorScheme: 'dark' },
  { name: 'recite', link: '/hifz/page/3?mode=revise', shown: 'recite-bar', colorScheme: 'light', presses: REVEALS },
  { name: 'garden', link: '/paradise', shown: 'garden', colorScheme: 'light' },
  { name: 'home', link: '/', shown: 'hijri-date', colorScheme: 'light' },
];

const server = await serveWeb('dist');
const browser = await chromium.launch(chromiumOptions);
const page = await browser.newPage({
  viewport: PHONE_VIEWPORT,
  deviceScaleFactor: 1.5,
  timezoneId: CITIES.makkah.zone,
});
// A Friday afternoon.
await page.clock.setSystemTime('2027-01-08T16:10+03:00');
// With no view chosen, a first visit to the page would show its hint.
const settings = JSON.stringify({ view: 'page', prayer: { city: CITIES.makkah } });
await page.addInitScript((json) => localStorage.setItem('settings', json), settings);
for (const { name, link, shown, colorScheme, presses = [] } of SHOTS) {
  await page.emulateMedia({ colorScheme });
  await page.goto(server.url + link);
  await page.getByTestId(shown).waitFor();
  for (const label of presses) await page.getByLabel(label).click();
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await browser.close();
server.close();
