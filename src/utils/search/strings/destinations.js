import { openingWords } from '../../core/rules/arabic.js';
import { defineStrings } from '../../core/strings/defineStrings.js';
import { libraryStrings } from '../../library/strings.js';
import { getSurah } from '../../quran/rules/quran.js';
import { quranStrings } from '../../quran/strings.js';
import { LAST_HADITH, STARTS } from '../rules/destinations.js';

/** @typedef {import('../rules/destinations.js').InQuran} InQuran */
/** @typedef {import('../rules/destinations.js').OutOfRange} OutOfRange */

export const destinationStrings = defineStrings((n, digits) => {
  const quran = quranStrings(digits);
  const library = libraryStrings(digits);
  /** @type {(what: string, last: number) => string} */
  const range = (what, last) => `${what} من ${n(1)} إلى ${n(last)}.`;
  const divisions = {
    surah: quran.surahTitle,
    page: quran.page,
    juz: quran.juz,
    hizb: (/** @type {number} */ number) => `الحزب ${n(number)}`,
  };
  const problems = {
    surah: ['لم نجد هذه السورة', quran.noSuchSurah],
    page: ['لم نجد هذه الصفحة', quran.goTo.noSuchPage],
    juz: ['لم نجد هذا الجزء', range('أجزاء المصحف', STARTS.juz.length)],
    hizb: ['لم نجد هذا الحزب', range('أحزاب المصحف', STARTS.hizb.length)],
    bukhari: ['لم نجد هذا الحديث', range('أرقام أحاديث البخاري', LAST_HADITH)],
  };

  return {
    /** @type {(place: InQuran & { name?: string }) => { title: string, detail: string }} */
    inQuran(place) {
      const { start, name } = place;
      if (place.type !== 'ayah') {
        const detail = place.type === 'surah' ? quran.surahFacts(getSurah(start.surah)) : quran.reference(start);
        return { title: divisions[place.type](place.number), detail };
      }
      const span = library.quotation.place({ surah: start.surah, first: start.ayah, last: place.last });
      return name ? { title: name, detail: span } : { title: span, detail: quran.position(start) };
    },
    /** @type {(item: import('../../library/sql/texts.js').Summary, name?: string) => { title: string, detail: string }} */
    hadith: (item, name) =>
      name
        ? { title: name, detail: library.origin(item) }
        : { title: library.hadith.of(item) ?? '', detail: `${library.book(item)}، ${openingWords(item.title)}` },
    /** @type {(number: number, name: string | undefined, isAbsent: boolean) => { title: string, detail: string }} */
    unreadHadith: (number, name, isAbsent) => ({
      title: name ?? library.hadith.numbers(number, number),
      detail: isAbsent ? library.hadith.absent : library.sections.bukhari,
    }),
    /** @param {OutOfRange} problem */
    outOfRange(problem) {
      const [title, help] =
        problem.outOf === 'ayah' ? [quran.notFound.ayah, quran.noSuchAyah(problem.surah)] : problems[problem.outOf];
      return { title, help };
    },
    examples: 'أو اكتب موضعًا، مثل «جزء عم» أو «آية الكرسي».',
  };
});
