import { MAX_NOTE_LENGTH } from '../core/rules/note.js';
import { stringsFor } from '../core/strings/common.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { getSurah, juzOf, PAGE_STARTS, pageOf, SURAHS } from './rules/quran.js';

/** @typedef {import('./rules/quran.js').AyahRef} AyahRef */
/** @typedef {import('./rules/quran.js').Surah} Surah */

const QUARTER_NAMES = ['الحزب', 'ربع الحزب', 'نصف الحزب', 'ثلاثة أرباع الحزب'];

/** The common strings, and those of the index, the Reader and its bookmarks. */
export const quranStrings = defineStrings((n, digits) => {
  const counting = countingIn(n);
  const ayahs = counting('آية واحدة', 'آيتان', 'آيات', 'آية', 'آية');
  /** @param {number} number */
  const surahTitle = (number) => `سورة ${getSurah(number).name}`;

  return {
    ...stringsFor(digits),
    surahTitle,
    surahFacts: (/** @type {Surah} */ surah) => `${surah.meccan ? 'مكية' : 'مدنية'}، ${ayahs(surah.ayahCount)}`,
    juz: (/** @type {number} */ number) => `الجزء ${n(number)}`,
    /** @param {number} number From 1 to 240. A margin names a quarter by how much of its hizb lies before it. */
    quarter: (number) => `${QUARTER_NAMES[(number - 1) % 4]} ${n(Math.ceil(number / 4))}`,
    page: (/** @type {number} */ number) => `صفحة\u00a0${n(number)}`,
    reference: (/** @type {AyahRef} */ ref) => `${surahTitle(ref.surah)}، الآية ${n(ref.ayah)}`,
    /** @type {(ayah: number, text: string, states?: (string | false)[]) => string} */
    spokenAyah: (ayah, text, states = []) => `${[`الآية ${n(ayah)}`, ...states.filter(Boolean)].join('، ')}: ${text}`,
    position: (/** @type {AyahRef} */ ref) => `الجزء ${n(juzOf(ref))}، صفحة ${n(pageOf(ref))}`,
    quotation: (/** @type {string} */ text, /** @type {AyahRef} */ ref) =>
      `﴿${text}﴾ [${getSurah(ref.surah).name}: ${n(ref.ayah)}]`,
    noSuchSurah: `أرقام السور من ${n(1)} إلى ${n(SURAHS.length)}.`,
    noSuchAyah: (/** @type {Surah} */ surah) => `آيات سورة ${surah.name} من ${n(1)} إلى ${n(surah.ayahCount)}.`,

    index: {
      title: 'القرآن الكريم',
      surahs: 'السور',
      juzs: 'الأجزاء',
      hizbs: 'الأحزاب',
      places: 'مواضعي',
      filter: 'اسم السورة أو رقمها',
      shortFilter: 'اسم السورة',
      matches: counting('سورة واحدة', 'سورتان', 'سور', 'سورة', 'سورة'),
      noMatch: 'لا توجد سورة بهذا الاسم أو الرقم',
      noMatchHelp: `اكتب جزءًا من اسمها، أو رقمها من ${n(1)} إلى ${n(SURAHS.length)}.`,
    },
    places: {
      earlier: 'مواضع سابقة',
      ayah: (/** @type {AyahRef} */ ref) => `الآية ${n(ref.ayah)}`,
      /** @type {(ref: AyahRef, day: string) => string} */
      readOn: (ref, day) => `الآية ${n(ref.ayah)}، بتاريخ ${day}`,
      empty: 'لا توجد مواضع بعد',
      emptyHelp: 'اقرأ في أي سورة، وستجد هنا آخر خمسة مواضع قرأت فيها.',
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
      placeMoved: 'حُفظ موضع قراءتك هنا',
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
    },
    mushaf: {
      views: { page: 'صفحات', flow: 'نص متصل' },
      switchTo: { page: 'اعرض صفحة المصحف', flow: 'اعرض النص المتصل' },
      view: 'عرض القرآن',
      offer: 'يمكنك الآن القراءة في صفحات مصحف المدينة.',
      tryIt: 'جرّبها',
      previous: 'الصفحة السابقة',
      next: 'الصفحة التالية',
      play: 'استمع من هذه الصفحة',
      showBars: 'أظهر الأزرار',
      help: 'لخيارات الآية، المس رقمها أو اضغط عليها مطوّلًا.',
      sajda: 'سجدة',
      noSuchPage: 'لا توجد هذه الصفحة',
    },
    bookmarks: {
      title: 'العلامات',
      empty: 'لا توجد علامات بعد',
      emptyHelp: 'المس أي آية وأنت تقرأ لتضع عندها علامة.',
      failed: 'تعذّر فتح العلامات',
      failedHelp: 'لم يُحذف منها شيء.',
      newerFormatHelp: 'حُفظت بإصدار أحدث من التطبيق. حدّث التطبيق لتفتحها.',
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
      discardQuestion: 'لم تُحفظ ملاحظتك. هل تريد تجاهلها؟',
    },
  };
});
