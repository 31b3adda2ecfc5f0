import { useStringsOf } from '../../utils/core/hooks/services';
import { takeTap } from '../../utils/core/taps';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { libraryStrings } from '../../utils/library/strings';
import { useOpenReader } from '../../utils/quran/hooks';
import { Text } from '../ui/Text';

/** @typedef {import('../../utils/library/rules/markedText').Quotation} Quotation */
/** @typedef {import('react-native').TextStyle} TextStyle */

/**
 * Props for words inside a text that lead to an ayah. With an address, a browser lets the keyboard reach them.
 * @type {(quotation: Quotation, open: () => void) => object}
 */
function ayahLink({ places: [{ surah, first }] }, open) {
  /** @param {import('react-native').GestureResponderEvent} [event] */
  function onPress(event) {
    event?.preventDefault();
    if (takeTap(event)) open();
  }
  return { role: 'link', href: `/quran/${surah}/${first}?visit=1`, onPress };
}

/**
 * The mushaf's own words, in place of a book's that equal them. They open their ayah, or a choice of several.
 * @param {{
 *   words: string, quotation: Extract<Quotation, { kind: 'quran' }>, size: number, style: TextStyle, onChoose: () => void,
 *   children: import('react').ReactNode,
 * }} props `children` are the quotation's `shown` words.
 */
export function QuotedQuran({ words, quotation, size, style, onChoose, children }) {
  const t = useStringsOf(libraryStrings).quotation;
  const openReader = useOpenReader();
  const [place, ...others] = quotation.places;
  const open =
    others.length > 0 ? onChoose : () => openReader({ surah: place.surah, ayah: place.first }, { visit: true });
  const label = `${spokenQuran(words)}، ${others.length > 0 ? t.several : t.place(place)}`;
  /** @param {string} sign The King Fahd font is for the ayah's words alone. */
  const bracket = (sign) => (
    <Text color="accent" style={style}>
      {sign}
    </Text>
  );
  return (
    <Text
      testID="quoted-quran"
      {...ayahLink(quotation, open)}
      aria-label={label}
      color="accent"
      style={[style, { fontFamily: 'Hafs', fontSize: size }]}
    >
      {bracket('﴿')}
      {children}
      {bracket('﴾')}
    </Text>
  );
}

/**
 * Follows a quotation that is not the mushaf's words.
 * @param {{ quotation: Quotation, style: TextStyle, onPress: () => void }} props
 */
export function CompareLink({ quotation, style, onPress }) {
  const { compare } = useStringsOf(libraryStrings).quotation;
  return (
    <>
      {' '}
      <Text {...ayahLink(quotation, onPress)} color="gold" style={[style, { textDecorationLine: 'underline' }]}>
        {compare}
      </Text>
    </>
  );
}
