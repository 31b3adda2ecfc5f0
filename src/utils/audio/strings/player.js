import { defineStrings } from '../../core/strings/defineStrings.js';
import { countingIn } from '../../core/strings/plural.js';
import { getSurah } from '../../quran/rules/quran.js';
import { formatClock } from '../rules/playback.js';

/** @typedef {import('../rules/track.js').Track} Track */
/** @typedef {import('../rules/juz.js').PlayedJuz} PlayedJuz */
/** @typedef {import('../rules/drill.js').Drill} Drill */

export const playerStrings = defineStrings((n, digits) => {
  const counting = countingIn(n);
  // As they are after a preposition.
  const hours = counting('ساعة', 'ساعتين', 'ساعات', 'ساعة', 'ساعة');
  const minutes = counting('دقيقة', 'دقيقتين', 'دقائق', 'دقيقة', 'دقيقة');
  const seconds = counting('ثانية', 'ثانيتين', 'ثوانٍ', 'ثانية', 'ثانية');
  /** A speech engine reads ٣:٠٧ as a time of day. @param {number} time */
  function spokenLength(time) {
    const counts = [time / 3600, (time / 60) % 60, time % 60].map(Math.floor);
    return [hours, minutes, seconds].flatMap((unit, at) => (counts[at] > 0 ? unit(counts[at]) : [])).join(' و');
  }
  /** @param {number} speed */
  const decimal = (speed) => n(speed).replace('.', digits === 'arabic' ? '٫' : '.');
  /** @param {number} time */
  const clock = (time) => n(formatClock(time));

  return {
    title: 'المشغّل',
    listen: 'استمع',
    play: 'شغّل',
    pause: 'أوقف مؤقتًا',
    next: 'المقطع التالي',
    previous: 'المقطع السابق',
    back: (/** @type {number} */ count) => `ارجع ${seconds(count)}`,
    forward: (/** @type {number} */ count) => `تقدّم ${seconds(count)}`,
    number: n,
    titleOf: (/** @type {Track} */ track) => n(track.title),
    /** @type {(title: string, detail: string) => string} */
    open: (title, detail) => `افتح المشغّل: ${title}، ${detail}`,
    close: 'أغلق المشغّل',
    offline: 'غير متاح دون اتصال',
    failed: 'تعذّر تشغيل هذا المقطع',
    dead: 'رابط هذا المقطع لا يعمل',
    passedOver: (/** @type {Track} */ track) => `رابط «${n(track.title)}» لا يعمل، فانتقلنا إلى ما بعده.`,
    empty: 'لا يوجد مقطع قيد التشغيل',
    emptyHelp: 'اختر قارئًا أو درسًا لتسمعه هنا.',
    browse: 'تصفّح التسجيلات',
    continueListening: 'تابع الاستماع',
    listening: 'تستمع الآن',
    fromStart: 'من البداية',
    toSavedPlace: (/** @type {number} */ time) => `تابع من حيث توقفت (${clock(time)})`,

    position: 'موضع التشغيل',
    clock,
    progress: (/** @type {import('../rules/playback.js').Progress} */ { position, duration }) =>
      `${clock(position)} من ${clock(duration)}`,
    spokenProgress: (/** @type {import('../rules/playback.js').Progress} */ { position, duration }) =>
      duration === 0
        ? 'لم يُحمَّل المقطع بعد'
        : `${position < 1 ? 'في البداية' : `بعد ${spokenLength(position)}`}، من ${spokenLength(duration)}`,
    spokenDuration: (/** @type {number} */ time) => `في ${spokenLength(time)}`,
    speed: 'السرعة',
    speedOf: (/** @type {number} */ speed) => `${decimal(speed)}×`,
    spokenSpeed: (/** @type {number} */ speed) => (speed === 1 ? 'السرعة العادية' : `سرعة ${decimal(speed)}`),
    repeatTrack: 'تكرار المقطع',
    sleep: 'مؤقّت النوم',
    sleepAfter: (/** @type {number} */ count) => `بعد ${minutes(count)}`,
    sleepAtTrackEnd: 'عند نهاية المقطع',
    cancelSleep: 'ألغِ المؤقّت',
    recitedAyah: 'الآية المتلوّة',
    openInReader: 'تابع في المصحف',

    playFromHere: 'استمع من هنا',
    playSurah: 'استمع إلى السورة',
    noTimings: 'توقيت الآيات غير متوفر الآن لهذه التلاوة، لذا تبدأ السورة من أولها.',
    untimed: 'توقيت الآيات غير متوفر الآن لهذه التلاوة، فلا يمكن البدء من آية محددة ولا التكرار.',
    changeReciter: 'غيّر القارئ',
    standIn: 'أنت غير متصل، وهذه التلاوة منزَّلة على جهازك.',
    noCatalog: 'تعذّر فتح قائمة التسجيلات. أعد المحاولة.',
    returnToRecited: 'عُد إلى الآية المتلوّة',
    tafsir: {
      play: (/** @type {string | undefined} */ title) => (title ? `تفسير صوتي: ${title}` : 'تفسير صوتي'),
      change: 'غيّر التفسير الصوتي',
      choose: 'اختر التفسير الصوتي',
      gap: (/** @type {string} */ title) => `«${title}» ليس فيه مقطع لهذه الآية.`,
      extents: { passage: 'مقطع للآية وما حولها', surah: 'مقطع واحد للسورة كلها', none: 'ليس فيه مقطع لهذه الآية' },
      chosen: (/** @type {string} */ extent) => `اختيارك الحالي: ${extent}`,
    },
    juz: {
      name: (/** @type {PlayedJuz} */ { number }) => `الجزء ${n(number)}`,
      playing: (/** @type {PlayedJuz} */ { number, isWhole }) =>
        isWhole ? `سور الجزء ${n(number)} كاملة` : `الجزء ${n(number)}`,
      end: 'اخرج من الجزء',
      untimed: (/** @type {Track} */ { speaker }) =>
        `يبدأ هذا الجزء أو ينتهي في أثناء سورة، ولا يتوفر الآن توقيت لآياتها بصوت ${speaker}، فلا يمكن تشغيله وحده.`,
      byDefault: 'استمع إليه بصوت الحصري',
      playWhole: (/** @type {Track[]} */ tracks) =>
        tracks.length === 1 ? `استمع إلى ${tracks[0].title} كاملة` : 'استمع إلى سور الجزء كاملة',
      unfitting: 'لا يتوفر الآن توقيت يطابق هذه التلاوة، فلا يمكن تحديد موضع الجزء في هذه السورة.',
      wholeHelp: 'لا يتوفر الآن توقيت لآيات هذه التلاوة. غيّر القارئ لتسمع الجزء وحده.',
      standIn: (/** @type {Track} */ { speaker }) => `هذا الجزء غير متاح بصوت قارئك، فيُتلى بصوت ${speaker}.`,
      incomplete: 'هذه التلاوة لا تشمل الجزء كله، فلن تتوقف عند نهايته.',
      offline: 'هذا الجزء غير متاح دون اتصال. نزّل سوره لتسمعه في أي وقت.',
    },
    drill: {
      open: 'كرّر للحفظ',
      end: 'أنهِ التكرار',
      resume: 'تابع التكرار السابق',
      place: (/** @type {Drill} */ { step }) => `سورة ${getSurah(step.surah).name}، الآية ${n(step.ayah)}`,
      yourTurn: 'دورك',
      /** @param {Drill} drill */
      range({ from, to }) {
        if (from.surah !== to.surah) {
          return `من ${getSurah(from.surah).name} ${n(from.ayah)} إلى ${getSurah(to.surah).name} ${n(to.ayah)}`;
        }
        return from.ayah === to.ayah ? `الآية ${n(from.ayah)} وحدها` : `الآيات من ${n(from.ayah)} إلى ${n(to.ayah)}`;
      },
      ayah: (/** @type {Drill} */ { step }) => `الآية ${n(step.ayah)}`,
      /** A count of one is left out. @param {Drill} drill */
      counts: ({ step: { play, round }, times, rounds }) =>
        [
          play > 0 && times > 1 && `المرة ${n(play)} من ${n(times)}`,
          rounds > 1 && `${play > 0 ? '' : 'بعد '}الجولة ${n(round)} من ${n(rounds)}`,
        ].filter(Boolean),
      /** @param {Drill} drill */
      next: ({ step, isCumulative }) =>
        step.isSilent ? 'تخطَّ المهلة' : isCumulative ? 'المرحلة التالية' : 'الآية التالية',
      previous: (/** @type {Drill} */ { isCumulative }) => (isCumulative ? 'ارجع مرحلة' : 'ارجع آية'),
      unfitting: 'لا يتوفر الآن توقيت يطابق هذه التلاوة، فلا يمكن تكرار آياتها.',
      keepsReciter: 'لا يمكن الآن تكرار هذه الآيات بذلك الصوت، فبقي القارئ كما هو.',
    },
  };
});
