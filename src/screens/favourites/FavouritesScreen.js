import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { FavouriteTexts } from './FavouriteTexts';

export function FavouritesScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings).favourites;
  return (
    <Screen title={t.title} onBack={navigation.goBack}>
      <FavouriteTexts />
    </Screen>
  );
}
