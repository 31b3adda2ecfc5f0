import { View } from 'react-native';
import { row } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { FavouriteButton } from '../../components/ui/FavouriteButton';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { quotationOf } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { copyText, shareText } from '../../utils/platform/sharing';

/** @param {{ item: import('../../utils/library/sql/texts').Item, name?: string }} props */
export function ItemActions({ item, name }) {
  const { notice, reportAs } = useServices();
  const t = useStrings();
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
