import { useNavigation } from '@react-navigation/native';

/** @typedef {{ Home: undefined, Index: undefined, Listen: undefined, Watch: undefined, Me: undefined }} TabRoutes */

/**
 * A link's parameters arrive as text that nothing has checked.
 * @typedef {import('../../navigation/routes').StackRoutes & {
 *   Tabs: import('@react-navigation/native').NavigatorScreenParams<TabRoutes>, NotFound: undefined,
 * }} Routes
 */

/** @returns {import('@react-navigation/stack').StackNavigationProp<Routes>} */
export const useAppNavigation = () => useNavigation();

/** @param {import('../domain/quran').AyahRef} ref */
export const readerParams = ({ surah, ayah }) => ({ surah: String(surah), ayah: String(ayah) });

/** A visit leaves the reading place alone. */
export function useOpenReader() {
  const navigation = useAppNavigation();
  /** @param {import('../domain/quran').AyahRef} ref */
  return (ref, { visit = false } = {}) =>
    navigation.navigate('Reader', { ...readerParams(ref), ...(visit && { visit: '1' }) });
}
