import { startTransition, useEffect, useState } from 'react';
import { AyahList } from '../screens/reader/AyahList';
import { AyahSheet } from '../screens/reader/AyahSheet';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { useServices } from '../utils/core/hooks/services';
import { fetchScreens } from './later';

/** Once the first screen is painted, and before a finger can reach another. */
const WARM_UP_AFTER_MS = 400;

/** Gets the other screens ready: their code, and what those that Home leads to first show. */
export function useWarmUp() {
  const services = useServices();
  useEffect(() => {
    let isWanted = true;
    const pause = (ms = 0) => new Promise((resume) => setTimeout(resume, ms));
    (async () => {
      await pause(WARM_UP_AFTER_MS);
      const screens = (await fetchScreens()) ?? {};
      // A module runs when its name is first read. One runs at a time, so that no touch waits for them all.
      const reads = [
        ...[() => ReaderScreen, () => AyahList, () => AyahSheet],
        ...Object.keys(screens).map((name) => () => Reflect.get(screens, name)),
      ];
      for (const read of reads) {
        if (!isWanted) return;
        read().readAhead?.(services);
        await pause();
      }
    })();
    return () => void (isWanted = false);
  }, [services]);
}

/** Turns true soon after the first paint, in a render that gives way to any touch. */
export function useIsWarm() {
  const [isWarm, setWarm] = useState(false);
  useEffect(() => {
    const warm = () => startTransition(() => setWarm(true));
    const timer = setTimeout(() => fetchScreens().then(warm), WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isWarm;
}
