import { createContext, use } from 'react';
import { IconButton } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { QueryList } from '../../components/ui/QueryList';
import { RecordRow } from '../../components/ui/RecordRow';
import { Screen } from '../../components/ui/Screen';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useActs, useGardenActions, useGardenLog } from '../../utils/garden/hooks';
import { paradiseStrings } from '../../utils/garden/strings';

const Acts = createContext(/** @type {import('../../utils/garden/rules').Act[]} */ ([]));

export function ParadiseLogScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(paradiseStrings);
  const catalog = useActs();
  const log = useGardenLog();
  return (
    <Screen title={t.log} onBack={navigation.goBack}>
      <Loaded query={catalog}>
        {(acts) => (
          <Acts value={acts}>
            <QueryList
              query={log}
              empty={{ icon: 'sprout', title: t.noEntries, help: t.noEntriesHelp }}
              Row={EntryRow}
              rowHeight={70}
            />
          </Acts>
        )}
      </Loaded>
    </Screen>
  );
}

/** @param {{ item: import('../../utils/garden/sql').Entry }} props */
function EntryRow({ item: entry }) {
  // A backup can name an act that this catalog lacks.
  const act = use(Acts).find(({ id }) => id === entry.actId);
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
