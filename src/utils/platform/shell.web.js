/** @type {typeof import('./shell').rightToLeft} */
export const rightToLeft = { viewProps: { dir: 'rtl' }, textStart: 'right' };

/** Without a first guess at the safe area, nothing would render until it had been measured. */
export const initialMetrics = {
  frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** A screen's option. A browser gives a detached screen no layout, and a list whose rows measure zero draws more for ever. */
export const keepLayoutBelow = { detachPreviousScreen: false };

/** In a browser a sheet appears at once, as screens do. */
export const SHEET_ANIMATION = 'none';

export const HAS_NATIVE_DRIVER = false;

/** It is painted ahead, and not again when it moves. */
export const ownLayer = { willChange: 'transform' };

/** A change inside it lays out nothing around it. */
export const ownLayout = { contain: 'size layout' };

export const listProps = {};

export function beforeLaunch() {}

/** @type {typeof import('./shell').watchUncaughtErrors} */
export function watchUncaughtErrors(listener) {
  addEventListener('error', ({ error, message }) => listener(error ?? message));
  addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}

export function afterLaunch() {
  // The development server has no service worker.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js');
}

/** @type {typeof import('./shell').paintShell} */
export function paintShell(scheme, background) {
  Object.assign(document.documentElement.style, { colorScheme: scheme, background });
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background);
}
