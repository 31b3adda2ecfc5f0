export const PALETTES = {
  light: {
    paper: '#F8F2E4',
    surface: '#FFFCF4',
    tint: '#EFE5CB',
    highlight: '#F0E3BD',
    line: '#E2D7BC',
    outline: '#8C866F',
    ink: '#1D2721',
    muted: '#5A6055',
    accent: '#14503C',
    onAccent: '#FBF5E6',
    gold: '#7A5B16',
    ornament: '#B8954A',
    danger: '#A02A1E',
    binding: '#123F31',
    onBinding: '#FBF5E6',
    gilt: '#E3C98A',
    scrim: 'rgba(16, 24, 20, 0.5)',
  },
  dark: {
    paper: '#0F1211',
    surface: '#191E1B',
    tint: '#272B22',
    highlight: '#3A3924',
    line: '#2B302A',
    outline: '#71756A',
    ink: '#EDE6D4',
    muted: '#A9AA98',
    accent: '#DABD7B',
    onAccent: '#17140A',
    gold: '#C9AE72',
    ornament: '#8F7942',
    danger: '#F2A196',
    binding: '#14231D',
    onBinding: '#EDE6D4',
    gilt: '#DABD7B',
    scrim: 'rgba(0, 0, 0, 0.68)',
  },
};

/** @typedef {typeof PALETTES.light} Palette */
/** @typedef {keyof Palette} Color */

const strong = { fontFamily: 'SansBold', fontSize: 16, lineHeight: 26 };
const label = { fontFamily: 'SansBold', fontSize: 13, lineHeight: 22 };
const caption = { fontFamily: 'Sans', fontSize: 13, lineHeight: 22 };

export const TYPE = {
  display: { fontFamily: 'Title', fontSize: 30, lineHeight: 54 },
  title: { fontFamily: 'Title', fontSize: 22, lineHeight: 40 },
  strong,
  body: { fontFamily: 'Sans', fontSize: 16, lineHeight: 26 },
  label,
  caption,
  // These three differ only in their usual colour.
  emphasis: strong,
  overline: label,
  note: caption,
  figure: { fontFamily: 'SansBold', fontSize: 20, lineHeight: 32 },
  book: { fontFamily: 'Naskh', fontSize: 20, lineHeight: 40 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = 6;
export const TARGET = 48;

/** Centres a readable column on a wide screen. */
export const column = /** @type {const} */ ({ width: '100%', maxWidth: 680, alignSelf: 'center' });
export const row = /** @type {const} */ ({ flexDirection: 'row', alignItems: 'center' });
export const centered = /** @type {const} */ ({ alignItems: 'center', justifyContent: 'center' });

export const ruled = (/** @type {Palette} */ colors) => ({ borderBottomWidth: 1, borderColor: colors.line });
export const ruledAbove = (/** @type {Palette} */ colors) => ({ borderTopWidth: 1, borderColor: colors.line });

/** @param {string} borderColor */
export const framed = (borderColor) => ({ borderWidth: 1, borderColor, borderRadius: RADIUS });
/** @param {string} backgroundColor */
export const filled = (backgroundColor) => ({ backgroundColor, borderRadius: RADIUS });
/** @param {Palette} colors */
export const card = (colors, border = colors.line) => ({ ...framed(border), backgroundColor: colors.surface });
