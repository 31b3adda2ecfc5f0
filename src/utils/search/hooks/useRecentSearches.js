import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../core/hooks/routes';
import { useService } from '../../core/hooks/services';
import { createRecentSearches } from '../recent';

export const useRecentSearches = () => useService(createRecentSearches);

/**
 * Keeps the typed text once it has led to another screen. The returned function keeps it at once.
 * @param {{ current: string }} typedRef
 */
export function useRememberSearch(typedRef) {
  const recent = useRecentSearches();
  const navigation = useAppNavigation();
  const { key } = useRoute();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        // A search that was backed out of found nothing wanted.
        if (navigation.getState().routes.some((route) => route.key === key)) recent.add([typedRef.current]);
      }),
    [navigation, key, recent, typedRef],
  );
  return () => recent.add([typedRef.current]);
}
