import { useEffect, useState } from 'react';
import { watchForeground } from '../../platform/system';
import { dayKey } from '../rules/dayKeys';
import { useServices } from './services';

const MINUTE_MS = 60_000;

/** A moment in the current local day. */
export const useToday = () => usePeriod(dayKey).moment;

/** Today as 2027-01-05. */
export const useTodayKey = () => usePeriod(dayKey).name;

const minuteOf = (/** @type {Date} */ moment) => moment.toISOString().slice(0, 16);

/** A moment in the current minute. */
export const useMinute = () => usePeriod(minuteOf).moment;

/**
 * The current period's name, and a moment in it. Checked each minute, since the time zone can change too.
 * @template {string} Name
 * @param {(moment: Date) => Name} nameOf
 */
export function usePeriod(nameOf) {
  const { now } = useServices();
  const [shown, setShown] = useState(() => {
    const moment = now();
    return { moment, name: nameOf(moment) };
  });

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    function check() {
      const moment = now();
      if (nameOf(moment) !== shown.name) setShown({ moment, name: nameOf(moment) });
      clearTimeout(timer);
      timer = setTimeout(check, MINUTE_MS - (moment.getTime() % MINUTE_MS));
    }
    check();
    const stopWatching = watchForeground(check);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [now, shown, nameOf]);

  return shown;
}
