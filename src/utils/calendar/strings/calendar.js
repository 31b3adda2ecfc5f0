import { GREGORIAN_MONTHS, HIJRI_MONTHS, WEEKDAYS } from '../../core/strings/dates.js';
import { defineStrings } from '../../core/strings/defineStrings.js';

/** @typedef {import('../rules/months.js').Day} Day */

/** @type {Record<import('../rules/months.js').Occasion, string>} */
const OCCASIONS = {
  newYear: 'أول السنة الهجرية',
  tasua: 'تاسوعاء',
  ashura: 'عاشوراء',
  ramadan: 'أول رمضان',
  lastTen: 'العشر الأواخر',
  fitr: 'عيد الفطر',
  firstTen: 'بداية عشر ذي الحجة',
  tarwiya: 'يوم التروية',
  arafa: 'يوم عرفة',
  adha: 'عيد الأضحى',
  tashriq: 'أيام التشريق',
  whiteDays: 'الأيام البيض',
};

/** @type {Record<import('../rules/fasting.js').Fast, string>} */
const FASTS = {
  arafa: 'صيام يوم عرفة',
  ashura: 'صيام عاشوراء',
  tasua: 'صيام تاسوعاء',
  whiteDays: 'صيام الأيام البيض',
  monday: 'صيام الاثنين',
  thursday: 'صيام الخميس',
};

export const SHORT_WEEKDAYS = 'أحد،اثنين،ثلاثاء،أربعاء،خميس،جمعة،سبت'.split('،');

export const calendarStrings = defineStrings((n) => {
  const gregorian = (/** @type {Day} */ { date }) =>
    `${WEEKDAYS[date.getDay()]} ${n(date.getDate())} ${GREGORIAN_MONTHS[date.getMonth()]}`;
  const monthAndYear = (/** @type {Day} */ { date }) => `${GREGORIAN_MONTHS[date.getMonth()]} ${n(date.getFullYear())}`;
  return {
    title: 'التقويم الهجري',
    today: 'اليوم',
    previous: 'الشهر السابق',
    next: 'الشهر التالي',
    occasions: OCCASIONS,
    fasts: FASTS,
    month: (/** @type {import('../rules/months.js').HijriMonth} */ { year, month }) =>
      `${HIJRI_MONTHS[month - 1]} ${n(year)}\u00a0هـ`,
    /** @type {(first: Day, last: Day) => string} */
    gregorianMonths: (first, last) => `${[...new Set([first, last].map(monthAndYear))].join(' – ')}\u00a0م`,
    /** @type {(first: Day, last: Day) => string} */
    span: (first, last) => (first === last ? gregorian(first) : `من ${gregorian(first)} إلى ${gregorian(last)}`),
    /** @type {(day: Day, month: number, isToday: boolean) => string} */
    day: (day, month, isToday) =>
      [
        isToday && 'اليوم',
        `${n(day.day)} ${HIJRI_MONTHS[month - 1]}`,
        gregorian(day),
        day.occasion && OCCASIONS[day.occasion],
      ]
        .filter(Boolean)
        .join('، '),
    method: 'التواريخ على تقويم أم القرى، وقد تخالف رؤية الهلال في بلدك.',
    wrongClock: 'تاريخ جهازك خارج نطاق التقويم',
    wrongClockHelp: 'صحّح التاريخ في إعدادات جهازك ليظهر التقويم.',
  };
});
