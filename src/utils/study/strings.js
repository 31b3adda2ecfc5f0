import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { libraryStrings } from '../library/strings.js';
import { quranStrings } from '../quran/strings.js';

export const studyStrings = defineStrings((n, digits) => {
  const counting = countingIn(n);
  const { itemCount } = libraryStrings(digits);
  const places = counting('موضع واحد', 'موضعان', 'مواضع', 'موضعًا', 'موضع');
  const ayahs = counting('آية واحدة', 'آيتان', 'آيات', 'آية', 'آية');
  const inAyahs = counting('آية واحدة', 'آيتين', 'آيات', 'آية', 'آية');
  /** @param {string} root */
  const lettersOf = (root) => [...root].join('\u00a0');

  return {
    ...quranStrings(digits),
    lists: { meanings: 'المعاني', words: 'كل الكلمات' },
    meanings: 'معاني الكلمات',
    allWords: 'كلمات الآية كلها',
    chooseWord: (/** @type {boolean} */ hasMeanings) =>
      `المس كلمة لترى جذرها${hasMeanings ? '، ومعناها إن كان تحتها خط' : ''}.`,
    aboutWord: 'عن هذه الكلمة',
    explained: (/** @type {string} */ word) => `${word}، لها شرح`,
    meaningCount: counting('معنى واحد', 'معنيان', 'معانٍ', 'معنًى', 'معنى'),
    rootsOnly: 'الجذور فقط',
    book: 'من «الميسّر في غريب القرآن»',
    recurs: 'تكرّر هذا اللفظ في الآية.',
    noRoot: 'لا جذر لها في مدوّنة القرآن، كالحروف والضمائر وكثير من الأعلام.',
    previousWord: 'الكلمة السابقة',
    nextWord: 'الكلمة التالية',
    /** @type {(word: number, count: number) => string} */
    wordNumber: (word, count) => `الكلمة ${n(word)} من ${n(count)}`,

    root: (/** @type {string} */ root) => `الجذر ${lettersOf(root)}`,
    roots: 'الجذور',
    ayahCount: ayahs,
    placeCount: places,
    rootSize: (/** @type {import('./sql.js').Root} */ root) =>
      `${places(root.wordCount)} في ${inAyahs(root.ayahs.length)}`,
    forms: 'صيغ الجذر',
    allForms: 'الكل',
    noSuchRoot: 'لم نجد هذا الجذر',
    noSuchRootHelp: 'قد يكون في الرابط خطأ، أو لم تُضمَّن الجذور في هذه النسخة من التطبيق.',

    quoting: {
      title: 'أحاديث وفتاوى',
      /** @param {{ id: string }[]} items */
      count(items) {
        const hadiths = items.filter(({ id }) => id.startsWith('bukhari:')).length;
        const fatwas = items.length - hadiths;
        const counts = [hadiths && itemCount.bukhari(hadiths), fatwas && itemCount.fatwa(fatwas)];
        return counts.filter(Boolean).join('، ') || 'لم نجد شيئًا';
      },
      none: 'لم نجد حديثًا ولا فتوى تذكر هذه الآية',
      noneHelp: 'نعرض ما ورد فيه نص الآية من صحيح البخاري وفتاوى ابن باز.',
      manners: {
        text: '',
        chapter: 'الآية في عنوان الباب',
        shared: 'بلفظ ورد في آية أخرى أيضًا',
        differs: 'بلفظ يقارب نص الآية',
      },
    },
  };
});
