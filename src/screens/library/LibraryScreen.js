import { NotFound } from '../../components/NotFound';

export const LibraryScreen = () => <NotFound />;
