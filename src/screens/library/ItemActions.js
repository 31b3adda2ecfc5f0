import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FavouriteButton } from '../../components/FavouriteButton';
import { row } from '../../components/theme';
import { quotationOf } from '../../utils/domain/library';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { copyText, shareText } from '../../utils/platform/sharing';

/** @param {{ item: import('../../utils/data/library').Item }} props */
export function ItemActions({ item }) {
  const { notice } = useServices();
  const t = useStrings().reader;
  const { origin } = useStringsOf(libraryStrings);
  /** @param {typeof shareText} send */
  const quote = (send) =>
    send(quotationOf(item, origin(item))).then(
      (how) => how === 'copied' && notice.set({ message: t.copied }),
      () => notice.set({ message: t.copyFailed }),
    );
  return (
    <View style={row}>
      <FavouriteButton type="content" id={item.id} />
      <IconButton icon="content-copy" label={t.copy} onPress={() => quote(copyText)} />
      <IconButton icon="share-variant-outline" label={t.share} onPress={() => quote(shareText)} />
    </View>
  );
}
