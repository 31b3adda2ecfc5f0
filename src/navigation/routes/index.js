import { routes as downloads } from './downloads';
import { routes as library } from './library';
import { routes as listen } from './listen';
import { routes as player } from './player';
import { routes as reader } from './reader';
import { routes as search } from './search';

/**
 * Each screen above the tabs, with its link.
 * @template Params
 * @typedef {{ [Name in keyof Params]: { path: string, screen: () => import('react').ComponentType<any> } }} RouteTable
 */

/**
 * @typedef {import('./downloads').Params
 *   & import('./library').Params
 *   & import('./listen').Params
 *   & import('./player').Params
 *   & import('./reader').Params
 *   & import('./search').Params} StackRoutes
 */

export const ROUTES = { ...downloads, ...library, ...listen, ...player, ...reader, ...search };
