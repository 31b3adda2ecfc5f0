import { Loaded } from '../../components/ui/Loaded';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDateAndTime } from '../../utils/calendar/hooks';
import { useUserData } from '../../utils/core/hooks/queries';
import { useStringsOf } from '../../utils/core/hooks/services';
import { QUIZ, readAttempt } from '../../utils/quiz/sql';
import { quizStrings } from '../../utils/quiz/strings';
import { quranStrings } from '../../utils/quran/strings';
import { Result } from './Result';

/** @param {import('@react-navigation/stack').StackScreenProps<import('../../navigation/routes').Routes, 'QuizAttempt'>} props */
export function AttemptScreen({ navigation, route }) {
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const dateAndTime = useDateAndTime();
  const query = useUserData(QUIZ, readAttempt, route.params.id);
  if (query.value === null) return <NotFound />;
  const subtitle = query.value && shared.surahTitle(query.value.attempt.surah);
  return (
    <Screen title={t.result} subtitle={subtitle} onBack={navigation.goBack} scrolls>
      <Loaded query={query} inline>
        {(found) =>
          found && (
            <Result correct={found.attempt.correct} total={found.attempt.total} mistakes={found.mistakes}>
              <Text color="muted" center>
                {t.attemptFacts(found.attempt, dateAndTime(found.attempt.createdAt))}
              </Text>
            </Result>
          )
        }
      </Loaded>
    </Screen>
  );
}
