import { defineStrings } from '../core/strings/defineStrings.js';
import { quranStrings } from '../quran/strings.js';

export const homeStrings = defineStrings((_n, digits) => ({
  ...quranStrings(digits),
  home: {
    search: 'ابحث في القرآن والكتب',
    due: 'ما حان وقته',
    chooseCity: 'اختر مدينتك لتظهر مواقيت الصلاة',
    adhkar: { afterPrayer: 'أذكار بعد الصلاة', morning: 'أذكار الصباح', evening: 'أذكار المساء', sleep: 'أذكار النوم' },
    adhkarDone: 'تمّت',
    onDay: (/** @type {boolean} */ isTomorrow) => (isTomorrow ? 'غدًا' : 'اليوم'),
    practices: {
      Prayer: 'الصلاة',
      Qibla: 'القبلة',
      Khatmah: 'الختمة',
      Hifz: 'الحفظ',
      Tasbih: 'المسبحة',
      Deeds: 'محاسبة النفس',
      Paradise: 'ابنِ جنتك',
      Quiz: 'اختبار الحفظ',
      Calendar: 'التقويم الهجري',
    },
    continueReading: 'تابع القراءة',
    startReading: 'ابدأ القراءة',
    otherPlaces: 'مواضع سابقة وأحدث العلامات',
    openBookmark: 'افتح العلامة',
    allBookmarks: 'كل العلامات',
  },
}));
