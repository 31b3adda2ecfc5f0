import { toHijri } from '../calendar/rules/hijri.js';
import { dateOf, weekdayOf } from '../core/rules/dayKeys.js';
import { WEEKDAYS } from '../core/strings/dates.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { SUGGESTED_TITLES } from '../deeds/rules/suggestions.js';
import { getSurah, PAGE_STARTS } from '../quran/rules/quran.js';
import { quranStrings } from '../quran/strings.js';
import { lastAyahOn, paceOf } from './rules/plan.js';

/** @template T @typedef {(value: T) => string} Of */
/** @typedef {import('./rules/plan.js').Pages} Pages */

export const khatmahStrings = defineStrings((n, digits) => {
  const shared = quranStrings(digits);
  const counting = countingIn(n);
  const pages = counting('صفحة واحدة', 'صفحتان', 'صفحات', 'صفحة', 'صفحة');
  const inDays = counting('يوم واحد', 'يومين', 'أيام', 'يومًا', 'يوم');
  /** @type {Of<string>} */
  const weekday = (day) => WEEKDAYS[weekdayOf(day)];
  /** @type {(day: string, hijriOffset: number) => string} */
  const hijri = (day, hijriOffset) => shared.date.hijri(toHijri(dateOf(day), hijriOffset));
  /** @type {Of<Pages>} */
  const span = ({ first, last }) => (first === last ? shared.page(first) : `من صفحة ${n(first)} إلى ${n(last)}`);
  /** @type {Of<import('../quran/rules/quran.js').AyahRef>} */
  const ayah = (ref) => `${getSurah(ref.surah).name}\u00a0${n(ref.ayah)}`;
  /** @type {Of<number>} */
  const pageAndAyah = (page) => `${shared.page(page)}، ${shared.reference(PAGE_STARTS[page - 1])}`;
  const done = 'أتممت ورد اليوم';

  return {
    ...shared,
    title: 'الختمة',
    span,
    /** @type {Of<Pages>} */
    ayahSpan: ({ first, last }) => `من ${ayah(PAGE_STARTS[first - 1])} إلى ${ayah(lastAyahOn(last))}`,
    pageAndAyah,
    weekday,
    hijri,
    gregorian: (/** @type {string} */ day) => shared.date.gregorian(dateOf(day)),

    portion: 'ورد اليوم',
    done,
    /** @type {Of<import('./rules/plan.js').Portion>} */
    left: ({ first, last, left }) => (left === 0 ? done : left > last - first ? pages(left) : `بقيت ${pages(left)}`),
    portionEnd: 'نهاية ورد اليوم',
    finished: 'تمّت ختمتك، تقبّل الله منك',
    finishedShort: 'تمّت ختمتك',
    read: 'اقرأ وردك',
    readOn: (/** @type {number} */ page) => `تابع من ${shared.page(page)}`,
    markDone: 'قرأته من مصحفي',
    openPlan: 'خطة الختمة',
    movedTo: (/** @type {number} */ page) => `ختمتك الآن عند ${shared.page(page)}`,
    /** @type {(place: number, page: number) => string} */
    skipped: (place, page) => `ختمتك عند ${shared.page(place)}. هل قرأت منها إلى نهاية ${shared.page(page)}؟`,
    yesRead: 'نعم، قرأت',

    catchUp: 'كيف تحب أن تكمل؟',
    catchUpOffer: 'وزّع ما بقي، أو أخّر موعد الختم',
    catchUpHelp: (/** @type {number} */ count) => `بقي من الأيام الماضية ${pages(count)}، ولا بأس.`,
    spread: 'وزّع الباقي على الأيام القادمة',
    postpone: 'أخّر موعد الختم',

    progress: 'تقدّمك في الختمة',
    percent: (/** @type {number} */ value) => `${n(value)}${digits === 'arabic' ? '٪' : '%'}`,
    /** @type {(day: number, total: number) => string} */
    dayOf: (day, total) => `اليوم ${n(day)} من ${n(total)}`,
    pagesLeft: (/** @type {number} */ count) => `بقيت ${pages(count)}`,
    coming: 'الأيام القادمة',
    tomorrow: 'غدًا',
    plan: 'الخطة',
    options: { plan: 'عدّل المدة', place: 'صحّح موضعك', deed: 'سجّل وردك في محاسبة النفس', stop: 'أوقف الختمة' },
    readAll: 'قرأت إلى آخر المصحف',
    nextPage: 'الصفحة التي ستقرؤها',
    deedHelp: 'اختر العمل الذي يُسجَّل تلقائيًا عند إتمام ورد اليوم.',
    noDeed: 'بلا تسجيل',
    addDeed: `أضف عملًا باسم «${SUGGESTED_TITLES.portion}»`,
    stopQuestion: 'هل تريد إيقاف هذه الختمة؟',
    stopWarning: 'ستبقى في ختماتك السابقة، ويمكنك استئنافها من حيث توقفت.',

    begin: 'ختمة جديدة',
    beginHelp: 'ورد لكل يوم، يتقدّم معك وأنت تقرأ',
    goal: 'متى تختم؟',
    goals: { days: 'بالأيام', date: 'بالتاريخ', pages: 'بالصفحات' },
    amounts: { days: 'عدد الأيام', pages: 'الصفحات في اليوم' },
    amountHints: { days: 'تُحسب من اليوم.', pages: `الجزء ${pages(20)} تقريبًا.` },
    ramadan: 'أختم مع آخر رمضان',
    start: 'من أين تبدأ؟',
    starts: { first: 'الفاتحة', place: 'موضعي', juz: 'جزء', page: 'صفحة' },
    startNumbers: { juz: 'رقم الجزء', page: 'رقم الصفحة' },
    toTheEnd: (/** @type {number} */ page) => `من ${pageAndAyah(page)}، إلى آخر المصحف.`,
    /** @type {Of<import('./rules/plan.js').Khatmah>} */
    pace: (khatmah) => `${pages(paceOf(khatmah))} في اليوم`,
    /** @type {(day: string, hijriOffset: number) => string} */
    ending: (day, hijriOffset) => `الختم يوم ${weekday(day)} ${hijri(day, hijriOffset)}`,
    inDays: (/** @type {number} */ count) => `في ${inDays(count)}`,
    submit: 'ابدأ الختمة',

    history: 'ختماتك السابقة',
    noHistory: 'لا توجد ختمات سابقة',
    noHistoryHelp: 'تُحفظ هنا كل ختمة تتمّها أو توقفها.',
    finishedIn: (/** @type {number} */ count) => `تمّت في ${inDays(count)}`,
    stoppedAt: (/** @type {number} */ page) => `توقفت عند ${shared.page(page)}`,
    whole: 'المصحف كله',
    resume: (/** @type {number} */ page) => `استأنف ختمتك السابقة من ${shared.page(page)}`,
    tapToResume: 'المسها لاستئنافها.',
    remove: 'احذف',
    removed: 'حُذفت الختمة',
    whichRuns: 'الختمة الجارية، وتُحفظ الأخرى في ختماتك السابقة',
    /** @type {(page: number, day: string) => string} */
    version: (page, day) => `عند ${shared.page(page)}، بدأت في ${shared.date.gregorian(dateOf(day))}`,
  };
});
