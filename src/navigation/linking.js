/** @type {import('@react-navigation/native').LinkingOptions<import('../utils/hooks/routes').Routes>} */
export const linking = {
  prefixes: ['qurancompanion://'],
  config: {
    // Puts the tabs under any linked screen, so that "back" has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Index: 'quran', Me: 'me' } },
      Reader: 'quran/:surah/:ayah?',
      Bookmarks: 'bookmarks',
      Sources: 'sources',
      NotFound: '*',
    },
  },
};
