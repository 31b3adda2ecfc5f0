import { getLaunchLink } from '../utils/platform/system';
import { parseAyahRef } from '../utils/quran/rules/quran';
import { LINKS } from './links';

/** @type {import('@react-navigation/native').LinkingOptions<import('../utils/core/hooks/routes').Routes>} */
export const linking = {
  prefixes: ['qurancompanion://'],
  config: {
    // Puts the tabs under any linked screen, so that "back" has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Index: 'quran', Listen: 'listen', Watch: 'watch', Me: 'me' } },
      ...LINKS,
      NotFound: '*',
    },
  },
};

/** Read ahead of the navigators, so that the surah loads while they start. */
export async function linkedSurah() {
  const surah = (await getLaunchLink())?.match(/\/quran\/(\d+)/)?.[1];
  return surah ? parseAyahRef(surah).ref?.surah : undefined;
}
