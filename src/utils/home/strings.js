import { defineStrings } from '../core/strings/defineStrings.js';
import { quranStrings } from '../quran/strings.js';

export const homeStrings = defineStrings((_n, digits) => ({
  ...quranStrings(digits),
  home: {
    search: 'ابحث في القرآن والكتب',
    adhkar: { morning: 'أذكار الصباح', evening: 'أذكار المساء' },
    practices: {
      Khatmah: 'الختمة',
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
}));
