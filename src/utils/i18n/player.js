import { formatClock } from '../domain/playback.js';
import { defineStrings } from './defineStrings.js';
import { plural } from './plural.js';

/** @typedef {import('../domain/track.js').Track} Track */
/** @typedef {import('../services/nowPlaying.js').AyahRepeat} AyahRepeat */

export const playerStrings = defineStrings((n, digits) => {
  /** After a preposition. @param {number} count */
  const minutes = (count) =>
    plural(count, {
      zero: 'أقل من دقيقة',
      one: 'دقيقة',
      two: 'دقيقتين',
      few: `${n(count)} دقائق`,
      many: `${n(count)} دقيقة`,
      other: `${n(count)} دقيقة`,
    });
  /** @param {number} seconds */
  const clock = (seconds) => n(formatClock(seconds));
  /** @param {Pick<AyahRepeat, 'from' | 'to'>} range */
  const ayahs = ({ from, to }) => (from === to ? `الآية ${n(from)}` : `الآيات من ${n(from)} إلى ${n(to)}`);

  return {
    title: 'المشغّل',
    listen: 'استمع',
    play: 'شغّل',
    pause: 'أوقف مؤقتًا',
    next: 'المقطع التالي',
    previous: 'المقطع السابق',
    back: (/** @type {number} */ seconds) => `ارجع ${n(seconds)} ثوانٍ`,
    forward: (/** @type {number} */ seconds) => `تقدّم ${n(seconds)} ثوانٍ`,
    titleOf: (/** @type {Track} */ track) => n(track.title),
    open: (/** @type {Track} */ track) => `افتح المشغّل: ${n(track.title)}`,
    close: 'أغلق المشغّل',
    offline: 'غير متاح دون اتصال',
    failed: 'تعذّر تشغيل هذا المقطع',
    empty: 'لا يُشغَّل شيء الآن',
    emptyHelp: 'اختر قارئًا أو درسًا لتسمعه هنا.',
    browse: 'تصفّح التسجيلات',
    continueListening: 'تابع الاستماع',
    listening: 'تستمع الآن',

    position: 'موضع التشغيل',
    clock,
    progress: (/** @type {import('../domain/playback.js').Progress} */ { position, duration }) =>
      `${clock(position)} من ${clock(duration)}`,
    speed: 'السرعة',
    speedOf: (/** @type {number} */ speed) => `${n(speed).replace('.', digits === 'arabic' ? '٫' : '.')}×`,
    repeatTrack: 'تكرار المقطع',
    sleep: 'مؤقّت النوم',
    sleepAfter: (/** @type {number} */ count) => `بعد ${minutes(count)}`,
    sleepAtTrackEnd: 'عند نهاية المقطع',
    cancelSleep: 'ألغِ المؤقّت',
    openInReader: 'تابع في المصحف',

    playFromHere: 'استمع من هنا',
    playSurah: 'استمع إلى السورة',
    noTimings: 'لا توقيت لآيات هذه التلاوة، فتبدأ السورة من أولها.',
    untimed: 'لا يتوفر الآن توقيت لآيات هذه التلاوة، فلا تبدأ من آية بعينها ولا تُكرَّر.',
    changeReciter: 'غيّر القارئ',
    noCatalog: 'تعذّر فتح قائمة التسجيلات. تأكد من وجود مساحة فارغة في جهازك.',
    returnToRecited: 'عُد إلى الآية المتلوّة',
    tafsir: 'تفسير صوتي',
    noTafsir: 'التفسير الصوتي مختصر، وليس فيه مقطع لهذه الآية.',
    repeat: {
      open: 'كرّر للحفظ',
      from: 'من الآية',
      to: 'إلى الآية',
      count: 'عدد المرات',
      less: (/** @type {string} */ label) => `أنقص: ${label}`,
      more: (/** @type {string} */ label) => `زد: ${label}`,
      start: 'ابدأ التكرار',
      end: 'أنهِ التكرار',
      round: (/** @type {AyahRepeat & { round: number }} */ repeat) =>
        `${ayahs(repeat)}، المرة ${n(repeat.round)} من ${n(repeat.times)}`,
    },
  };
});
