/** @param {any} stored */
export const restoreDrillSettings = (stored) => ({ ...stored });
