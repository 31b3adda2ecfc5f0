import { useSetting, useStringsOf } from '../core/hooks/services';
import { momentStrings } from './strings/moment';

/** @returns {(time: number) => string} Writes when a record was made, on the user's Hijri calendar. */
export function useDateAndTime() {
  const t = useStringsOf(momentStrings);
  const hijriOffset = useSetting('hijriOffset');
  return (time) => t.dateAndTime(new Date(time), hijriOffset);
}
