import { Fragment, useState } from 'react';
import { useSetting } from '../../utils/core/hooks/services';
import { GAP, piecesOf, sliceMarked, spokenQuran } from '../../utils/library/rules/markedText';
import { nestedTextProps } from '../../utils/platform/access';
import { carryMatches } from '../../utils/search/rules/highlights';
import { Text } from '../ui/Text';
import { Highlighted } from './Highlighted';
import { CompareLink, QuotedQuran } from './Quotation';
import { QuotationSheet } from './QuotationSheet';
import { QURAN_LINE_HEIGHT } from './QuranText';

// Amiri's letters look as large as the King Fahd font's at this share of the size.
const SCALE = 0.82;
const SMALL_SCALE = 0.68;
const LARGE_SCALE = 1.15;
const SMALLEST = 15;
const LINE_HEIGHT = 1.95;
/** Of the prose's size. Quoted Qur'an is a little under the Reader's, so that its lines stay near their neighbours. */
const QURAN_SCALE = 1.08;
const ASIDE_SCALE = 0.66;

/** @type {(small?: boolean, large?: boolean) => { fontFamily: string, fontSize: number, lineHeight: number }} */
export function useProseType(small, large) {
  const scale = small ? SMALL_SCALE : large ? LARGE_SCALE : SCALE;
  const fontSize = Math.max(Math.round(useSetting('fontSize') * scale), SMALLEST);
  return { fontFamily: 'Naskh', fontSize, lineHeight: fontSize * LINE_HEIGHT };
}

/**
 * Long text other than the Qur'an's, in a Naskh face that follows the font size. Only its marks can make words look
 * like Qur'an.
 * @param {Omit<Parameters<typeof Text>[0], 'children'> & {
 *   children: string, marks?: import('../../utils/library/rules/markedText').Mark[], small?: boolean,
 *   large?: boolean, bold?: boolean,
 * }} props `small` is for notes under a text, and `large` for a text that has the screen to itself.
 */
export function Prose({ small, large, bold, marks = [], style, children, ...props }) {
  const usual = useProseType(small, large);
  const matches = { text: children, marks: marks.filter(({ kind }) => kind === 'match') };
  const pieces = piecesOf(
    children,
    marks.filter(({ kind }) => kind !== 'match'),
  );
  const [opened, setOpened] = useState(/** @type {(typeof pieces)[number] | null} */ (null));
  const isQuran = (/** @type {(typeof pieces)[number]} */ { quotation }) => quotation?.kind === 'quran';
  const hasQuran = pieces.some(isQuran);
  const quranSize = Math.round(usual.fontSize * QURAN_SCALE);
  const type = { ...usual, ...(hasQuran && { lineHeight: quranSize * QURAN_LINE_HEIGHT }) };
  const boldType = { ...type, fontFamily: 'Title' };
  const aside = { ...type, fontFamily: 'Sans', fontSize: Math.round(type.fontSize * ASIDE_SCALE) };

  /** @param {string} text */
  const withGaps = (text) =>
    text.split(GAP).map((part, index) => (
      <Fragment key={index}>
        {index > 0 && (
          <Text color="muted" style={aside}>
            {GAP}
          </Text>
        )}
        {part}
      </Fragment>
    ));

  /** @param {(typeof pieces)[number]} piece */
  function draw(piece) {
    const { text, start, quotation, isSaying } = piece;
    const marked = sliceMarked(matches, start, start + text.length);
    const openSheet = () => setOpened(piece);
    if (quotation?.kind === 'quran') {
      return (
        <QuotedQuran words={text} quotation={quotation} size={quranSize} style={type} onChoose={openSheet}>
          {marked.marks.length > 0 ? <Highlighted {...carryMatches(marked, quotation.shown)} /> : quotation.shown}
        </QuotedQuran>
      );
    }
    const words = marked.marks.length > 0 ? <Highlighted {...marked} drawRest={withGaps} /> : withGaps(text);
    return (
      <>
        {isSaying ? <Text style={boldType}>{words}</Text> : words}
        {quotation && <CompareLink quotation={quotation} style={aside} onPress={openSheet} />}
      </>
    );
  }

  const spoken = hasQuran && pieces.map((piece) => (isQuran(piece) ? spokenQuran(piece.text) : piece.text)).join('');
  return (
    <>
      <Text {...(spoken && nestedTextProps(spoken))} {...props} style={[bold ? boldType : type, style]}>
        {pieces.map((piece, index) => (
          <Fragment key={index}>{draw(piece)}</Fragment>
        ))}
      </Text>
      {opened?.quotation && (
        <QuotationSheet words={opened.text} quotation={opened.quotation} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
