import { fastOn } from '../calendar/rules/fasting.js';
import { calendarStrings } from '../calendar/strings/calendar.js';
import { addDays } from '../core/rules/dayKeys.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { prayerStrings } from '../prayer/strings.js';
import { isPrayer } from './rules/kinds.js';

/** @typedef {import('./rules/schedule.js').Occurrence} Occurrence */

/** @type {Record<import('./rules/settings.js').Practice, { name: string, when: string, body: string }>} */
const PRACTICES = {
  morning: { name: 'أذكار الصباح', when: 'كل صباح', body: 'حان وقت أذكار الصباح.' },
  evening: { name: 'أذكار المساء', when: 'كل مساء', body: 'حان وقت أذكار المساء.' },
  portion: { name: 'ورد الختمة', when: 'كل يوم ما دامت لك ختمة جارية', body: 'حان وقت وردك من القرآن.' },
  revision: { name: 'ورد الحفظ', when: 'كل يوم ما دام لك محفوظ', body: 'حان وقت الحفظ والمراجعة.' },
  kahf: { name: 'سورة الكهف', when: 'كل جمعة', body: 'اليوم الجمعة، فلا تنسَ قراءتها.' },
  accounting: { name: 'محاسبة النفس', when: 'في آخر كل يوم', body: 'راجع أعمال يومك وسجّلها.' },
  fast: {
    name: 'صيام الغد',
    when: 'قبل الاثنين والخميس والأيام البيض وعرفة وتاسوعاء وعاشوراء',
    body: 'بحسب تقويم أم القرى، وقد تختلف عنه رؤية الهلال في بلدك.',
  },
};

export const reminderStrings = defineStrings((n, digits) => {
  const prayer = prayerStrings(digits);
  /** @type {(occurrence: Pick<Occurrence, 'kind' | 'day'>) => string} */
  const event = ({ kind, day }) => (isPrayer(kind) ? `صلاة ${prayer.name(kind, day)}` : PRACTICES[kind].name);
  const by = (/** @type {number} */ minutes) => (minutes < 60 ? 'بـ\u00a0' : 'ب') + prayer.duration(minutes);
  const halfOfDay = (/** @type {number} */ hour) => `\u00a0${hour < 12 ? 'ص' : 'م'}`;
  const minute = (/** @type {number} */ minutes) => n(String(minutes % 60).padStart(2, '0'));

  return {
    groups: { prayers: 'الصلوات', practices: 'الأذكار والأعمال' },
    practices: PRACTICES,
    event,
    /** @type {(occurrence: Occurrence, settings: import('./rules/kinds.js').Settings) => { title: string, body: string }} */
    notice({ kind, day, at, startsAt }, { prayer: { city }, hijriOffset }) {
      const name = event({ kind, day });
      if (isPrayer(kind)) {
        const title = at < startsAt ? `${name} ${prayer.timeLeft(startsAt - at)}` : `حان وقت ${name}`;
        return { title, body: city ? `${city.name}، ${prayer.clock(startsAt, city.zone)}` : '' };
      }
      const fast = kind === 'fast' && fastOn(addDays(day, 1), hijriOffset);
      if (!fast) return { title: name, body: PRACTICES[kind].body };
      const isWeekly = fast === 'monday' || fast === 'thursday';
      const title = `غدًا ${calendarStrings(digits).fasts[fast]}`;
      return { title, body: isWeekly ? 'تذكير لمن أراد الصيام.' : PRACTICES.fast.body };
    },
    last: 'هذا آخر تذكير. افتح التطبيق لتستمر التذكيرات.',

    onPhone: 'تصلك دون إنترنت، ولا نذكّرك بما أتممته في التطبيق.',
    inBrowser: 'لا يستطيع المتصفح تذكيرك وهو مغلق. اختر ما تريد، ثم نزّل ملفًا وافتحه في تطبيق التقويم ليذكّرك شهرًا.',
    chooseCity: 'اختر مدينتك',
    chooseCityHelp: 'لنعرف مواقيت الصلاة ونذكّرك بها',
    before: {
      label: 'موعد التذكير بالصلاة',
      less: 'قرّبه من وقت الصلاة',
      more: 'قدّمه على وقت الصلاة',
      shown: (/** @type {number} */ minutes) => (minutes === 0 ? 'في وقتها' : `قبلها ${by(minutes)}`),
    },
    /** @type {(adhkar: import('../library/rules/adhkarDue.js').AdhkarTime, minutes: number) => string} */
    after: (adhkar, minutes) => `بعد ${prayer.name(adhkar === 'morning' ? 'fajr' : 'asr')} ${by(minutes)}`,
    time: {
      label: 'وقت التذكير',
      of: (/** @type {string} */ name) => `وقت التذكير: ${name}`,
      shown: (/** @type {number} */ minutes) =>
        `${n(Math.floor(minutes / 60) % 12 || 12)}:${minute(minutes)}${halfOfDay(minutes / 60)}`,
      hour: {
        label: 'الساعة',
        less: 'أنقص ساعة',
        more: 'زد ساعة',
        shown: (/** @type {number} */ hour) => n(hour % 12 || 12) + halfOfDay(hour),
      },
      minute: {
        label: 'الدقيقة',
        less: 'أنقص خمس دقائق',
        more: 'زد خمس دقائق',
        shown: (/** @type {number} */ minutes) => (minutes === 0 ? 'تمامًا' : `و${prayer.duration(minutes)}`),
      },
      done: 'تم',
    },
    problems: {
      unasked: { text: 'لن تصلك التذكيرات حتى تسمح للتطبيق بالإشعارات.', action: 'اسمح بالإشعارات' },
      refused: {
        text: 'الإشعارات ممنوعة، فلن تصلك التذكيرات. افتح إعدادات التطبيق في جهازك، ثم «الإشعارات»، واسمح بها.',
        action: 'افتح الإعدادات',
      },
      inexact: {
        text: 'قد تتأخر التذكيرات عن وقتها حتى تسمح للتطبيق بضبط «المنبّهات والتذكيرات».',
        action: 'اسمح بالمنبّهات',
      },
      failed: { text: 'تعذّر ضبط بعض التذكيرات.', action: 'أعد المحاولة' },
    },
    file: {
      save: 'نزّل ملف التقويم',
      saved: 'نُزّل الملف. افتحه في تطبيق التقويم.',
      last: 'هذا آخر تذكير في الملف. نزّل ملفًا جديدًا لتستمر التذكيرات.',
      empty: 'اختر تذكيرًا واحدًا على الأقل.',
    },
  };
});
