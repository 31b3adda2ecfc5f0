import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './tokens';

export { centered, column, RADIUS, row, space, TARGET, TYPE } from './tokens';

export const SchemeContext = createContext(/** @type {keyof typeof PALETTES} */ ('light'));

export const useColors = () => PALETTES[use(SchemeContext)];

/**
 * Returns a hook that gives the styles for the current theme.
 * @template {StyleSheet.NamedStyles<any>} Styles
 * @param {(colors: import('./tokens').Palette) => Styles & StyleSheet.NamedStyles<any>} define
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
