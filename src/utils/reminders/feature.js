/** @type {import('../services').Feature} */
export const reminders = {};
