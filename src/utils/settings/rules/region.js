/** By weekday, where 0 is Sunday, from Unicode's CLDR. Every other country starts on Monday. */
const WEEK_STARTS = {
  0: 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
};
const MONDAY = 1;

/** Where Arabic is written with 123. */
const MAGHREB = ['DZ', 'EH', 'LY', 'MA', 'TN'];

/** @param {string} country */
export const weekStartIn = (country) =>
  Number(Object.entries(WEEK_STARTS).find(([, countries]) => countries.split(' ').includes(country))?.[0] ?? MONDAY);

/** @param {string} country */
export const digitsIn = (country) => (MAGHREB.includes(country) ? 'western' : 'arabic');
