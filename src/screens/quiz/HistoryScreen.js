import { ListRow } from '../../components/ListRow';
import { PagedRecords } from '../../components/PagedRecords';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { QUIZ, listAttempts } from '../../utils/data/quiz';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useSetting, useStrings, useStringsOf } from '../../utils/hooks/services';
import { quizStrings } from '../../utils/i18n/quiz';

export function HistoryScreen() {
  const navigation = useAppNavigation();
  const shared = useStrings();
  const t = useStringsOf(quizStrings);
  const hijriOffset = useSetting('hijriOffset');
  return (
    <Screen title={t.history} onBack={navigation.goBack}>
      <PagedRecords
        topic={QUIZ}
        read={listAttempts}
        empty={{ icon: 'history', title: t.noHistory, help: t.noHistoryHelp }}
      >
        {(attempt) => (
          <ListRow
            testID="quiz-attempt"
            title={shared.surahTitle(attempt.surah)}
            detail={t.attemptFacts(attempt, hijriOffset)}
            trailing={
              <Text variant="strong" color="accent">
                {t.score(attempt.correct, attempt.total)}
              </Text>
            }
            onPress={() => navigation.navigate('QuizAttempt', { id: attempt.id })}
          />
        )}
      </PagedRecords>
    </Screen>
  );
}
