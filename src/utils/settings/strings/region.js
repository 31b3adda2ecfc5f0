import { WEEKDAYS } from '../../core/strings/dates.js';
import { defineStrings } from '../../core/strings/defineStrings.js';

export const regionStrings = defineStrings(() => ({
  title: 'المنطقة',
  /** @type {(isLocated: boolean, weekStart: number) => string} */
  summary: (isLocated, weekStart) =>
    `${isLocated ? 'من موقعك' : 'من إعدادات جهازك'}، وأول الأسبوع ${WEEKDAYS[weekStart]}`,
  locate: 'استعمل موقعي',
  locating: 'جارٍ تحديد موقعك',
  forget: 'انسَ موقعي',
  failed: 'لم نعرف موقعك، فبقيت المنطقة من إعدادات جهازك.',
}));
