/** The link of each screen that opens above the tabs. */
export const LINKS = {
  Library: 'library/:section',
  LibraryItem: 'library/:section/:id',
  Favourites: 'favourites',
  Reader: 'quran/:surah/:ayah?',
  Bookmarks: 'bookmarks',
  Sources: 'sources',
  Search: 'search',
  Downloads: 'downloads',
  Speaker: 'listen/speaker/:id',
  Collection: 'listen/:id',
  Player: 'player',
};
