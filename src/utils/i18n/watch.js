import { defineStrings } from './defineStrings.js';

export const watchStrings = defineStrings((n) => ({
  title: 'شاهد',
  segments: { teaching: 'التعليم', advice: 'النصائح', lesson: 'الدروس' },
  videos: 'المرئيات',
  open: (/** @type {string} */ title) => `شاهد: ${n(title)}`,
  empty: 'لا توجد مرئيات في هذا القسم بعد',
  emptyHelp: 'تظهر المرئيات هنا حين تُنشر في تحديث للمحتوى.',
  emptyForGoodHelp: 'لا يضم هذا الإصدار من التطبيق مرئيات لهذا القسم.',
  offlineNote: 'أنت غير متصل. تحتاج المرئيات إلى الإنترنت.',
  offline: 'غير متاح دون اتصال',
  offlineHelp: 'تُعرض المرئيات عبر الإنترنت فقط. يبدأ العرض حين يعود الاتصال.',
  failed: 'تعذّر تشغيل المقطع',
  failedHelp: 'أعد المحاولة الآن أو بعد قليل.',
  missing: 'لم نجد هذا المقطع',
  missingHelp: 'ربما أُزيل في تحديث للمحتوى.',
  noFavourites: 'لا مرئيات في المفضلة بعد',
  noFavouritesHelp: 'المس القلب بجانب مقطع في «شاهد» لتجده هنا.',
}));
