import { parseWholeNumber } from '../../../src/utils/core/rules/arabic.js';
import { InputError } from '../../lib/inputError.js';
import { readRows, readSheet, vocabulary } from '../../lib/sheet.js';

/** What a sheet may call each section of Watch. */
export const VIDEO_SECTIONS = {
  teaching: ['تعليم'],
  advice: ['نصيحة', 'نصائح'],
  lesson: ['lessons', 'درس', 'دروس'],
};

const COLUMNS = { section: ['قسم'], category: ['تصنيف'], id: ['item', 'مادة'] };
const sectionOf = vocabulary(VIDEO_SECTIONS);

/**
 * An operator's table that puts IslamHouse's categories, or single items, in a section of Watch.
 * @param {string} file
 * @param {string} [encoding]
 */
export async function readSectionTable(file, encoding) {
  const rows = await readSheet(file, { columns: COLUMNS, required: ['section', 'category', 'id'], encoding });
  /** @type {Map<string, number>} */
  const rowOf = new Map();
  return readRows(file, rows, (cells, row) => {
    const section = sectionOf(cells.section);
    if (!section) throw new InputError(`the section "${cells.section}" is not teaching, advice or lesson.`);
    if (!cells.category === !cells.id) throw new InputError('it needs a category or an id, and not both.');
    const column = cells.id ? 'id' : 'category';
    const id = parseWholeNumber(cells[column]);
    if (!id) throw new InputError(`the ${column} "${cells[column]}" is not a number.`);
    const subject = `${column} ${id}`;
    if (rowOf.has(subject)) throw new InputError(`${subject} is already in row ${rowOf.get(subject)}.`);
    rowOf.set(subject, row);
    return { section, id, isCategory: column === 'category' };
  });
}
