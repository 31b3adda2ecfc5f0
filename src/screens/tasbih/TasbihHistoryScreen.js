import { PagedRecords } from '../../components/PagedRecords';
import { RecordRow } from '../../components/RecordRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listCompleteSessions, TASBIH } from '../../utils/data/tasbih';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStringsOf } from '../../utils/hooks/services';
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
      >
        {(session) => (
          <RecordRow testID="tasbih-session" title={session.phrase} time={session.updatedAt}>
            <Text variant="strong" color="accent">
              {t.progress(session)}
            </Text>
          </RecordRow>
        )}
      </PagedRecords>
    </Screen>
  );
}
