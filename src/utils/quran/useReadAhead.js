import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../core/hooks/services';
import { logged } from '../core/log';

const SCREEN_PAINTED_MS = 500;

/** Reads the Qur'an while a screen that leads to it is idle, so that any surah or excerpt opens with no wait. */
export function useReadAhead() {
  const { quran } = useServices();
  useFocusEffect(
    useCallback(() => {
      // Whatever then needs the text asks again, and shows any failure.
      const timer = setTimeout(() => quran.loadAll().catch(logged("read the Qur'an ahead")), SCREEN_PAINTED_MS);
      return () => clearTimeout(timer);
    }, [quran]),
  );
}
