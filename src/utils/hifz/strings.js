import { daysBetween } from '../core/rules/dayKeys.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { getSurah, isSameAyah } from '../quran/rules/quran.js';
import { quranStrings } from '../quran/strings.js';

/** @template T @typedef {(value: T) => string} Of */

export const hifzStrings = defineStrings((n, digits) => {
  const quran = quranStrings(digits);
  const counting = countingIn(n);
  const pages = counting('صفحة واحدة', 'صفحتان', 'صفحات', 'صفحة', 'صفحة');
  const ofPages = counting('صفحة واحدة', 'صفحتين', 'صفحات', 'صفحة', 'صفحة');
  const days = counting('يوم واحد', 'يومين', 'أيام', 'يومًا', 'يوم');
  /** @type {Of<import('../quran/rules/quran.js').AyahRef>} */
  const ayah = (ref) => `${getSurah(ref.surah).name}\u00a0${n(ref.ayah)}`;
  const grades = ['', 'ضعيف', 'متعثّر', 'جيد', 'متقن'];

  return {
    ...quran,
    title: 'الحفظ',
    pages,
    /** @type {Of<import('./rules/known.js').AyahRange>} */
    ayahSpan({ from, to }) {
      if (isSameAyah(from, to)) return quran.reference(from);
      if (from.surah !== to.surah) return `من ${ayah(from)} إلى ${ayah(to)}`;
      const { name, ayahCount } = getSurah(from.surah);
      return `سورة ${name}${from.ayah === 1 && to.ayah === ayahCount ? '' : `، من ${n(from.ayah)} إلى ${n(to.ayah)}`}`;
    },

    welcome: 'احفظ ولا تنسَ',
    welcomeHelp: 'ورد يومي من الحفظ والمراجعة، على قدر وقتك.',
    steps: [
      ['احفظ قدرًا جديدًا', 'استمع إلى الآيات وكرّرها حتى تثبت.'],
      ['سمّع لنفسك', 'تُخفى الصفحة، فتقرأ من حفظك وتحدّد مواضع الخطأ.'],
      ['راجع في الوقت المناسب', 'تعود الصفحة الضعيفة قريبًا، ولا تُترك صفحة طويلًا.'],
    ],
    beginWith: (/** @type {number} */ surah) => `ابدأ بسورة ${getSurah(surah).name}`,

    today: 'ورد اليوم',
    dailyWork: 'ورد الحفظ والمراجعة',
    left: (/** @type {number} */ count) => (count === 0 ? 'تمّ' : `بقيت ${pages(count)}`),
    done: 'أتممت ورد اليوم',
    nothingToday: 'لا مراجعة اليوم',
    comeBack: 'تجد وردك التالي هنا غدًا.',
    /** @type {(lessons: number, revisions: number) => string} */
    parts: (lessons, revisions) =>
      [lessons > 0 && 'حفظ جديد', revisions > 0 && `مراجعة ${ofPages(revisions)}`].filter(Boolean).join('، و'),
    start: { learn: 'ابدأ الحفظ', revise: 'ابدأ المراجعة' },
    goOn: { learn: 'تابع الحفظ', revise: 'تابع المراجعة' },
    kinds: { new: 'الحفظ الجديد', recent: 'مراجعة القريب', older: 'مراجعة البعيد' },
    isDone: 'تمّت',
    /** @type {(needed: number, gap: number) => string} */
    limitTooLow: (needed, gap) =>
      `حدّك اليومي لا يكفي لما تحفظه. تحتاج إلى ${ofPages(needed)} في اليوم لتمرّ على حفظك كله في ${days(gap)}.`,
    raiseLimit: (/** @type {number} */ limit) => `ارفع الحد إلى ${ofPages(limit)}`,
    backlog: (/** @type {number} */ count) =>
      `تأخرت مراجعة ${ofPages(count)} غير ورد اليوم. يُوزَّع المتأخر على الأيام القادمة دون تجاوز حدّك.`,
    portionHeld: 'لا حفظ جديد اليوم، لأن المراجعة تملأ حدّك اليومي.',

    mine: 'محفوظك',
    /** @type {(count: number, all: number) => string} */
    amount: (count, all) => (count === 0 ? 'تحفظ أقل من صفحة' : `تحفظ ${ofPages(count)} من ${n(all)}`),
    tests: 'اختبر نفسك',
    testMemorized: 'اختبار فيما تحفظه',
    testMistakes: 'اختبار في أخطائك',
    testMistakesHelp: 'مواضع أخطأت فيها وحان وقت مراجعتها',

    marking: {
      title: 'سجّل ما تحفظه',
      help: 'بالجزء أو السورة أو الصفحة',
      unit: 'طريقة التسجيل',
      units: { juz: 'أجزاء', surah: 'سور', page: 'صفحات' },
      all: 'القرآن كله',
      from: 'من صفحة',
      to: 'إلى صفحة',
      reversed: 'اكتب صفحة لا تسبق الأولى.',
      add: 'أضف إلى محفوظي',
      remove: 'أزل من محفوظي',
      save: 'سجّل',
      discardQuestion: 'لم تُسجَّل اختياراتك. هل تريد تجاهلها؟',
      added: 'أُضيف إلى محفوظك',
      removed: 'أُزيل من محفوظك',
      changed: 'حُدّث محفوظك',
    },

    map: {
      title: 'خريطة الحفظ',
      help: 'كل مربّع جزء، وكل علامة فيه صفحة. المس جزءًا لتفتح صفحاته.',
      /** @type {Record<import('./rules/map.js').State, string>} */
      states: { known: 'محفوظة', due: 'للمراجعة', weak: 'ضعيفة', partial: 'بعضها محفوظ', unknown: 'غير محفوظة' },
      testJuz: 'اختبار في الجزء',
      testPage: 'اختبار في الصفحة',
      revise: 'سمّع الصفحة',
      learn: 'احفظ الصفحة',
      backTo: (/** @type {number} */ juz) => `صفحات الجزء ${n(juz)}`,
      /** @type {(record: import('./rules/record.js').PageRecord, today: string) => string} */
      lastRevision({ seenOn, grade }, today) {
        if (grade === null) return 'لم تُراجَع بعد.';
        const ago = Math.max(daysBetween(seenOn, today), 0);
        return `آخر مراجعة ${['اليوم', 'أمس'][ago] ?? `قبل ${days(ago)}`}، والتقدير: ${grades[grade]}.`;
      },
    },

    plan: {
      title: 'خطة الحفظ',
      help: 'قدر الجديد، والحد اليومي للمراجعة',
      portion: 'الحفظ الجديد كل يوم',
      /** @type {Record<string, string>} By their places in PORTIONS. */
      portions: { 0: 'لا جديد', 1: 'ربع صفحة', 2: 'نصف صفحة', 3: 'صفحة', 4: 'صفحتان' },
      /** @type {Record<string, string>} They fit one line of a narrow screen. */
      shortPortions: { 0: 'لا جديد', 1: 'ربع', 2: 'نصف', 3: 'صفحة', 4: 'صفحتان' },
      direction: 'ترتيب الحفظ',
      directions: { backward: 'من الناس إلى البقرة', forward: 'من البقرة إلى الناس' },
      next: (/** @type {string[]} */ spans) => `التالي: ${spans.join('، و')}.`,
      limit: 'الحد اليومي',
      limitHelp: 'أكثر ما يُطلب منك في يوم، حفظًا ومراجعة.',
      /** @type {Record<string, string>} */
      limits: { 10: 'نصف جزء', 20: 'جزء', 40: 'جزءان', 60: `${n(3)} أجزاء` },
      fewerPages: 'أنقص الحد اليومي',
      morePages: 'زد الحد اليومي',
      gap: 'أطول مدة بين مراجعتين',
      gapHelp: 'تعود كل صفحة خلال هذه المدة، وإن كنت تتقنها.',
      days,
      fewerDays: 'أنقص المدة',
      moreDays: 'زد المدة',
    },
  };
});
