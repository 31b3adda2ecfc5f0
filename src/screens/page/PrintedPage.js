import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/theme';
import { LINES_PER_PAGE } from '../../utils/quran/rules/page';
import { HEAD, MARGIN, MEASURE, PITCH } from '../../utils/quran/rules/pageFit';
import { Frame, OPENING_MEASURE, OpeningFrame } from './frames';
import { PageFoot, PageHead } from './margins';
import { PageLine } from './PageLine';
import { SpokenAyahs } from './SpokenAyahs';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

const LINES_PER_FRAME = 2;

/** @param {boolean} isInSight A waiting page is drawn a little at each frame, since all at once would drop some. */
function useDrawnLines(isInSight) {
  const [count, setCount] = useState(0);
  if (isInSight && count < LINES_PER_PAGE) setCount(LINES_PER_PAGE);
  useEffect(() => {
    if (count >= LINES_PER_PAGE) return undefined;
    const frame = requestAnimationFrame(() => setCount((drawn) => drawn + LINES_PER_FRAME));
    return () => cancelAnimationFrame(frame);
  }, [count]);
  return count;
}

/**
 * @param {{
 *   page: import('../../utils/quran/rules/page').Page, em: number, scrolls: boolean, isInSight: boolean, isOpen: boolean,
 *   onOpenAyah: (ref: AyahRef) => void, onPointAt: (ref: AyahRef | null) => void,
 * }} props
 */
export function PrintedPage({ page, em, scrolls, isInSight, isOpen, onOpenAyah, onPointAt }) {
  const drawn = useDrawnLines(isInSight);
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
          <View aria-hidden style={layout.fill}>
            {page.lines.map((line, at) => (
              <View key={at} testID={`line-${page.number}-${at + 1}`} style={styles.line}>
                {at < drawn && <PageLine line={line} em={em} measure={measure} />}
              </View>
            ))}
          </View>
        </Border>
        <PageFoot page={page} em={em} isInSight={isInSight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: { justifyContent: 'center' },
  line: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
