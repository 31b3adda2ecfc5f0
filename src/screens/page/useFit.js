import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitPages } from '../../utils/quran/rules/pageFit';

/**
 * How the pages fit. Until their room is measured, it is what the usual bars leave, so most open in one pass.
 * @param {number} barsHeight
 */
export function useFit(barsHeight) {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [measured, setMeasured] = useState(/** @type {number | null} */ (null));
  const width = window.width - 2 * Math.max(left, right);
  const { pagesAcross, scrolls, em } = fitPages(window, {
    width,
    height: measured ?? window.height - top - bottom - barsHeight,
  });
  /** @param {import('react-native').LayoutChangeEvent} event */
  function onLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0 && fitPages(window, { width, height: layout.height }).em !== em) setMeasured(layout.height);
  }
  return { width, pagesAcross, scrolls, em, onLayout };
}
