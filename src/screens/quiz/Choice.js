import { View } from 'react-native';
import { QURAN_LINE_HEIGHT } from '../../components/quran/QuranText';
import { framed, layout, row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { quizStrings } from '../../utils/quiz/strings';
import { usePlainText } from '../../utils/quran/hooks';
import { Excerpt } from './Excerpt';

const PHRASE_SCALE = 0.8;

/**
 * A wrong one gives up its words, so that they are not remembered in this place.
 * @param {{
 *   text: string, origin: import('../../utils/quiz/rules/questions').Origin, isWord: boolean,
 *   verdict?: 'right' | 'wrong', onPress: () => void,
 * }} props
 */
export function Choice({ text, origin, isWord, verdict, onPress }) {
  const styles = useStyles();
  const t = useStringsOf(quizStrings);
  const size = Math.round(useSetting('fontSize') * (isWord ? 1 : PHRASE_SCALE));
  const plainText = usePlainText();
  const note = verdict === 'wrong' && (isWord ? t.wrongWord : t.wrongPlace(origin));
  const spoken = note || t.spokenChoice(text, origin, plainText);
  return (
    <Touchable
      testID="quiz-choice"
      aria-label={verdict ? `${t[verdict]}: ${spoken}` : spoken}
      // Not `disabled`, which would fade the ayah and drop the keyboard's focus.
      onPress={() => verdict || onPress()}
      style={[styles.choice, isWord && styles.cell, verdict && styles[verdict]]}
    >
      {note ? (
        <Text variant="caption" color="danger" center={isWord} style={layout.stretch}>
          {note}
        </Text>
      ) : (
        <Text center={isWord} style={[{ lineHeight: size * QURAN_LINE_HEIGHT }, layout.stretch]}>
          <Excerpt text={text} size={size} />
        </Text>
      )}
      <View style={styles.mark}>
        {verdict === 'right' && <Icon name="check-circle" size={20} />}
        {verdict === 'wrong' && <Icon name="close-circle" size={20} color="danger" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    ...row,
    paddingStart: space.md,
    paddingEnd: space.sm,
    paddingVertical: space.xs,
    ...framed(colors.outline),
  },
  // Two to a row, unless a word needs more: a word is never broken.
  cell: { flexGrow: 1, minWidth: '48%' },
  mark: { width: 20 },
  right: { borderColor: colors.accent, backgroundColor: colors.tint },
  wrong: { borderColor: colors.danger },
}));
