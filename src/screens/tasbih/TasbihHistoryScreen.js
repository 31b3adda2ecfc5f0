import { createContext, use, useDeferredValue } from 'react';
import { IconButton } from '../../components/ui/Button';
import { PagedRecords } from '../../components/ui/PagedRecords';
import { RecordRow } from '../../components/ui/RecordRow';
import { Screen } from '../../components/ui/Screen';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useContent } from '../../utils/core/hooks/queries';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useService, useServices, useStringsOf } from '../../utils/core/hooks/services';
import { entryOfSession } from '../../utils/garden/rules';
import { listActs } from '../../utils/garden/sql';
import { isComplete } from '../../utils/tasbih/rules/session';
import { createTasbih } from '../../utils/tasbih/service';
import { listSessions, TASBIH } from '../../utils/tasbih/sql';
import { tasbihStrings } from '../../utils/tasbih/strings';

/** @typedef {import('../../utils/tasbih/sql').PastSession} PastSession */

const Acts = createContext(/** @type {import('../../utils/garden/rules').Act[] | undefined} */ (undefined));

export function TasbihHistoryScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(tasbihStrings);
  return (
    <Screen title={t.history} onBack={navigation.goBack}>
      <Acts value={useContent('catalog', listActs).value}>
        <PagedRecords
          topic={TASBIH}
          read={listSessions}
          empty={{ icon: 'history', title: t.noHistory, help: t.noHistoryHelp }}
          Row={SessionRow}
          rowHeight={70}
        />
      </Acts>
    </Screen>
  );
}

/** @param {{ item: PastSession }} props */
function SessionRow({ item: session }) {
  const t = useStringsOf(tasbihStrings);
  const when = useDateAndTime()(session.completedAt ?? session.updatedAt);
  const amount = t.progress(session);
  const isDone = isComplete(session);
  const Action = isDone ? SendToGarden : Resume;
  // The records are painted first. Their buttons' room is kept meanwhile.
  const hasButton = useDeferredValue(true, false);
  return (
    <RecordRow
      testID={isDone ? 'tasbih-session' : 'tasbih-unfinished'}
      // Not every row has a button for the keyboard to scroll by.
      tabIndex={0}
      title={session.phrase}
      amount={amount}
      detail={!isDone ? t.unfinished(when) : session.gardenUnits ? t.inGarden(when) : when}
      action={hasButton && <Action session={session} name={`${session.phrase}، ${amount}`} />}
    />
  );
}

/** @param {{ session: PastSession, name: string }} props */
function SendToGarden({ session, name }) {
  const t = useStringsOf(tasbihStrings);
  const { sendToGarden } = useService(createTasbih);
  const acts = use(Acts);
  const entry = acts && entryOfSession(acts, session);
  if (!entry || entry.units <= (session.gardenUnits ?? 0)) return null;
  const label = session.gardenUnits ? t.plantMore : t.plant;
  return <IconButton icon="sprout" label={`${label}: ${name}`} onPress={() => sendToGarden(entry)} />;
}

/** @param {{ session: PastSession, name: string }} props */
function Resume({ session, name }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(tasbihStrings);
  const { reportFailedSave } = useServices();
  const tasbih = useService(createTasbih);
  const resume = () => tasbih.resume(session).then(() => navigation.popTo('Tasbih'), reportFailedSave);
  return <IconButton icon="play" label={`${t.resume}: ${name}`} onPress={resume} />;
}
