import { IconButton } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { RecordRow } from '../../components/ui/RecordRow';
import { Screen } from '../../components/ui/Screen';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useActs } from '../../utils/garden/hooks';
import { entryOfSession } from '../../utils/garden/rules';
import { usePastSessions, useTasbih } from '../../utils/tasbih/hooks';
import { isComplete } from '../../utils/tasbih/rules/session';
import { tasbihStrings } from '../../utils/tasbih/strings';

/** @typedef {import('../../utils/tasbih/sql').PastSession} PastSession */

export function TasbihHistoryScreen() {
  const t = useStringsOf(tasbihStrings);
  // Asked for before the rows are, so that their buttons come with them.
  useActs();
  return (
    <Screen title={t.history}>
      <QueryList
        query={usePastSessions()}
        empty={{ icon: 'history', title: t.noHistory, help: t.noHistoryHelp }}
        Row={SessionRow}
        rowHeight={70}
      />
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
  return (
    <RecordRow
      testID={isDone ? 'tasbih-session' : 'tasbih-unfinished'}
      // Not every row has a button for the keyboard to scroll by.
      tabIndex={0}
      title={session.phrase}
      amount={amount}
      detail={!isDone ? t.unfinished(when) : session.gardenUnits ? t.inGarden(when) : when}
      action={<Action session={session} name={`${session.phrase}، ${amount}`} />}
    />
  );
}

/** @param {{ session: PastSession, name: string }} props */
function SendToGarden({ session, name }) {
  const t = useStringsOf(tasbihStrings);
  const { sendToGarden } = useTasbih();
  const acts = useActs().data;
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
  const tasbih = useTasbih();
  const resume = () => tasbih.resume(session).then(() => navigation.popTo('Tasbih'), reportFailedSave);
  return <IconButton icon="play" label={`${t.resume}: ${name}`} onPress={resume} />;
}
