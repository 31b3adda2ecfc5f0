import { useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useDeeperEntries } from '../../utils/library/hooks/texts';
import { createFilter } from '../../utils/library/rules/library';

/** @typedef {import('../../utils/library/sql/texts').Entry} Entry */

/**
 * Finds among a list's titles and all those below them. Those are read only after `begin`.
 * @param {import('../../utils/library/rules/library').Section} section
 * @param {string | null} category
 * @param {Entry[]} entries
 */
export function useTitleFilter(section, category, entries) {
  const navigation = useAppNavigation();
  // The route says so because deeper titles quote ayahs, beside which no ad may show.
  const isBegun = 'filtering' in (useRoute().params ?? {});
  const deeper = useDeeperEntries(section, category, isBegun);
  const inSection = (/** @type {Entry} */ entry) => ({ ...entry, section });
  const find = createFilter(entries.map(inSection), deeper.data?.map(inSection));
  return {
    find,
    deeper,
    begin: () => void (isBegun || navigation.setParams({ filtering: '1' })),
  };
}
