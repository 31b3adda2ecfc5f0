/** @type {import('../services').Feature} */
export const hifz = {};
