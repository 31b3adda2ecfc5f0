import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ATTEMPTS, listAttempts } from '../../utils/data/quiz';
import { useUserData } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { quizStrings } from '../../utils/i18n/quiz';

const PAGE = 10;

export function HistoryScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(quizStrings);
  return (
    <Screen title={t.history} onBack={navigation.goBack} scrolls>
      <Page offset={0} />
    </Screen>
  );
}

/**
 * Some attempts, and on request the page after them, so that opening costs the same after years.
 * @param {{ offset: number }} props
 */
function Page({ offset }) {
  const navigation = useAppNavigation();
  const shared = useStrings();
  const t = useStringsOf(quizStrings);
  const [goesOn, setGoesOn] = useState(false);
  const query = useUserData(ATTEMPTS, listAttempts, offset, PAGE + 1);
  if (query.value?.length === 0) return <Message inline icon="history" title={t.noHistory} help={t.noHistoryHelp} />;
  return (
    <Loaded query={query} inline>
      {(attempts) => (
        <>
          {attempts.slice(0, PAGE).map((attempt) => (
            <ListRow
              key={attempt.id}
              testID="quiz-attempt"
              title={shared.surahTitle(attempt.surah)}
              detail={t.attemptFacts(attempt)}
              trailing={
                <Text variant="strong" color="accent">
                  {t.score(attempt.correct, attempt.total)}
                </Text>
              }
              onPress={() => navigation.navigate('QuizAttempt', { id: attempt.id })}
            />
          ))}
          {goesOn && <Page offset={offset + PAGE} />}
          {!goesOn && attempts.length > PAGE && <Button kind="plain" label={t.older} onPress={() => setGoesOn(true)} />}
        </>
      )}
    </Loaded>
  );
}
