import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';

/** @typedef {import('./rules.js').Download} Download */
/** @typedef {import('../storage/transfer/rules.js').Obstacle} Obstacle */
/** @typedef {import('./rules.js').Problem} Problem */
/** @typedef {import('../audio/rules/track.js').Track} Track */

/** @type {Record<Problem, string>} */
const PROBLEMS = {
  connection: 'انقطع الاتصال بالخادم',
  notFound: 'الملف غير موجود في مصدره',
  server: 'الخادم غير متاح الآن',
  wrongFile: 'وصل من الخادم ملف غير صحيح',
  blocked: 'المصدر لا يسمح بالتنزيل في المتصفح، ويمكنك الاستماع عبر الإنترنت',
  oldBrowser: 'حدّث المتصفح لتتمكن من التنزيل، ويمكنك الاستماع عبر الإنترنت',
  space: 'لا توجد مساحة تخزين كافية',
  unexpected: 'حدث خطأ غير متوقع',
  lost: 'لم يعد الملف على هذا الجهاز',
};
const OBSTACLES = { offline: 'في انتظار الاتصال بالإنترنت', cellular: 'في انتظار شبكة واي فاي' };

export const downloadStrings = defineStrings((n, digits) => {
  /** @param {number} bytes */
  function size(bytes) {
    const [amount, unit] =
      bytes >= 999.5e6
        ? [bytes / 1e9, 'غ.ب']
        : bytes >= 999.5e3
          ? [bytes / 1e6, 'م.ب']
          : [Math.ceil(bytes / 1e3), 'ك.ب'];
    const rounded = n(Number(amount.toFixed(amount < 100 ? 1 : 0)));
    return `${digits === 'arabic' ? rounded.replace('.', '٫') : rounded}\u00a0${unit}`;
  }

  const files = countingIn(n)('ملف واحد', 'ملفان', 'ملفات', 'ملفًا', 'ملف');

  return {
    title: 'التنزيلات',
    wifiOnly: 'التنزيل عبر واي فاي فقط',
    wifiOnlyHelp: 'يوفّر بيانات الجوال',
    empty: 'لا توجد تنزيلات بعد',
    emptyHelp: 'نزّل سورة أو مصحفًا كاملًا لتستمع إليه دون إنترنت.',
    browse: 'تصفّح القرّاء',
    used: (/** @type {number} */ bytes) => `المساحة المستخدمة: ${size(bytes)}`,
    startsLater: {
      offline: 'سيبدأ التنزيل عند الاتصال بالإنترنت',
      cellular: 'سيبدأ التنزيل عند الاتصال بشبكة واي فاي',
    },
    /** @type {(title: string, problem: Problem) => string} */
    couldNot: (title, problem) => `تعذّر تنزيل ${n(title)}: ${PROBLEMS[problem]}`,
    /** @type {(download: Download, obstacle: Obstacle | null) => string} */
    status({ state, bytes, totalBytes, problem }, obstacle) {
      if (state === 'done') return size(bytes);
      if (state === 'downloading') return totalBytes ? `${size(bytes)} من ${size(totalBytes)}` : 'جارٍ التنزيل';
      if (state === 'queued' && obstacle) return OBSTACLES[obstacle];
      if (!problem) return 'في انتظار دوره';
      return state === 'queued' && problem !== 'space' ? `${PROBLEMS[problem]}، وستُعاد المحاولة` : PROBLEMS[problem];
    },
    size,
    /** @param {{ count: number, done: number }} summary */
    summary: ({ count, done }) => (done === count ? files(count) : `اكتمل ${n(done)} من ${n(count)}`),
    failedCount: (/** @type {number} */ count) => `تعذّر تنزيل ${n(count)} منها`,
    download: (/** @type {string} */ title) => `نزّل ${n(title)}`,
    cancel: (/** @type {string} */ title) => `ألغِ تنزيل ${n(title)}`,
    retry: (/** @type {string} */ title) => `أعد تنزيل ${n(title)}`,
    remove: (/** @type {string} */ title) => `احذف تنزيل ${n(title)}`,
    play: (/** @type {Track} */ { title, speaker }) => `شغّل ${n(title)}، ${speaker}`,
    pause: (/** @type {Track} */ { title, speaker }) => `أوقف ${n(title)} مؤقتًا، ${speaker}`,
    progress: (/** @type {string} */ title) => `تقدّم تنزيل ${n(title)}`,
    removeQuestion: (/** @type {string} */ title) => `هل تريد حذف تنزيل ${n(title)}؟`,
    removeAllQuestion: (/** @type {string} */ speaker) => `هل تريد حذف تنزيلات ${speaker}؟`,
    removeWarning: (/** @type {number} */ bytes) =>
      `سيُحذف ما نُزّل على هذا الجهاز (${size(bytes)})، ويبقى الاستماع عبر الإنترنت متاحًا.`,
    removeConfirm: 'احذف',
    removeFailed: 'تعذّر الحذف. أعد المحاولة.',
    removeAll: 'احذف الكل',
    retryAll: 'أعد المحاولة',
    cancelAll: 'ألغِ الباقي',
    /** @type {(action: string, title: string) => string} */
    forGroup: (action, title) => `${action}: ${n(title)}`,
    downloadAll: 'نزّل الكل',
    allDone: 'اكتمل التنزيل',
    allQuestion: 'هل تريد تنزيل الكل؟',
    /** @type {(count: number, isRecitation: boolean) => string} */
    allWarning: (count, isRecitation) =>
      `سيُنزَّل ${files(count)}${isRecitation ? '، وقد يتجاوز حجم المصحف الكامل غيغابايت' : ''}. يمكنك الإلغاء في أي وقت.`,
    allConfirm: 'ابدأ التنزيل',
    /** @type {(done: number, count: number) => string} */
    allProgress: (done, count) => `نُزّل ${n(done)} من ${n(count)}`,
  };
});
