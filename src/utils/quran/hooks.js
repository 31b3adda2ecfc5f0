import { useEffect, useState } from 'react';
import { useAppNavigation } from '../core/hooks/routes';
import { useServices } from '../core/hooks/services';
import { logged } from '../core/log';

/** @param {number} surah */
export function useSurahText(surah) {
  const { quran } = useServices();
  const [outcome, setOutcome] = useState(/** @type {{ surah: number, ayahs?: string[] } | null} */ (null));
  const settled = outcome?.surah === surah ? outcome : null;
  const ayahs = settled?.ayahs ?? quran.peek(surah);
  const isWanted = !ayahs && !settled;

  useEffect(() => {
    if (!isWanted) return undefined;
    let isCurrent = true;
    quran
      .load(surah)
      .catch(logged('read a surah'))
      .then((loaded) => isCurrent && setOutcome({ surah, ayahs: loaded }));
    return () => {
      isCurrent = false;
    };
  }, [quran, surah, isWanted]);

  return { ayahs, failed: !ayahs && !isWanted, reload: () => setOutcome(null) };
}

/** @param {import('./rules/quran').AyahRef} ref */
export const readerParams = ({ surah, ayah }) => ({ surah: String(surah), ayah: String(ayah) });

/** A visit leaves the reading place alone. */
export function useOpenReader() {
  const navigation = useAppNavigation();
  /** @param {import('./rules/quran').AyahRef} ref */
  return (ref, { visit = false } = {}) =>
    navigation.navigate('Reader', { ...readerParams(ref), ...(visit && { visit: '1' }) });
}
