import { useSyncExternalStore } from 'react';
import { useService, useStrings } from '../utils/hooks/services';
import { createFavourites } from '../utils/services/favourites';
import { IconButton } from './Button';

/** @param {{ type: import('../utils/data/favourites').FavouriteType, id: string }} props */
export function FavouriteButton({ type, id }) {
  const favourites = useService(createFavourites);
  const t = useStrings().favourite;
  const isOn = useSyncExternalStore(favourites.subscribe, () => favourites.has(type, id));
  const toggle = () => favourites.set(type, id, !isOn);
  return <IconButton icon={isOn ? 'heart' : 'heart-outline'} label={isOn ? t.remove : t.add} onPress={toggle} />;
}
