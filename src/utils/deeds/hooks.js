import { useUserData } from '../core/hooks/queries';
import { useServices } from '../core/hooks/services';
import {
  addOneToEntry,
  addSuggested,
  countRecordedDays,
  DEEDS,
  deleteDeed,
  listDeeds,
  moveDeed,
  readDeedRecords,
  saveDeed,
  setEntry,
} from './sql';

/**
 * @param {string[]} week
 * @param {string} today
 */
export const useDeedRecords = (week, today) =>
  useUserData('deed records', DEEDS, readDeedRecords, week[0], week[6], today);

export const useDeeds = () => useUserData('deeds', DEEDS, listDeeds);

/** Each rejects if it could not be saved. */
export function useDeedActions() {
  const { user, now, newId } = useServices();
  return {
    /** @param {import('./rules/deeds').Deed} deed */
    save: (deed) => user.write(DEEDS, (db) => saveDeed(db, deed, now())),
    /** @param {import('./rules/suggestions').Suggestion[]} keys */
    addSuggested: (keys) => user.write(DEEDS, (db) => addSuggested(db, keys, newId, now())),
    /** @type {(id: string, step: 1 | -1) => Promise<unknown>} */
    move: (id, step) => user.write(DEEDS, (db) => moveDeed(db, id, step)),
    /** @param {string} id */
    remove: (id) => user.write(DEEDS, (db) => deleteDeed(db, id)),
    /** @param {string} id */
    countDays: (id) => user.read((db) => countRecordedDays(db, id)),
    /** @type {(id: string, day: string, value: number) => Promise<unknown>} */
    record: (id, day, value) => user.write(DEEDS, (db) => setEntry(db, id, day, value, now())),
    /** @type {(id: string, day: string) => Promise<unknown>} */
    addOne: (id, day) => user.write(DEEDS, (db) => addOneToEntry(db, id, day, now())),
  };
}
