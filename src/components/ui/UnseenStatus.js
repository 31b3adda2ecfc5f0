import { StyleSheet } from 'react-native';
import { LiveText } from './Text';

/**
 * Tells a screen reader of a change that the eye sees for itself. Render it before the change.
 * @param {{ children: string }} props
 */
export const UnseenStatus = (props) => <LiveText role="status" style={styles.unseen} {...props} />;

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
