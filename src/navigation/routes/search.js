import { SearchScreen } from '../../screens/search/SearchScreen';

/** @typedef {{ Search: { q?: string } | undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Search: { path: 'search', screen: () => SearchScreen },
};
