import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FavouriteButton } from '../../components/FavouriteButton';
import { row } from '../../components/theme';
import { quotationOf } from '../../utils/domain/library';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { copyText, shareText } from '../../utils/platform/sharing';

/** @param {{ item: import('../../utils/data/library').Item, name?: string }} props */
export function ItemActions({ item, name }) {
  const { notice, reportAs } = useServices();
  const t = useStrings().reader;
  const { citation, named, session } = useStringsOf(libraryStrings);
  /** @param {typeof shareText} send */
  const quote = (send) =>
    send(quotationOf(item, citation(item), session.times)).then(
      (how) => how === 'copied' && notice.set({ message: t.copied }),
      reportAs('copy a text', t.copyFailed),
    );
  return (
    <View style={row}>
      <FavouriteButton type="content" id={item.id} name={name} />
      <IconButton icon="content-copy" label={named(t.copy, name)} onPress={() => quote(copyText)} />
      <IconButton icon="share-variant-outline" label={named(t.share, name)} onPress={() => quote(shareText)} />
    </View>
  );
}
