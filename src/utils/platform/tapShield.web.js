import { DOUBLE_TAP } from '../core/rules/doubleTap';

const { ms, distance } = DOUBLE_TAP;

const shield = document.body.appendChild(document.createElement('div'));
shield.style.cssText = `position: fixed; z-index: 10000; left: 0; top: 0; visibility: hidden; contain: strict;
  width: ${2 * distance}px; height: ${2 * distance}px; border-radius: 50%;
  cursor: pointer; touch-action: manipulation; -webkit-tap-highlight-color: transparent`;
shield.addEventListener('mousedown', (event) => event.preventDefault());

/** @type {typeof import('./tapShield').shieldSpot} A browser would select the word, or move the focus, under it. */
export function shieldSpot({ x, y }) {
  shield.style.translate = `${x - distance}px ${y - distance}px`;
  shield.animate({ visibility: ['visible', 'visible'] }, ms);
}

/** @type {typeof import('./tapShield').keepTouchesWhile} Chromium would fling unseen, and spend the next tap on stopping that. */
export function keepTouchesWhile(isSwiping) {
  const keep = (/** @type {TouchEvent} */ event) => isSwiping() && event.cancelable && event.preventDefault();
  addEventListener('touchmove', keep, { passive: false });
  return () => removeEventListener('touchmove', keep);
}
