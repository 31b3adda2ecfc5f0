/** The browser build has no ads, so it needs nothing else of the phones' adapter. */
export const hasAds = false;
