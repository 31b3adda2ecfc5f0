import { DownloadsScreen } from '../../screens/downloads/DownloadsScreen';

/** @typedef {{ Downloads: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Downloads: { path: 'downloads', screen: () => DownloadsScreen },
};
