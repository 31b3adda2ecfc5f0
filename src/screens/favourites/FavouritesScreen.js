import { NotFound } from '../../components/NotFound';

export const FavouritesScreen = () => <NotFound />;
