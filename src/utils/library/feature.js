import { keepLarger, laterSide, versionOf } from '../storage/backup/rules/choices';
import { stillCounts } from './rules/adhkarTime';

/** @typedef {import('../storage/backup/rules/choices').Join} Join */

/** @type {Join} A count whose occasion is under way beats one whose is over. */
function joinDhikrCounts(device, file, context) {
  const [mine, theirs] = [device, file].map((row) => (stillCounts(row.ends_at, context.now) ? row.count : 0));
  return theirs > mine ? file : device;
}

/** @type {Join} */
function joinBookPlaces(device, file, context) {
  if (device.item_id === file.item_id) return keepLarger('position')(device, file, context);
  const conflict = /** @type {const} */ ({ id: `book ${device.book}`, kind: 'bookPlace', device, file });
  return versionOf(context.choose(conflict, laterSide(device, file)), device, file);
}

/** @type {import('../services').Feature} */
export const library = {
  backup: { tables: { dhikr_count: [['item_id'], joinDhikrCounts], book_place: [['book'], joinBookPlaces] } },
};
