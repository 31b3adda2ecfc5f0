import { GREGORIAN_MONTHS, HIJRI_MONTHS, WEEKDAYS } from './dates.js';
import { defineStrings } from './defineStrings.js';
import { countingIn } from './plural.js';

/** @typedef {import('../rules/dayKeys.js').CalendarDate} CalendarDate */

/** @param {(number: number | string) => string} n Writes a number in the chosen digits. */
function createStrings(n) {
  const counting = countingIn(n);
  const deletions = counting('حذف آخر', 'حذفان', 'عمليات حذف', 'عملية حذف', 'عملية حذف');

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
    copy: 'نسخ',
    share: 'مشاركة',
    // Not «نُسخت الآية», which also says that the ayah was abrogated.
    copied: 'النص الآن في الحافظة، فالصقه حيث تريد',
    copyFailed: 'تعذّر ذلك. أعد المحاولة.',
    discard: 'تجاهلها',
    keepWriting: 'تابع الكتابة',
    loadFailed: 'تعذّر فتح هذه الصفحة',
    loadFailedHelp: 'لم يُحذف من بياناتك شيء.',
    newerFormatHelp: 'حُفظت بياناتك بإصدار أحدث من التطبيق. حدّث التطبيق لتفتحها.',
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
      tafsir: 'تفسير القرآن',
    },

    date: {
      weekday: (/** @type {Date} */ date) => WEEKDAYS[date.getDay()],
      hijri: (/** @type {CalendarDate | null} */ date) =>
        date ? `${n(date.day)} ${HIJRI_MONTHS[date.month - 1]} ${n(date.year)}\u00a0هـ` : 'تحقّق من تاريخ جهازك',
      gregorian: (/** @type {CalendarDate} */ date) =>
        `${n(date.day)} ${GREGORIAN_MONTHS[date.month - 1]} ${n(date.year)}\u00a0م`,
    },
    launch: {
      otherTab: 'التطبيق مفتوح في تبويب آخر',
      otherTabHelp: 'تابع هناك، أو أغلق ذلك التبويب ليفتح التطبيق هنا تلقائيًا.',
      notSecure: 'يحتاج التطبيق إلى عنوان آمن',
      notSecureHelp:
        'لا يسمح المتصفح بحفظ المصحف وعلاماتك على هذا العنوان. افتح التطبيق من عنوان يبدأ بـ https، أو اطلبه من صاحب الموقع.',
      noStorage: 'هذا المتصفح لا يتيح حفظ البيانات',
      noStorageHelp:
        'يحفظ التطبيق المصحف وعلاماتك على جهازك. افتحه خارج التصفح الخاص، واسمح للموقع بحفظ البيانات. إن لم ينفع ذلك فحدّث المتصفح، أو استخدم متصفحًا آخر.',
      failed: 'تعذّر تشغيل التطبيق',
      failedHelp: 'لم نستطع فتح ملفاته. بياناتك لم تتغير.',
    },
    notFound: {
      title: 'لم نجد هذه الصفحة',
      help: 'قد يكون الرابط ناقصًا أو فيه خطأ.',
      ayah: 'لم نجد هذه الآية',
      openIndex: 'افتح الفهرس',
    },
  };
}

export const stringsFor = defineStrings(createStrings);
