/**
 * Keeps the second tap of a double tap from whatever is not one of the app's controls. A phone selects no text at a
 * tap that follows one on another view.
 * @type {(spot: { x: number, y: number }) => void}
 */
export const shieldSpot = () => {};

/** @type {(isSwiping: () => boolean) => () => void} Keeps a swipe's moves from the browser, until stopped. */
export const keepTouchesWhile = () => () => {};
