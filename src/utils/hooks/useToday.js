import { useEffect, useState } from 'react';
import { watchForeground } from '../platform/system';
import { useServices } from './services';

const MINUTE_MS = 60_000;

/** A moment in the current local day. Checked each minute, since the time zone can change too. */
export function useToday() {
  const { now } = useServices();
  const [today, setToday] = useState(now);

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    const shownDay = today.toDateString();
    function check() {
      const moment = now();
      if (moment.toDateString() !== shownDay) setToday(moment);
      clearTimeout(timer);
      timer = setTimeout(check, MINUTE_MS - (moment.getTime() % MINUTE_MS));
    }
    check();
    const stopWatching = watchForeground(check);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [now, today]);

  return today;
}
