import { useSyncExternalStore } from 'react';
import { weekStartIn } from '../domain/region';
import { useServices } from './services';

/** @returns {number} The week's first day, where 0 is Sunday. */
export function useWeekStart() {
  const { settings, country } = useServices();
  return weekStartIn(useSyncExternalStore(settings.subscribe, country));
}
