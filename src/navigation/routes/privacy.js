import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';

/** @typedef {{ Privacy: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = { Privacy: { path: 'privacy', screen: () => PrivacyScreen } };
