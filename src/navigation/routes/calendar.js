import { CalendarScreen } from '../../screens/calendar/CalendarScreen';

/** @typedef {{ Calendar: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = { Calendar: { path: 'calendar', screen: () => CalendarScreen } };
