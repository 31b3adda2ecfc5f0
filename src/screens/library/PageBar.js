import { View } from 'react-native';
import { column, row, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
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
