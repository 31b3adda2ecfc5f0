import { Loaded } from '../../components/Loaded';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { QUIZ, readAttempt } from '../../utils/data/quiz';
import { useUserData } from '../../utils/hooks/queries';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { useDateAndTime } from '../../utils/hooks/useDateAndTime';
import { quizStrings } from '../../utils/i18n/quiz';
import { Result } from './Result';

/** @param {import('@react-navigation/stack').StackScreenProps<import('../../utils/hooks/routes').Routes, 'QuizAttempt'>} props */
export function AttemptScreen({ navigation, route }) {
  const shared = useStrings();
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
