import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { QuranText } from '../../components/QuranText';
import { Text } from '../../components/Text';
import { column, RADIUS, row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { WHOLE_AYAH } from '../../utils/domain/quiz';
import { useSetting, useStrings, useStringsOf } from '../../utils/hooks/services';
import { quizStrings } from '../../utils/i18n/quiz';
import { AskedAyah } from './AskedAyah';

const CHOICE_SCALE = 0.8;

/**
 * @param {{
 *   question: import('../../utils/domain/quizQuestions').Question, ayahs: string[],
 *   chosen: number | null, onChoose: (choice: number) => void,
 * }} props
 */
export function QuestionView({ question, ayahs, chosen, onChoose }) {
  const styles = useStyles();
  const shared = useStrings();
  const t = useStringsOf(quizStrings);
  const size = useSetting('fontSize');
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const { surah, ayah, word, shownFrom, choices, answer } = question;
  const isWord = word !== WHOLE_AYAH;
  const isAnswered = chosen !== null;

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <View style={styles.panel} testID="quiz-prompt">
        <Text variant="label" color="gold">
          {shared.reference({ surah, ayah: isWord ? ayah : ayah - 1 })}
        </Text>
        {ayahs.slice(shownFrom - 1, ayah - 1).map((text, offset) => (
          <QuranText key={offset} text={text} number={shownFrom + offset} size={size} />
        ))}
        {isWord && <AskedAyah text={ayahs[ayah - 1]} asked={question} hidden={!isAnswered} />}
      </View>
      <Text role="heading" variant="strong">
        {isWord ? t.whichWord : t.whichAyah}
      </Text>
      <View style={[styles.choices, isWord && styles.grid]}>
        {choices.map((text, place) => {
          const verdict = isAnswered && (place === answer ? 'right' : place === chosen && 'wrong');
          return (
            <Touchable
              key={place}
              testID="quiz-choice"
              aria-label={verdict ? `${t[verdict]}: ${text}` : text}
              // Not `disabled`, which would fade the ayah and drop the keyboard's focus.
              onPress={() => isAnswered || onChoose(place)}
              style={[styles.choice, isWord && styles.cell, verdict && styles[verdict]]}
            >
              <QuranText
                text={text}
                size={isWord ? size : Math.round(size * CHOICE_SCALE)}
                center={isWord}
                color={isAnswered && place !== answer ? 'muted' : 'ink'}
                style={styles.choiceText}
              />
              <View style={styles.mark}>
                {verdict === 'right' && <Icon name="check-circle" size={20} />}
                {verdict === 'wrong' && <Icon name="close-circle" size={20} color="danger" />}
              </View>
            </Touchable>
          );
        })}
      </View>
      {!isWord && isAnswered && chosen !== answer && (
        <View
          style={styles.panel}
          onLayout={({ nativeEvent }) => scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.md })}
        >
          <Text variant="label" color="gold">
            {t.rightAyah}
          </Text>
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
  choice: {
    ...row,
    paddingStart: space.md,
    paddingEnd: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  // Two to a row, unless a word needs more: a word is never broken.
  cell: { flexGrow: 1, minWidth: '48%' },
  choiceText: { flexGrow: 1, flexShrink: 1 },
  mark: { width: 20 },
  right: { borderColor: colors.accent, backgroundColor: colors.tint },
  wrong: { borderColor: colors.danger },
}));
