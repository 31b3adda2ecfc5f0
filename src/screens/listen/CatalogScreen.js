import { FavouriteButton } from '../../components/FavouriteButton';
import { Loaded } from '../../components/Loaded';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { RECITER } from '../../utils/hooks/listen';
import { useAppNavigation } from '../../utils/hooks/routes';

/**
 * The frame of a speaker's or a collection's page.
 * @template T
 * @param {{
 *   query: import('../../utils/hooks/queries').Query<T | null>, title?: string, subtitle?: string, reciterId?: string,
 *   children: (value: T) => import('react').ReactNode,
 * }} props
 */
export function CatalogScreen({ query, title = '', subtitle, reciterId, children }) {
  const navigation = useAppNavigation();
  if (query.value === null) return <NotFound />;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={reciterId && <FavouriteButton type={RECITER} id={reciterId} />}
    >
      <Loaded query={query}>{(value) => value && children(value)}</Loaded>
    </Screen>
  );
}
