// The app knows no prayer times, so these hours stand for dawn and noon.
const MORNING = { from: 3, until: 12 };

/** @param {Date} moment */
export const adhkarTimeAt = (moment) =>
  moment.getHours() >= MORNING.from && moment.getHours() < MORNING.until ? 'morning' : 'evening';
