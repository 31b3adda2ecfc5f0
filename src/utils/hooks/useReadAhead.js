import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { logged } from '../services/log';
import { useServices } from './services';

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
