import { useAppNavigation } from '../../core/hooks/routes';
import { useServices } from '../../core/hooks/services';
import { tafsirParams } from '../rules/library';

/** Opens an item of any section, and leaves its book's place alone. */
export function useVisitItem() {
  const navigation = useAppNavigation();
  const { settings } = useServices();
  /**
   * @param {Pick<import('../sql/texts').Summary, 'section' | 'id'>} item
   * @param {string} [match] Words to open it at.
   */
  return ({ section, id }, match) =>
    section === 'tafsir'
      ? navigation.navigate('Tafsir', { ...tafsirParams(id, settings.get().tafsir), ...(match && { match }) })
      : navigation.navigate('LibraryItem', { section, id, ...(match && { match }) });
}
