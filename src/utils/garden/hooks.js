import { useContent, useHistory, useUserData } from '../core/hooks/queries';
import { useServices } from '../core/hooks/services';
import { findEntry, listActs, listEntries, listEvidence, PARADISE, removeEntry, saveEntry, sumUnits } from './sql';

export const useActs = () => useContent('acts', 'catalog', listActs);

/** @param {string} actId */
export const useEvidence = (actId) => useContent('evidence', 'catalog', listEvidence, actId);

export const useUnitsByAct = () => useUserData('garden units', PARADISE, sumUnits);

export const useGardenLog = () => useHistory('garden log', PARADISE, listEntries);

/** @param {string} id */
export const useGardenEntry = (id) => useUserData('garden entry', PARADISE, findEntry, id).data;

/** Each rejects if it could not be saved. */
export function useGardenActions() {
  const { user } = useServices();
  return {
    /** @param {import('./sql').Entry} entry */
    save: (entry) => user.write(PARADISE, (db) => saveEntry(db, entry)),
    /** @param {string} id */
    remove: (id) => user.write(PARADISE, (db) => removeEntry(db, id)),
  };
}
