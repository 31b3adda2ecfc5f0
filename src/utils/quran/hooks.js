import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useData } from '../core/hooks/queries';
import { useAppNavigation } from '../core/hooks/routes';
import { useServices, useStore } from '../core/hooks/services';
import { logged } from '../core/log';
import { chosenView } from './chosenView';
import { ayahId, isSameAyah, PAGE_STARTS, pageOf } from './rules/quran';
import { readChosenAyahs } from './sql';

/** @param {number} surah */
export function useSurahText(surah) {
  const { quran, queries } = useServices();
  const { data, error, refetch } = useQuery(quran.surahQuery(surah), queries);
  return { ayahs: data, failed: Boolean(error), reload: refetch };
}

export function useMushaf() {
  const { quran, queries } = useServices();
  const { data, error, refetch } = useQuery(quran.mushafQuery, queries);
  return { mushaf: data, failed: Boolean(error), reload: refetch };
}

/** @param {import('./rules/quran').AyahRef[]} refs From any surahs, in one read. Their texts come by id, as in "2:255". */
export function useAyahTexts(refs) {
  const ids = refs.map(ayahId);
  const options = { placeholderData: keepPreviousData, enabled: ids.length > 0, gcTime: 0 };
  const { data, error } = useData(
    ['ayahs', ids],
    [],
    ({ content }) => content.read('quran', (db) => readChosenAyahs(db, refs)),
    options,
  );
  // What holds these ayahs can be shown without their words.
  return error ? {} : data;
}

/**
 * The Qur'an for screen readers, which garble the King Fahd encoding. One read serves the whole app. Until it has
 * come, or if it fails, there is nothing, and the displayed text is spoken instead.
 * @param {boolean} [isWanted] False puts the read off, while something more urgent is drawn.
 */
export function usePlainText(isWanted = true) {
  const { quran } = useServices();
  useEffect(() => {
    if (isWanted) quran.loadPlainText().catch(logged('read the plain text'));
  }, [quran, isWanted]);
  return useStore(quran.plainText) ?? undefined;
}

/** @param {import('./rules/quran').AyahRef} ref */
export const readerParams = ({ surah, ayah }) => ({ surah: String(surah), ayah: String(ayah) });

/** @param {import('./rules/quran').AyahRef} ref A page's first ayah goes without saying. */
export function pageParams(ref) {
  const page = pageOf(ref);
  return { page: String(page), ayah: isSameAyah(ref, PAGE_STARTS[page - 1]) ? undefined : ayahId(ref) };
}

/** @type {(view: import('../settings/rules/settings').View, ref: import('./rules/quran').AyahRef, isVisit: boolean) => ['Page' | 'Reader', any]} */
export function routeTo(view, ref, isVisit) {
  const visit = isVisit ? { visit: '1' } : {};
  return view === 'page' ? ['Page', { ...pageParams(ref), ...visit }] : ['Reader', { ...readerParams(ref), ...visit }];
}

export function useChosenView() {
  const services = useServices();
  return useSyncExternalStore(services.settings.subscribe, () => chosenView(services));
}

/** Opens the chosen view. A visit leaves the reading place alone. */
export function useOpenReader() {
  const navigation = useAppNavigation();
  const services = useServices();
  /** @param {import('./rules/quran').AyahRef} ref */
  return (ref, { visit = false } = {}) => navigation.navigate(...routeTo(chosenView(services), ref, visit));
}
