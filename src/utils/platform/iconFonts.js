/** On a phone the icon library links its font into the app, so there is none to load. */
export const iconFonts = {};
