import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './tokens';

export { centered, column, RADIUS, row, space, TARGET, TYPE } from './tokens';

/** @typedef {Parameters<typeof StyleSheet.create>[0]} NamedStyles */

export const SchemeContext = createContext(/** @type {keyof typeof PALETTES} */ ('light'));

export const useColors = () => PALETTES[use(SchemeContext)];

/**
 * Returns a hook that gives the styles for the current theme.
 * @template {NamedStyles} Styles
 * @param {(colors: import('./tokens').Palette) => Styles & NamedStyles} define
 * @returns {() => Styles}
 */
export function themedStyles(define) {
  /** @type {Partial<Record<keyof typeof PALETTES, Styles>>} */
  const sheets = {};
  const sheetFor = (/** @type {keyof typeof PALETTES} */ scheme) =>
    (sheets[scheme] ??= StyleSheet.create(define(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
