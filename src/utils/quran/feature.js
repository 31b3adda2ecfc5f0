import { joinPlaces } from './rules/readingPlace';

/** @type {import('../services').Feature} */
export const quran = { backup: { tables: {}, joinPlaces } };
