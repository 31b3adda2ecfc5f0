import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, row, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { NumberStar } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { mostQuestions, QUESTION_COUNTS, rangeProblem } from '../../utils/quiz/rules/quiz';
import { quizStrings } from '../../utils/quiz/strings';
import { usePlainText, useSurahText } from '../../utils/quran/hooks';
import { getSurah } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { SurahSheet } from './SurahSheet';

/** @typedef {import('../../utils/quiz/rules/quiz').Scope} Scope */
/** @typedef {Pick<Scope, 'surah' | 'mode'> & Record<'from' | 'to' | 'count', string>} Draft */
/** @typedef {(number: number) => string} WriteNumber */

const USUAL_COUNT = 10;

/** @type {(surah: number, n: WriteNumber) => Pick<Draft, 'surah' | 'from' | 'to'>} */
const wholeSurah = (surah, n) => ({ surah, from: n(1), to: n(getSurah(surah).ayahCount) });

/**
 * The last test again, or else the surah being read.
 * @type {(last: import('../../utils/quiz/rules/quiz').Attempt | undefined, reading: number | undefined, n: WriteNumber) => Draft}
 */
export function firstDraft(last, reading, n) {
  if (!last) return { ...wholeSurah(reading ?? 1, n), mode: 'nextAyah', count: n(USUAL_COUNT) };
  const { surah, mode, from, to, total } = last;
  const wasCapped = total === mostQuestions(last);
  return { surah, mode, from: n(from), to: n(to), count: n(wasCapped ? Math.max(total, USUAL_COUNT) : total) };
}

/** @param {{ draft: Draft, onChange: (draft: Draft) => void, onStart: (scope: Scope, count: number) => void }} props */
export function SetupForm({ draft, onChange, onStart }) {
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const [isChoosing, setChoosing] = useState(false);
  const { surah, mode } = draft;
  // The text loads while the form is filled in, so that "start" need not wait for it.
  usePlainText(Boolean(useSurahText(surah).ayahs));

  const ayahs = { min: 1, max: getSurah(surah).ayahCount };
  const from = numberIn(draft.from, ayahs);
  const to = numberIn(draft.to, ayahs);
  const count = numberIn(draft.count, QUESTION_COUNTS);
  const scope = from && to ? { surah, from, to, mode } : null;
  const problem = scope && rangeProblem(scope);
  const start = scope && count && !problem ? () => onStart(scope, count) : undefined;
  const isCapped = scope && count && !problem && count > mostQuestions(scope);

  /** @param {'from' | 'to' | 'count'} name */
  const bind = (name) => ({
    label: t[name],
    value: draft[name],
    onChangeText: (/** @type {string} */ text) => onChange({ ...draft, [name]: text }),
    onSubmitEditing: start,
  });

  return (
    <View style={styles.form}>
      <ListRow
        testID="quiz-surah"
        aria-label={t.changeNamed(shared.surahTitle(surah))}
        variant="title"
        title={shared.surahTitle(surah)}
        detail={shared.surahFacts(getSurah(surah))}
        leading={<NumberStar number={surah} />}
        trailing={
          <View style={row}>
            <Text variant="label" color="accent">
              {t.changeSurah}
            </Text>
            <Icon name="chevron-down" />
          </View>
        }
        onPress={() => setChoosing(true)}
      />
      <View>
        <View style={styles.pair}>
          <View style={layout.fill}>
            <NumberField {...bind('from')} range={ayahs} />
          </View>
          <View style={layout.fill}>
            <NumberField {...bind('to')} range={ayahs} error={problem ? t.rangeProblems[problem] : undefined} />
          </View>
        </View>
        <NumberField
          {...bind('count')}
          range={QUESTION_COUNTS}
          hint={isCapped ? t.capped(mostQuestions(scope)) : t.countHint}
        />
      </View>
      <View style={styles.mode}>
        <Text variant="label">{t.mode}</Text>
        <Segments label={t.mode} options={t.modes} value={mode} onChange={(mode) => onChange({ ...draft, mode })} />
        <Text variant="caption">{t.modeHelp[mode]}</Text>
      </View>
      <Button label={t.start} disabled={!start} onPress={() => start?.()} />
      {isChoosing && (
        <SurahSheet
          onChoose={(chosen) => onChange({ ...draft, ...wholeSurah(chosen, shared.number) })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingTop: space.sm },
  pair: { flexDirection: 'row', gap: space.md },
  mode: { gap: space.xs },
});
