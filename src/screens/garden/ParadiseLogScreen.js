import { IconButton } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { RecordRow } from '../../components/ui/RecordRow';
import { Screen } from '../../components/ui/Screen';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useActs, useGardenActions, useGardenLog } from '../../utils/garden/hooks';
import { paradiseStrings } from '../../utils/garden/strings';

export function ParadiseLogScreen() {
  const t = useStringsOf(paradiseStrings);
  const catalog = useActs();
  const log = useGardenLog();
  const empty = /** @type {const} */ ({ icon: 'sprout', title: t.noEntries, help: t.noEntriesHelp });
  return (
    <Screen title={t.log} query={catalog}>
      {() => <QueryList query={log} empty={empty} Row={EntryRow} rowHeight={70} />}
    </Screen>
  );
}

/** @param {{ item: import('../../utils/garden/sql').Entry }} props */
function EntryRow({ item: entry }) {
  // A backup can name an act that this catalog lacks.
  const act = useActs().data?.find(({ id }) => id === entry.actId);
  const t = useStringsOf(paradiseStrings);
  const { undo, reportFailedSave } = useServices();
  const actions = useGardenActions();
  const title = act?.title ?? t.unknownAct;
  const amount = t.amount(entry.units, act?.unit ?? 'time');
  const when = useDateAndTime()(entry.createdAt);

  const restore = () => actions.save(entry);
  const remove = () =>
    actions.remove(entry.id).then(() => undo.offer({ message: t.removed, restore }), reportFailedSave);

  return (
    <RecordRow
      testID="paradise-entry"
      title={title}
      amount={amount}
      detail={when}
      action={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t.remove(`${title}، ${amount}، ${when}`)}
          onPress={remove}
        />
      }
    />
  );
}
