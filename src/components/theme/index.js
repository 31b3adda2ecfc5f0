import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { column, PALETTES, space } from './tokens';

export * from './tokens';

/** @typedef {Parameters<typeof StyleSheet.create>[0]} NamedStyles */

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Fills its line too, but starts from its own width, so that a wrapping row can move it down. */
  stretch: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  gutters: { ...column, paddingHorizontal: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});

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
