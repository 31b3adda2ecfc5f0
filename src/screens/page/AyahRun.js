import { createContext, use } from 'react';
import { View } from 'react-native';
import { row, themedStyles, useColors } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { useIsRecited } from '../../utils/audio/hooks/player';
import { useBookmarkAt } from '../../utils/bookmarks/hooks';
import { holds } from '../../utils/hifz/rules/known';
import { touchProps, Words } from '../../utils/platform/words';
import { ayahId } from '../../utils/quran/rules/quran';
import { shownIn, wordId } from '../../utils/recite/rules/reveal';
import { useReveal } from '../reader/hiddenAyahs';
import { Blank, Memorizing, WordMark } from './memorizing';
import { TouchedWord } from './useWordPress';

/** The id of the ayah that is open, was asked for, or has the keyboard. */
export const ChosenAyah = createContext(/** @type {string | null} */ (null));
export const useChosenAyah = () => use(ChosenAyah);

/**
 * One ayah's words on one line. `before` and `after` are its share of the gaps beside it, in ems as `gap` is.
 * @param {{ words: import('../../utils/quran/rules/page').Word[], em: number, gap: number, before: number, after: number }} props
 */
export function AyahRun({ words, em, gap, before, after }) {
  const styles = useStyles();
  const colors = useColors();
  const { ayah, index } = words[0];
  const onTouch = use(TouchedWord);
  const isChosen = useChosenAyah() === ayahId(ayah);
  const isMarked = useBookmarkAt(ayah) !== undefined;
  const isRecited = useIsRecited(ayah);
  const memorizing = use(Memorizing);
  const hasNumber = words[words.length - 1].isNumber;
  const count = words.length - Number(hasNumber);
  const shownCount = useReveal((reveal) => Math.min(Math.max(shownIn(reveal, ayah) - index, 0), count)) ?? count;
  const isHidden = shownCount === 0 && count > 0;

  const isOutside = memorizing && !holds(memorizing.portion.range, ayah);
  const ink = isRecited ? colors.accent : isOutside ? colors.muted : colors.ink;
  const type = { fontFamily: 'Hafs', fontSize: em, color: isHidden ? 'transparent' : ink };
  const shown = words.map((word, at) => {
    const marks = memorizing?.marks[wordId(word)];
    // A run that is wholly hidden has one blank. Otherwise each hidden word's own reaches over the gap to the next.
    const isBlank = !isHidden && at >= shownCount && at < count;
    const slipColor = marks?.includes('slip') && !isHidden ? colors.danger : undefined;
    return {
      text: word.text,
      color: word.isNumber ? colors.accent : isBlank ? 'transparent' : slipColor,
      onTouch: () => onTouch(word),
      behind: (isBlank || marks) && (
        <>
          {isBlank && <Blank em={em} start={0} end={at < count - 1 ? -gap - 0.05 : 0} />}
          {marks?.map((mark) => (
            <WordMark key={mark} mark={mark} em={em} />
          ))}
        </>
      ),
    };
  });
  const isTinted = isChosen || isMarked || isRecited;
  const room = { flexGrow: words.length - 1, paddingStart: before * em, paddingEnd: after * em };
  return (
    <View
      testID={isTinted ? `${isRecited ? 'recited' : 'marked'}-${ayah.surah}-${ayah.ayah}` : undefined}
      {...touchProps(() => onTouch({ ayah }))}
      style={[styles.run, room, isTinted && styles.tinted]}
    >
      {isHidden && <Blank em={em} start={before} end={hasNumber ? after + 0.9 + gap : 0} />}
      <Words words={shown} type={type} />
      {isMarked && hasNumber && (
        <View style={[styles.ribbon, { end: (after + 0.1) * em }]}>
          <Icon name="bookmark" size={0.6 * em} color="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  run: { ...row, justifyContent: 'space-between' },
  tinted: { backgroundColor: colors.highlight },
  ribbon: { position: 'absolute', top: -1, pointerEvents: 'none' },
}));
