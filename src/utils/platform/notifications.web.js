/** A closed browser cannot remind without a push server, so it needs nothing else of the phones' adapter. */
export const hasNotifications = false;
