import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Ayah, Basmala } from '../../components/quran/QuranText';
import { column, space, themedStyles } from '../../components/theme';
import { Heading, Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { moveFocus } from '../../utils/platform/focus';
import { WHOLE_AYAH } from '../../utils/quiz/rules/quiz';
import { quizStrings } from '../../utils/quiz/strings';
import { quranStrings } from '../../utils/quran/strings';
import { AskedAyah } from './AskedAyah';
import { Choice } from './Choice';
import { ReaderLink } from './ReaderLink';

/**
 * @param {{
 *   question: import('../../utils/quiz/rules/questions').Question, ayahs: string[],
 *   chosen: number | null, onChoose: (choice: number) => void,
 * }} props
 */
export function QuestionView({ question, ayahs, chosen, onChoose }) {
  const styles = useStyles();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const size = useSetting('fontSize');
  const scroller = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const { surah, ayah, word, shownFrom, choices, origins, answer } = question;
  const isWord = word !== WHOLE_AYAH;
  // A first ayah of one word has nothing else to know it by.
  const isOpening = isWord && ayah === 1 && !ayahs[0].includes(' ');
  const isWrong = chosen !== null && chosen !== answer;
  /** @param {number} place */
  function stateOf(place) {
    if (chosen === null) return 'open';
    return place === answer ? 'right' : place === chosen ? 'wrong' : 'passed';
  }

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <View ref={moveFocus} accessible style={styles.panel} testID="quiz-prompt">
        <Text variant="overline">{shared.reference({ surah, ayah: isWord ? ayah : ayah - 1 })}</Text>
        {isOpening && <Basmala size={size} color="accent" />}
        {ayahs.slice(shownFrom - 1, ayah - 1).map((text, offset) => (
          <Ayah key={offset} at={{ surah, ayah: shownFrom + offset }} text={text} size={size} />
        ))}
        {isWord && <AskedAyah text={ayahs[ayah - 1]} asked={question} hidden={chosen === null} />}
      </View>
      <Heading variant="strong">
        {isOpening ? t.whichOpening(shared.surahTitle(surah)) : isWord ? t.whichWord : t.whichAyah}
      </Heading>
      <View style={[styles.choices, isWord && styles.grid]}>
        {choices.map((text, place) => (
          <Choice
            key={place}
            text={text}
            origin={origins[place]}
            isWord={isWord}
            state={stateOf(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </View>
      {isWrong && isWord && <ReaderLink at={question} />}
      {isWrong && !isWord && (
        <View
          style={styles.panel}
          onLayout={({ nativeEvent }) => scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.md })}
        >
          <ReaderLink at={question} title={t.rightAyah} />
          <AskedAyah text={ayahs[ayah - 1]} asked={question} />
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
