import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { column, row, space, themedStyles } from '../../components/theme';
import { UnseenStatus } from '../../components/UnseenStatus';
import { useStringsOf } from '../../utils/hooks/services';
import { useFootInset } from '../../utils/hooks/useFootInset';
import { libraryStrings } from '../../utils/i18n/library';
import { ItemActions } from './ItemActions';

/**
 * The bar under a text. `status` is spoken after each turn.
 * @param {{
 *   item: import('../../utils/data/library').Item, status: string,
 *   onPrevious?: () => void, onNext?: () => void,
 * }} props
 */
export function PageBar({ item, status, onPrevious, onNext }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const bottom = useFootInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.xs }]}>
      <IconButton
        repeats
        icon="chevron-right"
        label={t.previous}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <ItemActions item={item} />
      <IconButton repeats icon="chevron-left" label={t.next} disabled={!onNext} onPress={() => onNext?.()} />
      <UnseenStatus>{status}</UnseenStatus>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...column,
    ...row,
    justifyContent: 'space-between',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
