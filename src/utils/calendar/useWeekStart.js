import { useSyncExternalStore } from 'react';
import { useServices } from '../core/hooks/services';
import { weekStartIn } from '../settings/rules/region';

/** @returns {number} The week's first day, where 0 is Sunday. */
export function useWeekStart() {
  const { settings, country } = useServices();
  return weekStartIn(useSyncExternalStore(settings.subscribe, country));
}
