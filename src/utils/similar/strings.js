import { defineStrings } from '../core/strings/defineStrings.js';
import { getSurah } from '../quran/rules/quran.js';
import { quranStrings } from '../quran/strings.js';

/** @typedef {import('../quran/rules/quran.js').AyahRef} AyahRef */

export const similarStrings = defineStrings((n, digits) => ({
  ...quranStrings(digits),
  title: 'المتشابهات',
  short: (/** @type {AyahRef} */ ref) => `${getSurah(ref.surah).name}\u00a0${n(ref.ayah)}`,
  compareWith: 'الآية التي تقارن بها',
  others: 'مواضع أخرى تشبهها',
  marked: 'الكلمات المظلّلة هي موضع الاختلاف.',
  identical: 'الآيتان متطابقتان، فانظر ما بعد كل منهما.',
  then: 'اللفظ نفسه، وبعده:',
  endsSurah: 'اللفظ نفسه، وبه تُختم السورة.',
  /** @type {(ayah: string, differing: string[]) => string} */
  withDifferences: (ayah, differing) => (differing.length > 0 ? `${ayah}. تختلف في: ${differing.join('، ')}` : ayah),
  open: 'افتح في المصحف',
  none: 'لا متشابهات لهذه الآية في قائمتنا',
  noneHelp: 'تجمع القائمة أكثر ما يلتبس على الحفّاظ، ولا تشمل كل المتشابهات.',
  missing: 'قائمة المتشابهات غير مثبّتة',
  missingHelp: 'لا تتضمنها هذه النسخة من التطبيق.',
}));
