import { createDownloads } from './service';

/** @type {import('../services').Feature} */
export const downloads = {
  resume: ({ get }) => get(createDownloads).load(),
  clear: ({ get }) => get(createDownloads).clear(),
};
