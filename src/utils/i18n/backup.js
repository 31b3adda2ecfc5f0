import { MAX_BACKUP_MB } from '../domain/backupFile.js';
import { defineStrings } from './defineStrings.js';

export const backupStrings = defineStrings((n) => ({
  exportTitle: 'احفظ نسخة',
  exportHelp:
    'ملف واحد فيه علاماتك ومفضلتك ومواضعك وتسبيحك وأعمالك وحديقتك واختباراتك وإعداداتك، دون الملفات الصوتية. الملف غير مشفّر، فاحفظه في مكان تثق به.',
  export: 'صدّر بياناتي',
  exporting: 'جارٍ إنشاء الملف',
  exported: 'أُنشئ ملف النسخة.',
  exportFailed: 'تعذّر إنشاء الملف. تأكد من وجود مساحة فارغة في جهازك ثم أعد المحاولة.',
  importTitle: 'استعد نسخة',
  importHelp: 'يُضاف ما في الملف إلى ما في جهازك دون تكرار، وتعود إعداداتك كما كانت فيه.',
  import: 'اختر ملف النسخة',
  importing: 'جارٍ استعادة النسخة',
  imported: (/** @type {string} */ date) => `استُعيدت نسخة ${date}.`,
  importFailed: 'تعذّرت الاستعادة، ولم تتغير بياناتك. تأكد من وجود مساحة فارغة في جهازك.',
  /** @type {Record<import('../domain/backupFile.js').Refusal, string>} */
  refused: {
    oversized: `الملف أكبر من ${n(MAX_BACKUP_MB)} ميغابايت، وهو حدّ النسخة. لم تتغير بياناتك.`,
    foreign: 'هذا الملف ليس نسخة من هذا التطبيق. لم تتغير بياناتك.',
    damaged: 'الملف تالف أو ناقص أو عُدّل بعد تصديره. لم تتغير بياناتك.',
    newer: 'صُدّر الملف من إصدار أحدث. حدّث التطبيق ثم أعد المحاولة. لم تتغير بياناتك.',
  },
}));
