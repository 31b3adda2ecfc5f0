import { calendarStrings } from '../../utils/calendar/strings/calendar';
import { hifzStrings } from '../../utils/hifz/strings';
import { homeStrings } from '../../utils/home/strings';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { ADHKAR_CHAPTERS } from '../../utils/library/rules/adhkarDue';
import { PAGE_STARTS } from '../../utils/quran/rules/quran';

/** @typedef {import('../../utils/home/rules/due').Due} Due */
/** @typedef {import('../../components/ui/Icon').IconName} IconName */
/** @typedef {import('../../utils/settings/rules/settings').Settings['digits']} Digits */

/**
 * @typedef {object} Row
 * @property {IconName} icon
 * @property {string} title
 * @property {string} [detail]
 * @property {boolean} [isDone]
 * @property {boolean} [isWide] It has a line to itself. The others share one where they fit.
 * @property {string} [testID]
 * @property {import('../../components/ui/Touchable').Destination} [to]
 * @property {import('../../utils/quran/rules/quran').AyahRef} [reads] The ayah that it opens, in place of `to`.
 */

/** @type {(icon: IconName) => (due: NonNullable<Due['morning']>, digits: Digits) => Row} */
const adhkar =
  (icon) =>
  ({ name, isDone }, digits) => ({
    icon,
    isDone,
    title: homeStrings(digits).home.adhkar[name],
    detail: isDone ? homeStrings(digits).home.adhkarDone : undefined,
    to: ['Library', { section: 'dhikr', category: ADHKAR_CHAPTERS[name][0] }],
  });

/** @type {(due: NonNullable<Due['kahf']>, digits: Digits) => Row} */
const surah = (reads, digits) => ({
  icon: 'book-open-outline',
  title: homeStrings(digits).surahTitle(reads.surah),
  reads,
});

/** @type {{ [Kind in keyof Due]: (due: NonNullable<Due[Kind]>, digits: Digits) => Row }} Each kind's row, in order. */
const ROWS = {
  portion(portion, digits) {
    const t = khatmahStrings(digits);
    const isDone = portion.left === 0;
    return {
      testID: 'today-portion',
      icon: 'book-open-page-variant-outline',
      title: isDone ? t.done : `${t.portion}: ${t.left(portion)}`,
      detail: t.span(portion),
      isDone,
      isWide: true,
      reads: PAGE_STARTS[portion.nextPage - 1],
    };
  },
  catchUp: (_, digits) => ({
    icon: 'calendar-check-outline',
    title: khatmahStrings(digits).catchUpOffer,
    to: 'Khatmah',
  }),
  revision: ({ left }, digits) => ({
    icon: 'brain',
    title: hifzStrings(digits).dailyWork,
    detail: left === undefined ? undefined : hifzStrings(digits).left(left),
    isDone: left === 0,
    isWide: true,
    to: 'Hifz',
  }),
  afterPrayer: adhkar('dots-circle'),
  morning: adhkar('weather-sunset-up'),
  evening: adhkar('weather-sunset-down'),
  sleep: adhkar('weather-night'),
  kahf: surah,
  mulk: surah,
  occasion: ({ occasion, isTomorrow }, digits) => ({
    icon: 'star-four-points-outline',
    title: calendarStrings(digits).occasions[occasion],
    detail: homeStrings(digits).home.onDay(isTomorrow),
    to: 'Calendar',
  }),
  fast: ({ fast, isTomorrow }, digits) => ({
    icon: 'moon-waning-crescent',
    title: calendarStrings(digits).fasts[fast],
    detail: homeStrings(digits).home.onDay(isTomorrow),
    to: 'Calendar',
  }),
};

/** @type {(due: Due, digits: Digits) => (Row & { testID: string })[]} */
export function dueRows(due, digits) {
  /** @type {<Kind extends keyof Due>(kind: Kind) => (Row & { testID: string }) | []} */
  function rowOf(kind) {
    const one = due[kind];
    return one ? { testID: `due-${kind}`, ...ROWS[kind](one, digits) } : [];
  }
  return /** @type {(keyof Due)[]} */ (Object.keys(ROWS)).flatMap(rowOf);
}
