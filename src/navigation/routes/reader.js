import { BookmarksScreen } from '../../screens/bookmarks/BookmarksScreen';
import { SourcesScreen } from '../../screens/me/SourcesScreen';
import { ReaderScreen } from '../../screens/reader/ReaderScreen';

/**
 * @typedef {object} Params
 * @property {{ surah: string, ayah?: string, visit?: string }} Reader
 * @property {undefined} Bookmarks
 * @property {undefined} Sources
 */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Reader: { path: 'quran/:surah/:ayah?', screen: () => ReaderScreen },
  Bookmarks: { path: 'bookmarks', screen: () => BookmarksScreen },
  Sources: { path: 'sources', screen: () => SourcesScreen },
};
