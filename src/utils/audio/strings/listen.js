import { defineStrings } from '../../core/strings/defineStrings.js';
import { countingIn } from '../../core/strings/plural.js';
import { SURAHS } from '../../quran/rules/quran.js';

/** @typedef {import('../rules/track.js').Collection} Collection */

export const listenStrings = defineStrings((n) => {
  const counting = countingIn(n);
  const tracks = counting('مقطع واحد', 'مقطعان', 'مقاطع', 'مقطعًا', 'مقطع');
  const surahs = counting('سورة واحدة', 'سورتان', 'سور', 'سورة', 'سورة');
  const moreRecordings = counting('تسجيل آخر', 'تسجيلان آخران', 'تسجيلات أخرى', 'تسجيلًا آخر', 'تسجيل آخر');

  /** @param {Pick<Collection, 'kind' | 'trackCount'>} collection */
  function extent({ kind, trackCount: count }) {
    if (kind !== 'recitation') return tracks(count);
    return count === SURAHS.length ? 'المصحف كاملًا' : surahs(count);
  }

  const series = counting('سلسلة واحدة', 'سلسلتان', 'سلاسل', 'سلسلة', 'سلسلة');

  /** @param {Collection[]} collections */
  function speakerFacts(collections) {
    const [first, ...others] = collections;
    if (others.length === 0) return `${first.title}، ${extent(first)}`;
    if (first.kind === 'recitation') return `${first.title}، و${moreRecordings(others.length)}`;
    return `${series(collections.length)}، ${tracks(collections.reduce((sum, { trackCount }) => sum + trackCount, 0))}`;
  }

  return {
    extent,
    speakerFacts,
    matches: counting('نتيجة واحدة', 'نتيجتان', 'نتائج', 'نتيجة', 'نتيجة'),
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
    reciterGroups: {
      recent: 'استمعت إليهم مؤخرًا',
      favourite: 'المفضلة',
      known: 'من أشهر القرّاء',
      other: 'بقية القرّاء',
    },
    followed: 'مع تظليل الآيات',
    repeatable: 'تصلح للتكرار',
    timedOnly: 'هذه التلاوات لآياتها توقيت. وما ليس عليه «تصلح للتكرار» نفحص توقيته عند اختياره.',
    downloaded: 'السورة منزَّلة',
    moreReciters: 'اعرض مزيدًا من القرّاء',
    favouriteKinds: { texts: 'النصوص', audio: 'الصوتيات' },
    groups: { reciter: 'القرّاء', track: 'الصوتيات' },
    noFavourites: 'لا يوجد في المفضلة قرّاء أو مقاطع بعد',
    noFavouritesHelp: 'المس القلب في صفحة قارئ، أو في المشغّل، لتجده هنا.',
    chooseReciter: 'اختر القارئ',
    reciterFilter: 'اسم القارئ أو الرواية',
    noMatch: 'لم نجد ما يطابق بحثك',
    noMatchHelp: 'اكتب كلمة واحدة من الاسم، أو جزءًا منها.',
  };
});
