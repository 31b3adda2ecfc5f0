import { PlayerScreen } from '../../screens/player/PlayerScreen';

/** @typedef {{ Player: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = { Player: { path: 'player', screen: () => PlayerScreen } };
