import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useContentQuery } from '../../utils/core/hooks/queries';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices } from '../../utils/core/hooks/services';
import { createFilter, SECTIONS } from '../../utils/library/rules/library';
import { readDeeperEntries } from '../../utils/library/sql/texts';

/** @typedef {import('../../utils/library/sql/texts').Entry} Entry */

/**
 * Finds among a list's titles and all those below them. Bukhari has thousands, so they are read only after `begin`.
 * @param {import('../../utils/library/rules/library').Section} section
 * @param {string | null} category
 * @param {Entry[]} entries
 */
export function useTitleFilter(section, category, entries) {
  const { content } = useServices();
  const navigation = useAppNavigation();
  // The route says so because deeper titles quote ayahs, beside which no ad may show.
  const isBegun = 'filtering' in (useRoute().params ?? {});
  const query = useContentQuery(String(isBegun), async () =>
    isBegun ? content.read(SECTIONS[section].database, (db) => readDeeperEntries(db, section, category)) : null,
  );
  const deeper = query.value ?? undefined;
  const find = useMemo(() => {
    const inSection = (/** @type {Entry} */ entry) => ({ ...entry, section });
    return createFilter(entries.map(inSection), deeper?.map(inSection));
  }, [entries, deeper, section]);
  return {
    find,
    deeper: { ...query, value: deeper },
    begin: () => void (isBegun || navigation.setParams({ filtering: '1' })),
  };
}
