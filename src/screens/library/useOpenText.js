import { useAppNavigation } from '../../utils/core/hooks/routes';

/** @param {import('../../utils/library/rules/library').Section} section */
export function useOpenText(section) {
  const navigation = useAppNavigation();
  return {
    /** @param {string} category */
    openCategory: (category) => navigation.push('Library', { section, category }),
    /** @param {string} id It becomes its book's place. */
    readItem: (id) => navigation.navigate('LibraryItem', { section, id, reading: '1' }),
  };
}
