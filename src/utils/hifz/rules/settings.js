/** @param {any} stored */
export const restoreHifzSettings = (stored) => ({ ...stored });
