import { Image, StyleSheet, View } from 'react-native';
import { mediaAddress } from '../../utils/core/backend';
import { useWasShown } from '../../utils/core/hooks/useWasShown';
import { centered } from '../theme';

/**
 * A catalog's picture. The children stand in while it loads, and where it is missing or cannot be fetched.
 * @param {import('react').PropsWithChildren<{
 *   url?: string | null, style: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }>} props
 */
export function Picture({ url, style, children }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {children}
      {url ? <Fetched url={url} /> : null}
    </View>
  );
}

/** @param {{ url: string }} props No server is asked for the pictures of a tab that the user has not opened. */
const Fetched = ({ url }) =>
  useWasShown() && <Image source={{ uri: mediaAddress(url) }} resizeMethod="resize" style={StyleSheet.absoluteFill} />;

const styles = StyleSheet.create({ frame: { ...centered, overflow: 'hidden' } });
