import { addFavourite, FAVOURITES, isFavourite, removeFavourite } from '../utils/data/favourites';
import { useUserData } from '../utils/hooks/queries';
import { useServices, useStrings } from '../utils/hooks/services';
import { IconButton } from './Button';

/** @param {{ type: import('../utils/data/favourites').FavouriteType, id: string }} props */
export function FavouriteButton({ type, id }) {
  const { user, now, reportFailedSave } = useServices();
  const t = useStrings().favourite;
  const isOn = useUserData(FAVOURITES, isFavourite, type, id).value;
  const toggle = () =>
    user
      .write(FAVOURITES, (db) => (isOn ? removeFavourite(db, type, id) : addFavourite(db, type, id, now().getTime())))
      .catch(reportFailedSave);
  return <IconButton icon={isOn ? 'heart' : 'heart-outline'} label={isOn ? t.remove : t.add} onPress={toggle} />;
}
