import { useState } from 'react';
import { useServices } from '../../utils/core/hooks/services';
import { createExaminer, surahsNeededFor } from '../../utils/quiz/rules/questions';
import { QuizRun } from './QuizRun';
import { Setup } from './Setup';
import { usePromptRoom } from './usePromptRoom';

/**
 * The setup, or the test that it started. A test is no route, since no link could bring it back.
 * @param {{ route: { params?: import('../../navigation/routes').Routes['Quiz'] } }} props
 */
export function QuizScreen({ route: { params = {} } }) {
  const { quran, random } = useServices();
  const { room } = usePromptRoom();
  // By link, so that a new one is not hidden by what was typed before it.
  const [drafts, setDrafts] = useState(/** @type {Record<string, import('./Setup').Draft>} */ ({}));
  const [run, setRun] = useState(/** @type {import('./QuizRun').Run | null} */ (null));
  const link = JSON.stringify(params);

  /** @type {import('./Setup').Start} */
  async function start(items, scope) {
    const surahs = new Set(items.flatMap(({ surah, twin }) => [...surahsNeededFor(surah), twin?.surah ?? surah]));
    const load = async (/** @type {number} */ surah) => [surah, await quran.load(surah)];
    const ask = createExaminer(Object.fromEntries(await Promise.all([...surahs].map(load))), random, room);
    const first = ask(items[0]);
    // A second tap on "start" must not swap the test under its first question.
    setRun((running) => running ?? { items, scope, ask, first });
  }

  if (run) return <QuizRun run={run} onEnd={() => setRun(null)} />;
  return (
    <Setup link={params} draft={drafts[link]} onChange={(draft) => setDrafts({ [link]: draft })} onStart={start} />
  );
}
