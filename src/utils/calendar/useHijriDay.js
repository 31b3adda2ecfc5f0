import { useSetting } from '../core/hooks/services';
import { useMinute } from '../core/hooks/useToday';
import { hijriDayAt } from './rules/today';

/** The civil day, such as 2027-01-05, whose Hijri date is shown as today's. */
export const useHijriDay = () =>
  hijriDayAt(useMinute(), { prayer: useSetting('prayer'), hijriOffset: useSetting('hijriOffset') });
