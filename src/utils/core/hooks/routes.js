import { useNavigation } from '@react-navigation/native';

/** @returns {import('@react-navigation/stack').StackNavigationProp<import('../../../navigation/routes').Routes>} */
export const useAppNavigation = () => useNavigation();
