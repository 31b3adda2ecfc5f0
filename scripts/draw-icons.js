import { chromium } from '@playwright/test';
import { starPath } from '../src/components/theme/star.js';
import { PALETTES } from '../src/components/theme/tokens.js';
import { chromiumOptions } from './lib/chromium.js';

const { binding, gilt, onBinding } = PALETTES.light;
const SIZE = 1024;

const HALF_BOOK = `
  <path d="M-2 -10C-8 -17 -16 -19 -23 -18V4C-16 3 -8 5 -2 11Z" fill="${onBinding}"/>
  <path d="M-26 -13V8C-16 7 -7 10 0 16L13 25" fill="none" stroke="${gilt}" stroke-width="2.2"
    stroke-linecap="round" stroke-linejoin="round"/>`;
const BOTH_HALVES = `${HALF_BOOK}<g transform="scale(-1 1)">${HALF_BOOK}</g>`;

/** An open mushaf on its stand, inside the star. */
const EMBLEM = `
  <path d="${starPath(0, 0, 50)}" fill="none" stroke="${gilt}" stroke-width="2.2"/>
  <path d="${starPath(0, 0, 45)}" fill="none" stroke="${gilt}" stroke-width="0.7"/>
  <g transform="scale(0.9) translate(0 -2)">${BOTH_HALVES}</g>`;

/** The status bar draws a small shape in one colour, so this is the mushaf alone. */
const BOOK = `<g transform="translate(0 -3)" style="filter:brightness(0) invert(1)">${BOTH_HALVES}</g>`;

// Android's masks and splash screen show only the middle of a picture, so the emblem is smaller.
const PICTURES = [
  { file: 'assets/icon.png', reach: 60, background: binding },
  { file: 'assets/emblem.png', reach: 86, background: 'transparent' },
  { file: 'assets/notification.png', reach: 29, background: 'transparent', drawing: BOOK },
];

const browser = await chromium.launch(chromiumOptions);
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const { file, reach, background, drawing = EMBLEM } of PICTURES) {
  await page.setContent(`<body style="margin:0;background:${background}">
    <svg style="display:block" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">${drawing}</svg>`);
  await page.screenshot({ path: file, omitBackground: true });
}
await browser.close();
