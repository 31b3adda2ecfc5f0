/** @param {any} stored */
export const restorePrayerSettings = (stored) => ({ ...stored });
