import { keepDevice } from '../storage/backup/rules/choices';

/** @type {import('../services').Feature} */
export const favourites = { backup: { tables: { favourite: [['type', 'item_id'], keepDevice] } } };
