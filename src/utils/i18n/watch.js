import { formatClock } from '../domain/playback.js';
import { defineStrings } from './defineStrings.js';

export const watchStrings = defineStrings((n) => ({
  title: 'شاهد',
  segments: { teaching: 'التعليم', advice: 'النصائح', lesson: 'الدروس' },
  videos: 'المرئيات',
  duration: (/** @type {number} */ seconds) => n(formatClock(seconds)),
  /** @param {import('../data/videos.js').Video} video */
  label: ({ title, speaker, durationSec }) =>
    [`شاهد: ${n(title)}`, speaker, durationSec && `المدة ${n(formatClock(durationSec))}`].filter(Boolean).join('، '),
  empty: 'لا توجد مرئيات في هذا القسم بعد',
  emptyHelp: 'تظهر المرئيات هنا حين تُنشر في تحديث للمحتوى.',
  emptyForGoodHelp: 'لا يضم هذا الإصدار من التطبيق مرئيات لهذا القسم.',
  offlineNote: 'أنت غير متصل. تحتاج المرئيات إلى الإنترنت.',
  offline: 'غير متاح دون اتصال',
  offlineHelp: 'تُعرض المرئيات عبر الإنترنت فقط. يبدأ العرض حين يعود الاتصال.',
  failed: 'تعذّر تشغيل المقطع',
  failedHelp: 'تحقق من اتصالك، ثم أعد المحاولة.',
  missing: 'لم نجد هذا المقطع',
  missingHelp: 'ربما أُزيل في تحديث للمحتوى.',
  noFavourites: 'لا مرئيات في المفضلة بعد',
  noFavouritesHelp: 'المس القلب بجانب مقطع في «شاهد» لتجده هنا.',
}));
