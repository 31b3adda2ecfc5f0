import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './app.js';

const CONTROL = /^\s*- '?(button|tab|radio|checkbox|switch|slider|textbox|searchbox|combobox|progressbar|dialog)\b(.*)/;
const ARABIC_NAME = /^ "[^"]*\p{Script=Arabic}/u;

/** Doubles the browser's font size, as 200% system text does on a phone. Call it before the page loads. */
export async function doubleTextSize(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** In both themes, axe finds nothing serious or critical in what is shown, and every control has an Arabic name. */
export async function expectAccessible(page) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getComputedTiming().endTime < Infinity)
        .map((animation) => animation.finished),
    ),
  );
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    // Only colour differs between the themes.
    const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
    expect(grave, `${colorScheme}, ${page.url()}`).toEqual([]);
  }
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  expect(lines.filter((line) => CONTROL.test(line) && !ARABIC_NAME.test(line.match(CONTROL)[2]))).toEqual([]);
  // The snapshot leaves out a name of over 900 characters, which a link of several ayahs has.
  for (const link of await page.getByRole('link').all()) await expect(link).toHaveAccessibleName(/[ء-ي]/);
}

/** Presses Tab until the control has the focus. */
export async function tabTo(page, control, mostPresses = 60) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < mostPresses; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}
