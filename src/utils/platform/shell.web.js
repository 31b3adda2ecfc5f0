/** @type {typeof import('./shell').rightToLeft} */
export const rightToLeft = { viewProps: { dir: 'rtl' }, textStart: 'right' };

export function beforeLaunch() {}

export function afterLaunch() {
  // The development server has no service worker.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js');
}

/** @type {typeof import('./shell').paintShell} */
export function paintShell(scheme, background) {
  Object.assign(document.documentElement.style, { colorScheme: scheme, background });
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background);
}
