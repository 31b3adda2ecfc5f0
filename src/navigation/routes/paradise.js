import { ParadiseLogScreen } from '../../screens/paradise/ParadiseLogScreen';
import { ParadiseScreen } from '../../screens/paradise/ParadiseScreen';

/** @typedef {{ Paradise: undefined, ParadiseLog: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Paradise: { path: 'paradise', screen: () => ParadiseScreen },
  ParadiseLog: { path: 'paradise/log', screen: () => ParadiseLogScreen },
};
