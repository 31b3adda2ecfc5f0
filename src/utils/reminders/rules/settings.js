/** @param {any} stored */
export const restoreReminders = (stored) => ({ ...stored });
