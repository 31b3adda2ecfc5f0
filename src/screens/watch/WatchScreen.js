export const WatchScreen = () => null;
