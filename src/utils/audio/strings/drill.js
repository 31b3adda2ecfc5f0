import { defineStrings } from '../../core/strings/defineStrings.js';
import { getSurah, pageOf } from '../../quran/rules/quran.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */

export const drillStrings = defineStrings((n) => ({
  title: 'التكرار للحفظ',
  from: 'من الآية',
  to: 'إلى الآية',
  whereIs: (/** @type {AyahRef} */ ref) => `${getSurah(ref.surah).name}، صفحة ${n(pageOf(ref))}`,
  wholePage: 'الصفحة كلها',
  nextPage: 'أضف صفحة',
  wholeSurah: 'السورة كلها',
  mode: 'طريقة التكرار',
  modes: { single: 'آية آية', cumulative: 'تراكمي' },
  cumulativeHelp: 'الآية الأولى، ثم الأولى والثانية، ثم الثلاث الأولى، وهكذا.',
  times: { single: 'مرات كل آية', cumulative: 'مرات كل مرحلة' },
  rounds: 'عدد الجولات',
  roundsHelp: 'للمقطع كله',
  silence: { single: 'مهلة بعد كل آية', cumulative: 'مهلة بعد كل مرحلة' },
  silenceHelp: 'بقدر ما سمعت، لتعيده بصوتك',
  roundSilence: 'مهلة بين الجولات',
  roundSilenceHelp: 'بقدر المقطع كله، لتسرده من حفظك',
  number: n,
  less: (/** @type {string} */ label) => `أنقص: ${label}`,
  more: (/** @type {string} */ label) => `زد: ${label}`,
  start: 'ابدأ التكرار',
  standIn: 'هذه الآيات غير متاحة الآن بصوت قارئك، فتُتلى بهذا الصوت.',
  offline: 'هذه الآيات غير متاحة دون اتصال. نزّل سورتها لتكرّرها في أي وقت.',
  untimed: 'لا يتوفر الآن توقيت لهذه الآيات بهذا الصوت، والتكرار يحتاج إليه.',
  byDefault: 'كرّر بصوت الحصري',
}));
