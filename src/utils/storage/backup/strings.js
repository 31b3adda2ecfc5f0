import { defineStrings } from '../../core/strings/defineStrings.js';
import { MAX_BACKUP_MB } from './rules/file.js';

export const backupStrings = defineStrings((n) => ({
  exportTitle: 'احفظ نسخة',
  exportHelp:
    'ملف واحد فيه علاماتك ومفضلتك ومواضعك وختماتك وتسبيحك وأعمالك وحديقتك وحفظك واختباراتك وإعداداتك، دون الملفات الصوتية. الملف غير مشفّر، فاحفظه في مكان تثق به.',
  export: 'صدّر بياناتي',
  exporting: 'جارٍ إنشاء الملف',
  exported: {
    saved: 'أُنشئ ملف النسخة.',
    offered: 'تأكد من وجود الملف في المكان الذي اخترته. إن لم تجده فالنسخة لم تُحفظ.',
    dismissed: 'لم تُحفظ نسخة، لأنك لم تختر مكانًا للملف.',
  },
  exportFailed: 'تعذّر إنشاء الملف. أعد المحاولة.',
  exportOversized: `بياناتك أكبر من ${n(MAX_BACKUP_MB)} ميغابايت، وهو الحد الأقصى للنسخة، فلم يُنشأ الملف.`,
  importTitle: 'استعد نسخة',
  importHelp: 'ترى ما في الملف أولًا، ثم يُضاف إلى ما في جهازك دون تكرار.',
  import: 'اختر ملف النسخة',
  reading: 'جارٍ قراءة الملف',
  importing: 'جارٍ استعادة النسخة',
  importFailed: 'تعذّرت الاستعادة، ولم تتغير بياناتك.',
  /** @type {Record<import('./rules/file.js').Refusal, string>} */
  refused: {
    oversized: `الملف أكبر من ${n(MAX_BACKUP_MB)} ميغابايت، وهو الحد الأقصى للنسخة. لم تتغير بياناتك.`,
    foreign: 'هذا الملف ليس نسخة من هذا التطبيق. لم تتغير بياناتك.',
    damaged: 'الملف تالف أو ناقص أو عُدّل بعد تصديره. لم تتغير بياناتك.',
    newer: 'صُدّر الملف من إصدار أحدث. حدّث التطبيق ثم أعد المحاولة. لم تتغير بياناتك.',
  },

  backupOf: (/** @type {string} */ date) => `نسخة ${date}`,
  holds: 'ما في الملف',
  holdsNothing: 'لا توجد فيه بيانات.',
  settingsReplaced: 'تحلّ إعدادات الملف محل إعدادات جهازك، وتبقى مدينتك وتذكيراتك إن خلا منها الملف.',
  confirm: 'استعد هذه النسخة',
  imported: (/** @type {string} */ date) => `استُعيدت نسخة ${date}.`,
  done: 'تم',
  gained: 'ما أُضيف أو حُدّث',
  gainedNothing: 'كل ما فيها موجود في جهازك من قبل.',
  readingPlace: 'موضع القراءة',
  /** @type {Record<string, string>} */
  tables: {
    bookmark: 'العلامات',
    favourite: 'المفضلة',
    khatmah: 'الختمات',
    tasbih_session: 'جلسات التسبيح',
    dhikr_count: 'عدّادات الأذكار',
    deed: 'الأعمال',
    deed_entry: 'ما سُجّل من الأعمال',
    paradise_entry: 'سجل جنتك',
    quiz_attempt: 'الاختبارات',
    hifz_page: 'الصفحات المحفوظة',
    hifz_slip: 'مواضع الخطأ في الحفظ',
    book_place: 'مواضعك في الكتب',
    playback_position: 'مواضع الاستماع والمشاهدة',
  },

  conflicts: 'اختر ما يبقى',
  conflictsHelp: 'يختلف ما يلي بين جهازك والملف، ولا يمكن دمجه.',
  sides: { device: 'في الجهاز', file: 'في الملف' },
  keepAll: { device: 'الكل من الجهاز', file: 'الكل من الملف' },
  showMore: (/** @type {number} */ hidden) => `اعرض المزيد (${n(hidden)})`,
  placeIn: (/** @type {string} */ book) => `موضعك في ${book}`,
  noteAt: (/** @type {string} */ reference) => `ملاحظة ${reference}`,
  deedTitle: 'اسم عمل',
  ticked: 'تمّ',
}));
