import { DeedsScreen } from '../../screens/deeds/DeedsScreen';
import { ManageDeedsScreen } from '../../screens/deeds/ManageDeedsScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Deeds
 * @property {undefined} ManageDeeds
 */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Deeds: { path: 'deeds', screen: () => DeedsScreen },
  ManageDeeds: { path: 'deeds/manage', screen: () => ManageDeedsScreen },
};
