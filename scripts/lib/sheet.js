import { readFile, stat } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import { legacyHookDecode as decode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse/sync';
import { searchKey } from '../../src/utils/core/rules/searchKey.js';
import { isGarbled } from './garbled.js';
import { InputError } from './inputError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SHEET_MB = 20;
const MAX_ROWS = 50_000;
const MAX_NOTE_ROWS = 50;
const SAVING_ADVICE = 'Save the sheet as "CSV UTF-8", or give --encoding only if it is in windows-1256 or the like.';

/** «اسم الخطيب» means «خطيب», and "Speaker name" means "speaker". */
const FILLERS = ['اسم', 'name'];

/** @param {string} phrase */
function keyOf(phrase) {
  const words = phrase.split(/[\s_-]+/).map((word) => searchKey(word).replace(/^ال/, ''));
  return words.filter((word) => !FILLERS.includes(word)).join('');
}

/**
 * Finds which name a word stands for, whatever its case, spacing, articles or vowel marks.
 * @template {string} Name
 * @param {Record<Name, string[]>} synonyms
 * @returns {(word: string) => Name | undefined}
 */
export function vocabulary(synonyms) {
  const names = /** @type {Name[]} */ (Object.keys(synonyms));
  const byKey = new Map(names.flatMap((name) => [name, ...synonyms[name]].map((word) => [keyOf(word), name])));
  return (word) => byKey.get(keyOf(word));
}

/** @param {string} cell */
const clean = (cell) =>
  stripVTControlCharacters(cell)
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** @type {(file: string, encoding: string) => Promise<string>} A byte order mark outranks `encoding`. */
async function readText(file, encoding) {
  if (!normalizeEncoding(encoding)) throw new InputError(`"${encoding}" is not an encoding. ${SAVING_ADVICE}`);
  const found = await stat(file);
  if (found.isDirectory()) throw new InputError(`${file} is a folder, not a sheet.`);
  if (found.size > MAX_SHEET_MB * 1e6) throw new InputError(`${file} is over ${MAX_SHEET_MB} MB.`);
  return decode(await readFile(file), encoding);
}

/** @type {(file: string, text: string, delimiter: string) => { row: number, raw: string[] }[]} Without the empty rows. */
function splitRows(file, text, delimiter) {
  /** @type {{ row: number, raw: string[] }[]} */
  const rows = [];
  try {
    // The parser builds an error for each row of another width than the first, unless the row is an empty line.
    parse(text.replace(new RegExp(`^[${delimiter} \t]+$`, 'gm'), ''), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record(raw, { records, empty_lines: emptyLines }) {
        if (records > MAX_ROWS) throw new InputError(`${file} has over ${MAX_ROWS} rows.`);
        rows.push({ row: records + emptyLines, raw });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new InputError(`${file}, row ${row}: a quotation mark is not closed.`);
  }
  return rows;
}

/**
 * Reads a table as a spreadsheet saves it. Notes above the header and empty rows are passed over, and a column that
 * holds something but is not used is named on standard error.
 * @template {string} Column
 * @param {string} file
 * @param {{ columns: Record<Column, string[]>, required: NoInfer<Column>[], encoding?: string }} layout
 * @returns {Promise<{ row: number, cells: Record<Column, string>, problem?: string }[]>} With the spreadsheet's row numbers.
 */
export async function readSheet(file, { columns, required, encoding = 'utf-8' }) {
  const text = await readText(file, encoding);
  const names = /** @type {Column[]} */ (Object.keys(columns));
  const columnOf = vocabulary(columns);
  const isHeader = (/** @type {string[]} */ cells) =>
    required.every((name) => cells.some((cell) => columnOf(cell) === name));
  const firstLines = text.replace(/^[\s,;|]*[\r\n]/, '').split(/[\r\n]+/, MAX_NOTE_ROWS);
  const delimiter = DELIMITERS.find((mark) => firstLines.some((line) => isHeader(line.split(mark)))) ?? ',';

  const table = splitRows(file, text, delimiter);
  const headerAt = table.findIndex(({ raw }) => isHeader(raw));
  if (headerAt < 0) {
    const known = firstLines.flatMap((line) => line.split(/[,;\t|]/)).map(columnOf);
    const lacking = required.filter((name) => !known.includes(name)).join(', ');
    const advice = firstLines.some(isGarbled)
      ? ` Its text is garbled. ${SAVING_ADVICE}`
      : lacking && ` No heading stands for ${lacking}.`;
    throw new InputError(`${file} has no header row with the columns ${required.join(', ')}.${advice}`);
  }
  const headings = table[headerAt].raw.map(clean);
  const header = headings.map(columnOf);
  const repeated = header.find((name, at) => name && header.indexOf(name) < at);
  if (repeated) {
    const both = headings.filter((_, at) => header[at] === repeated).join('" and "');
    throw new InputError(`${file} has two ${repeated} columns: "${both}".`);
  }

  const rows = table
    .slice(headerAt + 1)
    .map(({ row, raw }) => ({ row, raw, values: raw.map(clean) }))
    .filter(({ values }) => values.some(Boolean) && !isHeader(values));
  for (const { row, raw } of rows) {
    const garbled = raw.find((cell, at) => header[at] && isGarbled(cell));
    if (garbled) throw new InputError(`${file}, row ${row}: "${clean(garbled)}" is garbled. ${SAVING_ADVICE}`);
  }
  headings.forEach((heading, at) => {
    if (header[at] || !rows.some(({ values }) => values[at])) return;
    const column = heading ? `the column "${heading}"` : `column ${at + 1}, which has no heading,`;
    console.warn(`${file}: ${column} is not used. The columns are ${names.join(', ')}.`);
  });

  return rows.map(({ row, values }) => {
    const cells = Object.fromEntries(names.map((name) => [name, values[header.indexOf(name)] ?? '']));
    const problem = values.slice(header.length).some(Boolean)
      ? `it has more cells than the header. Put quotation marks around a cell that holds "${delimiter}".`
      : undefined;
    return { row, cells: /** @type {Record<Column, string>} */ (cells), problem };
  });
}

/**
 * Reads every row, so that one run names all that is wrong.
 * @template Cells, Result
 * @param {string} file
 * @param {{ row: number, cells: Cells, problem?: string }[]} rows
 * @param {(cells: Cells, row: number) => Result | Promise<Result>} read Throws an InputError for a bad row.
 */
export async function readRows(file, rows, read) {
  const results = [];
  const problems = [];
  for (const { row, cells, problem } of rows) {
    try {
      if (problem) throw new InputError(problem);
      results.push(await read(cells, row));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      problems.push(`${file}, row ${row}: ${error.message}`);
    }
  }
  if (problems.length > 0) throw new InputError(problems.join('\n'));
  return results;
}
