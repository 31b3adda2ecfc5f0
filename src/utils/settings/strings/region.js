import { WEEKDAYS } from '../../core/strings/dates.js';
import { defineStrings } from '../../core/strings/defineStrings.js';

export const regionStrings = defineStrings(() => ({
  title: 'المنطقة',
  /** @type {(isLocated: boolean, weekStart: number) => string} */
  summary: (isLocated, weekStart) =>
    `${isLocated ? 'من موقعك' : 'من إعدادات جهازك'}، وأول الأسبوع ${WEEKDAYS[weekStart]}`,
  locate: 'استخدم موقعي',
  locating: 'جارٍ تحديد موقعك',
  forget: 'امسح موقعي',
  failed: 'تعذّر تحديد موقعك، فاعتمدنا المنطقة من إعدادات جهازك.',
}));
