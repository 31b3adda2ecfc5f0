import { View } from 'react-native';
import { QURAN_LINE_HEIGHT, QuranText } from '../../components/quran/QuranText';
import { framed, layout, row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { CUT, isCut } from '../../utils/quiz/rules/questions';
import { quizStrings } from '../../utils/quiz/strings';
import { usePlainText } from '../../utils/quran/hooks';

const OPENING_SCALE = 0.8;

/**
 * @param {{
 *   text: string, origin: import('../../utils/quiz/rules/questions').Origin, isWord: boolean,
 *   state: 'open' | 'right' | 'wrong' | 'passed', onPress: () => void,
 * }} props
 */
export function Choice({ text, origin, isWord, state, onPress }) {
  const styles = useStyles();
  const t = useStringsOf(quizStrings);
  const size = Math.round(useSetting('fontSize') * (isWord ? 1 : OPENING_SCALE));
  const spoken = t.spokenChoice(text, origin, usePlainText());
  const verdict = (state === 'right' || state === 'wrong') && state;
  const line = { lineHeight: size * QURAN_LINE_HEIGHT };
  return (
    <Touchable
      testID="quiz-choice"
      aria-label={verdict ? `${t[verdict]}: ${spoken}` : spoken}
      // Not `disabled`, which would fade the ayah and drop the keyboard's focus.
      onPress={() => state === 'open' && onPress()}
      style={[styles.choice, isWord && styles.cell, verdict && styles[verdict]]}
    >
      <Text center={isWord} style={[line, layout.stretch]}>
        <QuranText
          text={text.replace(CUT, '')}
          size={size}
          color={state === 'open' || state === 'right' ? 'ink' : 'muted'}
        />
        {/* The Qur'an's font has no ellipsis, and the sign is no part of the ayah. */}
        {isCut(text) && (
          <Text variant="strong" color="gold" style={[line, { fontSize: size }]}>
            {CUT}
          </Text>
        )}
      </Text>
      <View style={styles.mark}>
        {state === 'right' && <Icon name="check-circle" size={20} />}
        {state === 'wrong' && <Icon name="close-circle" size={20} color="danger" />}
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
