import { findHadith } from '../../src/utils/library/sql/texts.js';
import { idOfPlace, STARTS } from '../../src/utils/search/rules/destinations.js';
import { parseQuery } from '../../src/utils/search/rules/query.js';
import { destinationStrings } from '../../src/utils/search/strings/destinations.js';
import { openContent } from './searchContent.js';

/** The types that only go-to rows have. */
export const PLACE_TYPES = Object.keys(STARTS);

const t = destinationStrings('arabic');
/** @type {ReturnType<typeof openContent> | undefined} */
let library;

/** @type {(place: import('../../src/utils/search/rules/destinations.js').Destination) => Promise<{ id: string, title: string }[]>} */
async function rowsOf(place) {
  if ('start' in place) return [{ id: idOfPlace(place), title: t.inQuran(place).title }];
  const { records } = await findHadith((library ??= openContent('library')), place.number);
  return records.map((record) => ({ id: record.id, title: t.hadith(record, place.name).title }));
}

/**
 * The go-to rows that the app shows above a query's results.
 * @type {(text: string, type?: string) => Promise<{ type: string, id: string, title: string }[]>}
 */
export async function listPlaces(text, type) {
  const query = parseQuery(text);
  const rows = [];
  for (const place of 'places' in query ? query.places : []) {
    if (place.type === (type ?? place.type))
      rows.push(...(await rowsOf(place)).map((row) => ({ type: place.type, ...row })));
  }
  return rows;
}
