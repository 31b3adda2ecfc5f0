import { IconButton } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { listDueMistakes, QUIZ, readOverview } from '../../utils/data/quiz';
import { drawItems } from '../../utils/domain/quiz';
import { useUserData } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { useTodayKey } from '../../utils/hooks/useTodayKey';
import { quizStrings } from '../../utils/i18n/quiz';
import { ReviewCard } from './ReviewCard';
import { firstDraft, SetupForm } from './SetupForm';

/** @typedef {import('./SetupForm').Draft} Draft */
/** @typedef {(items: import('../../utils/domain/quiz').Item[], scope?: import('../../utils/domain/quiz').Scope) => Promise<void>} Start */

/** @param {{ draft: Draft | null, onChange: (draft: Draft) => void, onStart: Start }} props */
export function Setup({ draft, onChange, onStart }) {
  const navigation = useAppNavigation();
  const { user, place, reportAs, random } = useServices();
  const shared = useStrings();
  const t = useStringsOf(quizStrings);
  const today = useTodayKey();
  const overview = useUserData(QUIZ, readOverview, today);
  const reportFailure = reportAs('start a test', shared.reader.failed);
  const startReview = () =>
    user
      .read((db) => listDueMistakes(db, today))
      .then(onStart)
      .catch(reportFailure);

  return (
    <Screen
      title={t.title}
      onBack={navigation.goBack}
      actions={<IconButton icon="history" label={t.history} onPress={() => navigation.navigate('QuizHistory')} />}
      scrolls
    >
      <Loaded query={overview} inline>
        {({ latest, due, nextDay }) => (
          <>
            <SetupForm
              draft={draft ?? firstDraft(latest, place.get()?.surah, shared.number)}
              onChange={onChange}
              onStart={(scope, count) => onStart(drawItems(scope, count, random), scope).catch(reportFailure)}
            />
            <ReviewCard due={due} nextDay={nextDay} today={today} onStart={startReview} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
