/** @typedef {{}} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {};
