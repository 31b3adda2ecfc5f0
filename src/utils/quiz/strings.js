import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { isCut } from './rules/questions.js';
import { QUESTION_COUNTS } from './rules/quiz.js';

/** @typedef {import('./rules/quiz.js').Attempt} Attempt */

const MODES = { nextAyah: 'الآية التالية', missingWord: 'الكلمة الناقصة' };

export const quizStrings = defineStrings((n) => {
  const questions = countingIn(n)('سؤال واحد', 'سؤالان', 'أسئلة', 'سؤالًا', 'سؤال');

  const dayCount = countingIn(n)('يوم', 'يومين', 'أيام', 'يومًا', 'يوم');
  return {
    title: 'اختبار الحفظ',
    changeSurah: 'غيّر',
    changeNamed: (/** @type {string} */ surah) => `غيّر السورة: ${surah}`,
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
    capped: (/** @type {number} */ most) => `الحد الأقصى ${questions(most)}.`,
    rangeProblems: { reversed: 'آية النهاية قبل آية البداية.', tooShort: 'اختر آيتين على الأقل' },
    start: 'ابدأ الاختبار',

    review: 'مراجعة أخطائي',
    startReview: 'راجع أخطائي',
    due: (/** @type {number} */ count) =>
      `للمراجعة اليوم: ${count > QUESTION_COUNTS.max ? `أكثر من ${questions(QUESTION_COUNTS.max)}` : questions(count)}`,
    nextReview: (/** @type {number} */ days) => `مراجعتك القادمة ${['اليوم', 'غدًا'][days] ?? `بعد ${dayCount(days)}`}`,
    nothingToReview: 'تجد هنا ما أخطأت فيه لتراجعه',

    progress: (/** @type {number} */ number, /** @type {number} */ total) => `السؤال ${n(number)} من ${n(total)}`,
    whichAyah: 'بِمَ تبدأ الآية التالية؟',
    whichOpening: (/** @type {string} */ surah) => `بِمَ تبدأ ${surah} بعد البسملة؟`,
    whichWord: 'ما الكلمة الناقصة؟',
    /** @type {(before: string, after: string) => string} The commas make a voice pause around the gap. */
    withGap: (before, after) => [before, 'كلمة ناقصة', after].filter(Boolean).join('، '),
    /** @type {(ayah: string, word: string) => string} */
    withAnswer: (ayah, word) => `${ayah}. الكلمة المطلوبة: ${word}`,
    /**
     * @param {string} choice
     * @param {import('./rules/questions.js').Origin} origin
     * @param {import('../quran/sql.js').PlainText} [plainText]
     */
    spokenChoice(choice, origin, plainText) {
      // The second word of «بعد ما» has no plain text of its own, since the everyday spelling joins the two.
      const words = plainText?.(origin, origin.from, origin.from + choice.split(' ').length) || choice;
      return isCut(choice) ? `${words}، إلى آخر الآية` : words;
    },
    right: 'إجابة صحيحة',
    wrong: 'إجابة غير صحيحة',
    rightAyah: 'الصواب',
    openInReader: 'افتح في المصحف',
    next: 'السؤال التالي',
    finish: 'اعرض النتيجة',
    leaveQuestion: 'هل تريد إنهاء الاختبار الآن؟',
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
    /** @type {(attempt: Attempt, when: string) => string} */
    attemptFacts: ({ mode, from, to }, when) =>
      `${MODES[mode]}، ${from === to ? `الآية ${n(from)}` : `الآيات من ${n(from)} إلى ${n(to)}`}\n${when}`,
  };
});
