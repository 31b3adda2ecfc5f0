/** @type {Record<string, number>} Days run from right to left. */
const STEPS = { ArrowLeft: 1, ArrowRight: -1, ArrowDown: 7, ArrowUp: -7 };

/** @param {KeyboardEvent & { currentTarget: HTMLElement, target: HTMLElement }} event */
function onKeyDown(event) {
  if (!STEPS[event.key] || event.altKey || event.metaKey) return;
  event.preventDefault();
  const days = /** @type {HTMLElement[]} */ ([...event.currentTarget.querySelectorAll('[role=gridcell]')]);
  days[days.indexOf(event.target) + STEPS[event.key]]?.focus();
}

/** Tab stops at one day, and the arrow keys go on from there. */
export const dayGrid = {
  grid: (/** @type {string} */ label) => ({ role: 'grid', 'aria-label': label, onKeyDown }),
  week: { role: 'row' },
  day: (/** @type {boolean} */ isTabStop) => ({ role: 'gridcell', tabIndex: isTabStop ? 0 : -1 }),
};
