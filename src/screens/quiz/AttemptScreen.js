import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useAttempt } from '../../utils/quiz/hooks';
import { quizStrings } from '../../utils/quiz/strings';
import { Result } from './Result';

/** @param {{ route: { params: { id: string } } }} props */
export function AttemptScreen({ route }) {
  const t = useStringsOf(quizStrings);
  const dateAndTime = useDateAndTime();
  const query = useAttempt(route.params.id);
  if (query.data === null) return <NotFound />;
  const subtitle = query.data && t.scopeTitle(query.data.attempt);
  return (
    <Screen title={t.result} subtitle={subtitle} scrolls query={query}>
      {(found) =>
        found && (
          <Result correct={found.attempt.correct} total={found.attempt.total} mistakes={found.mistakes}>
            <Text color="muted" center>
              {t.attemptFacts(found.attempt, dateAndTime(found.attempt.createdAt))}
            </Text>
          </Result>
        )
      }
    </Screen>
  );
}
