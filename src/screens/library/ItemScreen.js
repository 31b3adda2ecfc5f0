import { NotFound } from '../../components/NotFound';

export const ItemScreen = () => <NotFound />;
