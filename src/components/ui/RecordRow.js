import { View } from 'react-native';
import { layout, row, ruled, space, TARGET, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A line of a history: what was done, how much of it, and when. A screen reader says it as one.
 * @param {{
 *   title: string, amount: string, detail: string, testID: string,
 *   to?: import('./Touchable').Destination, onPress?: () => void, tabIndex?: 0, action?: import('react').ReactNode,
 * }} props `action` is a button at its end. Its room is kept while it draws nothing, so that the amounts line up.
 */
export function RecordRow({ title, amount, detail, action, ...props }) {
  const styles = useStyles();
  const Row = props.to || props.onPress ? Touchable : View;
  // With nothing to press, the keyboard could not otherwise scroll the list.
  const record = (
    <Row
      accessible
      tabIndex={action ? undefined : 0}
      {...props}
      style={[styles.record, action === undefined ? styles.ruled : layout.fill]}
    >
      <Text style={layout.stretch}>{title}</Text>
      <Text variant="emphasis">{amount}</Text>
      <Text variant="caption" style={styles.detail}>
        {detail}
      </Text>
    </Row>
  );
  if (action === undefined) return record;
  return (
    <View style={[row, styles.ruled]}>
      {record}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Where the title and the amount do not fit one line, the amount goes below.
  record: { ...row, flexWrap: 'wrap', columnGap: space.sm, paddingVertical: space.md },
  ruled: ruled(colors),
  action: { width: TARGET },
  detail: { width: '100%' },
}));
