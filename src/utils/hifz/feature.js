import { keepLater } from '../storage/backup/rules/choices';
import { joinPages } from './rules/merge';

/** @type {import('../services').Feature} */
export const hifz = {
  backup: { tables: { hifz_page: [['page'], joinPages], hifz_slip: [['surah', 'ayah', 'word'], keepLater] } },
};
