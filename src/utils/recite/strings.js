import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { quranStrings } from '../quran/strings.js';

/** The Qur'an's strings, and those of learning and revising a page. */
export const reciteStrings = defineStrings((n, digits) => {
  const pages = countingIn(n)('صفحة واحدة', 'صفحتان', 'صفحات', 'صفحة', 'صفحة');
  return {
    ...quranStrings(digits),
    open: 'حفظ وتسميع',
    lookAlikes: 'المتشابهات',
    lookAlikesOf: (/** @type {number} */ ayah) => `متشابهات الآية ${n(ayah)}`,
    // Each fits one line of the title bar, so that the page keeps its size.
    hints: {
      study: 'استمع وردّد، ثم سمِّع',
      recite: 'اقرأ من حفظك، ثم اكشف',
      slips: 'المس كلمة أخطأت فيها',
      rate: 'كيف كان حفظك؟',
      yourTurn: 'دورك: ردّد ما سمعت',
      lookAlike: (/** @type {number} */ ayah) => `للآية ${n(ayah)} متشابهات`,
      /** @type {(left: number) => string} */
      done: (left) => (left > 0 ? `سُجّلت، وبقيت ${pages(left)}` : 'سُجّلت، وتمّ وِرد اليوم'),
    },
    // A button's own word, then its whole name, which begins with that word where it can.
    buttons: {
      listen: ['استمع', 'استمع وكرّر'],
      hide: ['سمِّع', 'سمِّع: أخفِ الآيات'],
      learned: ['حفظتها'],
      back: ['تراجع'],
      firstWords: ['الأوائل', 'الأوائل: أظهر أول كلمة من كل آية'],
      ayah: ['آية', 'اكشف آية'],
      word: ['كلمة', 'اكشف كلمة'],
      slip: ['أخطأت', 'أخطأت في آخر كلمة'],
      finish: ['أنهيت'],
      again: ['أعد', 'أعد التسميع'],
      leave: ['ورد الحفظ'],
    },
    grades: { again: 'ضعيف', hard: 'متعثّر', good: 'جيد', easy: 'متقن' },
    next: (/** @type {number} */ page) => `إلى صفحة\u00a0${n(page)}`,
    marks: {
      slip: 'خطأ اليوم',
      earlierSlip: 'خطأ سابق في التسميع أو الاختبار',
      wrongAnswer: 'آية أخطأت فيها في الاختبار',
      lookAlike: 'آية لها متشابهات',
    },
    spoken: {
      hidden: 'مخفية',
      partly: (/** @type {string} */ words) => `${words}، والباقي مخفي`,
      outside: 'خارج المقطع',
      hiddenAgain: 'أُخفي آخر ما كُشف',
      slipped: (/** @type {string} */ word) => `سُجّل خطأ في: ${word}`,
      notSlipped: (/** @type {string} */ word) => `أُزيل الخطأ من: ${word}`,
      allShown: 'ظهرت الآيات كلها',
    },
    ayah: {
      slips: 'المس كلمة أخطأت فيها، والمسها ثانية لتزيل الخطأ.',
      reveal: 'اكشف الآية',
      from: 'ابدأ من هذه الآية',
      to: 'قف عند هذه الآية',
    },
    options: {
      title: 'الخيارات والعلامات',
      mode: 'ما تفعله في هذه الصفحة',
      modes: { learn: 'حفظ', revise: 'مراجعة' },
      wholePage: 'الصفحة كلها',
      help: 'المس كلمة مخفية لتكشفها مع ما قبلها، أو كلمة ظاهرة لتسجّل فيها خطأً. والمس رقم الآية لتبدأ منها أو تقف عندها أو ترى متشابهاتها.',
      keys: 'بلوحة المفاتيح: السهم الأيسر لكلمة، والسفلي لآية، والأيمن للتراجع، وX للخطأ.',
    },
  };
});
