import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useDueMistakes, useOverview } from '../../utils/quiz/hooks';
import { drawItems } from '../../utils/quiz/rules/quiz';
import { quizStrings } from '../../utils/quiz/strings';
import { quranStrings } from '../../utils/quran/strings';
import { ReviewCard } from './ReviewCard';
import { firstDraft, SetupForm } from './SetupForm';

/** @typedef {import('./SetupForm').Draft} Draft */
/** @typedef {(items: import('../../utils/quiz/rules/quiz').Item[], scope?: import('../../utils/quiz/rules/quiz').Scope) => Promise<void>} Start */

/** @param {{ draft: Draft | null, onChange: (draft: Draft) => void, onStart: Start }} props */
export function Setup({ draft, onChange, onStart }) {
  const { place, reportAs, random } = useServices();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const today = useTodayKey();
  const overview = useOverview(today);
  const readDue = useDueMistakes();
  const reportFailure = reportAs('start a test', shared.reader.failed);
  const startReview = () => readDue(today).then(onStart).catch(reportFailure);

  return (
    <Screen
      title={t.title}
      actions={<IconButton icon="history" label={t.history} to="QuizHistory" />}
      scrolls
      query={overview}
    >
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
    </Screen>
  );
}
