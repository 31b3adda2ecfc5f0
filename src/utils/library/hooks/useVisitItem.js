import { useAppNavigation } from '../../core/hooks/routes';
import { ayahOfTafsir } from '../rules/library';

/** Opens an item of any section, and leaves its book's place alone. */
export function useVisitItem() {
  const navigation = useAppNavigation();
  /** @param {import('../sql/texts').Summary} item */
  return ({ section, id }) =>
    section === 'tafsir'
      ? navigation.navigate('Tafsir', ayahOfTafsir(id))
      : navigation.navigate('LibraryItem', { section, id });
}
