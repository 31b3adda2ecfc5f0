import { localDate } from '../../core/rules/dayKeys.js';
import { stringsFor } from '../../core/strings/common.js';
import { defineStrings } from '../../core/strings/defineStrings.js';
import { toHijri } from '../rules/hijri.js';

export const momentStrings = defineStrings((n, digits) => ({
  /** @type {(moment: Date, hijriOffset: number) => string} */
  dateAndTime(moment, hijriOffset) {
    const date = stringsFor(digits).date.hijri(toHijri(localDate(moment), hijriOffset));
    const hours = moment.getHours();
    const minutes = String(moment.getMinutes()).padStart(2, '0');
    return `${date}، ${n(hours % 12 || 12)}:${n(minutes)}\u00a0${hours < 12 ? 'ص' : 'م'}`;
  },
}));
