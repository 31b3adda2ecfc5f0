import { useEffect, useState } from 'react';

/** @type {WeakMap<HTMLElement, HTMLElement>} What last had the focus in each page and sheet. */
const lastFocused = new WeakMap();

/** @param {HTMLElement | null | undefined} element */
export function moveFocus(element) {
  if (!element) return;
  if (element.tabIndex < 0) {
    element.tabIndex = -1;
    element.style.outline = 'none';
  }
  element.focus({ preventScroll: true });
}

export const skippedByTab = { tabIndex: -1 };

/** @param {Element} element */
export const hasKeyboardFocus = (element) => element.matches(':focus-visible');

/**
 * When the focused control inside goes away or is disabled, the focus moves beside it and not to the document.
 * The listener and the observer go when the area does.
 * @param {HTMLElement | null} area
 */
export function keepFocus(area) {
  if (!area) return;
  area.addEventListener('focusin', ({ target }) => lastFocused.set(area, /** @type {HTMLElement} */ (target)));
  new MutationObserver((changes) => {
    const focused = lastFocused.get(area);
    if (!focused || (focused.isConnected && !focused.matches(':disabled'))) return;
    lastFocused.delete(area);
    if (document.activeElement !== document.body && document.activeElement !== focused) return;
    const removal = changes.find(({ removedNodes }) => [...removedNodes].some((node) => node.contains(focused)));
    const near = [removal?.nextSibling, removal?.previousSibling, removal?.target, focused.parentElement];
    const place = near.filter((node) => node instanceof HTMLElement).find((node) => node.isConnected);
    afterPaint(() => isFocusLost() && moveFocus(place ?? area));
  }).observe(area, { subtree: true, childList: true, attributeFilter: ['disabled'] });
}

/** @type {(page: HTMLElement, title: HTMLElement | null) => void} */
export function enterPage(page, title) {
  if (!navigator.userActivation?.hasBeenActive) return;
  afterPaint(() => isFocusLost() && moveFocus(lastFocused.get(page) ?? title));
}

/** The library would take a sheet's `autoFocus` field for the control that opened it. */
export function useFocusReturn() {
  const [opener] = useState(() => /** @type {HTMLElement | null} */ (document.activeElement));
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

/** @param {() => unknown} task Moving the focus any sooner would force a layout. */
const afterPaint = (task) => requestAnimationFrame(() => setTimeout(task));

function isFocusLost() {
  const focused = document.activeElement;
  // Safari has `checkVisibility` from 17.4.
  return !focused || focused === document.body || focused.checkVisibility?.() === false || focused.matches(':disabled');
}
