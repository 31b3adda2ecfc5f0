import { defineStrings } from '../core/strings/defineStrings.js';
import { MAX_PHRASE_LENGTH } from './rules/session.js';

/** @typedef {import('./rules/session.js').Session} Session */

export const PHRASES = [
  'سبحان الله',
  'الحمد لله',
  'الله أكبر',
  'لا إله إلا الله',
  'أستغفر الله',
  'سبحان الله وبحمده',
  'سبحان الله العظيم وبحمده',
  'لا حول ولا قوة إلا بالله',
  'اللهم صلِّ على محمد',
];

export const AFTER_PRAYER_TITLE = 'التسبيح بعد الصلاة';

export const tasbihStrings = defineStrings((n) => ({
  title: 'المسبحة',
  kind: 'نوع التسبيح',
  kinds: { single: 'ذكر واحد', sequence: 'بعد الصلاة' },
  step: (/** @type {number} */ rank, /** @type {number} */ total) => `الذكر ${n(rank)} من ${n(total)}`,
  sequenceSource: 'من حصن المسلم',
  sequenceComplete: 'أتممت المئة. المس لتبدأ من جديد',
  outOf: (/** @type {number} */ target) => `من ${n(target)}`,
  progress: (/** @type {Session} */ { count, target }) => `${n(count)} من ${n(target)}`,
  tapHelp: 'المس أي مكان هنا للعدّ',
  complete: 'بلغت هدفك، ويمكنك المتابعة',
  undo: 'أنقص واحدة',
  reset: 'تصفير',
  resetQuestion: 'هل تريد تصفير العدّاد؟',
  resetKeeps: 'اكتملت هذه الجلسة وستبقى في السجل.',
  resetDrops: 'لم تكتمل هذه الجلسة، ولن تُحفظ في السجل.',
  resetConfirm: 'صفّر العدّاد',
  changeRestarts: 'عند التغيير يبدأ عدّ جديد، ويُحفظ عدّك الحالي في السجل.',

  changePhrase: (/** @type {string} */ phrase) => `غيّر الذكر: ${phrase}`,
  choosePhrase: 'اختر الذكر',
  ownPhrase: 'أو اكتب ذكرًا آخر',
  phraseLength: (/** @type {number} */ length) => `${n(length)} من ${n(MAX_PHRASE_LENGTH)}`,
  phraseTooLong: (/** @type {number} */ length) => `الحد الأقصى ${n(MAX_PHRASE_LENGTH)} حرفًا، وقد كتبت ${n(length)}.`,
  usePhrase: 'ابدأ بهذا الذكر',

  target: (/** @type {number} */ target) => `الهدف: ${n(target)}`,
  chooseTarget: 'اختر الهدف',
  ownTarget: 'أو اكتب عددًا آخر',
  useTarget: 'اعتمد الهدف',

  plant: 'سجّلها في جنتك',
  plantMore: 'سجّل الزيادة في جنتك',
  planted: 'سُجّلت، افتح جنتك',

  history: 'سجل التسبيح',
  unfinished: (/** @type {string} */ when) => `لم تكتمل، ${when}`,
  inGarden: (/** @type {string} */ when) => `${when}، في جنتك`,
  resume: 'أكملها',
  noHistory: 'لا توجد جلسات مكتملة بعد',
  noHistoryHelp: 'تظهر جلساتك هنا بعد إتمامها.',
}));
