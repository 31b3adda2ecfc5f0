import { expect, touch } from './app.js';

export const line = (page, number, at) => page.getByTestId(`line-${number}-${at}`);

/** The page is the one in sight, and wholly so. */
export const expectPage = (page, number) => expect(page.getByTestId(`page-${number}`)).toBeInViewport({ ratio: 0.99 });

export const word = (page, number, text) => page.getByTestId(`page-${number}`).getByText(text, { exact: true });

export async function hold(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await touch(page, [{ x: x + width / 2, y: y + height / 2 }], 900);
}

/** To the right turns on. It moves at once, so that a busy machine cannot make a long press of it. */
export async function swipe(page, distance) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const [first, ...rest] = [0, 0.2, 0.4, 0.7, 1].map((share) => [{ x: 195 + (share - 0.5) * distance, y: 300 }]);
  await Promise.all([send('touchStart', first), send('touchMove', rest[0])]);
  for (const points of rest.slice(1)) await send('touchMove', points);
  await send('touchEnd', []);
}
