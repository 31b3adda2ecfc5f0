import { SURAHS } from '../domain/quran.js';
import { defineStrings } from './defineStrings.js';
import { plural } from './plural.js';

/** @typedef {import('../domain/track.js').Collection} Collection */

export const listenStrings = defineStrings((n) => {
  /** @param {Pick<Collection, 'kind' | 'trackCount'>} collection */
  function extent({ kind, trackCount: count }) {
    if (kind !== 'recitation') {
      return plural(count, {
        zero: 'لا مقاطع',
        one: 'مقطع واحد',
        two: 'مقطعان',
        few: `${n(count)} مقاطع`,
        many: `${n(count)} مقطعًا`,
        other: `${n(count)} مقطع`,
      });
    }
    if (count === SURAHS.length) return 'المصحف كاملًا';
    return plural(count, {
      zero: 'لا سور',
      one: 'سورة واحدة',
      two: 'سورتان',
      few: `${n(count)} سور`,
      many: `${n(count)} سورة`,
      other: `${n(count)} سورة`,
    });
  }

  return {
    extent,
    speakerFacts: (/** @type {Collection[]} */ [first, ...others]) =>
      `${first.title}، ${plural(others.length, {
        zero: extent(first),
        one: 'وتسجيل آخر',
        two: 'وتسجيلان آخران',
        few: `و${n(others.length)} تسجيلات أخرى`,
        many: `و${n(others.length)} تسجيلًا آخر`,
        other: `و${n(others.length)} تسجيل آخر`,
      })}`,
    title: 'استمع',
    segments: {
      recitation: 'التلاوات',
      sermon: 'الخطب',
      tafsir: 'التفسير',
      supplication: 'الأدعية',
      ruling: 'الفتاوى',
    },
    downloads: 'التنزيلات',
    favourite: 'في المفضلة',
    empty: 'لا توجد تسجيلات هنا بعد',
    emptyHelp: 'اختر قسمًا آخر لتستمع إليه.',
    sermons: {
      filter: 'اسم الشيخ أو السلسلة',
      empty: 'لا توجد خطب بعد',
      emptyHelp: 'تظهر الخطب هنا حين تُنشر في تحديث للمحتوى.',
      emptyForGoodHelp: 'لا يضم هذا الإصدار من التطبيق خطبًا. اختر قسمًا آخر لتستمع إليه.',
    },
    titleFilter: 'ابحث في العناوين',
    chosen: (/** @type {Collection} */ { title }) => `اختيارك الحالي: ${title}`,
    allReciters: 'اعرض بقية القرّاء',
    favouriteKinds: { texts: 'النصوص', audio: 'الصوتيات' },
    groups: { reciter: 'القرّاء', track: 'الصوتيات' },
    noFavourites: 'لا قرّاء ولا مقاطع في المفضلة بعد',
    noFavouritesHelp: 'المس القلب في صفحة قارئ، أو في المشغّل، لتجده هنا.',
    chooseReciter: 'اختر القارئ',
    reciterFilter: 'اسم القارئ أو الرواية',
    noMatch: 'لم نجد ما يطابق بحثك',
    noMatchHelp: 'اكتب كلمة واحدة من الاسم، أو جزءًا منها.',
  };
});
