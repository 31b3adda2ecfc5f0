import { createContext, use, useSyncExternalStore } from 'react';
import { stringsFor } from '../i18n/strings';

/** @typedef {import('../services').Services} Services */
/** @typedef {import('../domain/settings').Settings} Settings */

export const ServicesContext = createContext(/** @type {Services | null} */ (null));

export const useServices = () => /** @type {Services} */ (use(ServicesContext));

/**
 * @template T
 * @param {import('../services/store').Readable<T>} store
 */
export const useStore = (store) => useSyncExternalStore(store.subscribe, store.get);

/**
 * Renders again only when this one setting changes.
 * @template {keyof Settings} Name
 * @param {Name} name
 */
export function useSetting(name) {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}

export const useStrings = () => stringsFor(useSetting('digits'));
