import { createContext, use } from 'react';
import { View } from 'react-native';
import { row, themedStyles, useColors } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { useIsRecited } from '../../utils/audio/hooks/player';
import { useBookmarkAt } from '../../utils/bookmarks/hooks';
import { touchProps, Words } from '../../utils/platform/words';
import { ayahId } from '../../utils/quran/rules/quran';
import { useHiddenAyah } from '../reader/hiddenAyahs';
import { TouchedWord } from './useWordPress';

/** The id of the ayah that is open, was asked for, or has the keyboard. */
export const ChosenAyah = createContext(/** @type {string | null} */ (null));
export const useChosenAyah = () => use(ChosenAyah);

/**
 * One ayah's words on one line. `before` and `after` are its share of the gaps beside it, in ems.
 * @param {{ words: import('../../utils/quran/rules/page').Word[], em: number, before: number, after: number }} props
 */
export function AyahRun({ words, em, before, after }) {
  const styles = useStyles();
  const colors = useColors();
  const { ayah } = words[0];
  const onTouch = use(TouchedWord);
  const isChosen = useChosenAyah() === ayahId(ayah);
  const isMarked = useBookmarkAt(ayah) !== undefined;
  const isRecited = useIsRecited(ayah);
  const isHidden = useHiddenAyah(ayah)?.isHidden;

  const ink = isRecited ? colors.accent : colors.ink;
  const type = { fontFamily: 'Hafs', fontSize: em, color: isHidden ? 'transparent' : ink };
  const shown = words.map((word) => ({
    text: word.text,
    color: word.isNumber ? colors.accent : undefined,
    onTouch: () => onTouch(word),
  }));
  const hasNumber = words[words.length - 1].isNumber;
  const isTinted = isChosen || isMarked || isRecited;
  const room = { flexGrow: words.length - 1, paddingStart: before * em, paddingEnd: after * em };
  return (
    <View
      testID={isTinted ? `${isRecited ? 'recited' : 'marked'}-${ayah.surah}-${ayah.ayah}` : undefined}
      {...touchProps(() => onTouch({ ayah }))}
      style={[styles.run, room, isTinted && styles.tinted]}
    >
      {isHidden && <View style={[styles.blank, { start: before * em, end: (hasNumber ? after + 1 : 0) * em }]} />}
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
  blank: { position: 'absolute', top: '62%', height: 1, backgroundColor: colors.ornament },
  ribbon: { position: 'absolute', top: -1, pointerEvents: 'none' },
}));
