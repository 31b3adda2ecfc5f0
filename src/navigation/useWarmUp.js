import { startTransition, useEffect, useState } from 'react';
import { useServices } from '../utils/hooks/services';
import { preloadScreens } from './later';

/** Once the first screen is painted, and before a finger can reach another. */
const WARM_UP_AFTER_MS = 400;

/** Gets the other screens' code and databases ready. A failure shows on the screen that needs them. */
export function useWarmUp() {
  const { content } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => {
      preloadScreens();
      Promise.all([content.edition('catalog'), content.edition('library')]).catch(() => {});
    }, WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [content]);
}

/** Turns true soon after the first paint, in a render that gives way to any touch. */
export function useIsWarm() {
  const [isWarm, setWarm] = useState(false);
  useEffect(() => {
    const warm = () => startTransition(() => setWarm(true));
    const timer = setTimeout(() => preloadScreens().then(warm), WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isWarm;
}
