import { use, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { usePlayback } from '../../utils/audio/hooks/player';
import { scrollerProps } from '../../utils/platform/access';
import { skippedByTab } from '../../utils/platform/focus';
import { pageAt } from '../../utils/quran/rules/page';
import { pagesIn, PITCH } from '../../utils/quran/rules/pageFit';
import { ayahId } from '../../utils/quran/rules/quran';
import { wordId } from '../../utils/recite/rules/reveal';
import { useReveal } from '../reader/hiddenAyahs';
import { useChosenAyah } from './AyahRun';
import { Memorizing } from './memorizing';
import { PrintedPage } from './PrintedPage';
import { TouchedWord, useWordPress } from './useWordPress';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/**
 * What shows at once: one page, or two that face each other.
 * @param {{
 *   mushaf: import('../../utils/quran/rules/page').Mushaf, index: number, pagesAcross: number, em: number,
 *   scrolls: boolean, isInSight: boolean, isOpen: boolean, drawnPages: Set<number>,
 *   onOpenAyah: (ref: AyahRef, word?: number) => void, onPointAt: (ref: AyahRef | null) => void, onTap: () => void,
 * }} props
 */
export function Spread({ mushaf, index, pagesAcross, scrolls, onTap, ...props }) {
  const { pressProps, onTouch } = useWordPress(props.onOpenAyah, onTap);
  const [pages] = useState(() => pagesIn(index, pagesAcross).map((number) => pageAt(mushaf, number)));
  const content = (
    <Pressable testID="spread" accessible={false} {...skippedByTab} {...pressProps} style={styles.spread}>
      <TouchedWord value={onTouch}>
        {pages.map((page) => (
          <PrintedPage key={page.number} page={page} scrolls={scrolls} {...props} />
        ))}
      </TouchedWord>
    </Pressable>
  );
  if (!scrolls) return content;
  return (
    <Scroller page={pages[0]} em={props.em} isOpen={props.isOpen}>
      {content}
    </Scroller>
  );
}

/**
 * For a phone on its side. It brings the recited or chosen ayah, or the word just revealed, into view.
 * @param {import('react').PropsWithChildren<{ page: import('../../utils/quran/rules/page').Page, em: number, isOpen: boolean }>} props
 */
function Scroller({ page, em, isOpen, children }) {
  const scroller = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const recited = usePlayback((playback) => playback && `${playback.track.surah}:${playback.ayah}`);
  const wanted = [useChosenAyah(), recited];
  const first = use(Memorizing)?.portion.words[0];
  const wordLine = useReveal(({ last = first }) => last && lineOf(page, last));
  const line = wanted.map((id) => page.ayahs.find(({ ayah }) => ayahId(ayah) === id)).find(Boolean)?.from;
  useScrollTo(scroller, wordLine, em);
  useScrollTo(scroller, line, em);
  return (
    <ScrollView ref={scroller} {...(isOpen ? scrollerProps : skippedByTab)} aria-hidden={!isOpen}>
      {children}
    </ScrollView>
  );
}

/** @type {(page: import('../../utils/quran/rules/page').Page, word: import('../../utils/recite/rules/reveal').WordRef) => number} */
const lineOf = ({ lines }, word) =>
  lines.findIndex((line) => line.kind === 'text' && line.words.some((each) => wordId(each) === wordId(word)));

/** @type {(scroller: import('react').RefObject<import('react-native').ScrollViewInstance | null>, line: number | undefined, em: number) => void} */
function useScrollTo(scroller, line, em) {
  useEffect(() => {
    if (line !== undefined) scroller.current?.scrollTo({ y: Math.floor(line) * PITCH.usual * em, animated: false });
  }, [scroller, line, em]);
}

const styles = StyleSheet.create({
  spread: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', cursor: 'auto', outlineWidth: 0 },
});
