import { AppState, Linking, Platform, Vibration } from 'react-native';

export { useColorScheme as useSystemScheme } from 'react-native';

/** Edge to edge, Android no longer makes room for its keyboard. iOS's scroll views and a browser do. */
export const keyboardAvoidance = Platform.OS === 'android' ? 'padding' : undefined;

export const systemName = () => (Platform.OS === 'web' ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`);

export const getLaunchLink = () => Linking.getInitialURL();

/** @param {string} url */
export const openLink = (url) => Linking.openURL(url);

/** @param {(url: string) => void} listener Gets each link that is opened while the app runs. */
export function watchLinks(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/**
 * @param {(isInFront: boolean) => void} listener
 * @returns {() => void} Stops listening.
 */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export const vibrate = () => Vibration.vibrate(120);
