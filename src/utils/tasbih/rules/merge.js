import { byKey } from '../../storage/backup/rules/choices.js';
import { isComplete } from './session.js';

/** @typedef {import('../../storage/backup/sql.js').Tables} Tables */

/** @type {(session: any) => number} */
const countUnderWay = (session) => (session && !isComplete(session) ? session.count : 0);

/**
 * The file's sessions, their garden entries and its current one, as they are to be merged. The counter shows the
 * longer unfinished count, and the history keeps the other.
 * @type {(device: Tables, file: Tables) => Tables}
 */
export function prepareTasbih(device, file) {
  const mine = byKey(device.tasbih_session, ({ id }) => id);
  const theirs = byKey(file.tasbih_session ?? [], ({ id }) => id);
  // In format 4, a session at zero kept its id through a change of goal. So one id can name two sessions.
  function idOf(/** @type {any} */ id) {
    const [a, b] = [mine.get(id), theirs.get(id)];
    return a && b && (a.phrase !== b.phrase || a.target !== b.target) ? `${id}-imported` : id;
  }
  const myCurrent = mine.get(String(device.tasbih_current[0]?.session_id));
  const theirCurrent = theirs.get(String(file.tasbih_current?.[0]?.session_id));
  const takesOver =
    theirCurrent &&
    (!myCurrent || (!mine.has(idOf(theirCurrent.id)) && countUnderWay(theirCurrent) > countUnderWay(myCurrent)));
  const withOwnId = (/** @type {import('../../storage/backup/rules/choices.js').Row} */ row) => ({
    ...row,
    id: idOf(row.id),
  });
  return {
    tasbih_session: [...theirs.values()]
      .filter((row) => row.count > 0 || (takesOver && row === theirCurrent))
      .map(withOwnId),
    tasbih_current: takesOver ? [{ slot: 1, session_id: idOf(theirCurrent.id) }] : [],
    paradise_entry: (file.paradise_entry ?? []).map(withOwnId),
  };
}
