import { keepFile } from '../storage/backup/rules/choices';
import { joinDeeds } from './rules/merge';

/** @type {import('../services').Feature} */
export const deeds = {
  backup: {
    prepare: joinDeeds,
    // By now the file's rows have been joined with the device's.
    tables: {
      deed: [['id'], keepFile],
      deed_plan: [['deed_id', 'since'], keepFile],
      deed_entry: [['deed_id', 'day'], keepFile],
    },
  },
};
