import { TasbihHistoryScreen } from '../../screens/tasbih/TasbihHistoryScreen';
import { TasbihScreen } from '../../screens/tasbih/TasbihScreen';

/** @typedef {{ Tasbih: undefined, TasbihHistory: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Tasbih: { path: 'tasbih', screen: () => TasbihScreen },
  TasbihHistory: { path: 'tasbih/history', screen: () => TasbihHistoryScreen },
};
