import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Basmala } from '../../components/quran/QuranText';
import { column, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Heading, Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { WHOLE_AYAH } from '../../utils/hifz/rules/slips';
import { moveFocus } from '../../utils/platform/focus';
import { quizStrings } from '../../utils/quiz/strings';
import { quranStrings } from '../../utils/quran/strings';
import { comparisonParams } from '../../utils/similar/hooks';
import { AskedAyah } from './AskedAyah';
import { Choice } from './Choice';
import { ReaderLink } from './ReaderLink';
import { usePromptRoom } from './usePromptRoom';

/**
 * @param {{
 *   question: import('../../utils/quiz/rules/questions').Question,
 *   chosen: number | null, onChoose: (choice: number) => void,
 * }} props
 */
export function QuestionView({ question, chosen, onChoose }) {
  const styles = useStyles();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const size = useSetting('fontSize');
  const { room, perLine, lineHeight } = usePromptRoom();
  const scroller = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const { surah, ayah, mode, word, span, text, prompt, choices, origins, answer } = question;
  const hasGap = word !== WHOLE_AYAH;
  const isWord = mode === 'missingWord';
  // A first ayah of one word has nothing else to know it by.
  const isOpening = hasGap && ayah === 1 && !text.includes(' ');
  const isWrong = chosen !== null && chosen !== answer;
  const shownAyahs = [...prompt.map((shown) => shown.ayah), ...(hasGap ? [ayah] : [])];

  /** @param {import('react-native').LayoutChangeEvent} event Brings up the choices, as far as leaves the gap, or the prompt's end, in view. */
  function showChoices({ nativeEvent: { layout } }) {
    if (chosen !== null || mode === 'previousAyah') return;
    const after = hasGap
      ? text
          .split(' ')
          .slice(word - 1 + span)
          .join(' ').length
      : 0;
    // The gap's own line, and the one before it where the screen has room.
    const lines = Math.ceil(after / perLine) + (room > 0 ? 2 : 1);
    const y = layout.y + layout.height - space.md - lines * lineHeight;
    if (y > lineHeight) scroller.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <View ref={moveFocus} accessible style={styles.panel} testID="quiz-prompt" onLayout={showChoices}>
        <Text variant="overline">{t.place(surah, Math.min(...shownAyahs), Math.max(...shownAyahs))}</Text>
        {isOpening && <Basmala size={size} color="accent" />}
        {prompt.map((shown) => (
          <AskedAyah
            key={shown.ayah}
            testID="shown-ayah"
            text={shown.text}
            asked={{ surah, ayah: shown.ayah, word: WHOLE_AYAH }}
          />
        ))}
        {hasGap && <AskedAyah text={text} asked={question} hidden={chosen === null} />}
      </View>
      <Heading variant="strong">{isOpening ? t.whichOpening(shared.surahTitle(surah)) : t.which[mode]}</Heading>
      <View style={[styles.choices, isWord && styles.grid]}>
        {choices.map(
          (choice, place) =>
            (chosen === null || place === chosen || place === answer) && (
              <Choice
                key={place}
                text={choice}
                origin={origins[place]}
                isWord={isWord}
                verdict={chosen === null ? undefined : place === answer ? 'right' : 'wrong'}
                onPress={() => onChoose(place)}
              />
            ),
        )}
      </View>
      {chosen !== null && mode === 'lookAlike' && (
        <Button kind="outlined" label={t.compare} to={['Similar', comparisonParams(question, origins[1 - answer])]} />
      )}
      {isWrong && isWord && <ReaderLink at={question} />}
      {isWrong && !hasGap && (
        <View
          style={styles.panel}
          onLayout={({ nativeEvent }) => scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.md })}
        >
          <ReaderLink at={question} title={t.rightAyah} />
          <AskedAyah text={text} asked={question} />
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { ...column, gap: space.md, padding: space.lg },
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderTopWidth: 2,
    borderBottomWidth: 1,
    borderColor: colors.ornament,
  },
  choices: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
}));
