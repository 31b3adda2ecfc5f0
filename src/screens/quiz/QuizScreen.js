import { useState } from 'react';
import { useServices } from '../../utils/core/hooks/services';
import { createExaminer, surahsNeededFor } from '../../utils/quiz/rules/questions';
import { QuizRun } from './QuizRun';
import { Setup } from './Setup';

/** The setup, or the test that it started. A test is no route, since no link could bring it back. */
export function QuizScreen() {
  const { quran, random } = useServices();
  const [draft, setDraft] = useState(/** @type {import('./SetupForm').Draft | null} */ (null));
  const [run, setRun] = useState(/** @type {import('./QuizRun').Run | null} */ (null));

  /** @type {import('./Setup').Start} */
  async function start(items, scope) {
    const surahs = [...new Set(items.flatMap(({ surah }) => surahsNeededFor(surah)))];
    const load = async (/** @type {number} */ surah) => [surah, await quran.load(surah)];
    const texts = Object.fromEntries(await Promise.all(surahs.map(load)));
    const ask = createExaminer(texts, random);
    const first = ask(items[0]);
    // A second tap on "start" must not swap the test under its first question.
    setRun((running) => running ?? { items, scope, texts, ask, first });
  }

  if (run) return <QuizRun run={run} onEnd={() => setRun(null)} />;
  return <Setup draft={draft} onChange={setDraft} onStart={start} />;
}
