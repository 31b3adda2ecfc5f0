/** @type {import('../services').Feature} */
export const prayer = {};
