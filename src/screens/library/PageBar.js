import { View } from 'react-native';
import { column, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { UnseenStatus } from '../../components/ui/UnseenStatus';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStringsOf } from '../../utils/core/hooks/services';
import { libraryStrings } from '../../utils/library/strings';
import { ItemActions } from './ItemActions';

/**
 * The bar under a text. `status` is spoken after each turn.
 * @param {{
 *   item: import('../../utils/library/sql/texts').Item, status: string,
 *   onPrevious?: () => void, onNext?: () => void,
 * }} props
 */
export function PageBar({ item, status, onPrevious, onNext }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const bottom = useFootInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.xs }]}>
      <IconButton {...EARLIER} label={t.previous} disabled={!onPrevious} onPress={() => onPrevious?.()} />
      <ItemActions item={item} />
      <IconButton {...LATER} label={t.next} disabled={!onNext} onPress={() => onNext?.()} />
      <UnseenStatus>{status}</UnseenStatus>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { ...column, ...row, justifyContent: 'space-between', padding: space.xs, ...ruledAbove(colors) },
}));
