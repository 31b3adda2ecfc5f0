import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { quranStrings } from '../quran/strings.js';
import { isCut } from './rules/questions.js';
import { QUESTION_COUNTS } from './rules/quiz.js';

/** @typedef {import('./rules/quiz.js').Attempt} Attempt */

const MODES = {
  nextAyah: 'الآية التالية',
  previousAyah: 'الآية السابقة',
  missingWord: 'الكلمة الناقصة',
  lookAlike: 'المتشابهات',
};

export const quizStrings = defineStrings((n, digits) => {
  const shared = quranStrings(digits);
  const questions = countingIn(n)('سؤال واحد', 'سؤالان', 'أسئلة', 'سؤالًا', 'سؤال');
  const dayCount = countingIn(n)('يوم', 'يومين', 'أيام', 'يومًا', 'يوم');
  /** @type {(text: string, words: string) => string} */
  const sayingCut = (text, words) => (isCut(text) ? `${words}، إلى آخر الآية` : words);
  /** @type {(one: string, two: string, many: string) => (range: Pick<Attempt, 'from' | 'to'>) => string} */
  const spanOf =
    (one, two, many) =>
    ({ from, to }) =>
      [`${one} ${n(from)}`, `${two} ${n(from)} و${n(to)}`][to - from] ?? `${many} من ${n(from)} إلى ${n(to)}`;
  const ayahSpan = spanOf('الآية', 'الآيتان', 'الآيات');
  const pageSpan = spanOf('صفحة', 'الصفحتان', 'الصفحات');

  return {
    title: 'اختبار الحفظ',
    kind: 'نطاق الاختبار',
    kinds: { surah: 'سورة', pages: 'صفحات', juz: 'جزء', memorized: 'ما حفظته' },
    changeSurah: 'غيّر',
    changeNamed: (/** @type {string} */ surah) => `غيّر السورة: ${surah}`,
    chooseSurah: 'اختر السورة',
    from: 'من الآية',
    to: 'إلى الآية',
    fromPage: 'من الصفحة',
    toPage: 'إلى الصفحة',
    juz: 'رقم الجزء',
    memorized: (/** @type {number} */ count) =>
      count > 0 ? `عدد الآيات التي حفظتها: ${n(count)}` : 'لم تحدّد ما تحفظه بعد.',
    markMemorized: 'حدّد ما تحفظه',
    mode: 'نوع الأسئلة',
    modes: MODES,
    modeHelp: {
      nextAyah: 'تُعرض عليك آية، فتختار مطلع الآية التي تليها.',
      previousAyah: 'تُعرض عليك آية، فتختار مطلع الآية التي قبلها.',
      missingWord: 'تُخفى من الآية كلمة، فتختارها من أربع كلمات.',
      lookAlike: 'يُعرض عليك لفظان من آيتين متشابهتين، فتختار لفظ هذا الموضع.',
    },
    count: 'عدد الأسئلة',
    countHint: `من ${n(QUESTION_COUNTS.min)} إلى ${n(QUESTION_COUNTS.max)}`,
    capped: (/** @type {number} */ most) => `الحد الأقصى ${questions(most)}.`,
    reversed: { to: 'آية النهاية قبل آية البداية.', toPage: 'صفحة النهاية قبل صفحة البداية.' },
    tooShort: 'اختر آيتين على الأقل',
    noNeighbours: 'يحتاج هذا النوع إلى آيتين متتاليتين من سورة واحدة.',
    noLookAlikes: 'لا توجد أسئلة متشابهات في هذا النطاق. وسّعه أو اختر نوعًا آخر.',
    start: 'ابدأ الاختبار',

    review: 'مراجعة أخطائي',
    startReview: 'راجع أخطائي',
    due: (/** @type {number} */ count) =>
      `للمراجعة اليوم: ${count > QUESTION_COUNTS.max ? `أكثر من ${questions(QUESTION_COUNTS.max)}` : questions(count)}`,
    nextReview: (/** @type {number} */ days) => `مراجعتك القادمة ${['اليوم', 'غدًا'][days] ?? `بعد ${dayCount(days)}`}`,
    nothingToReview: 'تجد هنا ما أخطأت فيه لتراجعه',

    progress: (/** @type {number} */ number, /** @type {number} */ total) => `السؤال ${n(number)} من ${n(total)}`,
    /** @type {(surah: number, from: number, to: number) => string} */
    place: (surah, from, to) => `${shared.surahTitle(surah)}، ${ayahSpan({ from, to })}`,
    which: {
      nextAyah: 'بِمَ تبدأ الآية التالية؟',
      previousAyah: 'بِمَ تبدأ الآية السابقة؟',
      missingWord: 'ما الكلمة الناقصة؟',
      lookAlike: 'أيّ اللفظين ورد في هذا الموضع؟',
    },
    whichOpening: (/** @type {string} */ surah) => `بِمَ تبدأ ${surah} بعد البسملة؟`,
    /** @type {(before: string, after: string, isPhrase: boolean) => string} The commas make a voice pause around the gap. */
    withGap: (before, after, isPhrase) => [before, isPhrase ? 'فراغ' : 'كلمة ناقصة', after].filter(Boolean).join('، '),
    /** @type {(ayah: string, words: string) => string} */
    withAnswer: (ayah, words) => `${ayah}. الجواب: ${words}`,
    sayingCut,
    /**
     * @param {string} choice
     * @param {import('./rules/questions.js').Origin} origin
     * @param {import('../quran/sql.js').PlainText} [plainText]
     */
    spokenChoice(choice, origin, plainText) {
      // The second word of «بعد ما» has no plain text of its own, since the everyday spelling joins the two.
      return sayingCut(choice, plainText?.(origin, origin.from, origin.from + choice.split(' ').length) || choice);
    },
    right: 'إجابة صحيحة',
    wrong: 'إجابة غير صحيحة',
    wrongWord: 'اخترت كلمة أخرى',
    wrongPlace: (/** @type {import('./rules/questions.js').Origin} */ origin) =>
      `ما اخترته ورد في ${shared.reference(origin)}`,
    compare: 'قارن بين الآيتين',
    rightAyah: 'الصواب',
    openInReader: 'افتح في المصحف',
    next: 'السؤال التالي',
    finish: 'اعرض النتيجة',
    leaveQuestion: 'هل تريد إنهاء الاختبار الآن؟',
    leaveWarning: 'لن تُحفظ النتيجة، أما أخطاؤك فتبقى للمراجعة.',
    leave: 'أنهِ الاختبار',

    result: 'النتيجة',
    score: (/** @type {number} */ correct, /** @type {number} */ total) => `${n(correct)} من ${n(total)}`,
    perfect: 'أحسنت، إجاباتك كلها صحيحة',
    mistakesReturn: 'ستُسأل عن هذه المواضع حين تراجع أخطاءك.',
    mistakes: 'مواضع الخطأ',
    done: 'تم',
    history: 'الاختبارات السابقة',
    noHistory: 'لا توجد اختبارات بعد',
    noHistoryHelp: 'أكمل اختبارًا لتُحفظ نتيجته هنا.',
    /** @param {import('./rules/quiz.js').Scope} scope */
    scopeTitle(scope) {
      if (scope.surah) return shared.surahTitle(scope.surah);
      if (scope.kind === 'juz') return shared.juz(scope.from);
      return scope.kind === 'pages' ? pageSpan(scope) : 'ما حفظته';
    },
    /** @type {(attempt: Attempt, when: string) => string} */
    attemptFacts: (attempt, when) => `${MODES[attempt.mode]}${attempt.surah ? `، ${ayahSpan(attempt)}` : ''}\n${when}`,
  };
});
