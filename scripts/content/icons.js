import { readFileSync } from 'node:fs';

const GLYPH_MAP = 'node_modules/@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/** The icons that the app may use. Loading all 7,000 names would slow every launch. */
const NAMES = `
  account account-outline alert-outline arrow-left arrow-right book-open-page-variant book-open-page-variant-outline
  bookmark bookmark-multiple-outline bookmark-outline chevron-down chevron-left chevron-up close content-copy
  format-size home home-outline link-variant-off magnify minus open-in-new plus share-variant-outline tab
  text-box-check-outline trash-can-outline
`
  .trim()
  .split(/\s+/);

export function pickIcons() {
  const glyphs = JSON.parse(readFileSync(GLYPH_MAP, 'utf8'));
  const unknown = NAMES.find((name) => !(name in glyphs));
  if (unknown) throw new Error(`Material Design Icons has no "${unknown}"`);
  return Object.fromEntries(NAMES.map((name) => [name, glyphs[name]]));
}
