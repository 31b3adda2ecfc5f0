import { takeTappedLink, watchTaps } from '../utils/platform/notifications';
import { getLaunchLink, watchLinks } from '../utils/platform/system';
import { parseAyahRef } from '../utils/quran/rules/quran';
import { SCREENS, TABS } from './routes';

/** @param {Record<string, { link: string }>} routes */
const linksOf = (routes) => Object.fromEntries(Object.entries(routes).map(([name, { link }]) => [name, link]));

const SCHEME = 'qurancompanion://';

/** Android may never give the launch's link, so React Navigation's own default waits only this long too. */
const LAUNCH_LINK_MS = 150;

/** The navigators drop a link that comes before they start, so such a tap is left for `firstLink`. */
let isStarting = false;

function tappedReminder() {
  const link = takeTappedLink();
  return link && SCHEME + link;
}

async function firstLink() {
  isStarting = true;
  const link = await Promise.race([getLaunchLink(), new Promise((resolve) => setTimeout(resolve, LAUNCH_LINK_MS))]);
  isStarting = false;
  return tappedReminder() ?? link;
}

/** @type {import('@react-navigation/native').LinkingOptions<import('./routes').Routes>} */
export const linking = {
  prefixes: [SCHEME],
  // A browser calls neither of these, and follows its address bar.
  getInitialURL: firstLink,
  subscribe(open) {
    function openTapped() {
      const link = !isStarting && tappedReminder();
      if (link) open(link);
    }
    const stops = [watchLinks(open), watchTaps(openTapped)];
    return () => stops.forEach((stop) => stop());
  },
  config: {
    // Puts the tabs under any linked screen, so that "back" has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: linksOf(TABS) }, ...linksOf(SCREENS) },
  },
};

/** Read ahead of the navigators, so that the text loads while they start: a surah's number, or the pages. */
export async function linkedText() {
  const link = (await getLaunchLink()) ?? '';
  return /\/page\/\d/.test(link) ? 'pages' : parseAyahRef(link.match(/\/quran\/(\d+)/)?.[1] ?? '').ref?.surah;
}
