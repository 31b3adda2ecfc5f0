import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { Loaded } from '../../components/ui/Loaded';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { LAST_PAGE } from '../../utils/hifz/rules/known';
import { useLists } from '../../utils/quiz/hooks';
import { wholeSurah } from '../../utils/quiz/rules/draft';
import { askableAyahs, drawItems, QUESTION_COUNTS } from '../../utils/quiz/rules/quiz';
import { quizStrings } from '../../utils/quiz/strings';
import { getSurah, JUZ_STARTS } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { SurahRow } from './SurahRow';

/** @typedef {import('../../utils/quiz/rules/draft').Draft} Draft */
/** @typedef {import('../../utils/quiz/rules/draft').FieldName} FieldName */

/** @type {Record<Draft['kind'], FieldName[]>} */
const RANGE_FIELDS = { surah: ['from', 'to'], pages: ['fromPage', 'toPage'], juz: ['juz'], memorized: [] };

/** @param {{ draft: Draft, onChange: (draft: Draft) => void, onStart: import('./Setup').Start }} props */
export function SetupForm({ draft, onChange, onStart }) {
  const { random } = useServices();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const { kind, mode } = draft;
  const query = useLists(kind, mode);
  const lists = query.data;

  const surah = kind === 'surah' ? draft.surah : null;
  const range = { min: 1, max: surah ? getSurah(surah).ayahCount : kind === 'juz' ? JUZ_STARTS.length : LAST_PAGE };
  const fields = RANGE_FIELDS[kind];
  const [from, to = from] = kind === 'memorized' ? [1, LAST_PAGE] : fields.map((name) => numberIn(draft[name], range));
  const count = numberIn(draft.count, QUESTION_COUNTS);
  const scope = from && to && from <= to ? { kind, surah, from, to, mode } : null;
  const most = scope && lists ? askableAyahs(scope, lists).length : null;
  const start = scope && count && most ? () => onStart(drawItems(scope, count, random, lists), scope) : undefined;
  const memorized = kind === 'memorized' ? lists?.memorized?.length : undefined;
  const whyEmpty = mode === 'lookAlike' ? t.noLookAlikes : surah ? t.tooShort : t.noNeighbours;

  /** @param {FieldName} name */
  const bind = (name) => ({
    label: t[name],
    value: draft[name],
    onChangeText: (/** @type {string} */ text) => onChange({ ...draft, [name]: text }),
    onSubmitEditing: start,
  });

  return (
    <View style={styles.form}>
      <Segments label={t.kind} options={t.kinds} value={kind} onChange={(kind) => onChange({ ...draft, kind })} />
      {surah && (
        <SurahRow surah={surah} onChoose={(chosen) => onChange({ ...draft, ...wholeSurah(chosen, shared.number) })} />
      )}
      {memorized !== undefined && <Text center>{t.memorized(memorized)}</Text>}
      {memorized === 0 && <Button kind="outlined" label={t.markMemorized} to="Hifz" />}
      <View>
        <View style={styles.pair}>
          {fields.map((name, at) => (
            <View key={name} style={layout.fill}>
              <NumberField
                {...bind(name)}
                range={range}
                error={at > 0 && from && !scope ? t.reversed[surah ? 'to' : 'toPage'] : undefined}
              />
            </View>
          ))}
        </View>
        <NumberField
          {...bind('count')}
          range={QUESTION_COUNTS}
          hint={count && most && count > most ? t.capped(most) : t.countHint}
        />
      </View>
      <View style={styles.mode}>
        <Text variant="label">{t.mode}</Text>
        <Segments
          inPairs
          label={t.mode}
          options={t.modes}
          value={mode}
          onChange={(mode) => onChange({ ...draft, mode })}
        />
        {most === 0 && memorized !== 0 ? (
          <ErrorText>{whyEmpty}</ErrorText>
        ) : (
          <Text variant="caption">{t.modeHelp[mode]}</Text>
        )}
      </View>
      {query.error ? (
        <Loaded inline query={query}>
          {() => null}
        </Loaded>
      ) : (
        <Button label={t.start} disabled={!start} onPress={() => start?.()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingTop: space.lg },
  pair: { flexDirection: 'row', gap: space.md },
  mode: { gap: space.xs },
});
