const SATURDAY = 6;

/** @returns {number} The week's first day, where 0 is Sunday. */
export const useWeekStart = () => SATURDAY;
