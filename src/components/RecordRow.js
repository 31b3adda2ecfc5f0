import { View } from 'react-native';
import { useSetting, useStringsOf } from '../utils/hooks/services';
import { momentStrings } from '../utils/i18n/moment';
import { Text } from './Text';
import { row, space, themedStyles } from './theme';

/**
 * A line of a history: what was done, and when. The children stand at its end.
 * @param {import('react').PropsWithChildren<{ title: string, time: number, testID: string }>} props
 */
export function RecordRow({ title, time, testID, children }) {
  const styles = useStyles();
  const when = useStringsOf(momentStrings).dateAndTime(new Date(time), useSetting('hijriOffset'));
  return (
    <View testID={testID} style={styles.row}>
      <View style={styles.texts}>
        <Text>{title}</Text>
        <Text variant="caption">{when}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.sm, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  texts: { flex: 1 },
}));
