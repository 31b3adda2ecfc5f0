import { readFile, stat } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import { parse } from 'csv-parse/sync';
import { searchKey } from '../../src/utils/domain/searchKey.js';
import { InputError } from './inputError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SHEET_MB = 20;

/**
 * Finds which name a word stands for, whatever its case, spacing or vowel marks.
 * @template {string} Name
 * @param {Record<Name, string[]>} synonyms
 * @returns {(word: string) => Name | undefined}
 */
export function vocabulary(synonyms) {
  const names = /** @type {Name[]} */ (Object.keys(synonyms));
  const keyOf = (/** @type {string} */ word) => searchKey(word.normalize('NFKC')).replace(/^ال/, '');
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

/** @type {(file: string, encoding: string) => Promise<string>} */
async function readText(file, encoding) {
  if ((await stat(file)).size > MAX_SHEET_MB * 1e6) throw new InputError(`${file} is over ${MAX_SHEET_MB} MB.`);
  const [bytes, decoder] = [await readFile(file), new TextDecoder(encoding, { fatal: true })];
  try {
    return decoder.decode(bytes);
  } catch {
    throw new InputError(
      `${file} is not ${encoding} text. Save it as "CSV UTF-8", or pass --encoding (windows-1256, utf-16).`,
    );
  }
}

/** @type {(text: string, delimiter: string) => string[][]} */
const splitCells = (text, delimiter) =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });

/**
 * Reads a table as a spreadsheet saves it. Notes above the header, empty rows and unknown columns are passed over.
 * @template {string} Column
 * @param {string} file
 * @param {{ columns: Record<Column, string[]>, required: NoInfer<Column>[], encoding?: string }} layout
 * @returns {Promise<{ row: number, cells: Record<Column, string>, problem?: string }[]>} With the spreadsheet's row numbers.
 */
export async function readSheet(file, { columns, required, encoding = 'utf-8' }) {
  const text = await readText(file, encoding);
  const columnOf = vocabulary(columns);
  const isHeader = (/** @type {string[]} */ cells) => required.every((name) => cells.map(columnOf).includes(name));
  const firstLines = text.split(/\r\n?|\n/, 50);
  const delimiter = DELIMITERS.find((mark) => firstLines.some((line) => isHeader(line.split(mark))));

  let table;
  try {
    table = splitCells(text, delimiter ?? ',');
  } catch (error) {
    throw new InputError(
      `${file}, row ${Number(Reflect.get(Object(error), 'records')) + 1}: a quotation mark is not closed.`,
    );
  }
  const headerAt = table.findIndex(isHeader);
  if (headerAt < 0) throw new InputError(`${file} has no header row with the columns ${required.join(', ')}.`);
  const header = table[headerAt].map(columnOf);
  const repeated = header.find((name, at) => name && header.indexOf(name) < at);
  if (repeated) throw new InputError(`${file} has two ${repeated} columns.`);

  return table.flatMap((raw, index) => {
    const values = raw.map(clean);
    if (index <= headerAt || values.every((value) => !value) || isHeader(values)) return [];
    const named = Object.keys(columns).map((name) => [
      name,
      values[header.indexOf(/** @type {Column} */ (name))] ?? '',
    ]);
    const problem = values.slice(header.length).some(Boolean)
      ? `it has more cells than the header. Put quotation marks around a cell that holds "${delimiter}".`
      : undefined;
    return { row: index + 1, cells: Object.fromEntries(named), problem };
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
