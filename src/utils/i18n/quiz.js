import { QUESTION_COUNTS } from '../domain/quiz.js';
import { defineStrings } from './defineStrings.js';
import { momentStrings } from './moment.js';
import { plural } from './plural.js';

/** @typedef {import('../domain/quiz.js').Attempt} Attempt */

const MODES = { nextAyah: 'الآية التالية', missingWord: 'الكلمة الناقصة' };

export const quizStrings = defineStrings((n, digits) => {
  /** @param {number} count */
  const questions = (count) =>
    plural(count, {
      zero: 'لا أسئلة',
      one: 'سؤال واحد',
      two: 'سؤالان',
      few: `${n(count)} أسئلة`,
      many: `${n(count)} سؤالًا`,
      other: `${n(count)} سؤال`,
    });
  /** @param {Attempt} attempt */
  const scope = ({ mode, from, to }) =>
    `${MODES[mode]}، ${from === to ? `الآية ${n(from)}` : `الآيات من ${n(from)} إلى ${n(to)}`}`;

  return {
    title: 'اختبار الحفظ',
    changeSurah: 'غيّر',
    chooseSurah: 'اختر السورة',
    from: 'من الآية',
    to: 'إلى الآية',
    mode: 'نوع الأسئلة',
    modes: MODES,
    modeHelp: {
      nextAyah: 'تُعرض عليك آية، فتختار مطلع الآية التي تليها.',
      missingWord: 'تُخفى من الآية كلمة، فتختارها من بين أربع.',
    },
    count: 'عدد الأسئلة',
    countHint: `من ${n(QUESTION_COUNTS.min)} إلى ${n(QUESTION_COUNTS.max)}`,
    capped: (/** @type {number} */ most) => `أكثر ما تتسع له هذه الآيات ${questions(most)}.`,
    rangeProblems: { reversed: 'آية النهاية قبل آية البداية.', tooShort: 'اختر آيتين على الأقل' },
    start: 'ابدأ الاختبار',

    review: 'مراجعة أخطائي',
    startReview: 'راجع أخطائي',
    due: (/** @type {number} */ count) =>
      `للمراجعة اليوم: ${count > QUESTION_COUNTS.max ? `أكثر من ${questions(QUESTION_COUNTS.max)}` : questions(count)}`,
    nextReview: (/** @type {number} */ days) =>
      `مراجعتك القادمة ${plural(days, {
        zero: 'اليوم',
        one: 'غدًا',
        two: 'بعد يومين',
        few: `بعد ${n(days)} أيام`,
        many: `بعد ${n(days)} يومًا`,
        other: `بعد ${n(days)} يوم`,
      })}`,
    nothingToReview: 'ما تخطئ فيه يعود إليك هنا حتى يثبت',

    progress: (/** @type {number} */ number, /** @type {number} */ total) => `السؤال ${n(number)} من ${n(total)}`,
    whichAyah: 'ما الآية التالية؟',
    whichWord: 'ما الكلمة الناقصة؟',
    gap: 'كلمة ناقصة',
    right: 'إجابة صحيحة',
    wrong: 'إجابة غير صحيحة',
    rightAyah: 'الصواب',
    openInReader: 'افتح في المصحف',
    next: 'السؤال التالي',
    finish: 'اعرض النتيجة',
    leaveQuestion: 'إنهاء الاختبار الآن؟',
    leaveWarning: 'لن تُحفظ نتيجته في السجل، وتبقى أخطاؤك فيه محفوظة للمراجعة.',
    leave: 'أنهِ الاختبار',

    result: 'النتيجة',
    score: (/** @type {number} */ correct, /** @type {number} */ total) => `${n(correct)} من ${n(total)}`,
    perfect: 'أحسنت، إجاباتك كلها صحيحة',
    mistakesReturn: 'ستعود إليك هذه المواضع في مراجعة أخطائك.',
    mistakes: 'مواضع الخطأ',
    done: 'تم',
    history: 'الاختبارات السابقة',
    noHistory: 'لا توجد اختبارات بعد',
    noHistoryHelp: 'أكمل اختبارًا لتُحفظ نتيجته هنا.',
    attemptFacts: (/** @type {Attempt} */ attempt, /** @type {number} */ hijriOffset) =>
      `${scope(attempt)}\n${momentStrings(digits).dateAndTime(new Date(attempt.createdAt), hijriOffset)}`,
  };
});
