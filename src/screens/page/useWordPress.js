import { createContext, use, useRef } from 'react';
import { SLOP } from '../../components/ui/useSwipe';
import { DOUBLE_TAP } from '../../utils/core/rules/doubleTap';
import { takeTap } from '../../utils/core/taps';
import { wordId } from '../../utils/recite/rules/reveal';
import { HidingContext } from '../reader/hiddenAyahs';
import { Memorizing } from './memorizing';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {{ ayah: AyahRef, index?: number, isNumber?: boolean }} Touched A word, or the gap between two. */
/** @typedef {import('react-native').GestureResponderEvent} Press */

/** How the words tell their page that a finger is on them. */
export const TouchedWord = createContext(/** @type {(touched: Touched) => void} */ (() => {}));

/** @param {Press} event */
const xOf = ({ nativeEvent }) => (nativeEvent.changedTouches?.[0] ?? nativeEvent).pageX;

/**
 * One control takes every press on a page, since a control for each word would be slow to draw. A long press on an ayah
 * opens it, and so does a tap on its number. While hiding is on, that takes a tap on its words.
 * @param {(ref: AyahRef, word?: number) => void} onOpenAyah
 * @param {() => void} onTap Any other tap.
 */
export function useWordPress(onOpenAyah, onTap) {
  const hiding = use(HidingContext);
  const isMemorizing = use(Memorizing) !== null;
  const touched = useRef(/** @type {Touched | null} */ (null));
  const press = useRef({ at: /** @type {Touched | null} */ (null), x: 0, wasHeld: false });
  const lastWord = useRef({ id: '', time: 0 });

  /** @type {(at: Touched, time: number) => boolean} Words lie close together, so only the same word can be tapped twice. */
  function isFreshTap({ ayah, index }, time) {
    const before = lastWord.current;
    const id = index === undefined ? '' : wordId({ ayah, index });
    lastWord.current = { id, time };
    return id === '' || id !== before.id || time - before.time >= DOUBLE_TAP.ms;
  }

  /** @type {import('react-native').PressableProps} */
  const pressProps = {
    onPressIn(event) {
      press.current = { at: touched.current, x: xOf(event), wasHeld: false };
      touched.current = null;
    },
    onPress(event) {
      const { at, x } = press.current;
      const repeats = isMemorizing && at !== null && !at.isNumber && isFreshTap(at, event.timeStamp);
      // A mouse that has dragged the page clicks as well.
      if (Math.abs(xOf(event) - x) > SLOP || !takeTap(event, repeats)) return;
      if (at?.isNumber) onOpenAyah(at.ayah);
      else if (at && hiding) hiding.tap(at);
      else onTap();
    },
    onLongPress() {
      press.current.wasHeld = true;
      const { at } = press.current;
      if (at) onOpenAyah(at.ayah, at.isNumber ? undefined : at.index);
    },
    // A browser would follow the lifted finger with a click on the sheet that has just opened.
    onTouchEnd: (event) => press.current.wasHeld && event.preventDefault(),
  };
  /** @param {Touched} at A word tells first, and then the run of words around it. */
  function onTouch(at) {
    touched.current = touched.current ?? at;
  }
  return { pressProps, onTouch };
}
