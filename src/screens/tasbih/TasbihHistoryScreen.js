import { PagedRecords } from '../../components/PagedRecords';
import { RecordRow } from '../../components/RecordRow';
import { Screen } from '../../components/Screen';
import { listCompleteSessions, TASBIH } from '../../utils/data/tasbih';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStringsOf } from '../../utils/hooks/services';
import { useDateAndTime } from '../../utils/hooks/useDateAndTime';
import { tasbihStrings } from '../../utils/i18n/tasbih';

export function TasbihHistoryScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(tasbihStrings);
  return (
    <Screen title={t.history} onBack={navigation.goBack}>
      <PagedRecords
        topic={TASBIH}
        read={listCompleteSessions}
        empty={{ icon: 'history', title: t.noHistory, help: t.noHistoryHelp }}
        Row={SessionRow}
        rowHeight={70}
      />
    </Screen>
  );
}

/** @param {{ item: import('../../utils/domain/tasbih').Session }} props */
function SessionRow({ item: session }) {
  const t = useStringsOf(tasbihStrings);
  const dateAndTime = useDateAndTime();
  return (
    <RecordRow
      testID="tasbih-session"
      title={session.phrase}
      amount={t.progress(session)}
      detail={dateAndTime(session.updatedAt)}
    />
  );
}
