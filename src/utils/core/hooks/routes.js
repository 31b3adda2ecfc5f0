import { useNavigation } from '@react-navigation/native';

/** @typedef {{ Home: undefined, Index: undefined, Listen: undefined, Watch: undefined, Me: undefined }} TabRoutes */

/**
 * A link's parameters arrive as text that nothing has checked.
 * @typedef {object} Routes
 * @property {import('@react-navigation/native').NavigatorScreenParams<TabRoutes>} Tabs
 * @property {{ section: string, category?: string, filtering?: string }} Library
 * @property {{ section: string, id: string, reading?: string }} LibraryItem Only `reading` moves the book's place.
 * @property {undefined} Favourites
 * @property {{ surah: string, ayah?: string, visit?: string }} Reader
 * @property {{ surah: string, ayah?: string }} Tafsir
 * @property {undefined} Bookmarks
 * @property {undefined} Sources
 * @property {{ q?: string } | undefined} Search
 * @property {undefined} Downloads
 * @property {{ id: string }} Speaker
 * @property {{ id: string }} Collection
 * @property {undefined} Player
 * @property {undefined} Backup
 * @property {undefined} Calendar
 * @property {undefined} Deeds
 * @property {undefined} ManageDeeds
 * @property {undefined} Paradise
 * @property {undefined} ParadiseLog
 * @property {undefined} Quiz
 * @property {undefined} QuizHistory
 * @property {{ id: string }} QuizAttempt
 * @property {undefined} Tasbih
 * @property {undefined} TasbihHistory
 * @property {undefined} Privacy
 * @property {{ id: string }} Video
 * @property {{ id: string }} VideoSeries
 * @property {undefined} NotFound
 */

/** @returns {import('@react-navigation/stack').StackNavigationProp<Routes>} */
export const useAppNavigation = () => useNavigation();

/** @param {import('../../quran/rules/quran').AyahRef} ref */
export const readerParams = ({ surah, ayah }) => ({ surah: String(surah), ayah: String(ayah) });

/** A visit leaves the reading place alone. */
export function useOpenReader() {
  const navigation = useAppNavigation();
  /** @param {import('../../quran/rules/quran').AyahRef} ref */
  return (ref, { visit = false } = {}) =>
    navigation.navigate('Reader', { ...readerParams(ref), ...(visit && { visit: '1' }) });
}
