import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { QUIZ, listAttempts, listDueMistakes, readReviewState } from '../../utils/data/quiz';
import { drawItems } from '../../utils/domain/quiz';
import { createExaminer, surahsNeededFor } from '../../utils/domain/quizQuestions';
import { useUserData } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { useTodayKey } from '../../utils/hooks/useTodayKey';
import { quizStrings } from '../../utils/i18n/quiz';
import { QuizRun } from './QuizRun';
import { ReviewCard } from './ReviewCard';
import { firstDraft, SetupForm } from './SetupForm';

/** The setup, or the test that it started. A test is no route, since no link could bring it back. */
export function QuizScreen() {
  const navigation = useAppNavigation();
  const { user, quran, place, notice, random } = useServices();
  const shared = useStrings();
  const t = useStringsOf(quizStrings);
  const today = useTodayKey();
  const review = useUserData(QUIZ, readReviewState, today);
  const latest = useUserData(QUIZ, listAttempts, 1);
  const [draft, setDraft] = useState(/** @type {import('./SetupForm').Draft | null} */ (null));
  const [run, setRun] = useState(/** @type {import('./QuizRun').Run | null} */ (null));

  /**
   * @param {import('../../utils/domain/quiz').Item[]} items
   * @param {import('../../utils/domain/quiz').Scope} [scope]
   */
  async function start(items, scope) {
    const surahs = [...new Set(items.flatMap(({ surah }) => surahsNeededFor(surah)))];
    const texts = Object.fromEntries(await Promise.all(surahs.map(async (surah) => [surah, await quran.load(surah)])));
    const ask = createExaminer(texts, random);
    const first = ask(items[0]);
    // A second tap on "start" must not swap the test under its first question.
    setRun((running) => running ?? { items, scope, texts, ask, first });
  }
  const reportFailure = () => notice.set({ message: shared.reader.failed });
  const startReview = () =>
    user
      .read((db) => listDueMistakes(db, today))
      .then(start)
      .catch(reportFailure);

  if (run) return <QuizRun run={run} onEnd={() => setRun(null)} />;
  return (
    <Screen
      title={t.title}
      onBack={navigation.goBack}
      actions={<IconButton icon="history" label={t.history} onPress={() => navigation.navigate('QuizHistory')} />}
      scrolls
    >
      <Loaded query={latest} inline>
        {([attempt]) => (
          <>
            <SetupForm
              draft={draft ?? firstDraft(attempt, place.get()?.surah, shared.number)}
              onChange={setDraft}
              onStart={(scope, count) => start(drawItems(scope, count, random), scope).catch(reportFailure)}
            />
            <ReviewCard state={review} today={today} onStart={startReview} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
