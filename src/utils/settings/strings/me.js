import { defineStrings } from '../../core/strings/defineStrings.js';
import { quranStrings } from '../../quran/strings.js';

export const meStrings = defineStrings((n, digits) => ({
  ...quranStrings(digits),
  me: {
    groups: { day: 'الصلاة والتذكير', display: 'العرض والتاريخ', network: 'الاتصال', data: 'البيانات والحقوق' },
    prayer: 'إعدادات مواقيت الصلاة',
    reminders: 'التذكيرات',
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
    clearQuestion: 'هل تريد مسح كل بياناتك؟',
    clearWarning:
      'ستُحذف علاماتك ومفضلتك ومواضعك وختماتك وتسبيحك وأعمالك وحديقتك واختباراتك وتنزيلاتك ومدينتك وتذكيراتك وإعداداتك. ولا يمكن استعادتها إلا من نسخة احتياطية.',
    clearConfirm: 'امسح نهائيًا',
    cleared: 'مُسحت كل بياناتك',
    clearFailed: 'لم يكتمل المسح. أعد المحاولة.',
  },
}));
