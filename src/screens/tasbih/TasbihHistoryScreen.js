import { createContext, use } from 'react';
import { IconButton } from '../../components/Button';
import { PagedRecords } from '../../components/PagedRecords';
import { RecordRow } from '../../components/RecordRow';
import { Screen } from '../../components/Screen';
import { listActs } from '../../utils/data/paradise';
import { listSessions, TASBIH } from '../../utils/data/tasbih';
import { entryOfSession } from '../../utils/domain/paradise';
import { isComplete } from '../../utils/domain/tasbih';
import { useContent } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useService, useServices, useStringsOf } from '../../utils/hooks/services';
import { useDateAndTime } from '../../utils/hooks/useDateAndTime';
import { tasbihStrings } from '../../utils/i18n/tasbih';
import { createTasbih } from '../../utils/services/tasbih';

/** @typedef {import('../../utils/data/tasbih').PastSession} PastSession */

const Acts = createContext(/** @type {import('../../utils/domain/paradise').Act[] | undefined} */ (undefined));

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
  const { sendToGarden } = useService(createTasbih);
  const when = useDateAndTime()(session.completedAt ?? session.updatedAt);
  const record = { title: session.phrase, amount: t.progress(session) };
  const name = `${record.title}، ${record.amount}`;
  const acts = use(Acts);
  if (!isComplete(session)) {
    const action = <Resume session={session} name={name} />;
    return <RecordRow testID="tasbih-unfinished" {...record} detail={t.unfinished(when)} action={action} />;
  }
  const entry = acts && entryOfSession(acts, session);
  const isUnsent = entry && entry.units > (session.gardenUnits ?? 0);
  return (
    <RecordRow
      testID="tasbih-session"
      {...record}
      detail={session.gardenUnits && !isUnsent ? t.inGarden(when) : when}
      action={
        isUnsent ? <IconButton icon="sprout" label={`${t.plant}: ${name}`} onPress={() => sendToGarden(entry)} /> : null
      }
    />
  );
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
