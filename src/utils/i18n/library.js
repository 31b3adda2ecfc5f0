import { SECTIONS } from '../domain/library.js';
import { getSurah } from '../domain/quran.js';
import { defineStrings } from './defineStrings.js';
import { countingIn } from './plural.js';
import { stringsFor } from './strings.js';

/** @typedef {import('../data/library.js').Summary} Summary */

export const libraryStrings = defineStrings((n, digits) => {
  const { sections, favourite } = stringsFor(digits);
  /** @param {Summary} item */
  const book = ({ section, trail }) => (SECTIONS[section].hasWorks ? trail[0].name : sections[section]);
  const counted = countingIn(n);
  const adhkar = counted('ذكر واحد', 'ذكران', 'أذكار', 'ذكرًا', 'ذكر');
  const topics = counted('موضوع واحد', 'موضوعان', 'موضوعات', 'موضوعًا', 'موضوع');
  /** @type {(part: number, whole: number) => string} */
  const outOf = (part, whole) => `${n(part)} من ${n(whole)}`;

  return {
    sections,
    book,
    /** @param {Summary} item */
    origin: (item) =>
      item.section === 'bukhari' && item.number ? `${book(item)}، الحديث ${n(item.number)}` : book(item),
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
    notInstalledHelp: 'لم تُضمَّن كتبه في هذه النسخة من التطبيق. بقية الأقسام تعمل كالمعتاد.',
    missing: 'لم نجد هذا النص',
    missingHelp: 'قد يكون في الرابط خطأ، أو لم يُضمَّن النص في هذه النسخة من التطبيق.',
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
    original: 'افتح الأصل في موقعه',
    linkFailed: 'تعذّر فتح الرابط على هذا الجهاز.',
    wholeChapter: 'افتح الباب كاملًا',
    hadith: {
      /** @type {(first: number, last: number) => string} */
      numbers: (first, last) => `الحديث ${n(first)}${first === last ? '' : `–${n(last)}`}`,
      /** @type {(rank: number, size: number) => string} */
      inChapter: (rank, size) => `${outOf(rank, size)} في الباب`,
      goTo: 'انتقل إلى حديث برقمه',
      number: 'رقم الحديث',
      several: 'ورد هذا الرقم في أكثر من موضع. اختر أحدها.',
      absent: 'ليس في هذه النسخة حديث بهذا الرقم.',
    },
    session: {
      name: (/** @type {number} */ rank) => `الذكر ${n(rank)}`,
      earlier: 'اعرض الباب من أوله',
      /** @type {(count: number, target: number) => string} */
      counter: (count, target) => `${count < target ? 'عُدّ' : 'تمّ'}، ${outOf(count, target)}`,
      undo: 'أنقص واحدة',
      times: counted('مرة واحدة', 'مرتان', 'مرات', 'مرة', 'مرة'),
      done: 'تمّ',
      progress: 'ما أتممته من الأذكار',
      /** @type {(done: number, total: number) => string} */
      status: (done, total) => (done < total ? `أتممت ${outOf(done, total)}` : 'أتممتها، تقبّل الله منك'),
      reset: 'ابدأ العدّ من جديد',
      resetQuestion: 'هل تبدأ العدّ من جديد؟',
      resetWarning: 'ستعود عدّادات هذا الباب إلى الصفر. ولا تحتاج إلى ذلك كل مرة، فهي تُصفَّر وحدها حين ينقضي وقتها.',
      resetConfirm: 'صفّر العدّادات',
    },
    tafsir: {
      /** @param {import('../data/library.js').Span} span */
      span({ surah, first, last }) {
        const name = `من سورة ${getSurah(surah).name}`;
        if (first === last) return `تفسير الآية ${n(first)} ${name}`;
        return last === first + 1
          ? `تفسير الآيتين ${n(first)} و${n(last)} ${name}`
          : `تفسير الآيات ${n(first)}–${n(last)} ${name}`;
      },
      notInstalled: 'التفسير غير مثبّت في هذه النسخة من التطبيق.',
      openAyah: 'افتح الآية في المصحف',
    },
    favourites: {
      title: favourite.title,
      noFavourites: 'لا شيء في المفضلة بعد',
      noFavouritesHelp: 'اضغط رمز القلب عند أي ذكر أو حديث أو فتوى لتجده هنا.',
      removed: 'أُزيل من المفضلة',
    },
  };
});
