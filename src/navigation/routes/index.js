import { routes as backup } from './backup';
import { routes as calendar } from './calendar';
import { routes as deeds } from './deeds';
import { routes as downloads } from './downloads';
import { routes as library } from './library';
import { routes as listen } from './listen';
import { routes as paradise } from './paradise';
import { routes as player } from './player';
import { routes as privacy } from './privacy';
import { routes as quiz } from './quiz';
import { routes as reader } from './reader';
import { routes as search } from './search';
import { routes as tasbih } from './tasbih';
import { routes as watch } from './watch';

/**
 * Each screen above the tabs, with its link.
 * @template Params
 * @typedef {{ [Name in keyof Params]: { path: string, screen: () => import('react').ComponentType<any> } }} RouteTable
 */

/**
 * @typedef {import('./backup').Params
 *   & import('./calendar').Params
 *   & import('./deeds').Params
 *   & import('./downloads').Params
 *   & import('./library').Params
 *   & import('./listen').Params
 *   & import('./paradise').Params
 *   & import('./player').Params
 *   & import('./privacy').Params
 *   & import('./quiz').Params
 *   & import('./reader').Params
 *   & import('./search').Params
 *   & import('./tasbih').Params
 *   & import('./watch').Params} StackRoutes
 */

export const ROUTES = {
  ...backup,
  ...calendar,
  ...deeds,
  ...downloads,
  ...library,
  ...listen,
  ...paradise,
  ...player,
  ...privacy,
  ...quiz,
  ...reader,
  ...search,
  ...tasbih,
  ...watch,
};
