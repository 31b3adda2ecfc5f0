import { useSyncExternalStore } from 'react';
import { useStrings } from '../../utils/core/hooks/services';
import { useFavourites } from '../../utils/favourites/hooks';
import { IconButton } from './Button';

/** @param {{ type: import('../../utils/favourites/sql').FavouriteType, id: string, name?: string }} props `name` tells it from other hearts. */
export function FavouriteButton({ type, id, name }) {
  const favourites = useFavourites();
  const t = useStrings().favourite;
  const isOn = useSyncExternalStore(favourites.subscribe, () => favourites.has(type, id));
  const toggle = () => favourites.set(type, id, !isOn);
  const action = isOn ? t.remove : t.add;
  return (
    <IconButton icon={isOn ? 'heart' : 'heart-outline'} label={name ? `${action}: ${name}` : action} onPress={toggle} />
  );
}
