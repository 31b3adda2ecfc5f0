/** @typedef {import('react-native').ViewProps} ViewProps */

/**
 * Props for a calendar's grid, weeks and days. On a phone, a swipe goes from day to day.
 * @type {{ grid: (label: string) => ViewProps, week: ViewProps, day: (isTabStop: boolean) => ViewProps }}
 */
export const dayGrid = { grid: () => ({}), week: {}, day: () => ({ accessible: true }) };
