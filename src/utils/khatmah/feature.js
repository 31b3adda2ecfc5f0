import { keepFile } from '../storage/backup/rules/choices';
import { joinKhatmahs } from './rules/merge';

/** @type {import('../services').Feature} */
export const khatmah = { backup: { prepare: joinKhatmahs, tables: { khatmah: [['id'], keepFile] } } };
