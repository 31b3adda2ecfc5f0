import { createContext, use, useSyncExternalStore } from 'react';
import { createNetwork } from '../network';
import { stringsFor } from '../strings/common';

/** @typedef {import('../../services').Services} Services */
/** @typedef {import('../../settings/rules/settings').Settings} Settings */

export const ServicesContext = createContext(/** @type {Services | null} */ (null));

export const useServices = () => /** @type {Services} */ (use(ServicesContext));

/**
 * @template T
 * @param {import('../store').Readable<T>} store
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

/**
 * A feature's strings, in the chosen digits.
 * @template T
 * @param {(digits: Settings['digits']) => T} strings
 */
export const useStringsOf = (strings) => strings(useSetting('digits'));

/** The strings that the whole app shares. */
export const useStrings = () => useStringsOf(stringsFor);

/**
 * @template T
 * @param {(services: Services) => T} create
 */
export const useService = (create) => useServices().get(create);

export const useNetwork = () => useService(createNetwork);
