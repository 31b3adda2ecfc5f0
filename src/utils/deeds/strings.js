import { SHORT_WEEKDAYS } from '../calendar/strings/calendar.js';
import { dateOf, weekdayOf } from '../core/rules/dayKeys.js';
import { stringsFor } from '../core/strings/common.js';
import { GREGORIAN_MONTHS, WEEKDAYS } from '../core/strings/dates.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { MAX_DEEDS, MAX_TITLE_LENGTH } from './rules/deeds.js';

/** @template T @typedef {(value: T) => string} Of */

export const deedsStrings = defineStrings((n, digits) => {
  /** @type {Of<number>} */
  const percent = (value) => `${n(value)}${digits === 'arabic' ? '٪' : '%'}`;
  /** @type {Of<string>} */
  const date = (day) => stringsFor(digits).date.gregorian(dateOf(day));
  /** @type {Of<string>} */
  const weekday = (day) => WEEKDAYS[weekdayOf(day)];
  /** @type {Of<number | null>} */
  const plan = (target) => (target === null ? 'نعم أو لا' : `الهدف اليومي: ${n(target)}`);

  const dayCount = countingIn(n)('يوم واحد', 'يومين', 'أيام', 'يومًا', 'يوم');
  return {
    title: 'محاسبة النفس',
    period: 'المدة المعروضة',
    views: { day: 'اليوم', week: 'الأسبوع' },
    earlier: { day: 'اليوم السابق', week: 'الأسبوع السابق' },
    later: { day: 'اليوم التالي', week: 'الأسبوع التالي' },
    percent,
    date,
    weekday,
    shortWeekday: (/** @type {string} */ day) => SHORT_WEEKDAYS[weekdayOf(day)],
    today: (/** @type {string} */ day) => `اليوم، ${weekday(day)}`,
    thisWeek: 'هذا الأسبوع',
    pastWeek: 'أسبوع مضى',
    span(/** @type {string} */ first, /** @type {string} */ last) {
      const { day, month } = dateOf(first);
      return `من ${n(day)} ${GREGORIAN_MONTHS[month - 1]} إلى ${date(last)}`;
    },
    backToToday: 'عُد إلى اليوم',
    completed: (/** @type {number} */ done, /** @type {number} */ total) =>
      done === total ? 'أتممت أعمالك كلها' : `أتممت ${n(done)} من ${n(total)}`,
    dayResult: 'حصيلة اليوم',
    average: 'متوسط الأسبوع',
    chart: 'نسبة كل يوم من الأسبوع',
    chartHelp: 'المس يومًا لتراه أو تصححه.',
    daySummary: (/** @type {string} */ day, /** @type {number | null} */ value) =>
      `${weekday(day)} ${date(day)}: ${value === null ? 'لا أعمال' : percent(value)}`,
    dayToCome: (/** @type {string} */ day) => `${weekday(day)} ${date(day)}: لم يأتِ بعد`,
    daysDone: (/** @type {number} */ done, /** @type {number} */ total) => `الأيام التامة: ${n(done)} من ${n(total)}`,

    empty: 'لا توجد أعمال بعد',
    emptyHelp: 'اكتب ما تحب أن تداوم عليه، كصلاة الفجر في وقتها أو قراءة جزء، ثم حاسب نفسك كل يوم.',
    addFirst: 'أضف عملك الأول',
    blank: { day: 'لا أعمال في هذا اليوم', week: 'لا أعمال في هذا الأسبوع' },
    blankHelp: 'يُحسب العمل من يوم إضافته إلى يوم أرشفته.',

    progress: (/** @type {number} */ value, /** @type {number} */ target) => `${n(value)} من ${n(target)}`,
    addOne: (/** @type {string} */ title) => `زد واحدًا: ${title}`,
    value: 'العدد المنجز',

    manage: 'إدارة الأعمال',
    add: 'أضف عملًا',
    edit: 'تعديل العمل',
    newDeed: 'عمل جديد',
    tooMany: `الحد الأقصى ${n(MAX_DEEDS)} عمل. احذف عملًا لتضيف غيره.`,
    name: 'اسم العمل',
    nameExample: 'مثل: صلاة الفجر في وقتها',
    titleProblems: { empty: 'اكتب اسم العمل.', tooLong: `الحد الأقصى ${n(MAX_TITLE_LENGTH)} حرفًا. اختصر الاسم.` },
    kind: 'نوع العمل',
    kinds: { bool: 'نعم أو لا', number: 'عدد' },
    target: 'الهدف اليومي',
    plan,
    editNamed: (/** @type {import('./rules/deeds.js').Deed} */ { title, target }) => `عدّل: ${title}، ${plan(target)}`,
    fromToday: 'يسري التعديل من اليوم، وتبقى الأيام الماضية كما هي.',
    discardQuestion: 'لم تُحفظ تعديلاتك. هل تتركها؟',
    order: 'رتّب',
    ordered: 'تم',
    orderHelp: 'تظهر أعمالك كل يوم بهذا الترتيب.',
    /** @type {(title: string, place: number, total: number) => string} */
    moved: (title, place, total) => `صار ترتيب «${title}» ${n(place)} من ${n(total)}.`,
    moveUp: (/** @type {string} */ title) => `قدّم: ${title}`,
    moveDown: (/** @type {string} */ title) => `أخّر: ${title}`,
    archived: 'الأعمال المؤرشفة',
    archive: 'انقله إلى الأرشيف',
    restore: 'أعده من الأرشيف',
    remove: 'احذف العمل',
    removeQuestion: 'هل تحذف العمل نهائيًا؟',
    removeWarning: (/** @type {string} */ title, /** @type {number} */ days) =>
      `سيُحذف «${title}» ${days === 0 ? 'ولم تسجّل فيه شيئًا' : `مع ما سجّلته في ${dayCount(days)}`}، وتُحسب نسب الأيام الماضية من دونه.`,
    archiveHelp: 'أما الأرشيف فيحفظ سجله ويخرجه من أيامك القادمة.',
    removeConfirm: 'احذف نهائيًا',
  };
});
