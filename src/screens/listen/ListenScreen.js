export const ListenScreen = () => null;
