import { QueryList } from '../../components/ui/QueryList';
import { RecordRow } from '../../components/ui/RecordRow';
import { Screen } from '../../components/ui/Screen';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useAttempts } from '../../utils/quiz/hooks';
import { quizStrings } from '../../utils/quiz/strings';

export function HistoryScreen() {
  const t = useStringsOf(quizStrings);
  return (
    <Screen title={t.history}>
      <QueryList
        query={useAttempts()}
        empty={{ icon: 'history', title: t.noHistory, help: t.noHistoryHelp }}
        Row={AttemptRow}
        rowHeight={90}
      />
    </Screen>
  );
}

/** @param {{ item: NonNullable<ReturnType<typeof useAttempts>['data']>[number] }} props */
function AttemptRow({ item: attempt }) {
  const t = useStringsOf(quizStrings);
  const dateAndTime = useDateAndTime();
  return (
    <RecordRow
      testID="quiz-attempt"
      title={t.scopeTitle(attempt)}
      detail={t.attemptFacts(attempt, dateAndTime(attempt.createdAt))}
      amount={t.score(attempt.correct, attempt.total)}
      to={['QuizAttempt', { id: attempt.id }]}
    />
  );
}
