import { timeAfterAll } from '../../storage/sql/database.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */

/**
 * `position` counts the item's paragraphs above the screen, with a fraction, so it outlasts a new font size.
 * @typedef {{ book: string, id: string, position: number }} BookPlace
 */

export const BOOK_PLACES = 'bookPlaces';

/** @type {(db: Database) => Promise<BookPlace[]>} Latest first. */
export const listBookPlaces = (db) =>
  db.getAllAsync('SELECT book, item_id AS id, position FROM book_place ORDER BY updated_at DESC', []);

/** @type {(db: Database, place: BookPlace, updatedAt: number) => Promise<unknown>} */
export const putBookPlace = (db, { book, id, position }, updatedAt) =>
  db.runAsync(
    `INSERT OR REPLACE INTO book_place (book, item_id, position, updated_at) VALUES (?, ?, ?, ${timeAfterAll('book_place')})`,
    [book, id, position, updatedAt],
  );
