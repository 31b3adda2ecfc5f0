import { useEffect, useState } from 'react';
import { watchForeground } from '../../platform/system';
import { useServices } from './services';

const MINUTE_MS = 60_000;

/** @param {Date} moment */
const dayOf = (moment) => moment.toDateString();

/** A moment in the current local day. */
export const useToday = () => useMomentIn(dayOf);

/**
 * A moment in the current period. Checked each minute, since the time zone can change too.
 * @param {(moment: Date) => string} periodOf
 */
export function useMomentIn(periodOf) {
  const { now } = useServices();
  const [shown, setShown] = useState(now);

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    const shownPeriod = periodOf(shown);
    function check() {
      const moment = now();
      if (periodOf(moment) !== shownPeriod) setShown(moment);
      clearTimeout(timer);
      timer = setTimeout(check, MINUTE_MS - (moment.getTime() % MINUTE_MS));
    }
    check();
    const stopWatching = watchForeground(check);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [now, shown, periodOf]);

  return shown;
}
