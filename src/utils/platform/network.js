import NetInfo from '@react-native-community/netinfo';

/** @typedef {{ isOnline: boolean, isCellular: boolean }} NetworkState */

/** @param {(state: NetworkState) => void} listener Hears the present state soon, then each change. */
export function watchNetwork(listener) {
  // By default NetInfo keeps asking a Google host whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) =>
    listener({ isOnline: isConnected !== false, isCellular: type === 'cellular' }),
  );
}
