import { SHORT_WEEKDAYS } from '../calendar/strings/calendar.js';
import { dateOf, weekdayOf } from '../core/rules/dayKeys.js';
import { stringsFor } from '../core/strings/common.js';
import { GREGORIAN_MONTHS, WEEKDAYS } from '../core/strings/dates.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { PRAYERS } from '../prayer/rules/settings.js';
import { hasWeekday, MAX_DEEDS, MAX_TITLE_LENGTH, weekdaysFrom } from './rules/deeds.js';
import { SUGGESTED_TITLES } from './rules/suggestions.js';

/** @template T @typedef {(value: T) => string} Of */

export const deedsStrings = defineStrings((n, digits) => {
  /** @type {Of<number>} */
  const percent = (value) => `${n(value)}${digits === 'arabic' ? '٪' : '%'}`;
  /** @type {Of<string>} */
  const date = (day) => stringsFor(digits).date.gregorian(dateOf(day));
  /** @type {Of<string>} */
  const weekday = (day) => WEEKDAYS[weekdayOf(day)];

  /** @type {(weekdays: number | null, weekStart: number) => string} */
  const days = (weekdays, weekStart) =>
    weekdays === null
      ? 'كل يوم'
      : weekdaysFrom(weekStart)
          .filter((each) => hasWeekday(weekdays, each))
          .map((each) => WEEKDAYS[each])
          .join(' و');
  /** @type {Of<import('./rules/suggestions.js').Suggestion[]>} */
  const offer = (keys) =>
    keys.length === 1 ? SUGGESTED_TITLES[keys[0]] : keys.length === PRAYERS.length ? 'الصلوات الخمس' : 'بقية الصلوات';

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
    pastWeek: 'أسبوع سابق',
    span(/** @type {string} */ first, /** @type {string} */ last) {
      const { day, month } = dateOf(first);
      return `من ${n(day)} ${GREGORIAN_MONTHS[month - 1]} إلى ${date(last)}`;
    },
    backToToday: 'عُد إلى اليوم',
    completed: (/** @type {number} */ done, /** @type {number} */ total) =>
      done === total ? 'أتممت أعمالك كلها' : done === 0 ? 'لم يكتمل أي عمل' : `أتممت ${n(done)} من ${n(total)}`,
    dayResult: 'حصيلة اليوم',
    average: 'متوسط الأسبوع',
    chart: 'نسبة كل يوم من الأسبوع',
    chartHelp: 'المس يومًا لعرضه أو تعديله.',
    daySummary: (/** @type {string} */ day, /** @type {number | null} */ value) =>
      `${weekday(day)} ${date(day)}: ${value === null ? 'لا أعمال' : percent(value)}`,
    dayToCome: (/** @type {string} */ day) => `${weekday(day)} ${date(day)}: لم يأتِ بعد`,
    daysDone: (/** @type {number} */ done, /** @type {number} */ total) => `الأيام المكتملة: ${n(done)} من ${n(total)}`,

    empty: 'لا توجد أعمال بعد',
    emptyHelp: 'اختر ما تحب أن تداوم عليه.',
    suggestions: 'أعمال مقترحة',
    noSuggestions: 'أضفت كل الأعمال المقترحة.',
    offer,
    /** @type {typeof offer} */
    added: (keys) => `أُضيف إلى أعمالك: ${offer(keys)}`,
    blank: { day: 'لا توجد أعمال في هذا اليوم', week: 'لا توجد أعمال في هذا الأسبوع' },
    blankHelp: 'يُحسب كل عمل في أيامه فقط، منذ إضافته حتى أرشفته.',

    progress: (/** @type {number} */ value, /** @type {number} */ target) => `${n(value)} من ${n(target)}`,
    addOne: (/** @type {string} */ title) => `زد واحدًا: ${title}`,
    value: 'العدد المنجز',
    /** @type {typeof days} */
    notDue: (weekdays, weekStart) => `موعده ${days(weekdays, weekStart)}`,

    manage: 'إدارة الأعمال',
    add: 'أضف عملًا',
    edit: 'تعديل العمل',
    newDeed: 'عمل جديد',
    tooMany: `الحد الأقصى ${n(MAX_DEEDS)} عمل. احذف عملًا لتضيف غيره.`,
    name: 'اسم العمل',
    nameExample: 'مثل: صلة الرحم',
    titleProblems: { empty: 'اكتب اسم العمل.', tooLong: `الحد الأقصى ${n(MAX_TITLE_LENGTH)} حرفًا. اختصر الاسم.` },
    kind: 'نوع العمل',
    kinds: { bool: 'نعم أو لا', number: 'عدد' },
    target: 'الهدف اليومي',
    dailyTarget: (/** @type {number} */ target) => `الهدف اليومي: ${n(target)}`,
    weekdays: 'التكرار',
    repeats: { daily: 'كل يوم', weekly: 'أيام محددة' },
    noWeekday: 'اختر يومًا واحدًا على الأقل.',
    fastHelp: 'لا يظهر هذا العمل في رمضان والعيدين وأيام التشريق.',
    /** @type {(deed: import('./rules/deeds.js').Deed, weekStart: number) => string} */
    schedule: ({ target, weekdays }, weekStart) =>
      target === null ? days(weekdays, weekStart) : `${days(weekdays, weekStart)}، الهدف: ${n(target)}`,
    editNamed: (/** @type {string} */ title, /** @type {string} */ schedule) => `عدّل: ${title}، ${schedule}`,
    fromToday: 'يسري التعديل من اليوم، وتبقى الأيام الماضية كما هي.',
    discardQuestion: 'لم تُحفظ تعديلاتك. هل تريد تجاهلها؟',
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
    removeQuestion: 'هل تريد حذف العمل نهائيًا؟',
    removeWarning: (/** @type {string} */ title, /** @type {number} */ count) =>
      `سيُحذف «${title}»${count === 0 ? '' : ` مع ما سجّلته في ${dayCount(count)}`}، وستُحسب نسب الأيام الماضية من دونه.`,
    archiveHelp: 'لإيقافه مع الاحتفاظ بسجله، انقله إلى الأرشيف.',
    removeConfirm: 'احذف نهائيًا',
  };
});
