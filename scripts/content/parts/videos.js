import { VIDEO_TABLE } from '../media/tables.js';

/** @type {import('../database.js').Part} */
export const part = { database: 'catalog', sources: [], tables: VIDEO_TABLE, write() {} };
