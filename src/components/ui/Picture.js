import { Image, StyleSheet, View } from 'react-native';
import { mediaAddress } from '../../utils/core/backend';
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
      {url ? (
        <Image key={url} source={{ uri: mediaAddress(url) }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...centered, overflow: 'hidden' } });
