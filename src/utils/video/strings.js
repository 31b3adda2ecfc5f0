import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';

export const watchStrings = defineStrings((n) => ({
  title: 'شاهد',
  segments: { teaching: 'التعليم', advice: 'النصائح', lesson: 'الدروس' },
  videos: 'المرئيات',
  open: (/** @type {string} */ title) => `شاهد: ${n(title)}`,
  /** @param {import('./sql.js').Video} video Its series, unless its title says that, and its speaker. */
  byline: ({ title, series, speaker }) =>
    [series && !title.includes(series) && series, speaker].filter(Boolean).join('، '),
  openSeries: (/** @type {string} */ title) => `سلسلة: ${n(title)}`,
  parts: countingIn(n)('حلقة واحدة', 'حلقتان', 'حلقات', 'حلقة', 'حلقة'),
  begin: 'ابدأ من الحلقة الأولى',
  goOn: (/** @type {string} */ title) => `تابع: ${n(title)}`,
  next: (/** @type {string} */ title) => `التالي: ${n(title)}`,
  nextPart: 'الحلقة التالية',
  watched: 'شاهدته',
  stoppedAt: (/** @type {string} */ clock) => `توقفت عند ${clock}`,
  unfinished: 'لم تكمله',
  empty: 'لا توجد مرئيات في هذا القسم بعد',
  emptyHelp: 'تظهر المرئيات هنا حين تُنشر في تحديث للمحتوى.',
  emptyForGoodHelp: 'لا يضم هذا الإصدار من التطبيق مرئيات لهذا القسم.',
  offlineNote: 'أنت غير متصل. تحتاج المرئيات إلى الإنترنت.',
  offline: 'غير متاح دون اتصال',
  offlineHelp: 'تُعرض المرئيات عبر الإنترنت فقط. يبدأ العرض حين يعود الاتصال.',
  failed: 'تعذّر تشغيل المقطع',
  failedHelp: 'أعد المحاولة الآن أو بعد قليل.',
  dead: 'رابط هذا المقطع لا يعمل',
  deadHelp: 'ربما نقله ناشره أو حذفه. شاهد غيره، أو أعد المحاولة لاحقًا.',
  missing: 'لم نجد هذا المقطع',
  missingHelp: 'ربما أُزيل في تحديث للمحتوى.',
  noFavourites: 'لا توجد مرئيات في المفضلة بعد',
  noFavouritesHelp: 'المس القلب بجانب مقطع في «شاهد» لتجده هنا.',
}));
