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
