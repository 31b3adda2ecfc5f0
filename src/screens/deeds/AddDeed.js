import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { MAX_DEEDS } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';

/**
 * The way to add a deed: a button, or the whole empty state.
 * @param {{ count: number, onAdd: (blank: import('../../utils/deeds/rules/deeds').Deed) => void }} props
 */
export function AddDeed({ count, onAdd }) {
  const { newId, notice } = useServices();
  const t = useStringsOf(deedsStrings);
  const add = () =>
    count < MAX_DEEDS
      ? onAdd({ id: newId(), title: '', suggestion: null, target: null, weekdays: null, archived: false })
      : notice.set({ message: t.tooMany });
  if (count > 0) return <Button kind="outlined" icon="plus" label={t.add} onPress={add} />;
  const action = { label: t.addFirst, onPress: add };
  return <Message inline icon="checkbox-marked-circle-outline" title={t.empty} help={t.emptyHelp} action={action} />;
}
