import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { column, ruledAbove, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { LiveText, Text } from '../../components/ui/Text';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { toSlipWord } from '../../utils/hifz/rules/slips';
import { useSaveAnswers } from '../../utils/quiz/hooks';
import { quizStrings } from '../../utils/quiz/strings';
import { quranStrings } from '../../utils/quran/strings';
import { QuestionView } from './QuestionView';
import { Result } from './Result';

/** @typedef {import('../../utils/quiz/rules/quiz').Asked} Asked */
/** @typedef {import('../../utils/quiz/rules/questions').Question} Question */
/**
 * @typedef {object} Run
 * @property {import('../../utils/quiz/rules/quiz').Item[]} items
 * @property {import('../../utils/quiz/rules/quiz').Scope} [scope] A review has none, and stays out of the history.
 * @property {(item: Run['items'][number]) => Question} ask
 * @property {Question} first
 */

/**
 * Each answer is stored as it is given, so leaving or a kill loses no mistake.
 * @param {{ run: Run, onEnd: () => void }} props
 */
export function QuizRun({ run: { items, scope, ask, first }, onEnd }) {
  const styles = useStyles();
  const bottom = useFootInset();
  const { now, newId } = useServices();
  const save = useSaveAnswers();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const [{ index, question }, setStep] = useState({ index: 0, question: first });
  const [chosen, setChosen] = useState(/** @type {number | null} */ (null));
  const [mistakes, setMistakes] = useState(/** @type {Asked[]} */ ([]));
  const [stage, setStage] = useState(/** @type {'asking' | 'leaving' | 'result'} */ ('asking'));
  const total = items.length;
  const answered = index + (chosen === null ? 0 : 1);
  const isLast = index === total - 1;
  const isWrong = chosen !== null && chosen !== question.answer;

  const leave = () => (scope && answered > 0 && answered < total ? setStage('leaving') : onEnd());
  usePreventRemove(true, leave);

  /** @param {number} choice */
  function answer(choice) {
    const moment = now();
    const isRight = choice === question.answer;
    const { surah, ayah, word, text } = question;
    const slip = { surah, ayah, word: items[index].slip ?? toSlipWord(text, word) };
    const all = isRight ? mistakes : [...mistakes, { surah, ayah, word }];
    setChosen(choice);
    setMistakes(all);
    const score = { total, correct: total - all.length, createdAt: moment.getTime() };
    const finished = isLast && scope ? { attempt: { ...scope, ...score, id: newId() }, mistakes: all } : undefined;
    save({ slip, isRight, moment, finished });
  }

  function next() {
    setStep({ index: index + 1, question: ask(items[index + 1]) });
    setChosen(null);
  }

  if (stage === 'result') {
    return (
      <Screen title={t.result} subtitle={scope ? t.scopeTitle(scope) : t.review} onBack={onEnd} scrolls>
        <Result isFresh correct={total - mistakes.length} total={total} mistakes={mistakes}>
          {mistakes.length > 0 && (
            <Text color="muted" center>
              {t.mistakesReturn}
            </Text>
          )}
          <Button label={t.done} onPress={onEnd} />
        </Result>
      </Screen>
    );
  }
  const footer = (
    <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
      <LiveText key={index} testID="quiz-verdict" variant="strong" color={isWrong ? 'danger' : 'accent'} center>
        {chosen === null ? '\u00a0' : isWrong ? t.wrong : t.right}
      </LiveText>
      <Button
        label={isLast ? t.finish : t.next}
        disabled={chosen === null}
        onPress={isLast ? () => setStage('result') : next}
      />
    </View>
  );
  return (
    <Screen
      title={shared.surahTitle(question.surah)}
      subtitle={t.progress(index + 1, total)}
      onBack={leave}
      footer={footer}
    >
      <View style={column}>
        <ProgressBar fraction={answered / total} label={t.progress(index + 1, total)} />
      </View>
      <QuestionView key={index} question={question} chosen={chosen} onChoose={answer} />
      {stage === 'leaving' && (
        <ConfirmSheet
          question={t.leaveQuestion}
          warning={t.leaveWarning}
          confirm={t.leave}
          onConfirm={onEnd}
          onClose={() => setStage('asking')}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { ...column, gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.lg, ...ruledAbove(colors) },
}));
