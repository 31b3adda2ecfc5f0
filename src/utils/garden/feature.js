import { keepLarger } from '../storage/backup/rules/choices';

/** @type {import('../services').Feature} */
export const garden = { backup: { tables: { paradise_entry: [['id'], keepLarger('units')] } } };
