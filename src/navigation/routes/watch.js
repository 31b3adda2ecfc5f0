import { VideoScreen } from '../../screens/watch/VideoScreen';

/** @typedef {{ Video: { id: string } }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = { Video: { path: 'watch/:id', screen: () => VideoScreen } };
