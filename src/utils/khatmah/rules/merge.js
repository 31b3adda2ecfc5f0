import { matchDeeds } from '../../deeds/rules/merge.js';
import { byKey, laterSide } from '../../storage/backup/rules/choices.js';
import { LAST_PAGE } from './plan.js';

/** @typedef {import('../../storage/backup/rules/choices.js').Row} Row */
/** @typedef {import('../../storage/backup/sql.js').Tables} Tables */

/** @type {(device: Row, file: Row) => Row} Two versions of one khatmah: the further place, under the later plan. */
function joinVersions(device, file) {
  const [later, earlier] = laterSide(device, file) === 'file' ? [file, device] : [device, file];
  if (earlier.next_page <= later.next_page) return later;
  if (earlier.next_page > LAST_PAGE) return earlier;
  return { ...later, next_page: earlier.next_page };
}

/**
 * Both sides' khatmahs as they are to be stored. Only one can run, so the other is stopped and stays in the history.
 * @type {(device: Tables, file: Tables, choose: import('../../storage/backup/rules/choices.js').Choose) => Tables}
 */
export function joinKhatmahs(device, file, choose) {
  const all = byKey(device.khatmah, ({ id }) => id);
  const deeds = matchDeeds(device, file);
  for (const row of file.khatmah ?? []) {
    const mine = all.get(String(row.id));
    const theirs = { ...row, deed_id: deeds.get(row.deed_id)?.id ?? row.deed_id };
    all.set(String(row.id), mine ? joinVersions(mine, theirs) : theirs);
  }
  const running = [...all.values()].filter((row) => !row.closed_on);
  const mine = running.find(({ id }) => device.khatmah.some((row) => row.id === id && !row.closed_on));
  const theirs = running.find((row) => row !== mine);
  if (mine && theirs) {
    const isBegun = (/** @type {Row} */ row) => row.next_page > row.first_page;
    const suggested = isBegun(mine) === isBegun(theirs) ? laterSide(mine, theirs) : isBegun(mine) ? 'device' : 'file';
    const kept = choose({ id: 'khatmah', kind: 'khatmah', device: mine, file: theirs }, suggested);
    const other = kept === 'file' ? mine : theirs;
    // It becomes the later version, so that the same file cannot undo the choice.
    all.set(other.id, { ...other, closed_on: other.day, updated_at: other.updated_at + 1 });
  }
  return { khatmah: [...all.values()] };
}
