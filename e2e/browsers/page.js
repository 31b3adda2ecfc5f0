import { By, Key, until } from 'selenium-webdriver';

const WAIT_MS = 60_000;

export const testId = (id) => By.css(`[data-testid="${id}"]`);
export const button = (name) =>
  By.xpath(`//*[@role="button" or self::button][starts-with(@aria-label, "${name}") or .//*[text() = "${name}"]]`);
export const text = (words) => By.xpath(`//body//*[contains(text(), "${words}")]`);

/** Runs in the page. Gives the element and a point of it that a finger could touch, once it has stopped moving. */
async function findTouchable(using, value) {
  function find() {
    const paths = using === 'xpath' && document.evaluate(value, document, null, XPathResult.ORDERED_NODE_SNAPSHOT_TYPE);
    const all = paths
      ? Array.from({ length: paths.snapshotLength }, (_, index) => paths.snapshotItem(index))
      : [...document.querySelectorAll(value)];
    return all
      .map((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        return { element, x: Math.round(left + width / 2), y: Math.round(top + Math.min(height / 2, 20)) };
      })
      .find(({ element, x, y }) => element.contains(document.elementFromPoint(x, y)));
  }
  const first = find();
  await new Promise((next) => setTimeout(() => requestAnimationFrame(next), 50));
  const second = find();
  return first && first.x === second?.x && first.y === second.y ? second : null;
}

/** What a person does in a browser. A tap waits until its element is on the screen, uncovered and still. */
export function pageOf(browser, site) {
  const waitFor = (condition, what) => browser.driver.wait(condition, WAIT_MS, `Waited for ${what}`, 20);
  const run = (script, ...args) => browser.driver.executeScript(script, ...args);
  const see = (locator) => waitFor(() => run(findTouchable, locator.using, locator.value), locator);
  return {
    run,
    see,
    waitFor,
    open: (link) => browser.driver.get(new URL(link, site).href),
    textOf: async (locator) => (await waitFor(until.elementLocated(locator), locator)).getProperty('textContent'),
    async tap(locator) {
      const { x, y } = await see(locator);
      await browser.driver.actions().move({ x, y, duration: 0 }).press().release().perform();
    },
    /** Replaces what the field holds. */
    async type(words) {
      const { element } = await see(By.css('input, textarea'));
      await element.sendKeys(Key.chord(Key.CONTROL, 'a'));
      await element.sendKeys(words);
    },
    /** The app's own log, which also holds uncaught errors. */
    errors: () => run(() => JSON.parse(localStorage.errorLog ?? '[]').map(({ task, error }) => `${task}: ${error}`)),
  };
}
