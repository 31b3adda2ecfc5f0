import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { watchKeys } from '../../utils/platform/access';
import { HAS_NATIVE_DRIVER } from '../../utils/platform/shell';
import { pagesIn } from '../../utils/quran/rules/pageFit';

const SETTLE = { duration: 160, easing: Easing.out(Easing.quad), useNativeDriver: HAS_NATIVE_DRIVER };

/** @typedef {ReturnType<typeof useTurning>} Turning */

/**
 * Which spread is in sight. A turn to one that is already drawn only slides it in, and the screen catches up after the paint.
 * @param {number} spread
 * @param {number} pagesAcross
 * @param {(firstPage: number) => void} onTurn
 */
export function useTurning(spread, pagesAcross, onTurn) {
  const [position] = useState(() => new Animated.Value(spread));
  const [drawnPages] = useState(() => /** @type {Set<number>} */ (new Set()));
  const inSight = useRef(spread);
  useLayoutEffect(() => {
    if (inSight.current !== spread) position.setValue(spread);
    inSight.current = spread;
  }, [spread, position]);

  /** @param {number} step */
  const canTurn = (step) => pagesIn(inSight.current + step, pagesAcross).length > 0;

  const catchUp = () => startTransition(() => onTurn(pagesIn(inSight.current, pagesAcross)[0]));

  /** @type {(step: number, glides?: boolean) => void} */
  function turnBy(step, glides) {
    const to = inSight.current + (canTurn(step) ? step : 0);
    const pages = pagesIn(to, pagesAcross);
    if (!pages.every((page) => drawnPages.has(page))) return onTurn(pages[0]);
    if (glides) Animated.timing(position, { ...SETTLE, toValue: to }).start();
    else position.setValue(to);
    if (to !== inSight.current) requestAnimationFrame(catchUp);
    inSight.current = to;
    return undefined;
  }

  /** @param {number} share Of a spread's width, by which a finger has pulled it to the right. */
  function pull(share) {
    position.setValue(inSight.current + (canTurn(Math.sign(share)) ? Math.max(-1, Math.min(share, 1)) : 0));
  }

  const [back, on] = [() => turnBy(-1), () => turnBy(1)];
  useFocusEffect(() => watchKeys({ ArrowLeft: on, PageDown: on, ArrowRight: back, PageUp: back }));
  return { position, drawnPages, turnBy, pull };
}
