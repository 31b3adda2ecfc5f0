import { getSurah, juzOf, PAGE_STARTS, pageOf, SURAHS } from '../../quran/rules/quran.js';
import { MAX_NOTE_LENGTH } from '../rules/note.js';
import { GREGORIAN_MONTHS, HIJRI_MONTHS, WEEKDAYS } from './dates.js';
import { defineStrings } from './defineStrings.js';
import { countingIn } from './plural.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {import('../../quran/rules/quran.js').Surah} Surah */
/** @typedef {import('../rules/dayKeys.js').CalendarDate} CalendarDate */

/** @param {(number: number | string) => string} n Writes a number in the chosen digits. */
function createStrings(n) {
  const counting = countingIn(n);
  const ayahs = counting('آية واحدة', 'آيتان', 'آيات', 'آية', 'آية');
  const deletions = counting('حذف آخر', 'حذفان', 'عمليات حذف', 'عملية حذف', 'عملية حذف');
  /** @param {number} number */
  const surahTitle = (number) => `سورة ${getSurah(number).name}`;

  // Parts are joined with commas: a middle dot beside Arabic digits reads as a zero.
  return {
    number: n,
    appName: 'رفيق المسلم',
    back: 'رجوع',
    close: 'إغلاق',
    cancel: 'إلغاء',
    undo: 'تراجع',
    /** @type {(message: string, earlier: number) => string} */
    deleted: (message, earlier) => (earlier > 0 ? `${message}، وقبل ذلك ${deletions(earlier)}` : message),
    retry: 'أعد المحاولة',
    save: 'احفظ',
    loadFailed: 'تعذّر فتح هذه الصفحة',
    loadFailedHelp: 'لم يُحذف من بياناتك شيء.',
    newerFormatHelp: 'حُفظت بياناتك بإصدار أحدث من هذا. حدّث التطبيق لتفتحها.',
    clearFilter: 'امسح البحث',
    outOfRange: (/** @type {import('../rules/range.js').Range} */ { min, max }) =>
      `اكتب عددًا من ${n(min)} إلى ${n(max)}.`,
    favourite: { title: 'المفضلة', add: 'أضف إلى المفضلة', remove: 'أزل من المفضلة' },
    loading: 'جارٍ التحميل',
    saveFailed: 'تعذّر الحفظ. أعد المحاولة.',
    tabs: { home: 'الرئيسية', quran: 'القرآن', listen: 'استمع', watch: 'شاهد', me: 'أنا' },

    sections: {
      dhikr: 'الأذكار',
      fortress: 'حصن المسلم',
      bukhari: 'صحيح البخاري',
      fiqh: 'الفقه',
      fatwa: 'الفتاوى',
      dream: 'تفسير الأحلام',
      tafsir: 'التفسير الميسر',
    },

    surahTitle,
    surahFacts: (/** @type {Surah} */ surah) => `${surah.meccan ? 'مكية' : 'مدنية'}، ${ayahs(surah.ayahCount)}`,
    juz: (/** @type {number} */ number) => `الجزء ${n(number)}`,
    page: (/** @type {number} */ number) => `صفحة\u00a0${n(number)}`,
    reference: (/** @type {AyahRef} */ ref) => `${surahTitle(ref.surah)}، الآية ${n(ref.ayah)}`,
    /** @type {(ayah: number, text: string, states?: (string | false)[]) => string} */
    spokenAyah: (ayah, text, states = []) => `${[`الآية ${n(ayah)}`, ...states.filter(Boolean)].join('، ')}: ${text}`,
    position: (/** @type {AyahRef} */ ref) => `الجزء ${n(juzOf(ref))}، صفحة ${n(pageOf(ref))}`,
    quotation: (/** @type {string} */ text, /** @type {AyahRef} */ ref) =>
      `﴿${text}﴾ [${getSurah(ref.surah).name}: ${n(ref.ayah)}]`,
    noSuchSurah: `أرقام السور من ${n(1)} إلى ${n(SURAHS.length)}.`,
    noSuchAyah: (/** @type {Surah} */ surah) => `آيات سورة ${surah.name} من ${n(1)} إلى ${n(surah.ayahCount)}.`,

    launch: {
      otherTab: 'التطبيق مفتوح في تبويب آخر',
      otherTabHelp: 'تابع هناك، أو أغلق ذلك التبويب ليفتح التطبيق هنا تلقائيًا.',
      failed: 'تعذّر تشغيل التطبيق',
      failedHelp: 'لم نستطع فتح ملفاته. بياناتك لم تتغير.',
    },
    notFound: {
      title: 'لم نجد هذه الصفحة',
      help: 'قد يكون الرابط ناقصًا أو فيه خطأ.',
      ayah: 'لم نجد هذه الآية',
      openIndex: 'افتح الفهرس',
    },
    home: {
      weekday: (/** @type {Date} */ date) => WEEKDAYS[date.getDay()],
      hijri: (/** @type {CalendarDate | null} */ date) =>
        date ? `${n(date.day)} ${HIJRI_MONTHS[date.month - 1]} ${n(date.year)}\u00a0هـ` : 'تحقّق من تاريخ جهازك',
      gregorian: (/** @type {CalendarDate} */ date) =>
        `${n(date.day)} ${GREGORIAN_MONTHS[date.month - 1]} ${n(date.year)}\u00a0م`,
      search: 'ابحث في القرآن والكتب',
      adhkar: { morning: 'أذكار الصباح', evening: 'أذكار المساء' },
      practices: {
        Tasbih: 'المسبحة',
        Deeds: 'محاسبة النفس',
        Paradise: 'ابنِ جنتك',
        Quiz: 'اختبار الحفظ',
        Calendar: 'التقويم الهجري',
      },
      continueReading: 'تابع القراءة',
      startReading: 'ابدأ القراءة',
      latestBookmarks: 'أحدث العلامات',
      allBookmarks: 'كل العلامات',
    },
    index: {
      title: 'القرآن الكريم',
      surahs: 'السور',
      juzs: 'الأجزاء',
      filter: 'اسم السورة أو رقمها',
      shortFilter: 'اسم السورة',
      matches: counting('سورة واحدة', 'سورتان', 'سور', 'سورة', 'سورة'),
      noMatch: 'لا توجد سورة بهذا الاسم أو الرقم',
      noMatchHelp: `اكتب جزءًا من اسمها، أو رقمها من ${n(1)} إلى ${n(SURAHS.length)}.`,
    },
    goTo: {
      title: 'انتقل إلى صفحة أو آية',
      short: 'انتقل إلى…',
      ayah: 'آية',
      page: 'صفحة',
      ayahNumber: 'رقم الآية',
      pageNumber: 'رقم الصفحة',
      noSuchPage: `صفحات المصحف من ${n(1)} إلى ${n(PAGE_STARTS.length)}.`,
      unknownSurah: `اكتب اسم سورة، أو رقمها من ${n(1)} إلى ${n(SURAHS.length)}.`,
      whichSurah: (/** @type {Surah[]} */ surahs) => `أكمل الاسم: ${surahs.map((surah) => surah.name).join(' أم ')}؟`,
      submit: 'انتقل',
    },
    reader: {
      sajda: 'موضع سجدة',
      next: (/** @type {number} */ surah) => `السورة التالية: ${getSurah(surah).name}`,
      startAgain: 'عُد إلى أول المصحف',
      visiting: 'موضع قراءتك لم يتغير',
      continueHere: 'تابع من هنا',
      placeMoved: 'صار هذا موضع قراءتك',
      failed: 'تعذّر فتح المصحف',
      failedHelp: 'علاماتك وموضع قراءتك لم تتغير.',
      ayahHint: 'يفتح خيارات الآية',
      hiddenHint: 'المس مطوّلًا لتفتح خيارات الآية',
      recited: 'تُتلى الآن',
      hideAll: 'أخفِ الآيات للتسميع',
      showAll: 'أظهر الآيات',
      hiddenHelp: 'اقرأ من حفظك، ثم المس الآية لتظهر.',
      hiddenAyah: (/** @type {number} */ ayah) => `أظهر الآية ${n(ayah)}`,
      tafsir: 'التفسير',
      copy: 'نسخ',
      share: 'مشاركة',
      // Not «نُسخت الآية», which also says that the ayah was abrogated.
      copied: 'النص الآن في الحافظة، فالصقه حيث تريد',
      copyFailed: 'تعذّر ذلك. أعد المحاولة.',
    },
    bookmarks: {
      title: 'العلامات',
      empty: 'لا توجد علامات بعد',
      emptyHelp: 'المس أي آية وأنت تقرأ لتضع عندها علامة.',
      failed: 'تعذّر فتح العلامات',
      failedHelp: 'لم يُحذف منها شيء.',
      newerFormatHelp: 'حُفظت بإصدار أحدث من هذا. حدّث التطبيق لتفتحها.',
      marked: 'عليها علامة',
      add: 'ضع علامة',
      edit: 'عدّل العلامة',
      save: 'احفظ العلامة',
      saved: 'حُفظت العلامة',
      remove: 'احذف العلامة',
      removeAt: (/** @type {string} */ reference) => `احذف علامة ${reference}`,
      removed: 'حُذفت العلامة',
      note: 'ملاحظة (اختيارية)',
      noteCount: (/** @type {number} */ length) => `${n(length)} من ${n(MAX_NOTE_LENGTH)}`,
      noteTooLong: (/** @type {number} */ length) =>
        `الحد الأقصى ${n(MAX_NOTE_LENGTH)} حرف، وطول ملاحظتك ${n(length)}. اختصرها لتُحفظ.`,
      discardQuestion: 'لم تُحفظ ملاحظتك. هل تتركها؟',
      discard: 'اتركها',
      keepWriting: 'تابع الكتابة',
    },
    me: {
      groups: { display: 'العرض والتاريخ', network: 'الاتصال', data: 'البيانات والحقوق' },
      fontSize: 'حجم الخط',
      smaller: 'صغّر الخط',
      larger: 'كبّر الخط',
      theme: 'المظهر',
      themes: { system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
      digits: 'الأرقام',
      digitSamples: { arabic: '١٢٣', western: '123' },
      digitNames: { arabic: 'الأرقام المشرقية', western: 'الأرقام المغربية' },
      hijriOffset: 'تعديل التاريخ الهجري',
      earlier: 'أنقص يومًا',
      later: 'زد يومًا',
      offset: (/** @type {number} */ days) =>
        days === 0 ? 'بلا تعديل' : `\u200e${days > 0 ? '+' : '−'}${n(Math.abs(days))}`,
      privacy: 'بياناتك محفوظة في جهازك وحده',
      privacyPage: 'الخصوصية',
      backup: 'النسخ الاحتياطي',
      sources: 'المصادر والتراخيص',
      libraries: 'تراخيص الخطوط والبرمجيات المفتوحة',
      clear: 'امسح كل بياناتي',
      clearQuestion: 'هل تمسح كل بياناتك؟',
      clearWarning:
        'ستُحذف علاماتك ومفضلتك ومواضعك وتسبيحك وأعمالك وحديقتك واختباراتك وتنزيلاتك وإعداداتك. لن تعود إلا من نسخة احتياطية صدّرتها.',
      clearConfirm: 'امسح نهائيًا',
      cleared: 'مُسحت كل بياناتك',
      clearFailed: 'لم يكتمل المسح. أعد المحاولة.',
    },
  };
}

export const stringsFor = defineStrings(createStrings);
