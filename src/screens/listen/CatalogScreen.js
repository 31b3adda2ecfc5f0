import { FavouriteButton } from '../../components/ui/FavouriteButton';
import { Loaded } from '../../components/ui/Loaded';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { RECITER } from '../../utils/audio/hooks/catalog';
import { useAppNavigation } from '../../utils/core/hooks/routes';

/**
 * The frame of a speaker's or a collection's page.
 * @template T
 * @param {{
 *   query: import('../../utils/core/hooks/queries').Query<T | null>, title?: string, subtitle?: string, reciterId?: string,
 *   children: (value: T) => import('react').ReactNode,
 * }} props
 */
export function CatalogScreen({ query, title = '', subtitle, reciterId, children }) {
  const navigation = useAppNavigation();
  if (query.data === null) return <NotFound />;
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
