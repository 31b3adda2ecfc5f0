import { routes as library } from './library';
import { routes as reader } from './reader';
import { routes as search } from './search';

/**
 * Each screen above the tabs, with its link.
 * @template Params
 * @typedef {{ [Name in keyof Params]: { path: string, screen: () => import('react').ComponentType<any> } }} RouteTable
 */

/**
 * @typedef {import('./library').Params
 *   & import('./reader').Params
 *   & import('./search').Params} StackRoutes
 */

export const ROUTES = { ...library, ...reader, ...search };
