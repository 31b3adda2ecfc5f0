import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useReviewItems, useOverview } from '../../utils/quiz/hooks';
import { firstDraft } from '../../utils/quiz/rules/draft';
import { quizStrings } from '../../utils/quiz/strings';
import { quranStrings } from '../../utils/quran/strings';
import { ReviewCard } from './ReviewCard';
import { SetupForm } from './SetupForm';

/** @typedef {import('../../utils/quiz/rules/draft').Draft} Draft */
/** @typedef {(items: import('../../utils/quiz/rules/quiz').Item[], scope?: import('../../utils/quiz/rules/quiz').Scope) => Promise<void>} Start */

/** @param {{ link: import('../../utils/quiz/rules/draft').Link, draft: Draft | undefined, onChange: (draft: Draft) => void, onStart: Start }} props */
export function Setup({ link, draft, onChange, onStart }) {
  const { place, reportAs } = useServices();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const today = useTodayKey();
  const overview = useOverview(today);
  const readDue = useReviewItems();
  const reportFailure = reportAs('start a test', shared.reader.failed);
  const startReview = () => readDue(today).then(onStart).catch(reportFailure);
  const isReviewFirst = link.scope === 'mistakes';

  return (
    <Screen
      title={t.title}
      actions={<IconButton icon="history" label={t.history} to="QuizHistory" />}
      scrolls
      query={overview}
    >
      {({ latest, ...slips }) => {
        const review = <ReviewCard {...slips} today={today} onStart={startReview} isFirst={isReviewFirst} />;
        return (
          <>
            {isReviewFirst && review}
            <SetupForm
              draft={draft ?? firstDraft(link, latest, place.get(), shared.number)}
              onChange={onChange}
              onStart={(items, scope) => onStart(items, scope).catch(reportFailure)}
            />
            {!isReviewFirst && review}
          </>
        );
      }}
    </Screen>
  );
}
