import { useMemo } from 'react';
import { dayKey } from '../rules/dayKeys';
import { useToday } from './useToday';

/** Today as 2027-01-05. It is kept, because in a new time zone the same moment may fall on another day. */
export function useTodayKey() {
  const today = useToday();
  return useMemo(() => dayKey(today), [today]);
}
