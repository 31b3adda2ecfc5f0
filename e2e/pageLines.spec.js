import Database from 'better-sqlite3';
import { expect, storeSettings, test } from './app.js';
import { expectPage } from './page.js';

const LINES = new Database('content/quran.db', { readonly: true })
  .prepare('SELECT lines FROM page ORDER BY number')
  .pluck()
  .all()
  .map((lines) => JSON.parse(lines));

/** Runs in the page: turns through every page by key, and lists what is wrong with any line. */
async function findFaults(pages) {
  const faults = [];
  let measured = 0;
  for (const [index, lines] of pages.entries()) {
    const sheet = document.querySelector(`[data-testid=page-${index + 1}]`).getBoundingClientRect();
    if (sheet.left < 0 || sheet.right > innerWidth || sheet.top < 0 || sheet.bottom > innerHeight) {
      faults.push(`${index + 1} is not wholly in sight`);
    }
    lines.forEach((stored, at) => {
      const id = `line-${index + 1}-${at + 1}`;
      const row = document.querySelector(`[data-testid=${id}]`);
      const check = (isRight, fault) => isRight || faults.push(`${id} ${fault}`);
      measured += 1;
      if (typeof stored === 'string') return void check(row.textContent.trim(), 'is empty');
      const box = row.getBoundingClientRect();
      const words = [...row.querySelectorAll('span')].map((span) => span.getBoundingClientRect());
      const [before, after] = [box.right - words[0].right, words.at(-1).left - box.left];
      const middles = words.map(({ top, bottom }) => (top + bottom - box.top - box.bottom) / 2);
      check(words.length === stored[0], 'lacks a word');
      check(words.every(({ height }) => height <= box.height) && middles.every((y) => Math.abs(y) < 1), 'wraps');
      check(
        words.slice(1).every(({ right }, last) => words[last].left - right > 1),
        'has words that touch',
      );
      check(before > -0.5 && after > -0.5, 'overflows');
      check(stored[2] ? Math.abs(before - after) < 1 : before < 0.5 && after < 0.5, 'is not centred or justified');
    });
    dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowLeft' }));
    // What the very next frame shows is measured, so a blank one would be a fault.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }
  return { faults: faults.slice(0, 20), measured };
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`at ${viewport.width} px no line of the 604 pages wraps or overflows, and each reaches its edges`, async ({
    page,
  }) => {
    test.slow();
    await storeSettings(page, { view: 'page' });
    await page.setViewportSize(viewport);
    await page.goto('/page/1');
    await expectPage(page, 1);
    expect(await page.evaluate(findFaults, LINES)).toEqual({ faults: [], measured: 9046 });
  });
}
