import { View } from 'react-native';
import { layout } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useDeedActions } from '../../utils/deeds/hooks';
import { offersLeft } from '../../utils/deeds/rules/suggestions';
import { deedsStrings } from '../../utils/deeds/strings';
import { useKhatmahActions, useLatestKhatmah } from '../../utils/khatmah/hooks';

/** @param {{ active: import('../../utils/deeds/rules/deeds').Deed[] }} props */
export function Suggestions({ active }) {
  const { notice, reportFailedSave } = useServices();
  const t = useStringsOf(deedsStrings);
  const { addSuggested } = useDeedActions();
  const { addPortionDeed } = useKhatmahActions();
  const khatmah = useLatestKhatmah().data;
  const hasPortion = !khatmah?.closedOn && active.some(({ id }) => id === khatmah?.deedId);
  const offers = offersLeft(active).filter(([key]) => key !== 'portion' || !hasPortion);

  /** @param {(typeof offers)[number]} keys */
  const add = (keys) =>
    (keys[0] === 'portion' ? addPortionDeed() : addSuggested(keys)).then(
      (hasRoom) => notice.set({ message: hasRoom ? t.added(keys) : t.tooMany }),
      reportFailedSave,
    );
  if (offers.length === 0) return <Text color="muted">{t.noSuggestions}</Text>;
  return (
    <View role="group" aria-label={t.suggestions} style={layout.buttons}>
      {offers.map((keys) => (
        <Button key={keys[0]} grow kind="outlined" icon="plus" label={t.offer(keys)} onPress={() => add(keys)} />
      ))}
    </View>
  );
}
