import { useIsRecited } from '../../utils/audio/hooks/player';
import { useBookmarkAt } from '../../utils/bookmarks/hooks';
import { useStringsOf } from '../../utils/core/hooks/services';
import { usePlainText } from '../../utils/quran/hooks';
import { isSajda } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { useHiddenAyah } from './hiddenAyahs';

/**
 * What a screen reader is told of an ayah's button, in either view.
 * @param {import('../../utils/quran/rules/quran').AyahRef} at
 * @param {string} text Spoken until the view has loaded the plain text.
 */
export function useSpokenAyah(at, text) {
  const t = useStringsOf(quranStrings);
  const isMarked = useBookmarkAt(at) !== undefined;
  const isRecited = useIsRecited(at);
  const hiding = useHiddenAyah(at);
  const plainText = usePlainText(false);
  const states = [isMarked && t.bookmarks.marked, isRecited && t.reader.recited, isSajda(at) && t.reader.sajda];
  return {
    'aria-label': hiding?.isHidden
      ? t.reader.hiddenAyah(at.ayah)
      : t.spokenAyah(at.ayah, plainText?.(at) ?? text, states),
    'aria-current': isRecited || undefined,
    accessibilityHint: hiding ? t.reader.hiddenHint : t.reader.ayahHint,
  };
}
