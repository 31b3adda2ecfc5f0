import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/theme';
import { ownLayout } from '../../utils/platform/shell';
import { LINES_PER_PAGE } from '../../utils/quran/rules/page';
import { HEAD, MARGIN, MEASURE, PITCH } from '../../utils/quran/rules/pageFit';
import { Frame, OPENING_MEASURE, OpeningFrame } from './frames';
import { PageFoot, PageHead } from './margins';
import { PageLine } from './PageLine';
import { SpokenAyahs } from './SpokenAyahs';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/**
 * A waiting page is drawn a line at each frame, since all at once would drop some.
 * @type {(page: number, isInSight: boolean, drawnPages: Set<number>) => number}
 */
function useDrawnLines(page, isInSight, drawnPages) {
  const [count, setCount] = useState(0);
  if (isInSight && count < LINES_PER_PAGE) setCount(LINES_PER_PAGE);
  useEffect(() => {
    if (count >= LINES_PER_PAGE) {
      drawnPages.add(page);
      return () => void drawnPages.delete(page);
    }
    const frame = requestAnimationFrame(() => setCount((drawn) => drawn + 1));
    return () => cancelAnimationFrame(frame);
  }, [count, page, drawnPages]);
  return count;
}

/**
 * @param {{
 *   page: import('../../utils/quran/rules/page').Page, em: number, scrolls: boolean, isInSight: boolean, isOpen: boolean,
 *   drawnPages: Set<number>, onOpenAyah: (ref: AyahRef) => void, onPointAt: (ref: AyahRef | null) => void,
 * }} props
 */
export function PrintedPage({ page, em, scrolls, isInSight, isOpen, drawnPages, onOpenAyah, onPointAt }) {
  const drawn = useDrawnLines(page.number, isInSight, drawnPages);
  const isSpoken = useDeferredValue(isOpen, false) && isOpen;
  if (drawn === 0) return null;

  const isOpening = page.lines.length < LINES_PER_PAGE;
  const measure = isOpening ? OPENING_MEASURE : MEASURE;
  const heightAt = (/** @type {number} */ pitch) => (LINES_PER_PAGE * pitch + 2 * HEAD) * em;
  const size = scrolls ? !isOpening && { height: heightAt(PITCH.usual) } : { flex: 1, maxHeight: heightAt(PITCH.most) };
  const Border = isOpening ? OpeningFrame : Frame;
  return (
    <View style={[styles.leaf, { width: (MEASURE + 2 * MARGIN) * em }]}>
      <View testID={`page-${page.number}`} style={size}>
        <PageHead page={page} em={em} />
        <Border page={page} em={em} scrolls={scrolls}>
          {isSpoken && <SpokenAyahs page={page} onOpen={onOpenAyah} onPointAt={onPointAt} />}
          <Lines page={page} em={em} measure={measure} drawn={drawn} />
        </Border>
        <PageFoot page={page} em={em} isOpen={isOpen} />
      </View>
    </View>
  );
}

/** @param {{ page: import('../../utils/quran/rules/page').Page, em: number, measure: number, drawn: number }} props */
const Lines = ({ page, em, measure, drawn }) => (
  <View aria-hidden style={layout.fill}>
    {page.lines.map((line, at) => (
      <Row
        key={at}
        id={`line-${page.number}-${at + 1}`}
        line={at < drawn ? line : undefined}
        em={em}
        measure={measure}
      />
    ))}
  </View>
);

/** @param {Omit<Parameters<typeof PageLine>[0], 'line'> & { id: string, line?: import('../../utils/quran/rules/page').Line }} props */
const Row = ({ id, line, em, measure }) => (
  <View testID={id} style={styles.line}>
    {line && <PageLine line={line} em={em} measure={measure} />}
  </View>
);

const styles = StyleSheet.create({
  leaf: { justifyContent: 'center' },
  line: { ...ownLayout, flex: 1, alignItems: 'center', justifyContent: 'center' },
});
