import { useEffect, useState } from 'react';

/** @param {HTMLElement | null} element */
export function takeFocus(element) {
  if (!element) return;
  if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/**
 * As a `ref`: when the focused control inside goes away or is disabled, the focus moves beside it and not to the page.
 * The listener and the observer go when the area does.
 * @param {HTMLElement | null} area
 */
export function keepFocus(area) {
  if (!area) return;
  let focused = area;
  area.addEventListener('focusin', ({ target }) => (focused = /** @type {HTMLElement} */ (target)));
  new MutationObserver((changes) => {
    const isGone = !focused.isConnected || focused.matches(':disabled');
    if (!isGone || (document.activeElement !== document.body && document.activeElement !== focused)) return;
    const removal = changes.find(({ removedNodes }) => [...removedNodes].some((node) => node.contains(focused)));
    const near = [removal?.nextSibling, removal?.previousSibling, removal?.target, focused.parentElement];
    takeFocus(near.filter((node) => node instanceof HTMLElement).find((node) => node.isConnected) ?? area);
  }).observe(area, { subtree: true, childList: true, attributeFilter: ['disabled'] });
}

/** For a sheet with an `autoFocus` field, which the library takes for the control that opened the sheet. */
export function useFocusReturn() {
  const [opener] = useState(() => /** @type {HTMLElement | null} */ (document.activeElement));
  useEffect(() => () => opener?.focus(), [opener]);
}
