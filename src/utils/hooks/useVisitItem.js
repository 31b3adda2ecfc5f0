import { ayahOfTafsir } from '../domain/library';
import { useAppNavigation } from './routes';

/** Opens an item of any section, and leaves its book's place alone. */
export function useVisitItem() {
  const navigation = useAppNavigation();
  /** @param {import('../data/library').Summary} item */
  return ({ section, id }) =>
    section === 'tafsir'
      ? navigation.navigate('Tafsir', ayahOfTafsir(id))
      : navigation.navigate('LibraryItem', { section, id });
}
