import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Heading } from './Text';

/** Names the rows under it. @param {{ children: string }} props */
export const GroupLabel = ({ children }) => (
  <Heading variant="overline" style={styles.label}>
    {children}
  </Heading>
);

const styles = StyleSheet.create({ label: { paddingTop: space.md } });
