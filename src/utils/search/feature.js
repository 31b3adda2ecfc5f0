import { createRecentSearches } from './recent';

/** @type {import('../services').Feature} */
export const search = { clear: (services) => services.get(createRecentSearches).clear() };
