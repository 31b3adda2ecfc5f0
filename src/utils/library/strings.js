import { stringsFor } from '../core/strings/common.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { getSurah } from '../quran/rules/quran.js';
import { ayahOfTafsir, SECTIONS } from './rules/library.js';
import { tafsirOf } from './rules/tafsirs.js';

/** @typedef {import('./sql/texts.js').Summary} Summary */
/** @typedef {import('./rules/markedText.js').Span} Span */

const TAFSIR_TITLES = { muyassar: 'التفسير الميسر', mukhtasar: 'المختصر في التفسير', saadi: 'تفسير السعدي' };

export const libraryStrings = defineStrings((n, digits) => {
  const { sections, favourite } = stringsFor(digits);
  /** @param {Summary} item */
  function book({ id, section, trail }) {
    if (section === 'tafsir') return TAFSIR_TITLES[tafsirOf(id)];
    return SECTIONS[section].hasWorks ? trail[0].name : sections[section];
  }
  const counted = countingIn(n);
  const adhkar = counted('ذكر واحد', 'ذكران', 'أذكار', 'ذكرًا', 'ذكر');
  const topics = counted('موضوع واحد', 'موضوعان', 'موضوعات', 'موضوعًا', 'موضوع');
  /** @type {(part: number, whole: number) => string} */
  const outOf = (part, whole) => `${n(part)} من ${n(whole)}`;
  /** @type {(first: number, last: number) => string} */
  const numbers = (first, last) => `الحديث ${n(first)}${first === last ? '' : `–${n(last)}`}`;
  /** @param {Summary} item */
  const hadithNumbers = ({ section, number, lastNumber }) =>
    section === 'bukhari' && number ? numbers(number, lastNumber ?? number) : undefined;
  /** @param {Summary} item */
  const placeInBook = (item) =>
    item.section === 'tafsir' ? `الآية ${n(ayahOfTafsir(item.id).ayah)}` : hadithNumbers(item);
  /** @type {(...parts: (string | undefined)[]) => string} */
  const listed = (...parts) => parts.filter(Boolean).join('، ');
  /** @type {(span: Span, two: string) => string} `two` is the dual, in its sentence's case. */
  function ayahs({ surah, first, last }, two) {
    const name = `من سورة ${getSurah(surah).name}`;
    if (first === last) return `الآية ${n(first)} ${name}`;
    return last === first + 1 ? `${two} ${n(first)} و${n(last)} ${name}` : `الآيات ${n(first)}–${n(last)} ${name}`;
  }

  return {
    sections,
    number: n,
    book,
    /** @param {Summary} item */
    origin: (item) => listed(book(item), placeInBook(item)),
    /** @param {import('./sql/texts.js').Item} item */
    citation: (item) => listed(item.source ?? book(item), hadithNumbers(item)),
    /** @type {Partial<Record<Summary['section'], string>>} For a section that is one author's and does not bear his name. */
    bylines: { fatwa: 'فتاوى الشيخ عبد العزيز بن باز' },
    itemCount: {
      dhikr: adhkar,
      fortress: adhkar,
      bukhari: counted('حديث واحد', 'حديثان', 'أحاديث', 'حديثًا', 'حديث'),
      fiqh: counted('باب واحد', 'بابان', 'أبواب', 'بابًا', 'باب'),
      fatwa: counted('فتوى واحدة', 'فتويان', 'فتاوى', 'فتوى', 'فتوى'),
      dream: topics,
      tafsir: topics,
    },
    outOf,
    /** @type {(action: string, name?: string) => string} A control's label, where a page has many like it. */
    named: (action, name) => (name ? `${action}: ${name}` : action),
    notInstalled: 'هذا القسم غير مثبّت',
    notInstalledHelp: 'كتبه غير متوفرة في هذه النسخة من التطبيق، وبقية الأقسام تعمل كالمعتاد.',
    missing: 'لم نجد هذا النص',
    missingHelp: 'قد يكون الرابط غير صحيح، أو النص غير متوفر في هذه النسخة من التطبيق.',
    filter: 'ابحث في العناوين',
    search: 'ابحث',
    matches: counted('عنوان واحد', 'عنوانان', 'عناوين', 'عنوانًا', 'عنوان'),
    noMatch: 'لا يوجد عنوان بهذه الكلمات',
    noMatchHelp: 'جرّب كلمة أقصر، أو ابحث عنها داخل النصوص.',
    searchTexts: 'ابحث في النصوص كلها',
    previous: 'السابق',
    next: 'التالي',
    question: 'السؤال',
    answer: 'الجواب',
    source: 'المصدر',
    grading: (/** @type {string} */ grading) => `الحكم: ${grading}`,
    original: 'افتح النص في موقعه الأصلي',
    linkFailed: 'تعذّر فتح الرابط على هذا الجهاز.',
    wholeChapter: 'افتح الباب كاملًا',
    hadith: {
      numbers,
      of: hadithNumbers,
      /** @type {(rank: number, size: number) => string} */
      inChapter: (rank, size) => `${outOf(rank, size)} في الباب`,
      goTo: 'انتقل إلى حديث برقمه',
      number: 'رقم الحديث',
      several: 'ورد هذا الرقم في أكثر من موضع، فاختر الذي تريده.',
      absent: 'لا يوجد حديث بهذا الرقم في هذه النسخة.',
    },
    session: {
      name: (/** @type {number} */ rank) => `الذكر ${n(rank)}`,
      /** @type {(name: string | undefined, rank: number) => string} */
      step: (name, rank) => listed(name, `الخطوة ${n(rank)}`),
      earlier: 'اعرض الباب من أوله',
      /** @type {(count: number, target: number) => string} */
      counter: (count, target) => `${count < target ? 'عُدّ' : 'تمّ'}، ${outOf(count, target)}`,
      undo: 'أنقص واحدة',
      switchTo: { cards: 'اعرض الأذكار واحدًا واحدًا', list: 'اعرض الأذكار في قائمة' },
      after: (/** @type {string} */ prayer) => `بعد صلاة ${prayer}`,
      /** @type {(rank: number, total: number) => string} */
      place: (rank, total) => `الذكر ${outOf(rank, total)}`,
      details: 'المصدر والخيارات',
      allDone: 'تقبّل الله منك',
      end: 'وصلت إلى آخر الباب',
      someLeft: 'بقيت أذكار لم تكملها بعد.',
      toSkipped: 'أكمل ما بقي',
      times: counted('مرة واحدة', 'مرتان', 'مرات', 'مرة', 'مرة'),
      done: 'تمّ',
      progress: 'ما أتممته من الأذكار',
      /** @type {(done: number, total: number) => string} */
      status(done, total) {
        if (done === total) return 'أتممتها، تقبّل الله منك';
        return done === 0 ? `أمامك ${adhkar(total)}` : `أتممت ${outOf(done, total)}`;
      },
      reset: 'تصفير',
      resetQuestion: 'هل تريد تصفير العدّادات؟',
      resetWarning: 'ستعود عدّادات هذا الباب إلى الصفر. لا حاجة إلى ذلك كل مرة، فهي تُصفَّر تلقائيًا عند انتهاء وقتها.',
      resetConfirm: 'صفّر العدّادات',
    },
    quotation: {
      /** @param {Span} span */
      place: (span) => ayahs(span, 'الآيتان'),
      compare: 'قارن بالآية',
      inBook: 'في الكتاب',
      differs: 'هذا النص لا يطابق المصحف برواية حفص. قد يكون اختصارًا، أو رسمًا آخر، أو قراءة أخرى، أو خطأ في الطباعة.',
      several: 'مواضع هذا النص في المصحف',
    },
    match: {
      /** @type {(rank: number, count: number) => string} */
      status: (rank, count) => `الموضع ${outOf(rank, count)}`,
      previous: 'الموضع السابق',
      next: 'الموضع التالي',
      close: 'أزل تمييز الكلمات',
    },
    tafsir: {
      titles: TAFSIR_TITLES,
      names: { muyassar: 'الميسر', mukhtasar: 'المختصر', saadi: 'السعدي' },
      choose: 'كتاب التفسير',
      /** @param {Span} span */
      span: (span) => `تفسير ${ayahs(span, 'الآيتين')}`,
      notInstalled: 'التفسير غير مثبّت في هذه النسخة من التطبيق.',
      openAyah: 'افتح الآية في المصحف',
      ayahActions: 'خيارات الآية',
    },
    favourites: {
      title: favourite.title,
      noFavourites: 'لا شيء في المفضلة بعد',
      noFavouritesHelp: 'المس رمز القلب بجانب أي ذكر أو حديث أو فتوى لتجده هنا.',
      removed: 'أُزيل من المفضلة',
    },
  };
});
