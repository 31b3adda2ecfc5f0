// Every screen but Home, the index and the Reader, by its route's name. A browser loads these after launch.
export { MeScreen as Me } from '../screens/me/MeScreen';
export { LibraryScreen as Library } from '../screens/library/LibraryScreen';
export { ItemScreen as LibraryItem } from '../screens/library/ItemScreen';
export { FavouritesScreen as Favourites } from '../screens/favourites/FavouritesScreen';
export { BookmarksScreen as Bookmarks } from '../screens/bookmarks/BookmarksScreen';
export { SourcesScreen as Sources } from '../screens/me/SourcesScreen';
export { SearchScreen as Search } from '../screens/search/SearchScreen';
export { ListenScreen as Listen } from '../screens/listen/ListenScreen';
export { DownloadsScreen as Downloads } from '../screens/downloads/DownloadsScreen';
export { SpeakerScreen as Speaker } from '../screens/listen/SpeakerScreen';
export { CollectionScreen as Collection } from '../screens/listen/CollectionScreen';
export { PlayerScreen as Player } from '../screens/player/PlayerScreen';
